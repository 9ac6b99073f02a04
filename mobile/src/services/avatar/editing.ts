import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { create } from 'zustand';

import { upload } from '@/services/api/upload';
import type { PickedMedia, PickSource } from '@/services/mediaPicker/types';
import { dropScratchFile } from '@/services/scratchFiles';
import { serverUrlOf } from '@/store/sessionStore';
import { AVATAR_SIZES, mediaApi } from '@outdoor/contract/media';

import { squareOf, type Crop } from './crop';
import { queueAvatar } from './pending';
import type { WorkingPhoto } from './photo';
import { makeWorkingCopy } from './workingCopy';

export interface AvatarDraft {
  photo: WorkingPhoto;
  /** Where Retake goes back to. */
  source: PickSource;
}

/** The photo on its way from the picker to the crop screen. */
export const useAvatarDraft = create<{ draft: AvatarDraft | null }>(() => ({ draft: null }));

useAvatarDraft.subscribe(({ draft }, { draft: before }) => {
  if (before && before.photo !== draft?.photo) dropScratchFile(before.photo.uri);
});

/**
 * What this device cannot read, such as an iPhone's HEIC in most browsers, goes to the server.
 * That converts it, or says what is wrong with it.
 */
export const openPhoto = ({ uri, mime }: PickedMedia): Promise<WorkingPhoto> =>
  makeWorkingCopy(uri, mime)
    .catch(async () => {
      const { url } = await upload(mediaApi.upload, {}, { file: { uri, mime, name: 'photo' } });
      return makeWorkingCopy(serverUrlOf(url), 'image/jpeg');
    })
    .finally(() => dropScratchFile(uri));

/** Cuts out what is under the mask, and resolves once it is safely in the send queue. */
export const saveAvatar = async (photo: WorkingPhoto, crop: Crop): Promise<void> => {
  const context = ImageManipulator.manipulate(photo.uri)
    .crop(squareOf(crop, photo))
    .resize({ width: AVATAR_SIZES.large, height: AVATAR_SIZES.large })
    .rotate((crop.turns % 4) * 90);
  const square = await context.renderAsync();
  try {
    const format = photo.format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await square.saveAsync({ format, compress: 0.9 });
    await queueAvatar(uri, photo.format);
  } finally {
    square.release();
    context.release();
  }
};
