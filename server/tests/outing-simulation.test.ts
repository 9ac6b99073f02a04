import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { OfflineError } from '@/services/api/errors';
import { createHelpSender } from '@/services/help/helpSender';
import { createRightOfWay } from '@/services/queue/rightOfWay';
import { createSendQueue } from '@/services/queue/sendQueue';
import { createReporter } from '@/services/tracking/reporter';
import { createSteadyClock } from '@/services/tracking/steadyClock';
import { coursesApi } from '@outdoor/contract/courses';
import { distanceM, offsetBy } from '@outdoor/contract/geo';
import { helpApi, isUnresolved } from '@outdoor/contract/help';
import { HOUR, SECOND } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { report } from './support/moves';
import { openSchool } from './support/school';
import { memoryStorage } from '../../mobile/tests/support/memoryStorage';

const OUTINGS = 1000;
const SIDE_BY_SIDE = 20;
const TROUBLED_STEPS = 12;
const CALM_STEPS = 2;
const STEP_MS = 20 * SECOND;

let school;
beforeAll(async () => {
  school = await openSchool({ frozenClock: true });
});
afterAll(() => school.close());

/** Park and Miller's generator. The first draws of a small seed are small, so they are skipped. */
const randomFrom = (seed: number) => {
  const next = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  return (next(), next(), next);
};

/** The phone's real queue, clock and reporter, as one process that can die at any moment. */
const launch = async (phone, send) => {
  const process = { alive: true, known: undefined };
  const launchedAt = school.clock.now();
  const storage = {
    ...phone.disk,
    setItem: async (key, value) => void (process.alive && phone.disk.entries.set(key, value)),
    removeItem: async key => void (process.alive && phone.disk.entries.delete(key)),
  };
  const wall = () => school.clock.now() + phone.clockErrorMs;
  const call = (route, request) => send(process, route, request);
  const clock = createSteadyClock({ storage, wall, uptime: () => school.clock.now() - launchedAt });
  const queue = createSendQueue({
    storage,
    now: wall,
    newId: randomUUID,
    signedInId: () => 'pupil',
    rightOfWay: createRightOfWay(),
    exclusively: (_name, job) => job(),
  });
  const reporter = createReporter({
    userId: 'pupil',
    storage,
    clock,
    isForeground: () => false,
    helpIn: () => (help.presses.items().length > 0 ? 'own' : null),
    readBattery: async () => 0.5,
    checkIn: (id, body) => call(trackingApi.checkIn, { params: { id }, body: body() }),
  });
  const help = createHelpSender({
    define: queue.define,
    discard: queue.discard,
    call,
    clock,
    bestFix: reporter.bestFix,
    onReply: request => (process.known = request),
  });
  await Promise.all([queue.reload(), reporter.restored]);
  return Object.assign(process, { queue, reporter, help, wall });
};

/** Yields before each step, for the server's clock to move. */
async function* runOuting(seed: number, teacher, pupil, tally) {
  const random = randomFrom(seed);
  const { id, joinCode } = await teacher.call(coursesApi.create, {
    body: { title: `Walk ${seed}` },
  });
  const params = { id };
  await pupil.call(coursesApi.join, { body: { code: joinCode } });
  const course = await teacher.call(coursesApi.start, { params });
  const requests = async () => (await teacher.call(helpApi.ofCourse, { params })).items;
  const alerts = async () => (await requests()).map(one => [one.id, one.status, one.alertCount]);

  const phone = {
    disk: memoryStorage(),
    clockErrorMs: random() < 0.3 ? (random() - 0.5) * 4 * HOUR : 0,
  };
  phone.clockErrorMs = Math.round(phone.clockErrorMs);
  let [troubled, outage, wanted] = [true, false, false];
  let at = { lat: 35, lng: 135 };
  let marker = { lng: -180 };
  const pressed = new Set<string>();
  const arrived = new Set<string>();
  // The queue takes any error for a reason to retry, so faults are collected and not thrown.
  const faults: string[] = [];
  const chance = (odds: number, name: string) => troubled && random() < odds && ++tally[name] > 0;

  const send = async (process, route, request) => {
    if (!process.alive || outage || chance(0.1, 'lostRequests')) throw new OfflineError();
    const repeated = route === helpApi.raise && arrived.has(request.body.id);
    const before = repeated && JSON.stringify(await alerts());
    const reply = await pupil.call(route, request);
    if (route === helpApi.raise) arrived.add(request.body.id);
    if (repeated && ++tally.repeatedPresses && before !== JSON.stringify(await alerts())) {
      faults.push('a repeated press alerted again');
    }
    if (request.body?.fixes?.length) {
      const [moved = marker] = (await teacher.call(trackingApi.positions, { params })).items;
      if (moved.lng < marker.lng) faults.push('the marker went backward');
      marker = moved;
    }
    if (chance(0.04, 'restarts')) process.alive = false;
    if (!process.alive || chance(0.15, 'lostReplies')) throw new OfflineError();
    return reply;
  };

  let app = await launch(phone, send);
  await app.reporter.follow([{ ...course, myRole: 'pupil' }]);
  for (let step = 0; step < TROUBLED_STEPS + CALM_STEPS; step++) {
    troubled = step < TROUBLED_STEPS;
    outage = troubled && (outage ? random() < 0.7 : chance(0.15, 'outages'));
    yield;
    if (chance(0.06, 'clockChanges')) phone.clockErrorMs += Math.round((random() - 0.5) * 2 * HOUR);
    if (chance(0.08, 'restarts')) app.alive = false;
    if (!app.alive) app = await launch(phone, send);

    at = offsetBy(at, 30, 0);
    await app.reporter.record([{ ...at, accuracyM: 8, at: app.wall() }]);
    if (chance(0.15, 'presses')) {
      await app.help.press(id);
      pressed.add(app.help.presses.items().at(-1).id);
      wanted = true;
    } else if (wanted && chance(0.15, 'cancellations')) {
      await app.help.cancel(id, app.known?.id);
      wanted = app.help.cancellations.items().length === 0;
    }
    await app.queue.flush(['help']);
    await app.reporter.tick();
  }

  const stored = await requests();
  expect({
    seed,
    faults,
    arrived,
    unsent: app.queue.view.getState().items,
    unresolved: stored.filter(isUnresolved).length,
    invented: stored.filter(request => !pressed.has(request.id)),
    markerCaughtUp: distanceM(marker, at) < 1,
  }).toEqual({
    seed,
    faults: [],
    arrived: pressed,
    unsent: [],
    unresolved: wanted ? 1 : 0,
    invented: [],
    markerCaughtUp: true,
  });

  for (const request of stored.filter(isUnresolved)) {
    await pupil.call(helpApi.cancel, { params: { id: request.id } });
  }
  await teacher.call(coursesApi.end, { params });
  await report(pupil, params, 0, [], { heardEnd: true });
  await teacher.call(coursesApi.remove, { params });
}

test('over 1,000 troubled outings no call for help is lost or doubled, and no marker goes backward', async () => {
  const kinds =
    'presses cancellations repeatedPresses lostRequests lostReplies outages clockChanges restarts';
  const tally = Object.fromEntries(kinds.split(' ').map(kind => [kind, 0]));
  const teacher = await school.signUp('teacher', 'Ms Okafor');
  const pupil = await school.signUp('pupil', 'Mei Lin');
  for (let first = 1; first <= OUTINGS; first += SIDE_BY_SIDE) {
    const outings = Array.from({ length: SIDE_BY_SIDE }, (_, index) =>
      runOuting(first + index, teacher, pupil, tally)
    );
    while (!(await Promise.all(outings.map(outing => outing.next())))[0].done)
      await school.advanceClock(STEP_MS);
  }

  for (const [kind, count] of Object.entries(tally)) expect(count, kind).toBeGreaterThan(100);
}, 600_000);
