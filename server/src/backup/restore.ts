import { existsSync } from 'node:fs';
import { copyFile as copyLocalFile, chmod, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { copyFile, countFiles, FILE_LIST, forEachFile, listedFiles, withFileList } from './files';
import { BackupFolder, sha256Of } from './folder';
import type { Job, Totals } from './job';
import { copyRecords, countRecords, tablesOf } from './records';
import { holdsSchool, openStores, whereIsSchool } from '../cli/stores';
import { openDatabase } from '../infra/database/open';
import type { Db } from '../infra/database/tables';
import type { Settings } from '../infra/settings';
import { storageOf, type Storage } from '../infra/storage';

/** In the media store while a restore runs. It tells what a killed one left from a school's own. */
const MARK_FOLDER = 'restoring';
const MARK = `${MARK_FOLDER}/unfinished`;

const isMarked = async (storage: Storage): Promise<boolean> => (await storage.size(MARK)) !== null;

/** Holds a copy of every record, from before the mark is written until after it is removed. */
const scratchOf = ({ dataDir }: Settings): string => path.join(dataDir, 'restoring');

const removeScratch = (settings: Settings): Promise<void> =>
  rm(scratchOf(settings), { recursive: true, force: true });

export const isBeingRestored = async (settings: Settings): Promise<boolean> =>
  existsSync(scratchOf(settings)) || isMarked(storageOf(settings));

/** A restore that was killed just after its commit is whole, but has not cleared up. */
export const clearUpRestore = async (settings: Settings): Promise<void> => {
  await removeScratch(settings);
  await storageOf(settings).removeFolder(MARK_FOLDER);
};

const requireEmptyStore = async (storage: Storage, records: Db): Promise<void> => {
  const isRetry = await isMarked(storage);
  const listed = withFileList(records).selectFrom(FILE_LIST).select('key');
  for await (const { key } of storage.list()) {
    if (key === MARK) continue;
    if (isRetry && (await listed.where('key', '=', key).executeTakeFirst())) continue;
    throw new Error('The media store already holds files. Restore into an empty folder or bucket.');
  }
};

const restoreFiles = (backup: BackupFolder, storage: Storage, records: Db, job: Job) =>
  forEachFile(records, job, async file => {
    const isIntact =
      (await backup.media.size(file.key)) === file.sizeBytes &&
      (await copyFile(backup.media, storage, file)) === file.sha256;
    if (!isIntact) throw backup.damaged(`media/${file.key}`);
  });

const removeRestoredFiles = async (storage: Storage, records: Db): Promise<void> => {
  let removed: string | undefined;
  for await (const { folder } of listedFiles(records)) {
    if (folder !== removed) await storage.removeFolder((removed = folder));
  }
  await storage.removeFolder(MARK_FOLDER);
};

/** Files go first and the records in one transaction, so the school appears whole or not at all. */
const restoreFrom = async (
  backup: BackupFolder,
  records: Db,
  settings: Settings,
  job: Job
): Promise<Totals> => {
  const storage = storageOf(settings);
  const tables = await tablesOf(records);
  await requireEmptyStore(storage, records);
  try {
    await storage.put(MARK, Buffer.from('A restore is under way.\n'));
    await restoreFiles(backup, storage, records, job);
    const { db } = await openStores(settings);
    await db
      .transaction()
      .execute(trx => copyRecords(records, trx, tables, job))
      .finally(() => db.destroy());
  } catch (error) {
    // A commit whose answer was lost may have gone through, and then the files are needed.
    await holdsSchool(settings)
      .then(isThere => (isThere ? undefined : removeRestoredFiles(storage, records)))
      .catch(() => undefined);
    throw error;
  }
  // The school is whole by now. Should the mark stay, `serve` removes it.
  await storage.removeFolder(MARK_FOLDER).catch(() => undefined);
  return { records: await countRecords(records, tables), ...(await countFiles(records)) };
};

/** Fills the empty database and media store that the settings name. */
export const restore = async (
  root: string,
  settings: Settings,
  job: Job = {}
): Promise<Totals & { takenAt: string }> => {
  const backup = new BackupFolder(root);
  const { takenAt, recordsSha256 } = await backup.readManifest();
  if (await holdsSchool(settings)) {
    const place = whereIsSchool(settings);
    throw new Error(`There is already a school in ${place}. Restore into an empty one.`);
  }

  // An older format is brought up to date in a copy: the backup itself is only read.
  const copy = path.join(scratchOf(settings), 'records.db');
  await removeScratch(settings);
  await mkdir(scratchOf(settings), { recursive: true, mode: 0o700 });
  try {
    await copyLocalFile(backup.recordsFile, copy);
    await chmod(copy, 0o600);
    if ((await sha256Of(copy)) !== recordsSha256) throw backup.damaged('records.db');
    const records = await openDatabase(copy);
    const totals = await restoreFrom(backup, records, settings, job).finally(() =>
      records.destroy()
    );
    return { ...totals, takenAt };
  } finally {
    await removeScratch(settings);
  }
};
