import { randomUUID } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { FILE_LIMITS, fileEvents, PDF_MIME, type CourseFile } from '@outdoor/contract/files';
import { toIso } from '@outdoor/contract/time';

import { idsOf, peopleIn } from '../access/visibility';
import type { FeedParts } from '../feed/parts';
import type { Actor } from '../infra/actor';
import { exclusively } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';
import { conflict, idInUse, invalid, noAccess } from '../infra/errors';
import { fileContent } from '../infra/storage';
import { unsupportedType } from '../media/errors';
import { isPicture, makePhoto } from '../media/pictures';
import type { Upload } from '../media/upload';

export const FILE_RULE = 'file';

/** A scanned A4 sheet stays readable at this size: it is 300 dots to the inch. */
const PICTURE_SHORT_EDGE = 2480;

const selectFiles = (db: Db) =>
  db
    .selectFrom('courseFiles')
    .innerJoin('media', 'media.id', 'courseFiles.mediaId')
    .selectAll('courseFiles')
    .select(['media.fileName', 'media.sizeBytes']);

const findFile = (db: Db, id: string) =>
  selectFiles(db).where('courseFiles.id', '=', id).executeTakeFirst();

type FullFile = NonNullable<Awaited<ReturnType<typeof findFile>>>;

/** macOS sends letters and their accents apart. Marks that reverse text can disguise a name. */
const shownName = (sent: string): string => {
  const name = sent
    .normalize('NFC')
    .replace(/[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu, '')
    .trim();
  if ([...name].length > FILE_LIMITS.name) {
    throw invalid('file', `A file's name can have at most ${FILE_LIMITS.name} characters.`);
  }
  return name || 'Untitled';
};

/** A picture is drawn anew, which leaves behind its location and anything hidden inside it. */
const contentOf = async ({ mime, path }: Upload) => {
  if (mime === PDF_MIME) return { mime, fileName: 'file.pdf', content: await fileContent(path) };
  if (!isPicture(mime)) {
    throw unsupportedType('Only PDFs and pictures (JPEG, PNG, HEIC, WebP or GIF) can be added.');
  }
  const { photo } = await makePhoto(path, { shortEdge: PICTURE_SHORT_EDGE });
  return { mime: 'image/jpeg', fileName: 'file.jpg', content: photo };
};

export class CourseFiles {
  constructor(private readonly parts: FeedParts) {}

  async list(actor: Actor, courseId: string): Promise<CourseFile[]> {
    await this.parts.access.require(actor, courseId, 'view');
    const files = await selectFiles(this.parts.db)
      .where('courseFiles.courseId', '=', courseId)
      .orderBy('courseFiles.createdAt', 'desc')
      .execute();
    return files.map(file => this.present(file, actor));
  }

  async add(
    actor: Actor,
    courseId: string,
    request: FastifyRequest,
    id: string = randomUUID()
  ): Promise<CourseFile> {
    const { db, access, media, realtime } = this.parts;
    await access.require(actor, courseId, 'teach');
    if (!(await findFile(db, id))) {
      await media.receive(request, { maxBytes: FILE_LIMITS.bytes }, upload =>
        this.store(actor, courseId, id, upload)
      );
    }
    const file = await findFile(db, id);
    if (file?.courseId !== courseId) throw idInUse();
    const { roster } = await access.require(actor, courseId, 'teach');
    realtime.publishEach(fileEvents.new, peopleIn(roster), viewer => this.present(file, viewer));
    return this.present(file, actor);
  }

  async remove(actor: Actor, id: string): Promise<void> {
    const { db, access, media, realtime } = this.parts;
    const file = await findFile(db, id);
    if (!file) throw noAccess();
    const { courseId } = file;
    const { roster } = await access.require(actor, courseId, 'teach');
    await media.remove(file.mediaId);
    realtime.publish(fileEvents.removed, idsOf(peopleIn(roster)), { courseId, fileId: id });
  }

  private async store(actor: Actor, courseId: string, id: string, upload: Upload): Promise<void> {
    const { db, access, media, clock } = this.parts;
    const name = shownName(upload.name);
    const { mime, fileName, content } = await contentOf(upload);
    const ownerId = actor.userId;
    const details = { ownerId, type: 'document', fileName } as const;
    const { id: mediaId } = await media.create(details, { [fileName]: content });
    let isStored = false;
    try {
      // An upload can take minutes, in which its sender may have been removed.
      await access.require(actor, courseId, 'teach');
      isStored = await exclusively(db, `files ${courseId}`, async trx => {
        if (await findFile(trx, id)) return false;
        const others = await selectFiles(trx)
          .where('courseFiles.courseId', '=', courseId)
          .execute();
        if (others.length >= FILE_LIMITS.perCourse) {
          throw conflict(
            'too_many_files',
            `A course holds at most ${FILE_LIMITS.perCourse} files.`
          );
        }
        const attachment = { rule: FILE_RULE, courseId, subjectId: id };
        await media.attach(trx, { ownerId, id: mediaId }, attachment);
        const createdAt = Math.max(clock.now(), ...others.map(other => other.createdAt + 1));
        await trx
          .insertInto('courseFiles')
          .values({ id, courseId, mediaId, name, mime, createdAt })
          .onConflict(clash => clash.doNothing())
          .returning('id')
          .executeTakeFirstOrThrow(idInUse);
        return true;
      });
    } finally {
      if (!isStored) await media.remove(mediaId);
    }
  }

  private present(file: FullFile, { userId }: { userId: string }): CourseFile {
    const { id, courseId, name, mime, sizeBytes } = file;
    const url = this.parts.media.url(file.mediaId, file.fileName, userId);
    return { id, courseId, name, url, sizeBytes, mime, createdAt: toIso(file.createdAt) };
  }
}
