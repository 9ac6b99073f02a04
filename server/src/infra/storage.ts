import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { mkdir, open, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { MEGABYTE } from '@outdoor/contract/media';

import type { Settings } from './settings';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by key, `<folder>/<name>`. It asks nothing that an object store cannot do. */
export interface Storage {
  /** The file appears whole or not at all, and survives a power cut once this resolves. */
  put(key: string, body: Readable | Uint8Array): Promise<void>;
  get(key: string, range?: ByteRange): Promise<Readable>;
  /** Null when there is no such file. */
  size(key: string): Promise<number | null>;
  removeFolder(folder: string): Promise<void>;
  hasRoomFor(bytes: number): Promise<boolean>;
}

/** Media never takes the last of a disk: the database needs it to store help requests. */
const RESERVED_BYTES = 256 * MEGABYTE;

const SAFE_KEY = /^[\w-]+(\/[\w-][\w.-]*)?$/;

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

export const diskStorage = (root: string): Storage => {
  mkdirSync(root, { recursive: true, mode: 0o700 });

  const pathOf = (key: string): string => {
    if (!SAFE_KEY.test(key)) throw new Error('Not a storage key');
    return join(root, key);
  };

  return {
    put: async (key, body) => {
      const path = pathOf(key);
      const folder = dirname(path);
      const partial = join(folder, `.${randomUUID()}`);
      const isNewFolder = await mkdir(folder, { recursive: true });
      try {
        const source = body instanceof Uint8Array ? [body] : body;
        await pipeline(source, createWriteStream(partial, { flush: true }));
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await Promise.all([syncDirectory(folder), isNewFolder && syncDirectory(root)]);
    },

    get: async (key, range) => (await open(pathOf(key))).createReadStream(range),

    size: key =>
      stat(pathOf(key)).then(
        ({ size }) => size,
        (error: NodeJS.ErrnoException) => {
          if (error.code === 'ENOENT') return null;
          throw error;
        }
      ),

    removeFolder: folder => rm(pathOf(folder), { recursive: true, force: true }),

    hasRoomFor: bytes => diskHasRoomFor(root, bytes),
  };
};

export const storageOf = (settings: Settings): Storage =>
  diskStorage(join(settings.dataDir, 'media'));
