import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Environment } from '../core';
import { systemClock } from '../infra/clock';
import { openDatabase } from '../infra/database/open';
import type { Settings } from '../infra/settings';
import { diskStorage } from '../infra/storage';
import { startServer, type RunningServer } from '../server';

export const databaseFileOf = (settings: Settings): string =>
  path.join(settings.dataDir, 'school.db');

/** Runs the server on the database and media under `settings.dataDir`. */
export const runServer = async (
  settings: Settings,
  webRoot?: string,
  overrides: Partial<Pick<Environment, 'clock' | 'createPush'>> = {}
): Promise<RunningServer> => {
  // Children's positions and pictures are for the server's own user alone.
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(databaseFileOf(settings));
  const storage = diskStorage(path.join(settings.dataDir, 'media'));
  const server = await startServer(
    { settings, db, storage, clock: systemClock, ...overrides },
    webRoot
  );
  return { ...server, close: () => server.close().then(() => db.destroy()) };
};
