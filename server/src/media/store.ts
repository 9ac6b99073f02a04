import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import { isNoRoom, noSuchFile, storageFull, storageUnavailable } from './errors';
import type { Core } from '../core';
import type { HttpError } from '../infra/errors';
import { keptSecret } from '../infra/secrets';
import {
  nullIfMissing,
  sizeOf,
  StorageError,
  type ByteRange,
  type Content,
} from '../infra/storage';

const MARK_NAME = 'media-folder';
const markKey = (id: string): string => `store/${id}`;

const refusalFor = (cause: unknown): HttpError =>
  Object.assign(isNoRoom(cause) ? storageFull() : storageUnavailable(), { cause });

/** The storage as requests use it: whatever goes wrong there, the client is told to try again. */
export class MediaStore {
  private isShared: boolean;

  constructor(private readonly core: Pick<Core, 'db' | 'settings' | 'storage'>) {
    const { databaseUrl, s3 } = core.settings;
    this.isShared = !databaseUrl || !!s3;
  }

  async requireRoomFor(bytes: number): Promise<void> {
    if (!(await this.use(() => this.core.storage.hasRoomFor(bytes)))) throw storageFull();
  }

  async put(key: string, content: Content): Promise<void> {
    await this.requireRoomFor(sizeOf(content));
    await this.use(() => this.core.storage.put(key, content));
  }

  async get(key: string, range?: ByteRange): Promise<Readable> {
    const body = await this.use(() => this.core.storage.get(key, range).catch(nullIfMissing));
    if (!body) throw noSuchFile();
    return body;
  }

  /** For a file that is known to be small. */
  async read(key: string): Promise<Buffer> {
    const body = await this.get(key);
    return this.use(async () => Buffer.concat(await body.toArray()));
  }

  size(key: string): Promise<number | null> {
    return this.use(() => this.core.storage.size(key));
  }

  removeFolder(folder: string): Promise<void> {
    return this.use(() => this.core.storage.removeFolder(folder));
  }

  private async use<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      if (!this.isShared) await this.requireSharedFolder();
      return await work();
    } catch (error) {
      throw refusalFor(error);
    }
  }

  /**
   * Nodes on one PostgreSQL with a media folder each would lose each other's files, and record
   * deletions that never happened. So the first folder gets a mark, and no other is used.
   */
  private async requireSharedFolder(): Promise<void> {
    const { db, storage } = this.core;
    const mark = db.selectFrom('secrets').select('value').where('name', '=', MARK_NAME);
    let id = (await mark.executeTakeFirst())?.value;
    if (!id) {
      const ours = randomUUID();
      await storage.put(markKey(ours), new Uint8Array());
      id = await keptSecret(db, MARK_NAME, () => ours);
    }
    this.isShared = (await storage.size(markKey(id))) !== null;
    if (this.isShared) return;
    throw new StorageError(
      `DATA_DIR/media lacks the file ${markKey(id)}, so it is not the folder that holds this ` +
        "database's media. Give every node that folder, or set S3_BUCKET_URL."
    );
  }
}
