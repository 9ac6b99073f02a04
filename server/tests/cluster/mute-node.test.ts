import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { joinCluster } from '../../src/infra/cluster/postgres-cluster';
import { connectDatabase } from '../../src/infra/database/open';
import { databaseForTest, queryPostgres } from '../support/postgres';

const { log } = fastify();
const secret = 'known to the nodes';

/** As when PostgreSQL has no connection to spare: the listener stays, and the sender cannot return. */
const loseSender = async ({ canWrite }: { canWrite: boolean }) => {
  const { url, drop } = await databaseForTest();
  const role = `mute_${url.split('_').at(-1)}`;
  await queryPostgres(url, `create role ${role} login`);
  const limited = Object.assign(new URL(url), { username: role }).href;
  const [db, ownDb] = await Promise.all([url, canWrite ? url : limited].map(connectDatabase));
  const [other, mute] = await Promise.all([
    joinCluster({ url, secret, db }, log),
    joinCluster({ url: limited, secret, db: ownDb }, log),
  ]);
  onTestFinished(async () => {
    await Promise.all([other.close(), mute.close()]);
    await Promise.all([db.destroy(), ownDb.destroy()]);
    await drop();
  });
  await queryPostgres(
    url,
    `alter role ${role} connection limit 1; commit;
     select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where usename = '${role}' and application_name = 'outdoor-learning'`
  );
  const mend = () => queryPostgres(url, `alter role ${role} connection limit -1`);
  return { other, mute, mend };
};

test('a node that hears but cannot send has its clients read again, as it is told no more', async () => {
  const { other, mute } = await loseSender({ canWrite: false });
  let timesMissed = 0;
  mute.missed.add(() => timesMissed++);

  await expect.poll(() => other.hasPeers).toBe(false);
  await expect.poll(() => timesMissed).toBeGreaterThan(0);
});

test('a lost message is noticed by the next one that arrives', async () => {
  const { other, mute, mend } = await loseSender({ canWrite: false });
  await expect.poll(() => other.hasPeers).toBe(false);
  let timesMissed = 0;
  other.missed.add(() => timesMissed++);

  await mend();
  await expect.poll(() => other.hasPeers && mute.inTouch).toBe(true);
  expect(timesMissed).toBeGreaterThan(0);
});

test('a node that can still store a removal can still tell the others of it', async () => {
  const { other, mute } = await loseSender({ canWrite: true });
  const heard: string[] = [];
  other.topic<string>('removals', name => heard.push(name));

  await mute.topic<string>('removals', () => undefined).ask('Mei');
  expect(heard).toContain('Mei');
});
