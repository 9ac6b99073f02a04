import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { fastify } from 'fastify';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { helpApi } from '@outdoor/contract/help';

import { courseLock } from '../../src/courses/roster-changes';
import { joinCluster } from '../../src/infra/cluster/postgres-cluster';
import { exclusively } from '../../src/infra/database/locks';
import { formatOf } from '../../src/infra/database/migrate';
import { MIGRATIONS } from '../../src/infra/database/migrations';
import { connectDatabase, openDatabase } from '../../src/infra/database/open';
import { beginRequest } from '../operating/serve';
import { test } from '../support/fixtures';
import { GATE, press } from '../support/moves';
import { databaseForTest, queryPostgres } from '../support/postgres';
import { freePorts } from '../support/seaweed';

const { log } = fastify();
const secret = 'known to the nodes';

const newDatabase = async () => {
  const { url, drop } = await databaseForTest();
  onTestFinished(async () => void (await drop()));
  return url;
};

const meetingAt = async (url: string) => {
  const db = await connectDatabase(url);
  onTestFinished(() => db.destroy());
  return { url, secret, db };
};

const join = async (url: string) => {
  const cluster = await joinCluster(await meetingAt(url), log);
  onTestFinished(() => cluster.close());
  return cluster;
};

const gate = () => {
  let open: () => void;
  return { opened: new Promise<void>(resolve => (open = resolve)), open: () => open() };
};

test('nodes that start together on an empty database all get it migrated', async () => {
  const url = await newDatabase();
  await queryPostgres(url, 'drop schema public cascade; create schema public');
  const opened = await Promise.all([1, 2, 3].map(() => openDatabase(url)));
  expect(await formatOf(opened[0])).toBe(Object.keys(MIGRATIONS).at(-1));
  await Promise.all(opened.map(db => db.destroy()));
});

test('newer data and an unreachable server each get one line, without the password', async () => {
  const url = await newDatabase();
  await queryPostgres(url, `insert into kysely_migration values ('9999-later', '2999-01-01')`);
  await expect(openDatabase(url)).rejects.toThrow(/^This data was written by a newer version.*$/);

  const [port] = await freePorts(1);
  await expect(openDatabase(`postgres://school:hush@127.0.0.1:${port}/school`)).rejects.toThrow(
    new Error(
      `Cannot use the PostgreSQL database in DATABASE_URL: connect ECONNREFUSED 127.0.0.1:${port}`
    )
  );
});

test("commits are durable whatever the database's default, and numbers read as numbers", async () => {
  const url = await newDatabase();
  await queryPostgres(url, `alter database ${url.split('/').at(-1)} set synchronous_commit = off`);
  const db = await openDatabase(url);
  onTestFinished(() => db.destroy());
  const { rows } = await sql`select current_setting('synchronous_commit') as durable,
    count(*) as count, sum(at) as sum, max(at) as latest
    from (values (1800000000000), (1)) as times(at)`.execute(db);
  expect(rows).toEqual([{ durable: 'on', count: 2, sum: 1800000000001, latest: 1800000000000 }]);
});

test('messages of any size arrive whole and in order, and an ask waits for the act', async () => {
  const url = await newDatabase();
  const [sender, receiver] = await Promise.all([join(url), join(url)]);
  const heard: string[] = [];
  const acting = gate();
  const topic = sender.topic<string>('words', () => heard.push('an echo'));
  receiver.topic<string>('words', async word => {
    heard.push(word);
    if (word === 'last') await acting.opened;
  });

  const words = Array.from({ length: 60 }, (_, index) => `${index}"河🐟`.repeat(index ** 2));
  words.forEach(topic.tell);
  let isAnswered = false;
  const asking = topic.ask('last').then(() => (isAnswered = true));
  await expect.poll(() => heard.at(-1)).toBe('last');
  expect(heard.slice(0, words.length + 1)).toEqual([...words, 'last']);
  expect(isAnswered).toBe(false);
  acting.open();
  await asking;
});

test('a node knows when it is alone again, and a goodbye costs no one their caches', async () => {
  const url = await newDatabase();
  const stayer = await join(url);
  let timesMissed = 0;
  stayer.missed.add(() => timesMissed++);
  expect(stayer.hasPeers).toBe(false);
  const leaver = await joinCluster(await meetingAt(url), log);
  expect([stayer.hasPeers, leaver.hasPeers]).toEqual([true, true]);
  await leaver.close();
  await expect.poll(() => stayer.hasPeers).toBe(false);
  expect(timesMissed).toBe(0);
});

test('a node that leaves with no goodbye may have stored something untold', async () => {
  const url = await newDatabase();
  const stayer = await join(url);
  const leaver = await joinCluster(await meetingAt(url), log);
  let timesMissed = 0;
  stayer.missed.add(() => timesMissed++);
  leaver.skipGoodbye();
  await leaver.close();
  await expect.poll(() => timesMissed).toBeGreaterThan(0);
});

test('help gets through, with nothing cached, while other work holds every connection', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const [holding, work] = [gate(), gate()];
  const hogs = Array.from({ length: 30 }, () =>
    exclusively(school.db, courseLock(params.id), () => (holding.open(), work.opened))
  );
  await holding.opened;
  await school.core.cluster.missed.run();

  try {
    const { id } = await press(pupil, params);
    expect(school.pushes.to(teacher.id, 'help')).toHaveLength(1);
    expect(await teacher.call(helpApi.acknowledge, { params: { id } })).toMatchObject({
      status: 'acknowledged',
    });
  } finally {
    work.open();
    await Promise.all(hogs);
  }
});

test('a press that crosses the deletion of its account leaves no position behind', async ({
  school,
}) => {
  const { pupil, course } = await school.outing();
  const { body, outcome } = await beginRequest(
    `${school.url}/courses/${course.id}/help-requests`,
    pupil
  );
  school.core.hooks.deletingUser.add(() => {
    body.end(JSON.stringify({ id: randomUUID(), ...GATE }));
    return Promise.race([outcome, sleep(500)]);
  });
  await pupil.call(accountsApi.deleteMe, {});
  expect(await outcome).not.toBe(200);
  expect(await school.db.selectFrom('helpRequests').select('lat').execute()).toEqual([]);
});
