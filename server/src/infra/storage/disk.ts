import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import pLimit from 'p-limit';

import { MEGABYTE } from '@outdoor/contract/media';

import { checkedFolder, checkedKey, chunksOf, isKey, nullIfMissing } from './files';
import { PATIENCE_MS, StorageError, type Content, type Storage } from './types';
import { doneWithin } from '../deadline';

/** Media never takes the last of a disk: the database needs it to store help requests. */
const RESERVED_BYTES = 256 * MEGABYTE;
/** Flushing a whole video at once would hold up the database's own flushes on the same disk. */
const FLUSH_BYTES = 4 * MEGABYTE;
/** Of the four threads that Node shares among files, pictures and passwords. */
const THREADS = 2;

export const diskHasRoomFor = async (dir: string, bytes: number): Promise<boolean> => {
  const { bavail, bsize } = await statfs(dir);
  return bavail * bsize - bytes >= RESERVED_BYTES;
};

const syncDirectory = async (dir: string): Promise<void> => {
  // Windows cannot open a directory, and journals renames by itself.
  if (process.platform === 'win32') return;
  const handle = await open(dir);
  await handle.sync().finally(() => handle.close());
};

/** A call on a disk that hangs keeps its thread, so only a few may be under way. */
const stepper = (patienceMs: number) => {
  const onFreeThread = pLimit(THREADS);
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    const silent = (): StorageError => new StorageError('The media folder does not answer');
    let isLate = false;
    const result = onFreeThread(() => (isLate ? Promise.reject(silent()) : work()));
    isLate = !(await doneWithin(patienceMs, result));
    if (isLate) throw silent();
    return result;
  };
};

/** Nothing is touched until it is used, so that a broken disk does not keep the server down. */
export const diskStorage = (root: string, patienceMs = PATIENCE_MS): Storage => {
  const step = stepper(patienceMs);
  const pathOf = (key: string): string => join(root, checkedKey(key));
  const make = (dir: string) => step(() => mkdir(dir, { recursive: true, mode: 0o700 }));
  const remove = (path: string) => step(() => rm(path, { force: true }));

  const entriesOf = async (dir: string) =>
    (await step(() => readdir(dir, { withFileTypes: true }).catch(nullIfMissing))) ?? [];

  const size: Storage['size'] = async key =>
    (await step(() => stat(pathOf(key)).catch(nullIfMissing)))?.size ?? null;

  const write = async (path: string, content: Content): Promise<void> => {
    const file = await step(() => open(path, 'w'));
    try {
      let unflushed = 0;
      for await (const chunk of chunksOf(content)) {
        await step(() => file.appendFile(chunk));
        unflushed += chunk.length;
        if (unflushed < FLUSH_BYTES) continue;
        await step(() => file.datasync());
        unflushed = 0;
      }
      await step(() => file.sync());
    } finally {
      await step(() => file.close());
    }
  };

  return {
    size,

    put: async (key, content) => {
      const path = pathOf(key);
      const folder = dirname(path);
      const partial = join(folder, `.${randomUUID()}`);
      const isNewFolder = await make(folder);
      try {
        await write(partial, content);
        await step(() => rename(partial, path));
      } catch (error) {
        await remove(partial);
        throw error;
      }
      await step(() => syncDirectory(folder));
      if (isNewFolder) await step(() => syncDirectory(root));
    },

    get: async (key, range) => (await step(() => open(pathOf(key)))).createReadStream(range),

    async *list() {
      for (const folder of await entriesOf(root)) {
        if (!folder.isDirectory() || !isKey(`${folder.name}/file`)) continue;
        for (const file of await entriesOf(join(root, folder.name))) {
          const key = `${folder.name}/${file.name}`;
          const sizeBytes = file.isFile() && isKey(key) ? await size(key) : null;
          if (sizeBytes !== null) yield { key, sizeBytes };
        }
      }
    },

    // One by one: a recursive removal would queue a replay's thousands of files for every thread.
    removeFolder: async folder => {
      const dir = join(root, checkedFolder(folder));
      for (const { name } of await entriesOf(dir)) await remove(join(dir, name));
      await step(() => rm(dir, { recursive: true, force: true }));
    },

    hasRoomFor: async bytes => {
      const ask = (): Promise<boolean> => step(() => diskHasRoomFor(root, bytes));
      return (await ask().catch(nullIfMissing)) ?? make(root).then(ask);
    },
  };
};
