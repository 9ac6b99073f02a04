import { expect } from 'vitest';

import { coursesApi } from '@outdoor/contract/courses';
import { distanceM, offsetBy } from '@outdoor/contract/geo';
import { membersApi } from '@outdoor/contract/members';
import { parentsApi } from '@outdoor/contract/parents';
import { signalState } from '@outdoor/contract/signal';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@outdoor/contract/time';
import { POCKETED, trackingApi, trackingEvents } from '@outdoor/contract/tracking';

import { refusal, test } from './support/fixtures';
import { GATE, markersFor, press, report } from './support/moves';
import type { School } from './support/school';

const BRIDGE = { lat: 25.0312, lng: 121.5368 };

/** An outing that began two hours ago. */
const underWay = async (school: School, pupils = 1) => {
  const outing = await school.outing({ pupils });
  await school.advanceClock(2 * HOUR);
  const { teacher, pupil, params } = outing;
  return {
    ...outing,
    now: school.clock.now,
    send: (fixes?: Parameters<typeof report>[3], phoneTime = school.clock.now(), rest = {}) =>
      report(pupil, params, phoneTime, fixes, rest),
    marker: async () => (await markersFor(teacher, params))[0],
  };
};

test('a fix reaches the teacher by socket, with six decimals', async ({ school }) => {
  const { teacher, pupil, params, send } = await underWay(school);
  const heard = await teacher.listen();
  await send([{ lat: 25.12345678, battery: 0.5 }]);
  expect(await heard.all(trackingEvents.fix)).toMatchObject([
    { courseId: params.id, userId: pupil.id, lat: 25.123457, battery: 0.5 },
  ]);
});

test('a fix from the future neither freezes the marker nor has a negative age', async ({
  school,
}) => {
  const { send, marker, now } = await underWay(school);
  await send([{ at: toIso(now() + DAY) }]);
  expect(Date.parse((await marker()).at)).toBeLessThanOrEqual(now());
  await send([BRIDGE]);
  expect(await marker()).toMatchObject(BRIDGE);

  await school.advanceClock(MINUTE);
  await send([GATE, { ...BRIDGE, at: toIso(now() + DAY) }]);
  expect(await marker()).toMatchObject(GATE);
});

test('an older fix never replaces a newer one, even when its upload was held up', async ({
  school,
}) => {
  const { send, marker, now } = await underWay(school);
  await send([BRIDGE]);
  await send([{ at: toIso(now() - MINUTE) }]);
  expect(await marker()).toMatchObject(BRIDGE);

  await send([GATE], now() - 20 * SECOND);
  expect(await marker()).toMatchObject(BRIDGE);
});

test('a backlog keeps its age, apart from the last contact', async ({ school }) => {
  const { send, marker, now } = await underWay(school);
  await send([{ ...BRIDGE, at: toIso(now() - 20 * MINUTE) }, { at: toIso(now() - 25 * MINUTE) }]);
  const shown = await marker();
  expect(shown).toMatchObject(BRIDGE);
  expect(Math.round((Date.parse(shown.lastContactAt) - Date.parse(shown.at)) / MINUTE)).toBe(20);
});

test('a phone whose fixes are all 90 minutes behind reads "in contact, position old"', async ({
  school,
}) => {
  const { send, marker, now } = await underWay(school);
  await send([{ at: toIso(now() - 90 * MINUTE) }]);
  const shown = await marker();
  expect(signalState({ contact: shown, position: shown }, now())).toBe('position_old');
});

test('0,0 and malformed fixes are dropped without failing their batch', async ({ school }) => {
  const { send, marker } = await underWay(school);
  await send([{ lat: 0, lng: 0 }]);
  expect(await marker()).toBeUndefined();
  await send([{ lat: 200 }, { lat: 51.48, lng: 0, battery: -1 }, { at: 'noon' }]);
  expect(await marker()).toMatchObject({ lat: 51.48, lng: 0, battery: null });
});

test('a rough fix does not displace a fresh good one, but a coach ride does', async ({
  school,
}) => {
  const { send, marker } = await underWay(school);
  const far = { lat: 25.12, lng: 121.5358 };
  await send();
  await school.advanceClock(10 * SECOND);
  await send([{ ...far, accuracyM: 3000 }]);
  expect(await marker()).toMatchObject(GATE);

  await school.advanceClock(10 * SECOND);
  await send([far]);
  expect(await marker()).toMatchObject(far);

  await school.advanceClock(2 * MINUTE);
  await send([{ accuracyM: 3000 }]);
  expect(await marker()).toMatchObject({ ...GATE, accuracyM: 3000 });
});

test('the same fix three times is one point, and the last contact advances', async ({ school }) => {
  const { send, marker, now, teacher, pupil, params } = await underWay(school);
  const fix = { at: toIso(now()) };
  await send([fix]);
  const first = await marker();
  for (let repeat = 0; repeat < 2; repeat++) {
    await school.advanceClock(30 * SECOND);
    await send([fix]);
  }
  const last = await marker();
  expect(last.at).toBe(first.at);
  expect(Date.parse(last.lastContactAt) - Date.parse(first.lastContactAt)).toBeGreaterThanOrEqual(
    MINUTE
  );
  const trail = await teacher.call(trackingApi.trail, { params: { ...params, userId: pupil.id } });
  expect(trail.items).toHaveLength(1);
});

test.for([-HOUR, HOUR, -100 * 365 * DAY])(
  'a clock changed by %i ms keeps the marker moving',
  async (shift, { school }) => {
    const { send, marker, now } = await underWay(school);
    await send();
    await school.advanceClock(30 * SECOND);
    await send([BRIDGE], now() + shift);
    const shown = await marker();
    expect(shown).toMatchObject(BRIDGE);
    expect(signalState({ position: shown }, now())).toBe('live');
  }
);

test('fixes before the start or after the end are discarded, with no error', async ({ school }) => {
  const { teacher, pupil, params } = await school.outing({ start: false });
  const { now } = school.clock;
  expect(await report(pupil, params, now(), [{}], { alertsAllowed: false })).toMatchObject({
    shareLocation: false,
  });
  expect(await teacher.call(trackingApi.positions, { params })).toMatchObject({
    items: [],
    contacts: [{ userId: pupil.id, alertsAllowed: false }],
  });

  await teacher.call(coursesApi.start, { params });
  await report(pupil, params, now(), [{ at: toIso(now() - MINUTE) }]);
  await teacher.call(coursesApi.end, { params });
  expect(await report(pupil, params, now())).toMatchObject({
    status: 'ended',
    shareLocation: false,
    keepCheckingIn: false,
  });
  expect(await school.db.selectFrom('fixes').selectAll().execute()).toEqual([]);
});

test('a batch of more than 200 is refused whole', async ({ school }) => {
  const { send, marker } = await underWay(school);
  await expect(send(Array(201).fill({}))).rejects.toMatchObject(refusal(400, { field: 'fixes' }));
  expect(await marker()).toBeUndefined();
});

test('a pupil who is not attending is not tracked; one who is missing is', async ({ school }) => {
  const { teacher, pupil, params, send, marker } = await underWay(school);
  const mark = (attendance: 'missing' | 'not_attending') =>
    teacher.call(membersApi.update, {
      params: { ...params, userId: pupil.id },
      body: { attendance },
    });
  await mark('not_attending');
  expect(await send()).toMatchObject({ shareLocation: false });
  await mark('missing');
  expect(await marker()).toBeUndefined();
  expect(await send()).toMatchObject({ shareLocation: true });
  expect(await marker()).toMatchObject(GATE);
});

test('positions vanish at the end, and fixes are deleted 24 hours later', async ({ school }) => {
  const { teacher, pupil, params, send, marker } = await underWay(school);
  const trail = () => teacher.call(trackingApi.trail, { params: { ...params, userId: pupil.id } });
  const rows = async () => [
    ...(await school.db.selectFrom('fixes').selectAll().execute()),
    ...(await school.db.selectFrom('positions').selectAll().execute()),
  ];
  await send();
  expect((await trail()).items).toMatchObject([GATE]);

  await teacher.call(coursesApi.end, { params });
  expect(await marker()).toBeUndefined();
  expect((await trail()).items).toEqual([]);
  await school.advanceClock(DAY - MINUTE);
  expect(await rows()).toHaveLength(2);
  await school.advanceClock(MINUTE + SECOND);
  await send();
  expect(await rows()).toEqual([]);
});

test('fixes are also deleted 24 hours after an end that nobody tapped', async ({ school }) => {
  const { course, now, send } = await underWay(school);
  const fixes = () => school.db.selectFrom('fixes').selectAll().execute();
  await send();
  await school.advanceClock(Date.parse(course.autoEndAt) - now() + DAY - MINUTE);
  expect(await fixes()).toHaveLength(1);
  await school.advanceClock(MINUTE);
  expect(await fixes()).toEqual([]);
});

test("after the end a teacher's phone stays on for pupils who have not heard, and for help", async ({
  school,
}) => {
  const { teacher, pupils, params, now } = await underWay(school, 2);
  const staysOn = async () => (await report(teacher, params, now(), [])).keepCheckingIn;
  await teacher.call(coursesApi.end, { params });
  await report(pupils[0], params, now(), [], { heardEnd: true });
  await report(pupils[1], params, now(), []);
  expect(await staysOn()).toBe(true);
  await expect(teacher.call(coursesApi.remove, { params })).rejects.toMatchObject(refusal(409));
  await school.advanceClock(30 * MINUTE);
  expect(await staysOn()).toBe(false);
  await press(pupils[1], params);
  expect(await staysOn()).toBe(true);
});

test("a parent gets their child and a rough group centre, never another child's position", async ({
  school,
}) => {
  const { teacher, pupils, params, now } = await underWay(school, 3);
  const parent = await school.parentOf(pupils[0], teacher);
  const heard = await parent.listen();
  const places = pupils.map((_, index) => offsetBy(GATE, 17 * index, 11 * index));
  const seen = () => parent.call(trackingApi.positions, { params });

  await report(pupils[0], params, now(), [places[0]]);
  await report(pupils[1], params, now(), [places[1]]);
  expect((await seen()).groupCentres).toEqual([]);

  await report(pupils[2], params, now(), [places[2]]);
  await school.advanceClock(10 * SECOND);
  const positions = await seen();
  expect(positions.items.map(item => item.userId)).toEqual([pupils[0].id]);
  expect(distanceM(positions.groupCentres[0], places[1])).toBeLessThan(71);
  expect((await heard.all(trackingEvents.groupCentres)).at(-1)?.items).toEqual(
    positions.groupCentres
  );

  // A few metres must not show in the centre, or it could be solved for one child.
  await report(pupils[2], params, now(), [offsetBy(places[2], 3, 3)]);
  expect((await seen()).groupCentres).toEqual(positions.groupCentres);
  await heard.settle();
  const everything = JSON.stringify([positions, heard.heard]);
  for (const other of pupils.slice(1)) expect(everything).not.toContain(other.id);
});

test('a socket in a pocket is spared fixes, but not help', async ({ school }) => {
  const { pupil, params, send } = await underWay(school);
  const { socket, heard, settle } = await pupil.listen();
  const pocket = (on: boolean) => (socket.emit(POCKETED, on), settle());
  await pocket(true);
  await send();
  await press(pupil, params);
  await pocket(false);
  await send([BRIDGE]);
  await settle();
  expect(heard.filter(({ name }) => name !== 'help.update')).toMatchObject([
    { name: 'help.new' },
    { name: 'fix', payload: BRIDGE },
  ]);
});

test("a teacher's phone may stop once every pupil's has heard of the end", async ({ school }) => {
  const { teacher, params, send, now } = await underWay(school);
  await teacher.call(coursesApi.end, { params });
  await send([], now(), { heardEnd: true });
  expect(await report(teacher, params, now(), [])).toMatchObject({ keepCheckingIn: false });
});

test('a parent of two in a group of three gets no centre, which would give away the third', async ({
  school,
}) => {
  const { teacher, pupils, params, now } = await underWay(school, 3);
  const parent = await school.parentOf(pupils[0], teacher);
  const body = { childCode: pupils[1].session.user.linkCode! };
  await teacher.call(parentsApi.confirm, {
    params: await parent.call(parentsApi.request, { body }),
  });
  for (const pupil of pupils) await report(pupil, params, now());
  expect((await parent.call(trackingApi.positions, { params })).groupCentres).toEqual([]);
});

test("a parent is given the centre of their child's group, and of no other", async ({ school }) => {
  const { teacher, pupil, pupils, course, params, now } = await underWay(school, 6);
  const body = { groupId: course.groups[1].id };
  for (const { id } of pupils.slice(3)) {
    await teacher.call(membersApi.update, { params: { ...params, userId: id }, body });
  }
  const parent = await school.parentOf(pupil, teacher);
  const heard = await parent.listen();
  for (const member of pupils) await report(member, params, now());
  await school.advanceClock(10 * SECOND);

  const own = [{ groupId: course.groups[0].id }];
  expect((await parent.call(trackingApi.positions, { params })).groupCentres).toMatchObject(own);
  expect((await heard.all(trackingEvents.groupCentres)).at(-1)?.items).toMatchObject(own);

  await teacher.call(coursesApi.end, { params });
  expect(await parent.call(trackingApi.positions, { params })).toMatchObject({
    items: [],
    groupCentres: [],
  });
});

test.for([
  ['east', 30, 0],
  ['north', 0, 30],
] as const)("a group's centre moves %s in steps of 100 m", async ([, east, north], { school }) => {
  const { teacher, pupil, pupils, params, now } = await underWay(school, 3);
  const parent = await school.parentOf(pupil, teacher);
  const centres = [];
  for (let step = 0; step < 6; step++) {
    await school.advanceClock(30 * SECOND);
    const place = offsetBy(GATE, east * step, north * step);
    for (const member of pupils) await report(member, params, now(), [place]);
    centres.push((await parent.call(trackingApi.positions, { params })).groupCentres[0]);
  }
  const [first] = centres;
  const moves = centres.map(({ lat, lng }) =>
    distanceM(first, { ...first, ...(east ? { lng } : { lat }) })
  );
  expect([...new Set(moves.map(Math.round))].slice(0, 2)).toEqual([0, 100]);
});

test('a centre needs three who are sharing now: not silent, at home or with location off', async ({
  school,
}) => {
  const { teacher, pupil, pupils, params, now, send } = await underWay(school, 3);
  const parent = await school.parentOf(pupil, teacher);
  const centres = async () => (await parent.call(trackingApi.positions, { params })).groupCentres;
  await send();
  await school.advanceClock(10 * MINUTE);
  for (const other of pupils.slice(1)) await report(other, params, now());
  expect(await centres()).toEqual([]);

  await send();
  expect(await centres()).toHaveLength(1);
  await send([], now(), { locationState: 'off' });
  expect(await centres()).toEqual([]);

  await send([], now(), { locationState: 'on' });
  expect(await centres()).toHaveLength(1);
  await teacher.call(membersApi.update, {
    params: { ...params, userId: pupils[2].id },
    body: { attendance: 'not_attending' },
  });
  expect(await centres()).toEqual([]);
});

test('marking a pupil as not attending hides the position that they had sent from home', async ({
  school,
}) => {
  const { teacher, pupil, pupils, params, send } = await underWay(school, 2);
  const ofPupil = { params: { ...params, userId: pupil.id } };
  await send();
  await teacher.call(membersApi.update, { ...ofPupil, body: { attendance: 'not_attending' } });
  for (const viewer of [teacher, pupils[1]]) expect(await markersFor(viewer, params)).toEqual([]);
  expect((await teacher.call(trackingApi.trail, ofPupil)).items).toEqual([]);
});
