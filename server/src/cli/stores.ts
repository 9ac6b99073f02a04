import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Environment } from '../core';
import { openDatabase } from '../infra/database/open';
import type { Settings } from '../infra/settings';
import { storageOf } from '../infra/storage';

export type Stores = Pick<Environment, 'db' | 'storage'>;

export const databaseFileOf = (settings: Settings): string =>
  path.join(settings.dataDir, 'school.db');

/** The database, brought up to date, and the media store that the settings name. */
export const openStores = async (settings: Settings): Promise<Stores> => {
  // Children's positions and pictures are for the server's own user alone.
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(settings.databaseUrl ?? databaseFileOf(settings));
  return { db, storage: storageOf(settings) };
};
