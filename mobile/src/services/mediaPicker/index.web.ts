import { pickDocument } from '@/services/documents/pick';

import { openSystemPicker } from './systemPicker';
import type { PickRequest, PickResult } from './types';
import { openWebcam } from './webcam';

export type * from './types';

/** A phone's browser hands over to its camera app. A desktop's would only list files. */
const hasCameraApp = (): boolean => 'capture' in HTMLInputElement.prototype;

const PHOTO_TYPES = ['image/*', '.heic', '.heif'];
const ACCEPTED = { photo: PHOTO_TYPES, video: ['video/*'], any: [...PHOTO_TYPES, 'video/*'] };

/** Many desktops know no type for an iPhone's HEIC, and expo-image-picker refuses such a file. */
const openAlbum = async (request: PickRequest): Promise<PickResult> => {
  const file = await pickDocument(ACCEPTED[request.kind]);
  if (!file) return { status: 'cancelled' };
  const mime = /\.hei[cf]$/i.test(file.name) ? 'image/heic' : file.mime;
  if (!/^(image|video)\//.test(mime)) {
    const message = 'This file could not be opened as a photo or video. Choose another.';
    return { status: 'failed', message };
  }
  const kind = mime.startsWith('video/') ? 'video' : 'photo';
  const media = { kind, uri: file.uri, mime, durationMs: null } as const;
  return { status: 'picked', media };
};

export const pickMedia = (request: PickRequest): Promise<PickResult> => {
  if (request.source === 'album') return openAlbum(request);
  return hasCameraApp() ? openSystemPicker(request) : openWebcam(request);
};

// A browser keeps nothing of a pick across a reload.
export const interruptedPurpose = async (): Promise<string | null> => null;
export const recoverPick = async (_purpose: string): Promise<PickResult | null> => null;
