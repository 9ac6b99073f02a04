import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button, Pill } from '@/components/ui';
import {
  record,
  takeStill,
  WEBCAM_FAILED,
  type WebcamSession,
} from '@/services/mediaPicker/webcam';
import { formatDuration } from '@/utils/format';
import { FEED_LIMITS } from '@outdoor/contract/feed';

import { CameraPreview } from './CameraPreview';

interface Recording {
  startedAt: number;
  stop: () => void;
}

/** The viewfinder and shutter of a desktop browser. */
export const WebcamView = ({ session }: { session: WebcamSession }) => {
  const { stream, kind, mirrored, finish } = session;
  const video = useRef<HTMLVideoElement>(null);
  const [isReady, setReady] = useState(false);
  const [recording, setRecording] = useState<Recording | null>(null);
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    if (!recording) return;
    const clock = setInterval(() => setElapsedMs(performance.now() - recording.startedAt), 250);
    const limit = setTimeout(recording.stop, FEED_LIMITS.videoMs);
    return () => {
      clearInterval(clock);
      clearTimeout(limit);
    };
  }, [recording]);

  const shoot = (): void => {
    if (!video.current) return;
    if (kind === 'photo') void takeStill(video.current).then(finish);
    else if (recording) recording.stop();
    else setRecording({ startedAt: performance.now(), stop: record(session) });
  };

  return (
    <>
      <View className="aspect-[4/3] max-h-[55vh] overflow-hidden rounded-2xl bg-black">
        <CameraPreview
          ref={video}
          mirrored={mirrored}
          fit={kind === 'photo' && mirrored ? 'cover' : 'contain'}
          onPlaying={() => setReady(true)}
          onEnded={() => recording ?? finish(WEBCAM_FAILED)}
        />
        {recording && (
          <View className="absolute left-3 top-3">
            <Pill tone="danger" icon="ellipse" label={formatDuration(elapsedMs)} />
          </View>
        )}
      </View>
      {kind === 'photo' ? (
        <Button title="Take picture" icon="camera" disabled={!isReady} onPress={shoot} />
      ) : (
        <Button
          title={recording ? 'Stop recording' : 'Start recording'}
          icon={recording ? 'stop' : 'videocam'}
          variant={recording ? 'danger' : 'gradient'}
          disabled={!isReady}
          onPress={shoot}
        />
      )}
    </>
  );
};
