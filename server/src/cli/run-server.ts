import { openStores } from './stores';
import type { Environment } from '../core';
import { systemClock } from '../infra/clock';
import type { Settings } from '../infra/settings';
import { startServer, type RunningServer } from '../server';

/** Runs the server on the database and media store that the settings name. */
export const runServer = async (
  settings: Settings,
  webRoot?: string,
  overrides: Partial<Pick<Environment, 'clock' | 'createPush'>> = {}
): Promise<RunningServer> => {
  const { db, storage } = await openStores(settings);
  const server = await startServer(
    { settings, db, storage, clock: systemClock, ...overrides },
    webRoot
  );
  return { ...server, close: () => server.close().then(() => db.destroy()) };
};
