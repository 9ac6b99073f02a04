import type { default as HlsPlayer, HlsConfig } from 'hls.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { SECOND } from '@outdoor/contract/time';

import { MOST_LAG_MS, type PlaybackStatus, type StreamVideoProps } from './playback';

const liveConfig = (holdBackMs: number): Partial<HlsConfig> => ({
  liveSyncDuration: holdBackMs / SECOND,
  liveMaxLatencyDuration: (holdBackMs + MOST_LAG_MS) / SECOND,
  liveSyncOnStallIncrease: 0,
  maxLiveSyncPlaybackRate: 1.1,
});

/** expo-video leaves HLS to the browser, and few browsers follow a live edge by themselves. */
export const StreamVideo = (props: StreamVideoProps) => {
  const { paused, seek, onStatus, onPosition } = props;
  const [{ url, live }] = useState(props);
  const video = useRef<HTMLVideoElement>(null);
  const player = useRef<HlsPlayer>(null);
  const [attached, setAttached] = useState(false);
  const report = useEffectEvent((status: PlaybackStatus) => onStatus(status));

  useEffect(() => {
    let removed = false;
    const attach = async (): Promise<void> => {
      // Loaded here, or the bundler would put it in every visitor's first download.
      const { default: Player, Events } = await import('hls.js');
      if (removed || !video.current) return;
      const hls = (player.current = new Player({
        // The segments need no conversion, so a worker would only delay the first frame.
        enableWorker: false,
        backBufferLength: 30,
        ...(live && liveConfig(live.holdBackMs)),
      }));
      hls.on(Events.ERROR, (_event, { fatal }) => fatal && report('failed'));
      hls.loadSource(url);
      hls.attachMedia(video.current);
      setAttached(true);
    };
    attach().catch(() => report('failed'));
    return () => {
      removed = true;
      player.current?.destroy();
    };
  }, [url, live]);

  useEffect(() => {
    if (paused || !attached) return video.current?.pause();
    video.current
      ?.play()
      .catch(({ name }: Error) => name === 'NotAllowedError' && report('blocked'));
  }, [paused, attached]);

  useEffect(() => {
    if (seek && attached && video.current) video.current.currentTime = seek.toMs / SECOND;
  }, [seek, attached]);

  const reportPosition = (): void => {
    if (!live) return onPosition((video.current?.currentTime ?? 0) * SECOND);
    onPosition((player.current?.playingDate?.getTime() ?? Infinity) - live.startedAt);
  };

  return (
    <video
      ref={video}
      aria-label={live ? 'Live picture' : 'Replay picture'}
      playsInline
      onWaiting={() => onStatus('waiting')}
      onCanPlay={() => onStatus('playing')}
      onPlaying={() => onStatus('playing')}
      onEnded={() => onStatus('finished')}
      onError={() => onStatus('failed')}
      onTimeUpdate={reportPosition}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
};
