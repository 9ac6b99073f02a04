import { useEffect, useEffectEvent, useRef } from 'react';

import { CameraPreview } from '@/components/media/CameraPreview';
import { recordClips, sendPoster, withDevice } from '@/services/live/capture/browserRecorder';
import type { ViewfinderProps } from '@/services/live/capture/types';
import { sleep } from '@/utils/sleep';
import { SECOND } from '@outdoor/contract/time';

export const Viewfinder = ({ settings, sink }: ViewfinderProps) => {
  const video = useRef<HTMLVideoElement>(null);
  const currentSettings = useEffectEvent(() => settings);
  const { facing } = settings;

  useEffect(() => {
    const facingMode = facing === 'front' ? 'user' : 'environment';
    return withDevice({ video: { facingMode, height: 480 } }, sink, async (stream, signal) => {
      const preview = video.current;
      if (!preview) return;
      preview.srcObject = stream;
      // A camera needs a moment to find its exposure.
      void sleep(SECOND, signal).then(() =>
        signal.aborted ? undefined : sendPoster(preview, sink)
      );
      await recordClips(stream, () => currentSettings(), sink, signal);
    });
  }, [facing, sink]);

  return <CameraPreview ref={video} mirrored={facing === 'front'} />;
};
