import { ApiError } from '@/services/api/errors';
import { upload } from '@/services/api/upload';
import type { PickedDocument } from '@/services/documents/pick';
import { rightOfWay } from '@/services/queue/rightOfWay';
import { FILE_LIMITS, FILE_TOO_LARGE, filesApi } from '@outdoor/contract/files';

import { addFile } from './cache';

export interface FileUpload {
  /** Stays the same for a retry, so that the file is added once. */
  id: string;
  courseId: string;
  file: PickedDocument;
}

/** Stops whenever help needs the connection, and starts again afterwards. */
export const uploadCourseFile = async (
  sending: FileUpload,
  onProgress: (fraction: number) => void
): Promise<void> => {
  const { id, courseId, file } = sending;
  if ((file.sizeBytes ?? 0) > FILE_LIMITS.bytes) {
    throw new ApiError(413, { code: 'too_large', message: FILE_TOO_LARGE });
  }
  onProgress(0);
  await rightOfWay.whenClear();
  const controller = new AbortController();
  const { signal } = controller;
  const stopYielding = rightOfWay.onDemand(() => controller.abort());
  try {
    const request = { params: { id: courseId }, query: { id } };
    addFile(await upload(filesApi.add, request, { file }, { signal, onProgress }));
  } catch (error) {
    if (!signal.aborted) throw error;
    await uploadCourseFile(sending, onProgress);
  } finally {
    stopYielding();
  }
};
