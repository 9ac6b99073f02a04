import { sql } from 'kysely';

import { serverInfoApi } from '@outdoor/contract/server-info';
import { toIso } from '@outdoor/contract/time';

import type { Clock } from './clock';
import type { Db } from './database/tables';
import type { Router } from './router';
import type { Settings } from './settings';

interface Needs extends Router {
  clock: Clock;
  db: Db;
  settings: Settings;
}

export const installServerInfo = ({ clock, db, publicRoute, settings }: Needs): void => {
  publicRoute(serverInfoApi.health, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const, serverTime: toIso(clock.now()) };
  });
  publicRoute(serverInfoApi.config, async () => ({ mapStyleUrl: settings.mapStyleUrl }));
};
