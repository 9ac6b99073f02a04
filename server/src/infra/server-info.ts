import { serverInfoApi } from '@outdoor/contract/server-info';
import { SECOND, toIso } from '@outdoor/contract/time';

import type { Clock } from './clock';
import type { Cluster } from './cluster/cluster';
import type { Db } from './database/tables';
import { doneWithin } from './deadline';
import { unavailable } from './errors';
import type { Router } from './router';
import type { Settings } from './settings';

const HEALTH_LIMIT_MS = 2 * SECOND;

interface Needs extends Router {
  clock: Clock;
  cluster: Cluster;
  db: Db;
  settings: Settings;
}

export const installServerInfo = ({ clock, cluster, db, publicRoute, settings }: Needs): void => {
  publicRoute(serverInfoApi.health, async () => {
    const reading = db.selectFrom('secrets').select('name').limit(1).execute();
    const answers = await doneWithin(HEALTH_LIMIT_MS, reading).catch((cause: unknown) => {
      throw Object.assign(unavailable(), { cause });
    });
    // A node that cannot hear the others would not pass their help requests to its teachers.
    if (!answers || !cluster.inTouch) throw unavailable();
    return { status: 'ok' as const, serverTime: toIso(clock.now()) };
  });
  publicRoute(serverInfoApi.config, async () => ({ mapStyleUrl: settings.mapStyleUrl }));
};
