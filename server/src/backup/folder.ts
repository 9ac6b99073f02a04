import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { chmod, mkdir, readdir, readFile, rename, rm, rmdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { version } from '../../../package.json';
import { diskStorage, type Storage } from '../infra/storage';

const RECORDS = 'records.db';
const MEDIA = 'media';
const MANIFEST = 'backup.json';
const UNFINISHED = 'backup.json.unfinished';
/** Rises if the folder is ever laid out differently. The records carry their own format. */
const LAYOUT = 1;

const manifestSchema = z.object({
  layout: z.literal(LAYOUT),
  version: z.string(),
  takenAt: z.iso.datetime(),
  recordsSha256: z.string(),
});
type Manifest = z.infer<typeof manifestSchema>;

export const sha256Of = async (file: string): Promise<string> => {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk as Buffer);
  return hash.digest('hex');
};

/**
 * A backup: its records as a SQLite file, whichever database they came from, and its media. The
 * manifest is written last and vouches for the records, which vouch for each media file.
 */
export class BackupFolder {
  readonly recordsFile: string;
  readonly media: Storage;

  constructor(private readonly root: string) {
    this.recordsFile = path.join(root, RECORDS);
    this.media = diskStorage(path.join(root, MEDIA));
  }

  /** Takes a new or empty folder, and closes it to other users. Returns the way to undo that. */
  async begin(): Promise<() => Promise<void>> {
    const isNew = await mkdir(this.root, { recursive: true, mode: 0o700 });
    if ((await readdir(this.root)).length > 0) {
      throw new Error(`${this.root} is not empty. Name a new folder for each backup.`);
    }
    await chmod(this.root, 0o700);
    await writeFile(path.join(this.root, UNFINISHED), '', { flag: 'wx' });
    return async () => {
      for (const name of [MEDIA, RECORDS, UNFINISHED]) {
        await rm(path.join(this.root, name), { recursive: true, force: true });
      }
      if (isNew) await rmdir(this.root);
    };
  }

  async finish(takenAt: string): Promise<void> {
    const recordsSha256 = await sha256Of(this.recordsFile);
    const manifest: Manifest = { layout: LAYOUT, version, takenAt, recordsSha256 };
    const unfinished = path.join(this.root, UNFINISHED);
    await writeFile(unfinished, `${JSON.stringify(manifest, null, 2)}\n`, { flush: true });
    await rename(unfinished, path.join(this.root, MANIFEST));
  }

  async readManifest(): Promise<Manifest> {
    const names = await readdir(this.root);
    if (names.includes(UNFINISHED)) {
      throw new Error(`The backup in ${this.root} was never finished. Use another.`);
    }
    if (!names.includes(MANIFEST)) {
      throw new Error(`${this.root} is not a backup: it has no ${MANIFEST}.`);
    }
    const text = await readFile(path.join(this.root, MANIFEST), 'utf8');
    try {
      return manifestSchema.parse(JSON.parse(text));
    } catch {
      throw new Error(`${MANIFEST} in ${this.root} is damaged, or from a newer version.`);
    }
  }

  damaged(name: string): Error {
    return new Error(`The backup in ${this.root} is damaged: ${name} is missing or has changed.`);
  }
}
