import { sql } from 'kysely';
import { z } from 'zod';

import {
  copyFile,
  countFiles,
  createFileList,
  FILE_LIST,
  forEachFile,
  requireRoom,
  withFileList,
  type ListedFile,
} from './files';
import { BackupFolder } from './folder';
import type { Job, Totals } from './job';
import { copyRecords, countRecords, inSnapshot, tablesOf } from './records';
import type { Stores } from '../cli/stores';
import { formatOf, migrate } from '../infra/database/migrate';
import { connectDatabase } from '../infra/database/open';
import type { Db } from '../infra/database/tables';
import type { Storage } from '../infra/storage';

interface BackupResult extends Totals {
  /** Pictures, videos, documents and pieces of replays whose file the school's store has lost. */
  missingFiles: number;
}

const PAGE_IDS = 500;
const mediaId = z.uuid();

/** A folder that was begun after the snapshot has no record, so nothing would ever delete it. */
const listFiles = async (storage: Storage, records: Db, job: Job): Promise<void> => {
  await createFileList(records);
  for await (const { key, sizeBytes } of storage.list()) {
    job.signal?.throwIfAborted();
    const folder = key.slice(0, key.indexOf('/'));
    const known = records.selectFrom('mediaFolders').select('id').where('id', '=', folder);
    if (mediaId.safeParse(folder).success && !(await known.executeTakeFirst())) continue;
    await withFileList(records).insertInto(FILE_LIST).values({ key, folder, sizeBytes }).execute();
  }
};

/** A file may have been deleted or replaced since it was listed. Null when it is gone. */
const copyAsItIsNow = async (
  from: Storage,
  to: Storage,
  file: ListedFile
): Promise<ListedFile | null> => {
  try {
    return { ...file, sha256: await copyFile(from, to, file) };
  } catch (error) {
    const sizeBytes = await from.size(file.key);
    if (sizeBytes === file.sizeBytes) throw error;
    return sizeBytes === null ? null : copyAsItIsNow(from, to, { ...file, sizeBytes });
  }
};

const copyFiles = (from: Storage, to: Storage, records: Db, job: Job): Promise<void> =>
  forEachFile(records, job, async file => {
    const copied = await copyAsItIsNow(from, to, file);
    const list = withFileList(records);
    if (copied) await list.updateTable(FILE_LIST).set(copied).where('key', '=', file.key).execute();
    else await list.deleteFrom(FILE_LIST).where('key', '=', file.key).execute();
  });

/**
 * The server deletes a record before its files. So media that the school still has was copied
 * whole, and the rest is deleted here too, with the post or course file that shows it.
 */
const dropDeletedMedia = async (db: Db, copies: Storage, records: Db): Promise<void> => {
  const ids = (of: Db) => of.selectFrom('media').select('id');
  for (let after = ''; ;) {
    const page = await ids(records).where('id', '>', after).orderBy('id').limit(PAGE_IDS).execute();
    const last = page.at(-1);
    if (!last) return;
    after = last.id;
    const gone = new Set(page.map(({ id }) => id));
    for (const { id } of await ids(db)
      .where('id', 'in', [...gone])
      .execute())
      gone.delete(id);
    for (const id of gone) {
      await records.deleteFrom('media').where('id', '=', id).execute();
      await records.deleteFrom('mediaFolders').where('id', '=', id).execute();
      await records.updateTable('users').set('avatarId', null).where('avatarId', '=', id).execute();
      await withFileList(records).deleteFrom(FILE_LIST).where('folder', '=', id).execute();
      await copies.removeFolder(id);
    }
  }
};

/** A segment is stored before it is counted, so this holds for a running stream too. */
const countMissingSegments = async (records: Db): Promise<number> => {
  const streams = await withFileList(records)
    .selectFrom('liveSessions')
    .leftJoin(FILE_LIST, join => join.onRef('folder', '=', 'mediaId').on('key', 'like', '%.m4s'))
    .select(({ fn }) => ['segmentCount', fn.count<number>('key').as('found')])
    .where('mediaId', 'is not', null)
    .groupBy('id')
    .execute();
  return streams.reduce(
    (sum, { segmentCount, found }) => sum + Math.max(0, segmentCount - found),
    0
  );
};

/** One lost file must not stop every later backup. If all are lost, it is the wrong store. */
const countMissingFiles = async (records: Db): Promise<number> => {
  const { expected, found } = await withFileList(records)
    .selectFrom('media')
    .leftJoin(FILE_LIST, join => join.on('key', '=', sql<string>`media.id || '/' || "fileName"`))
    .select(({ fn }) => [fn.countAll<number>().as('expected'), fn.count<number>('key').as('found')])
    // A stream's main file, its playlist, is not stored.
    .where('type', '!=', 'stream')
    .executeTakeFirstOrThrow();
  if (expected > 0 && found === 0) {
    throw new Error("None of the school's media files is there. Check DATA_DIR and S3_BUCKET_URL.");
  }
  return expected - found + (await countMissingSegments(records));
};

const fill = async (
  { db, storage }: Stores,
  { media }: BackupFolder,
  records: Db,
  job: Job
): Promise<BackupResult> => {
  // A write-ahead log takes the room twice, and SQLite reports no failure to empty it on closing.
  await sql`pragma journal_mode = memory`.execute(records);
  // One flush to the disk for all of it. Kysely's own transactions cannot hold a migration.
  await sql`begin`.execute(records);
  // The snapshot ends before the files are copied, since it keeps erased positions on the disk.
  const tables = await inSnapshot(db, async snapshot => {
    await migrate(records, await formatOf(snapshot));
    const tables = await tablesOf(records);
    await copyRecords(snapshot, records, tables, {
      ...job,
      onProgress: progress => requireRoom(media).then(() => job.onProgress?.(progress)),
    });
    return tables;
  });
  await listFiles(storage, records, job);
  await copyFiles(storage, media, records, job);
  await dropDeletedMedia(db, media, records);
  await sql`commit`.execute(records);
  return {
    missingFiles: await countMissingFiles(records),
    records: await countRecords(records, tables),
    ...(await countFiles(records)),
  };
};

/** Copies a school, which may be in use, into a new folder. A failure leaves nothing there. */
export const backUp = async (
  school: Stores,
  root: string,
  job: Job = {}
): Promise<BackupResult> => {
  const folder = new BackupFolder(root);
  const undo = await folder.begin();
  try {
    const takenAt = new Date().toISOString();
    const records = await connectDatabase(folder.recordsFile);
    const result = await records
      .connection()
      .execute(held => fill(school, folder, held, job))
      .finally(() => records.destroy());
    await folder.finish(takenAt);
    return result;
  } catch (error) {
    // What cannot be removed stays marked as unfinished, and the first error says more.
    await undo().catch(() => undefined);
    throw error;
  }
};
