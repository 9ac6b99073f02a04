import { openSystemPicker } from './systemPicker';
import type { PickRequest, PickResult } from './types';
import { openWebcam } from './webcam';

export type * from './types';

/** A phone's browser hands over to its camera app. A desktop's would only list files. */
const hasCameraApp = (): boolean => 'capture' in HTMLInputElement.prototype;

export const pickMedia = (request: PickRequest): Promise<PickResult> =>
  request.source === 'camera' && !hasCameraApp() ? openWebcam(request) : openSystemPicker(request);

// A browser keeps nothing of a pick across a reload.
export const interruptedPurpose = async (): Promise<string | null> => null;
export const recoverPick = async (_purpose: string): Promise<PickResult | null> => null;
