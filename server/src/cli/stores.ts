import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';

import type { Environment } from '../core';
import { formatOf } from '../infra/database/migrate';
import { connectDatabase, openDatabase } from '../infra/database/open';
import type { Db } from '../infra/database/tables';
import type { Settings } from '../infra/settings';
import { storageOf } from '../infra/storage';

export type Stores = Pick<Environment, 'db' | 'storage'>;

const databaseOf = ({ databaseUrl, dataDir }: Settings): string =>
  databaseUrl ?? path.join(dataDir, 'school.db');

/** For messages, which must not show the password in DATABASE_URL. */
export const whereIsSchool = ({ databaseUrl, dataDir }: Settings): string =>
  databaseUrl ? 'the database that DATABASE_URL names' : `${dataDir} (DATA_DIR)`;

/** SQLite's own messages do not say which file they are about. */
const reach = (settings: Settings, how: (target: string) => Promise<Db>): Promise<Db> =>
  how(databaseOf(settings)).catch((cause: NodeJS.ErrnoException) => {
    if (!cause.code?.startsWith('SQLITE_')) throw cause;
    throw new Error(`Cannot use ${databaseOf(settings)}: ${cause.message}.`, { cause });
  });

const isMissing = (file: string): Promise<boolean> =>
  stat(file).then(
    () => false,
    (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? true : Promise.reject(error))
  );

/** Whether a server has ever started on this database. Asking creates and changes nothing. */
export const holdsSchool = async (settings: Settings): Promise<boolean> => {
  if (!settings.databaseUrl && (await isMissing(databaseOf(settings)))) return false;
  const db = await reach(settings, connectDatabase);
  try {
    const secret = db.selectFrom('secrets').select('name').limit(1);
    return !!(await formatOf(db)) && !!(await secret.executeTakeFirst());
  } finally {
    await db.destroy();
  }
};

/** The database, made or brought up to date, and the media store that the settings name. */
export const openStores = async (settings: Settings): Promise<Stores> => {
  // Children's positions and pictures are for the server's own user alone.
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  return { db: await reach(settings, openDatabase), storage: storageOf(settings) };
};

/** Works on a school that exists already, beside any server that runs it. */
export const withSchool = async <Result>(
  settings: Settings,
  work: (stores: Stores) => Promise<Result>,
  open = openDatabase
): Promise<Result> => {
  if (!(await holdsSchool(settings))) {
    const place = whereIsSchool(settings);
    throw new Error(`There is no school in ${place}. Use the same settings as the server.`);
  }
  const db = await reach(settings, open);
  return work({ db, storage: storageOf(settings) }).finally(() => db.destroy());
};
