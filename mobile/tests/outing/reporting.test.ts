import { Platform } from 'react-native';

import { courseEvents, coursesApi } from '@outdoor/contract/courses';
import { distanceM } from '@outdoor/contract/geo';
import { memberEvents, membersApi } from '@outdoor/contract/members';
import { signalState } from '@outdoor/contract/signal';
import { HOUR, MINUTE } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { eventually, withPocket } from '../support/pocket';
import { system } from '../support/system';

const pocket = withPocket();

const setOut = async () => {
  const { teacher, pupils, course } = await pocket.school.outing({ pupils: 1 });
  const params = { id: course.id };
  const userId = pupils[0].session.user.id;
  const marker = async (id = course.id) => {
    const { items, contacts } = await teacher.call(trackingApi.positions, { params: { id } });
    const [position, contact] = [items, contacts].map(list =>
      list.find(one => one.userId === userId)
    );
    const state = signalState({ position, contact }, pocket.serverNow());
    return { ...position, contact, state, ageMs: pocket.serverNow() - Date.parse(position?.at) };
  };
  const trail = async () =>
    (await teacher.call(trackingApi.trail, { params: { ...params, userId } })).items;
  return { teacher, pupil: pupils[0], course, params, userId, marker, trail };
};

const inPocket = async () => {
  const outing = await setOut();
  await pocket.open(outing.pupil);
  await eventually(() => expect(system.locationTask).not.toBeNull());
  pocket.setAppState('background');
  await pocket.walk(1);
  pocket.network.requests.length = pocket.network.bytes = 0;
  return outing;
};

const uploads = () => pocket.network.requestsTo('/fixes');

test('the task is registered with options that give a still child fixes', async () => {
  await inPocket();
  expect(system.locationTask).toMatchObject(
    Platform.OS === 'android'
      ? { distanceInterval: 0, foregroundService: { notificationTitle: 'Sharing your location' } }
      : { pausesUpdatesAutomatically: false, showsBackgroundLocationIndicator: true }
  );
  expect(system.locationTask.distanceInterval ?? 0).toBe(0);
});

test('a still phone with a fix each second uploads once a minute and never turns grey', async () => {
  const { marker } = await inPocket();
  for (let minute = 0; minute < 15; minute++) {
    await pocket.walk(60);
    expect(await marker()).toMatchObject({ state: 'live', battery: 0.8 });
  }
  expect(uploads().length).toBeGreaterThanOrEqual(14);
  expect(uploads().length).toBeLessThanOrEqual(16);
});

test('a remembered fix from before the start does not hold back the first real one', async () => {
  const { pupil, marker } = await setOut();
  await pocket.open(pupil);
  await eventually(() => expect(system.locationTask).not.toBeNull());
  pocket.fixLagMs = 15_000;
  await pocket.walk(1);
  pocket.fixLagMs = 0;
  await pocket.walk(1);
  expect((await marker()).ageMs).toBeLessThan(10_000);
});

test('the first contact after an outage and a restart carries the newest place', async () => {
  const { marker, trail } = await inPocket();
  pocket.network.state = 'down';
  await pocket.walk(300, { speed: 1.5, every: 10 });
  await pocket.launch('background');
  await pocket.walk(60, { every: 10 });

  pocket.network.state = 'up';
  await pocket.walk(10, { every: 10 });
  const [first] = JSON.parse(uploads()[0].split('\r\n\r\n')[1]).fixes;
  expect(distanceM(first, pocket.at)).toBeLessThan(1);
  expect(distanceM(await marker(), pocket.at)).toBeLessThan(1);
  expect((await trail()).length).toBeGreaterThan(15);
});

test.each([-HOUR, HOUR])('a clock moved by %d ms offline keeps the trail in order', async error => {
  const { marker, trail } = await inPocket();
  pocket.network.state = 'down';
  await pocket.walk(100, { speed: 1.5, every: 20 });
  pocket.clockErrorMs = error;
  await pocket.walk(100, { speed: 1.5, every: 20 });
  pocket.network.state = 'up';
  await pocket.walk(20, { speed: 1.5, every: 20 });

  const eastings = (await trail()).map(point => point.lng);
  expect(eastings).toHaveLength(12);
  expect(eastings).toEqual([...eastings].sort());
  expect((await marker()).ageMs).toBeLessThan(10_000);
});

test('a clock set past the automatic end does not end the outing', async () => {
  const { marker } = await inPocket();
  pocket.clockErrorMs = 24 * HOUR;
  await pocket.walk(60, { speed: 1.5, every: 10 });

  expect(system.locationTask).not.toBeNull();
  expect(distanceM(await marker(), pocket.at)).toBeLessThan(31);
});

test('a receiver that is 90 minutes behind reads as in contact, position old', async () => {
  const { marker } = await inPocket();
  pocket.fixLagMs = 90 * MINUTE;
  await pocket.walk(720, { every: 10 });
  expect((await marker()).state).toBe('position_old');
});

test('a task that has died shows as stalled, and restarts when the app is opened', async () => {
  await inPocket();
  const starts = system.taskStarts;
  await pocket.wait(3 * MINUTE + 5000);
  pocket.setAppState('active');

  await eventually(() => expect(system.taskStarts).toBeGreaterThan(starts));
  expect(pocket.outing().fixesStalled).toBe(true);
  await pocket.walk(1);
  expect(pocket.outing().fixesStalled).toBe(false);
});

test('the task stops when a reply says that the outing has ended', async () => {
  const { teacher, params } = await inPocket();
  await teacher.call(coursesApi.end, { params });
  await pocket.walk(70, { every: 10 });
  expect(system.locationTask).toBeNull();
});

test('with no signal and after a restart, the task stops at the automatic end', async () => {
  const { course } = await inPocket();
  pocket.network.state = 'down';
  await pocket.launch('background');
  await pocket.wait(Date.parse(course.autoEndAt) - pocket.serverNow() - MINUTE);
  await pocket.walk(10, { every: 10 });
  expect(system.locationTask).not.toBeNull();

  await pocket.walk(70, { every: 10 });
  expect(system.locationTask).toBeNull();
});

test("a teacher's phone with no signal listens for 30 minutes past the automatic end", async () => {
  const { teacher, course } = await setOut();
  await pocket.open(teacher);
  await eventually(() => expect(system.locationTask).not.toBeNull());
  pocket.setAppState('background');
  pocket.network.state = 'down';
  await pocket.wait(Date.parse(course.autoEndAt) - pocket.serverNow());
  await pocket.walk(29 * 60, { every: 60 });
  expect(system.locationTask).not.toBeNull();
  expect(pocket.outing().outings[0].sharing).toBe(false);

  await pocket.walk(3 * 60, { every: 60 });
  expect(system.locationTask).toBeNull();
});

test("a pupil's phone says that it has heard of the end, which lets the teacher's stop", async () => {
  const { teacher, params } = await inPocket();
  const body = { sentAt: new Date().toISOString() };
  const staysOn = async () =>
    (await teacher.call(trackingApi.checkIn, { params, body })).keepCheckingIn;
  await teacher.call(coursesApi.end, { params });
  await pocket.walk(70, { every: 10 });
  expect(await staysOn()).toBe(false);
});

test('signing out stops the task and erases the stored positions', async () => {
  await inPocket();
  pocket.network.state = 'down';
  await pocket.walk(60, { speed: 1.5, every: 10 });
  const stored = () => [...pocket.disk.entries.values()].join();
  expect(stored()).toContain('135.76');

  await pocket.load('services/session').signOut();
  await eventually(() => expect(system.locationTask).toBeNull());
  await eventually(() => expect(stored()).not.toContain('135.76'));
});

test('two outings both get the fixes, and the end of one does not stop the other', async () => {
  const { teacher, pupil, params, marker } = await setOut();
  const second = await teacher.call(coursesApi.create, { body: { title: 'Bird count' } });
  await pupil.call(coursesApi.join, { body: { code: second.joinCode } });
  await teacher.call(coursesApi.start, { params: { id: second.id } });
  await pocket.open(pupil);
  await eventually(() => expect(system.locationTask).not.toBeNull());
  await pocket.walk(1);
  expect([(await marker()).state, (await marker(second.id)).state]).toEqual(['live', 'live']);

  await teacher.call(coursesApi.end, { params });
  await pocket.walk(240, { every: 10 });
  expect((await marker(second.id)).state).toBe('live');
});

test('no position of a pupil who is not attending leaves the phone', async () => {
  const { teacher, pupil, params, userId } = await setOut();
  const body = { attendance: 'not_attending' };
  await teacher.call(membersApi.update, { params: { ...params, userId }, body });
  system.fix = { coords: { latitude: 35.5, longitude: 135.5, accuracy: 5 } };
  await pocket.open(pupil);

  await eventually(() => expect([system.locationTask, system.watchers.size]).toEqual([null, 0]));
  expect(uploads().join()).not.toContain('"lat"');
  expect(pocket.outing().outings).toMatchObject([{ active: true, sharing: false }]);
});

test('a locked phone whose pupil turns out to be missing asks to be opened, and then shares', async () => {
  const { teacher, params, userId } = await inPocket();
  const mark = (attendance: string) =>
    teacher.call(membersApi.update, { params: { ...params, userId }, body: { attendance } });
  await mark('not_attending');
  await pocket.walk(80, { every: 10 });
  expect([system.locationTask, system.shown]).toEqual([null, []]);

  pocket.socket.emit(memberEvents.update, await mark('missing'));
  await eventually(() => expect(system.shown).toMatchObject([{ title: 'Open the app' }]));
  await pocket.launch('active');
  await eventually(() => expect(system.locationTask).not.toBeNull());
  expect(system.onShow.size).toBe(0);
});

test('a slow reply from before the end does not switch sharing back on', async () => {
  const { teacher, pupil, params } = await inPocket();
  const checkIns = pocket.load('services/tracking/checkIn');
  const { sendCheckIn } = checkIns;
  jest.spyOn(checkIns, 'sendCheckIn').mockImplementationOnce(async (...request) => {
    const reply = await sendCheckIn(...request);
    await teacher.call(coursesApi.end, { params });
    const ended = await pupil.call(coursesApi.get, { params });
    pocket.network.state = 'down';
    pocket.socket.emit(courseEvents.status, { ...ended, courseId: ended.id });
    await eventually(() => expect(pocket.outing().outings[0].active).toBe(false));
    return reply;
  });
  await pocket.walk(80, { every: 10 });
  expect(pocket.outing().outings).toMatchObject([{ active: false, sharing: false }]);
});

test("a parent's phone takes no position during their child's outing", async () => {
  const { teacher, pupil } = await setOut();
  const parent = await pocket.school.parentOf(pupil, teacher);
  await pocket.launch('active');
  pocket.load('store/sessionStore').useSessionStore.setState({ serverUrl: pocket.network.url });
  await pocket.load('services/api/credentials').beginSession(parent.session);
  const { queryClient } = pocket.load('services/api/queryClient');
  await queryClient.fetchInfiniteQuery(pocket.load('hooks/useCourses').coursesQuery);
  await pocket.wait(MINUTE);

  expect([system.taskStarts, system.watchers.size, uploads()]).toEqual([0, 0, []]);
});

test.each([
  [{ precise: false }, 'approximate', true],
  [{ location: 'whileOpen' }, 'foreground_only', false],
  [{ location: 'denied' }, 'off', false],
  [{ locationServices: false }, 'off', false],
])('with %o the teacher reads "%s"', async (settings, locationState, inBackground) => {
  const { pupil, marker } = await setOut();
  Object.assign(system, settings);
  await pocket.open(pupil);

  expect((await marker()).contact).toMatchObject({ locationState });
  pocket.setAppState('background');
  await eventually(() => expect(system.watchers.size).toBe(0));
  expect(system.locationTask !== null).toBe(inBackground);
});
