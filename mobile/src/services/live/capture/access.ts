import { Camera } from 'expo-camera';

import { SECOND } from '@outdoor/contract/time';

import type { CaptureDevice } from './types';

/** Android takes whole seconds. Shorter clips would spend too much time in the pause between. */
export const SHORTEST_CLIP_MS: number = 2 * SECOND;

/** Asks for whatever is missing, and names the first device that stays denied. */
export const deniedDevice = async (): Promise<CaptureDevice | null> => {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return 'camera';
  return (await Camera.requestMicrophonePermissionsAsync()).granted ? null : 'microphone';
};
