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

export const isBeingRestored = async (storage: Storage): Promise<boolean> =>
  (await storage.size(MARK)) !== null;

const requireEmptyStore = async (storage: Storage, records: Db): Promise<void> => {
  const isRetry = await isBeingRestored(storage);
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
      .execute(async trx => {
        await copyRecords(records, trx, tables, job);
        await storage.removeFolder(MARK_FOLDER);
      })
      .finally(() => db.destroy());
  } catch (error) {
    // A commit whose answer was lost may have gone through, and then the files are needed.
    await holdsSchool(settings)
      .then(isThere => (isThere ? undefined : removeRestoredFiles(storage, records)))
      .catch(() => undefined);
    throw error;
  }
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
  const scratch = path.join(settings.dataDir, 'restoring');
  const copy = path.join(scratch, 'records.db');
  await rm(scratch, { recursive: true, force: true });
  await mkdir(scratch, { recursive: true, mode: 0o700 });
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
    await rm(scratch, { recursive: true });
  }
};
