import { open, stat } from 'node:fs/promises';

import { StorageError, type Content, type StreamedContent } from './types';

const SAFE_KEY = /^[\w-]+\/[\w-][\w.-]*$/;
const READ_BYTES = 512 * 1024;

export const isKey = (key: string): boolean => SAFE_KEY.test(key);

export const checkedKey = (key: string): string => {
  if (!isKey(key)) throw new StorageError('Not a storage key');
  return key;
};

export const checkedFolder = (folder: string): string => {
  checkedKey(`${folder}/file`);
  return folder;
};

export const fileContent = async (path: string): Promise<StreamedContent> => ({
  sizeBytes: (await stat(path)).size,
  open: async () => (await open(path)).createReadStream({ highWaterMark: READ_BYTES }),
});

export const sizeOf = (content: Content): number =>
  content instanceof Uint8Array ? content.length : content.sizeBytes;

/** Holds the last chunk back until the length is known to be right, so no wrong file is ever whole. */
export async function* chunksOf(content: Content): AsyncIterable<Uint8Array> {
  if (content instanceof Uint8Array) return yield content;
  let sizeBytes = 0;
  let held: Uint8Array | undefined;
  for await (const chunk of await content.open()) {
    sizeBytes += chunk.length;
    if (sizeBytes > content.sizeBytes) break;
    if (held) yield held;
    held = chunk;
  }
  if (sizeBytes !== content.sizeBytes) throw new StorageError('A file is not of its stated length');
  if (held) yield held;
}

export const nullIfMissing = (error: NodeJS.ErrnoException): null => {
  if (error.code === 'ENOENT') return null;
  throw error;
};
