import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { bucketForTest } from './buckets';
import { officeOf, STAFF_CODE } from './people';
import { databaseForTest, queryPostgres } from './postgres';
import { withSchool, type Stores } from '../../src/cli/stores';
import { readSettings } from '../../src/infra/settings';
import type { Storage } from '../../src/infra/storage';
import { dumpTables } from '../access/world';
import { serve } from '../cli/command';

/** The path of a folder that is not there yet, and that goes when the test ends. */
export const newFolder = async () => {
  const parent = await mkdtemp(path.join(tmpdir(), 'stores-'));
  onTestFinished(() => rm(parent, { recursive: true }));
  return path.join(parent, 'new');
};

const QUIET = { PORT: '0', MAP_STYLE_URL: 'none', LOG_LEVEL: 'error' };

/** Settings that name SQLite and a disk on which no school has ever been. */
export const emptyFolderStores = async () => ({ ...QUIET, DATA_DIR: await newFolder() });

/** The same on what the tests run on, which may be PostgreSQL and S3. */
export const emptyStores = async () => {
  const database = await databaseForTest();
  if (database) {
    onTestFinished(async () => void (await database.drop()));
    await queryPostgres(database.url, 'drop schema public cascade; create schema public');
  }
  return {
    ...(await emptyFolderStores()),
    DATABASE_URL: database?.url,
    ...(await bucketForTest()),
  };
};

/** Runs `outdoor-learning serve` until the test ends. */
export const serving = async (env: NodeJS.ProcessEnv) => {
  const server = await serve({ STAFF_CODE, RATE_LIMITS: 'off', ...env });
  onTestFinished(async () => void (await server.stop()));
  return { ...server, ...officeOf(server.url) };
};

export const fileHashesIn = async (storage: Storage) => {
  const hashes: Record<string, string> = {};
  for await (const { key } of storage.list()) {
    hashes[key] = createHash('sha256')
      .update(await buffer(await storage.get(key)))
      .digest('hex');
  }
  return hashes;
};

/** Every record, as sorted JSON, and every file. */
export const contentsOf = async (stores: Stores) => {
  const tables = Object.entries(await dumpTables(stores)).map(([name, rows]) => [
    name,
    rows.map(row => JSON.stringify(row)).sort(),
  ]);
  return {
    tables: Object.fromEntries(tables) as Record<string, string[]>,
    files: await fileHashesIn(stores.storage),
  };
};

export const contentsAt = (env: NodeJS.ProcessEnv) => withSchool(readSettings(env), contentsOf);
