import { SECOND } from '@outdoor/contract/time';

import type { CaptureDevice } from './types';

export const SHORTEST_CLIP_MS: number = SECOND;

const isDenied = (devices: MediaStreamConstraints): Promise<boolean> =>
  navigator.mediaDevices.getUserMedia(devices).then(
    stream => {
      stream.getTracks().forEach(track => track.stop());
      return false;
    },
    (error: Error) => {
      if (error.name === 'NotAllowedError') return true;
      throw error;
    }
  );

/** Rejects where there is no camera, as on a page that was not served over HTTPS. */
export const deniedDevice = async (): Promise<CaptureDevice | null> => {
  if (!(await isDenied({ video: true, audio: true }))) return null;
  return (await isDenied({ video: true })) ? 'camera' : 'microphone';
};
