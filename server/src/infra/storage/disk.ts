import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { MEGABYTE } from '@outdoor/contract/media';

import { checkedFolder, checkedKey, chunksOf, isKey } from './files';
import type { Storage } from './types';

/** Media never takes the last of a disk: the database needs it to store help requests. */
const RESERVED_BYTES = 256 * MEGABYTE;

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

const nullIfMissing = (error: NodeJS.ErrnoException): null => {
  if (error.code === 'ENOENT') return null;
  throw error;
};

const entriesOf = async (dir: string) =>
  (await readdir(dir, { withFileTypes: true }).catch(nullIfMissing)) ?? [];

/** Nothing is touched until it is used, so that a broken disk does not keep the server down. */
export const diskStorage = (root: string): Storage => {
  const pathOf = (key: string): string => join(root, checkedKey(key));
  const make = (dir: string) => mkdir(dir, { recursive: true, mode: 0o700 });
  const size: Storage['size'] = async key =>
    (await stat(pathOf(key)).catch(nullIfMissing))?.size ?? null;

  return {
    size,

    put: async (key, content) => {
      const path = pathOf(key);
      const folder = dirname(path);
      const partial = join(folder, `.${randomUUID()}`);
      const isNewFolder = await make(folder);
      try {
        const file = await open(partial, 'w');
        await writeFile(file, chunksOf(content))
          .then(() => file.sync())
          .finally(() => file.close());
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await syncDirectory(folder);
      if (isNewFolder) await syncDirectory(root);
    },

    get: async (key, range) => (await open(pathOf(key))).createReadStream(range),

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

    removeFolder: async folder =>
      rm(join(root, checkedFolder(folder)), { recursive: true, force: true }),

    hasRoomFor: async bytes => {
      await make(root);
      return diskHasRoomFor(root, bytes);
    },
  };
};
