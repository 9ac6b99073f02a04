import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { joinCluster } from '../../src/infra/cluster/postgres-cluster';
import { databaseForTest, queryPostgres } from '../support/postgres';

test('a node that hears but cannot send has its clients read again, as it is told no more', async () => {
  const { url, drop } = await databaseForTest();
  const role = `mute_${url.split('_').at(-1)}`;
  await queryPostgres(url, `create role ${role} login`);
  const urls = [url, Object.assign(new URL(url), { username: role }).href];
  const [other, mute] = await Promise.all(
    urls.map(one => joinCluster({ url: one, secret: 'known to the nodes' }, fastify().log))
  );
  onTestFinished(() => Promise.all([other.close(), mute.close()]).then(() => void drop()));
  let timesMissed = 0;
  mute.missed.add(() => timesMissed++);

  // As when PostgreSQL has no connection to spare: the listener stays, and the sender cannot return.
  await queryPostgres(
    url,
    `alter role ${role} connection limit 1; commit;
     select pg_terminate_backend(pid) from pg_stat_activity
     where usename = '${role}' and application_name = 'outdoor-learning'`
  );
  await expect.poll(() => other.hasPeers).toBe(false);
  await expect.poll(() => timesMissed).toBeGreaterThan(0);
});
