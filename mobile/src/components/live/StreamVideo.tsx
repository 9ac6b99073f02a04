import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { SECOND } from '@outdoor/contract/time';

import { MOST_LAG_MS, type StreamVideoProps } from './playback';

const moveTo = (player: VideoPlayer, seconds: number): void => void (player.currentTime = seconds);

export const StreamVideo = (props: StreamVideoProps) => {
  const { paused, seek, onStatus, onPosition } = props;
  const [{ url, live }] = useState(props);
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, created => {
    created.timeUpdateEventInterval = 0.25;
    // Both players take their place from the playlist. Android by default wants 2 s in hand to start.
    if (live && Platform.OS === 'android') created.bufferOptions = { minBufferForPlayback: 1 };
  });

  useEffect(() => (paused ? player.pause() : player.play()), [player, paused]);
  useEffect(() => seek && moveTo(player, seek.toMs / SECOND), [player, seek]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onStatus('failed');
    if (status === 'loading') onStatus('waiting');
    if (status === 'readyToPlay') onStatus('playing');
  });
  useEventListener(player, 'playToEnd', () => onStatus('finished'));
  useEventListener(player, 'timeUpdate', update => {
    const { currentTime, currentLiveTimestamp, bufferedPosition } = update;
    if (!live) return onPosition(currentTime * SECOND);
    onPosition(currentLiveTimestamp === null ? Infinity : currentLiveTimestamp - live.startedAt);
    const lagMs = (bufferedPosition - currentTime) * SECOND - live.holdBackMs;
    if (lagMs > MOST_LAG_MS) moveTo(player, currentTime + lagMs / SECOND);
  });

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      nativeControls={false}
      contentFit="contain"
      // Android's default surface cannot be turned.
      surfaceType="textureView"
    />
  );
};
