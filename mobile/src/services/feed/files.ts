import { ApiError } from '@/services/api/errors';
import { upload } from '@/services/api/upload';
import type { PickedDocument } from '@/services/documents/pick';
import { deleteLocalFile, keepFile, localFileUri } from '@/services/localFiles';
import { defineQueueKind } from '@/services/queue/queue';
import { UnsendableError } from '@/services/queue/types';
import { dropScratchFile } from '@/services/scratchFiles';
import { FILE_LIMITS, FILE_TOO_LARGE, filesApi } from '@outdoor/contract/files';

import { addFile } from './cache';

interface OutgoingFile {
  courseId: string;
  /** What the course will call it. */
  name: string;
  mime: string;
  keptAs: string;
}

/** An item's id is also its file's, so no retry adds it twice. */
export const queuedFiles = defineQueueKind<OutgoingFile>({
  name: 'file',
  lane: 'upload',
  send: async ({ courseId, name, mime, keptAs }, { id, ownerId, signal, onProgress }) => {
    const uri = await localFileUri(keptAs);
    if (!uri) throw new UnsendableError('The file is no longer on this device.');
    const request = { params: { id: courseId }, query: { id } };
    const options = { ownerId, signal, onProgress };
    addFile(await upload(filesApi.add, request, { file: { uri, name, mime } }, options));
  },
  release: ({ keptAs }) => deleteLocalFile(keptAs),
});

export const queueCourseFile = async (courseId: string, file: PickedDocument): Promise<void> => {
  const { uri, name, mime, sizeBytes } = file;
  if ((sizeBytes ?? 0) > FILE_LIMITS.bytes) {
    dropScratchFile(uri);
    throw new ApiError(413, { code: 'too_large', message: FILE_TOO_LARGE });
  }
  const keptAs = await keepFile(uri, 'bin');
  try {
    await queuedFiles.add({ courseId, name, mime, keptAs });
  } catch (error) {
    await deleteLocalFile(keptAs);
    throw error;
  }
};
