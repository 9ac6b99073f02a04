import type { Endpoint, ReplyOf, RequestOf } from '@outdoor/contract/endpoint';
import { MINUTE } from '@outdoor/contract/time';

import { call } from './client';
import { OfflineError } from './errors';
import { appendFile, type FileToSend } from './formFile';

/** A large file on a weak link takes as long as it takes. Only silence ends it. */
const STALL_MS = MINUTE;

export interface UploadOptions {
  ownerId?: string;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Sends files to a multipart endpoint as the signed-in user. */
export const upload = async <E extends Endpoint>(
  route: E,
  request: RequestOf<E>,
  { file, poster }: { file: FileToSend; poster?: FileToSend },
  { ownerId, signal, onProgress }: UploadOptions = {}
): Promise<ReplyOf<E>> => {
  const form = new FormData();
  if (poster) await appendFile(form, 'poster', poster);
  await appendFile(form, 'file', file);

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stall = setTimeout(abort, STALL_MS);
  let isOver = false;
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    return await call(route, request, {
      ownerId,
      data: form,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress }) => {
        // axios can report progress after the request has failed.
        if (isOver) return;
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_MS);
        if (progress !== undefined) onProgress?.(Math.min(progress, 1));
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? new OfflineError() : error;
  } finally {
    isOver = true;
    clearTimeout(stall);
    signal?.removeEventListener('abort', abort);
  }
};
