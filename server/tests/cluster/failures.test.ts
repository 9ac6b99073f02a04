import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { helpApi } from '@outdoor/contract/help';
import { membersApi } from '@outdoor/contract/members';

import { refusal } from '../support/fixtures';
import { launchSchool, type LaunchedSchool } from '../support/launch';
import { markersFor, press, report } from '../support/moves';
import { phoneOf, through } from '../support/nodes';
import type { Person } from '../support/people';
import { queryPostgres, startPostgres, type Postgres } from '../support/postgres';

let postgres: Postgres;
let first: LaunchedSchool;
let second: Awaited<ReturnType<LaunchedSchool['addNode']>>;

beforeAll(async () => {
  postgres = await startPostgres();
  first = await launchSchool({ DATABASE_URL: postgres.url });
  second = await first.addNode();
});
afterAll(async () => {
  await first.close();
  await postgres.close();
});

const keepTrying = <Result>(attempt: () => Promise<Result>) =>
  vi.waitFor(attempt, { timeout: 30_000, interval: 100 });

/** The pupil is on the first node and the teacher's phone on the second. Both have caches. */
const underWay = async () => {
  const outing = await first.outing({ pupils: 2 });
  for (const pupil of outing.pupils) await report(pupil, outing.params, first.now());
  await markersFor(through(second, outing.teacher), outing.params);
  const phone = await phoneOf(outing.teacher, [second, first]);
  onTestFinished(phone.close);
  return { ...outing, phone };
};

const expectOneAlert = async (phone, teacher: Person, id: string) => {
  await expect.poll(phone.requestIds, { timeout: 30_000 }).toEqual([id]);
  await expect.poll(phone.alerts, { timeout: 30_000 }).toMatchObject([{ subjectId: id }]);
  expect((await teacher.call(helpApi.unresolved, {})).items).toMatchObject([{ id, alertCount: 1 }]);
};

const LISTENERS = `from pg_stat_activity where application_name like 'outdoor-learning node %'`;

const cutListeners = () =>
  queryPostgres(postgres.url, `select pg_terminate_backend(pid, 5000) ${LISTENERS}`);

test("when the pupil's node is killed under a press, the resent press arrives once", async () => {
  const { teacher, pupil, params, phone } = await underWay();
  const id = randomUUID();
  await Promise.allSettled([press(pupil, params, { id }), first.stop()]);
  await press(through(second, pupil), params, { id });
  await expectOneAlert(phone, through(second, teacher), id);
  await first.start();
});

test("when the teacher's node is killed, the request arrives once through the other", async () => {
  const { teacher, pupil, params, phone } = await underWay();
  const [{ id }] = await Promise.all([press(pupil, params), second.stop()]);
  await expectOneAlert(phone, teacher, id);
  await second.start();
});

test('a request that no other node heard of before its own died still arrives', async () => {
  const { teacher, pupil, params, phone } = await underWay();
  await cutListeners();
  const { id } = await press(pupil, params);
  await first.stop();
  await expectOneAlert(phone, through(second, teacher), id);
  await first.start();
});

test('while PostgreSQL is down a press is not confirmed, and afterwards it arrives once', async () => {
  const { teacher, pupil, params, phone } = await underWay();
  const id = randomUUID();
  await postgres.stop();
  await expect(press(pupil, params, { id })).rejects.toMatchObject(refusal(503));
  await postgres.start();

  await keepTrying(() => press(pupil, params, { id }));
  await expectOneAlert(phone, teacher, id);
  await report(pupil, params, first.now(), [{ lat: 25.031 }]);
  expect(await markersFor(through(second, teacher), params)).toContainEqual(
    expect.objectContaining({ userId: pupil.id, lat: 25.031 })
  );
});

test('a node that cannot hear the others trusts no cache, and then has its clients read again', async () => {
  const { teacher, pupils, params, phone } = await underWay();
  const [removed, signedOut] = pupils;
  const { refreshToken } = signedOut.session;
  const connections = phone.connections();
  await cutListeners();

  // Made behind the back of both nodes, as a change whose message is lost would be.
  await queryPostgres(postgres.url, `delete from memberships where "userId" = '${removed.id}'`);
  await expect(markersFor(removed, params)).rejects.toMatchObject(refusal(403));
  await through(second, signedOut).call(accountsApi.signOut, { body: { refreshToken } });
  await expect(markersFor(signedOut, params)).rejects.toMatchObject(refusal(401));

  await expect.poll(phone.connections).toBeGreaterThan(connections);
  for (const node of [first, second]) {
    const { items } = await through(node, teacher).call(membersApi.list, { params });
    expect(items.map(({ userId }) => userId)).not.toContain(removed.id);
  }
});

test("when the teacher's node goes deaf with no word of it, the request arrives once", async () => {
  const { teacher, pupil, params, phone } = await underWay();
  const listeners = await keepTrying(async () => {
    const found = await queryPostgres(postgres.url, `select pid ${LISTENERS}`);
    expect(found).toHaveLength(2);
    return found;
  });
  for (const { pid } of listeners) process.kill(pid, 'SIGSTOP');
  try {
    await expectOneAlert(phone, teacher, (await press(pupil, params)).id);
  } finally {
    for (const { pid } of listeners) process.kill(pid, 'SIGCONT');
  }
});

test('a removal gets past a frozen node, which knows of it on waking', async () => {
  const { teacher, pupil, params } = await underWay();
  process.kill(first.pid(), 'SIGSTOP');
  try {
    const member = { ...params, userId: pupil.id };
    await through(second, teacher).call(membersApi.remove, { params: member });
  } finally {
    process.kill(first.pid(), 'SIGCONT');
  }
  await expect(markersFor(pupil, params)).rejects.toMatchObject(refusal(403));
});
