import { call } from '@/services/api/client';
import { updateAccount } from '@/services/api/credentials';
import { upload } from '@/services/api/upload';
import { deleteLocalFile, keepFile, localFileUri } from '@/services/localFiles';
import { defineQueueKind } from '@/services/queue/queue';
import { UnsendableError } from '@/services/queue/types';
import { avatarApi } from '@outdoor/contract/media';

import type { WorkingPhoto } from './photo';

/** With no picture, the change is a removal. */
export interface AvatarChange {
  picture: { name: string; mime: string } | null;
}

/** Only the latest wish counts, so each change replaces the one that is waiting. */
const LATEST = { key: 'avatar' };

export const avatarChanges = defineQueueKind<AvatarChange>({
  name: 'avatar',
  lane: 'upload',
  send: async ({ picture }, { id, ownerId, signal, onProgress }) => {
    if (!picture) return updateAccount(await call(avatarApi.remove, {}, { ownerId, signal }));
    const uri = await localFileUri(picture.name);
    if (!uri) throw new UnsendableError('The photo is no longer on this device. Choose it again.');
    const files = { file: { ...picture, uri } };
    const options = { ownerId, signal, onProgress };
    await updateAccount(await upload(avatarApi.set, { query: { id } }, files, options));
  },
  release: async ({ picture }) => {
    if (picture) await deleteLocalFile(picture.name);
  },
});

export const queueAvatar = async (uri: string, format: WorkingPhoto['format']): Promise<void> => {
  const name = await keepFile(uri, format);
  try {
    await avatarChanges.add({ picture: { name, mime: `image/${format}` } }, LATEST);
  } catch (error) {
    await deleteLocalFile(name);
    throw error;
  }
};

export const queueAvatarRemoval = async (): Promise<void> => {
  await avatarChanges.add({ picture: null }, LATEST);
};
