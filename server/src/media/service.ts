import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { DAY, SECOND } from '@outdoor/contract/time';

import { Folders } from './folders';
import type { MediaLinks } from './links';
import type { MediaStore } from './store';
import type { Upload, Uploads } from './upload';
import type { Authenticate } from '../infra/actor';
import type { Clock } from '../infra/clock';
import { lookup } from '../infra/database/lookup';
import type { Db } from '../infra/database/tables';
import type { MediaRecord } from '../infra/database/tables/media';
import { doneWithin } from '../infra/deadline';
import { HttpError, noAccess } from '../infra/errors';
import { bearerToken } from '../infra/router';
import { sizeOf, type Content } from '../infra/storage';

export type { MediaRecord };

export type AccessRule = (viewerId: string, record: MediaRecord) => Promise<boolean>;

type NewMedia = Pick<MediaRecord, 'ownerId' | 'type' | 'fileName'> &
  Partial<Pick<MediaRecord, 'width' | 'height' | 'durationMs' | 'uploadId'>>;

interface Attachment {
  rule: string;
  /** The record goes when this course does. */
  courseId: string | null;
  subjectId: string;
}

interface MediaParts {
  db: Db;
  clock: Clock;
  store: MediaStore;
  authenticate: Authenticate;
  links: MediaLinks;
  uploads: Uploads;
}

const UNATTACHED_LIFETIME_MS = DAY;
const TIDYING_MS = 3 * SECOND;

const selectRecords = (db: Db) => db.selectFrom('media').selectAll();

const findRecord = lookup((db, id: string) => selectRecords(db).where('id', '=', id));

/** Nobody can read these files any more and the sweep tries again, so a bad store fails no reply. */
const tidy = async (removal: Promise<void>): Promise<void> =>
  void (await doneWithin(TIDYING_MS, removal).catch(() => undefined));

/** Private files for every subject: who owns them, who may read them, and when they go. */
export class Media {
  readonly store: MediaStore;
  private readonly db: Db;
  private readonly folders: Folders;
  private readonly rules = new Map<string, AccessRule>();

  constructor(private readonly parts: MediaParts) {
    this.store = parts.store;
    this.folders = new Folders(parts);
    this.db = parts.db;
  }

  /** A subject says once who may read what it attaches. The rule is asked on every read. */
  allow(rule: string, mayRead: AccessRule): void {
    this.rules.set(rule, mayRead);
  }

  url(id: string, name: string, viewerId: string): string {
    return this.parts.links.url(id, name, viewerId);
  }

  signedQuery(id: string, viewerId: string): string {
    return this.parts.links.signedQuery(id, viewerId);
  }

  /** Finds who is asking, by bearer token or signature, and whether they may read this now. */
  async authorise(
    request: FastifyRequest,
    id: string
  ): Promise<{ viewerId: string; record: MediaRecord }> {
    const token = bearerToken(request);
    const viewerId = token
      ? (await this.parts.authenticate(token)).userId
      : await this.parts.links.viewerOf(id, request.query);
    const record = await findRecord(this.db, id);
    if (!record) throw noAccess();
    const mayRead =
      record.rule === null
        ? record.ownerId === viewerId
        : await this.rules.get(record.rule)?.(viewerId, record);
    if (!mayRead) throw noAccess();
    return { viewerId, record };
  }

  receive<Result>(
    request: FastifyRequest,
    { maxBytes }: { maxBytes: number },
    handle: (upload: Upload) => Promise<Result>
  ): Promise<Result> {
    return this.parts.uploads.receive(request, maxBytes, handle);
  }

  async findUpload(ownerId: string, uploadId?: string | null): Promise<MediaRecord | undefined> {
    if (!uploadId) return undefined;
    return selectRecords(this.db)
      .where('ownerId', '=', ownerId)
      .where('uploadId', '=', uploadId)
      .executeTakeFirst();
  }

  /** Stores the files, then the record. Of two with one `uploadId`, both get the first. */
  async create(details: NewMedia, files: Record<string, Content>): Promise<MediaRecord> {
    const id = randomUUID();
    const createdAt = this.parts.clock.now();
    await this.folders.begin(id);
    try {
      const writes = Object.entries(files).map(([name, content]) =>
        this.store.put(`${id}/${name}`, content)
      );
      // Cleaning up while another write is under way could miss its file.
      await Promise.allSettled(writes);
      await Promise.all(writes);
      const sizeBytes = sizeOf(files[details.fileName] ?? new Uint8Array());
      return await this.db.transaction().execute(async trx => {
        const record = await trx
          .insertInto('media')
          .values({ ...details, id, sizeBytes, createdAt })
          .returningAll()
          .executeTakeFirstOrThrow();
        await this.folders.keep(trx, id);
        return record;
      });
    } catch (error) {
      await tidy(this.folders.discard([id]));
      const first = await this.findUpload(details.ownerId, details.uploadId);
      if (first) return first;
      throw error;
    }
  }

  /** Gives an upload its access rule, within the transaction that stores what it belongs to. */
  async attach(
    trx: Db,
    { ownerId, id }: { ownerId: string; id: string | null },
    attachment: Attachment
  ): Promise<MediaRecord> {
    const record = await trx
      .updateTable('media')
      .set(attachment)
      .where('id', '=', id ?? '')
      .where('ownerId', '=', ownerId)
      .where('rule', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (record) return record;
    const message = 'That is not an unused upload of yours. Upload the file again.';
    throw new HttpError(400, 'media_missing', message, 'mediaUrl');
  }

  async addFile(id: string, name: string, content: Content): Promise<void> {
    await this.store.put(`${id}/${name}`, content);
    // The record may have been deleted, and its folder swept, during the write.
    const record = await findRecord(this.db, id);
    if (!record) await tidy(this.folders.discardAgain(id));
  }

  /** Not for use inside a transaction. There, delete the row, and the sweep takes the files. */
  async remove(id: string): Promise<void> {
    await this.db.deleteFrom('media').where('id', '=', id).execute();
    await tidy(this.folders.discard([id]));
  }

  /** After records have gone with a user or a course. */
  removeOrphans(): Promise<void> {
    return tidy(this.folders.sweep(this.parts.clock.now()));
  }

  /** Deletes uploads that were never used, and the files of every record that is gone. */
  async sweep(now: number): Promise<void> {
    await this.db
      .deleteFrom('media')
      .where('rule', 'is', null)
      .where('createdAt', '<', now - UNATTACHED_LIFETIME_MS)
      .execute();
    await this.folders.sweep(now);
  }
}
