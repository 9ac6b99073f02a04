import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { coursesApi } from '@outdoor/contract/courses';
import { offsetBy } from '@outdoor/contract/geo';
import { helpApi, helpEvents } from '@outdoor/contract/help';
import { membersApi } from '@outdoor/contract/members';
import { noticesApi } from '@outdoor/contract/notices';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@outdoor/contract/time';

import { refusal, test } from './support/fixtures';
import { launchSchool } from './support/launch';
import { GATE, press, report } from './support/moves';
import { openSchool } from './support/school';

test('a request alerts every teacher, then is acknowledged and resolved', async ({ school }) => {
  const { teacher, pupil, params } = await school.outing();
  const colleague = await school.signUp('teacher', 'Mr Diaz');
  await teacher.call(membersApi.add, { params, body: { login: colleague.login } });
  const heard = await teacher.listen();

  const id = randomUUID();
  expect(await press(pupil, params, { id })).toMatchObject({
    id,
    ...GATE,
    status: 'open',
    responderCount: 2,
  });
  expect(await heard.all(helpEvents.new)).toMatchObject([{ id, ...GATE }]);
  for (const { id: teacherId } of [teacher, colleague]) {
    expect(school.pushes.to(teacherId, 'help')).toMatchObject([
      { priority: 'high', title: 'Mei Chen needs help' },
    ]);
  }

  await expect(teacher.call(helpApi.resolve, { params: { id }, body: {} })).rejects.toMatchObject(
    refusal(409)
  );
  await colleague.call(helpApi.acknowledge, { params: { id } });
  expect(await teacher.call(helpApi.acknowledge, { params: { id } })).toMatchObject({
    ackByName: 'Mr Diaz',
  });
  await expect(pupil.call(helpApi.cancel, { params: { id } })).rejects.toMatchObject(refusal(409));

  const resolved = await teacher.call(helpApi.resolve, {
    params: { id },
    body: { note: 'Grazed knee' },
  });
  expect(resolved).toMatchObject({ status: 'resolved', note: 'Grazed knee' });
  expect((await pupil.call(helpApi.ofCourse, { params })).items).toMatchObject([
    { id, note: null },
  ]);
});

test('a press sent again, even in parallel or after its end, alerts once', async ({ school }) => {
  const { teacher, pupil, params } = await school.outing();
  const id = randomUUID();
  await Promise.all(Array.from({ length: 10 }, () => press(pupil, params, { id })));
  await pupil.call(helpApi.cancel, { params: { id } });

  expect(await press(pupil, params, { id })).toMatchObject({ id, status: 'cancelled' });
  expect((await teacher.call(helpApi.ofCourse, { params })).items).toHaveLength(1);
  expect(school.pushes.to(teacher.id, 'help')).toHaveLength(1);
});

test('a new press joins the unresolved request and alerts again, even after Acknowledge', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const { id } = await press(pupil, params);
  await teacher.call(helpApi.acknowledge, { params: { id } });

  const again = randomUUID();
  expect(await press(pupil, params, { id: again })).toMatchObject({
    id,
    status: 'open',
    ackBy: null,
  });
  expect(school.pushes.to(teacher.id, 'help')).toHaveLength(2);
  expect(await pupil.call(helpApi.cancel, { params: { id: again } })).toMatchObject({
    id,
    status: 'cancelled',
  });
});

test('parallel copies of a later press each get an answer, and count once', async ({ school }) => {
  const { pupil, params } = await school.outing();
  for (let alertCount = 1; alertCount <= 20; alertCount++) {
    const id = randomUUID();
    const copies = Array.from({ length: 10 }, () => press(pupil, params, { id }));
    for (const reply of await Promise.all(copies)) expect(reply).toMatchObject({ alertCount });
  }
});

test('a known press neither undoes an answer nor reopens a resolved request', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const ids = [randomUUID(), randomUUID()];
  const sendBoth = async (status: string) => {
    for (const id of ids)
      expect(await press(pupil, params, { id })).toMatchObject({ id: ids[0], status });
  };
  await sendBoth('open');
  await teacher.call(helpApi.acknowledge, { params: { id: ids[0] } });
  await sendBoth('acknowledged');
  await teacher.call(helpApi.resolve, { params: { id: ids[0] }, body: {} });
  await sendBoth('resolved');
  expect(school.pushes.to(teacher.id, 'help')).toHaveLength(2);
});

test('a closed request stays closed and silent, and the next press is a new one', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const cancelled = await pupil.call(helpApi.cancel, { params: await press(pupil, params) });
  const resolved = await teacher.call(helpApi.acknowledge, { params: await press(pupil, params) });
  await teacher.call(helpApi.resolve, { params: resolved, body: {} });
  for (const closed of [cancelled, resolved]) {
    await expect(teacher.call(helpApi.acknowledge, { params: closed })).rejects.toMatchObject(
      refusal(409)
    );
  }

  school.pushes.sent = [];
  await school.advanceClock(20 * MINUTE);
  expect(school.pushes.sent.filter(({ payload }) => payload.kind.startsWith('help'))).toEqual([]);
  const { items } = await teacher.call(helpApi.ofCourse, { params });
  expect(items.map(({ status }) => status).sort()).toEqual(['cancelled', 'resolved']);
});

test("someone else's press id reveals nothing", async ({ school }) => {
  const { pupils, params } = await school.outing({ pupils: 2 });
  const { id } = await press(pupils[0], params);
  await expect(press(pupils[1], params, { id })).rejects.toMatchObject(
    refusal(409, { code: 'id_in_use' })
  );
});

test('the alert repeats every 2 minutes until acknowledged, then reminds after 15', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const { id } = await press(pupil, params);
  const alerts = () => school.pushes.to(teacher.id, 'help').length;

  await school.advanceClock(110 * SECOND);
  expect(alerts()).toBe(1);
  await school.advanceClock(10 * SECOND);
  expect(alerts()).toBe(2);
  await school.advanceClock(2 * MINUTE);
  expect(alerts()).toBe(3);

  await teacher.call(helpApi.acknowledge, { params: { id } });
  await school.advanceClock(14 * MINUTE);
  expect(school.pushes.to(teacher.id, 'help_reminder')).toHaveLength(0);
  await school.advanceClock(MINUTE);
  expect(school.pushes.to(teacher.id, 'help_reminder')).toHaveLength(1);
  expect(alerts()).toBe(3);
});

test('an alert that reached a phone repeats all the same, to every teacher and at high priority', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const colleague = await school.signUp('teacher');
  await teacher.call(membersApi.add, { params, body: { login: colleague.login } });
  await press(pupil, params);
  const ids = school.pushes.to(teacher.id, 'help').map(alert => alert.id);
  await teacher.call(noticesApi.confirm, { body: { ids } });

  await school.advanceClock(2 * MINUTE);
  for (const { id } of [teacher, colleague]) {
    expect(school.pushes.to(id, 'help').map(alert => alert.priority)).toEqual(['high', 'high']);
  }
});

test('after kill -9 and a restart, an open request is still there and still repeats', async ({
  onTestFinished,
}) => {
  const school = await launchSchool();
  onTestFinished(school.close);
  const { teacher, pupil, params } = await school.outing();
  await report(pupil, params, school.now());
  const { id } = await press(pupil, params);

  await school.stop();
  await school.start();
  const { heard, settle } = await teacher.listen();
  await school.advanceClock(2 * MINUTE);
  await settle();

  expect(heard).toContainEqual({
    name: 'help.update',
    payload: expect.objectContaining({ id, alertCount: 2 }),
  });
  expect(heard).toContainEqual({
    name: 'push',
    payload: expect.objectContaining({ subjectId: id, body: 'River walk. No answer for 2 min.' }),
  });
});

test.for([
  { lat: 0, lng: 0 },
  { lat: 91, lng: 10 },
  { lat: 'north', lng: null },
  { lat: undefined, lng: undefined, pressedAt: 'just now' },
])(
  'a press at %o is kept as position unknown, and a later fix places it',
  async (place, { school }) => {
    const { teacher, pupil, params } = await school.outing();
    expect(await press(pupil, params, place as never)).toMatchObject({
      status: 'open',
      lat: null,
      lng: null,
    });
    expect(school.pushes.to(teacher.id, 'help')[0].body).toContain('Position unknown');

    await report(pupil, params, school.clock.now());
    expect((await teacher.call(helpApi.ofCourse, { params })).items).toMatchObject([GATE]);
  }
);

test("the press's and the position's times are corrected for a wrong clock", async ({ school }) => {
  const { pupil, params } = await school.outing();
  const sentAt = Date.parse('2001-01-01T12:00:00Z');
  const request = await press(pupil, params, {
    sentAt: toIso(sentAt),
    pressedAt: toIso(sentAt - 5 * MINUTE),
    fixAt: toIso(sentAt - 6 * MINUTE),
  });
  expect(Date.parse(request.createdAt) - Date.parse(request.pressedAt)).toBe(5 * MINUTE);
  expect(Date.parse(request.createdAt) - Date.parse(request.fixAt!)).toBe(6 * MINUTE);
});

test('a failed push is retried, and a receipt tells the pupil and stops the retries', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  school.pushes.failing = true;
  expect(await press(pupil, params)).toMatchObject({ reachedAt: null });
  school.pushes.failing = false;
  await school.advanceClock(15 * SECOND);

  const [alert] = school.pushes.to(teacher.id, 'help');
  const heard = await pupil.listen();
  await teacher.call(noticesApi.confirm, { body: { ids: [alert.id] } });
  expect(await heard.all(helpEvents.update)).toMatchObject([{ reachedAt: expect.any(String) }]);

  school.pushes.sent = [];
  await school.advanceClock(30 * SECOND);
  expect(school.pushes.to(teacher.id, 'help')).toEqual([]);
});

test("a browser left open at school does not swallow the alert for the teacher's phone", async ({
  school,
}) => {
  const { teacher: phone, pupil, params } = await school.outing();
  const browser = await school.signIn(phone.login);
  await press(pupil, params);
  const ids = school.pushes.to(phone.id, 'help').map(alert => alert.id);
  const waiting = async () =>
    (await report(phone, params, school.clock.now(), [])).notices.filter(
      notice => notice.kind === 'help'
    );

  await browser.call(noticesApi.confirm, { body: { ids } });
  expect(await waiting()).toHaveLength(1);
  await phone.call(noticesApi.confirm, { body: { ids } });
  expect(await waiting()).toEqual([]);
});

test("a teacher's own request alerts only the other teachers, and says when there are none", async ({
  school,
}) => {
  const { teacher, params } = await school.outing();
  const { id, responderCount } = await press(teacher, params);
  expect(responderCount).toBe(0);
  expect(school.pushes.to(teacher.id, 'help')).toEqual([]);
  await expect(teacher.call(helpApi.acknowledge, { params: { id } })).rejects.toMatchObject(
    refusal(403)
  );

  const colleague = await school.signUp('teacher');
  await teacher.call(membersApi.add, { params, body: { login: colleague.login } });
  expect(await press(teacher, params)).toMatchObject({ responderCount: 1 });
  expect(school.pushes.to(colleague.id, 'help')).toMatchObject([
    { priority: 'high', title: 'Ms Lin needs help' },
  ]);
  expect(school.pushes.to(teacher.id, 'help')).toEqual([]);
});

test('help needs a started outing, and is accepted as late for 24 hours after it', async ({
  school,
}) => {
  const { teacher, pupils, params } = await school.outing({ pupils: 2, start: false });
  await expect(press(pupils[0], params)).rejects.toMatchObject(refusal(409));
  await teacher.call(coursesApi.start, { params });
  await teacher.call(coursesApi.end, { params });

  await school.advanceClock(23 * HOUR);
  expect(await press(pupils[0], params)).toMatchObject({ late: true });
  expect(school.pushes.to(teacher.id, 'help')).toHaveLength(1);
  await school.advanceClock(2 * HOUR);
  await expect(press(pupils[1], params)).rejects.toMatchObject(refusal(409));
});

test('after the end an unresolved request keeps alerting and moving, for teachers alone', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const parent = await school.parentOf(pupil, teacher);
  const { id } = await press(pupil, params);
  await teacher.call(coursesApi.end, { params });
  await school.advanceClock(2 * MINUTE);
  expect(school.pushes.to(teacher.id, 'help')).toHaveLength(2);

  const moved = { lat: 25.031, lng: 121.537 };
  expect(await report(pupil, params, school.clock.now(), [moved])).toMatchObject({
    status: 'ended',
    shareLocation: true,
  });
  expect((await teacher.call(helpApi.unresolved, {})).items).toMatchObject([moved]);
  expect((await parent.call(helpApi.unresolved, {})).items).toMatchObject([{ id, lat: null }]);
  await expect(teacher.call(coursesApi.remove, { params })).rejects.toMatchObject(refusal(409));

  await teacher.call(helpApi.acknowledge, { params: { id } });
  expect(await teacher.call(helpApi.resolve, { params: { id }, body: {} })).toMatchObject({
    lat: null,
  });
});

test('help works, and follows, a pupil marked not attending', async ({ school }) => {
  const { teacher, pupil, params } = await school.outing();
  await teacher.call(membersApi.update, {
    params: { ...params, userId: pupil.id },
    body: { attendance: 'not_attending' },
  });
  await press(pupil, params);
  await school.advanceClock(MINUTE);
  const { lat } = offsetBy(GATE, 0, 100);
  await report(pupil, params, school.clock.now(), [{ lat }]);
  expect((await teacher.call(helpApi.ofCourse, { params })).items[0].lat).toBeCloseTo(lat, 6);
});

test('the list puts the oldest unanswered request first', async ({ school }) => {
  const { teacher, pupils, params } = await school.outing({ pupils: 3 });
  const ids = [];
  for (const pupil of pupils) {
    ids.push((await press(pupil, params)).id);
    await school.advanceClock(SECOND);
  }
  await teacher.call(helpApi.acknowledge, { params: { id: ids[0] } });
  const { items } = await teacher.call(helpApi.ofCourse, { params });
  expect(items.map(request => request.id)).toEqual([ids[1], ids[2], ids[0]]);
});

test.for([
  [90, {}],
  [7, { COORDINATE_RETENTION_DAYS: '7' }],
] as const)(
  'a record loses its coordinates after %i days, given %o',
  async ([days, env], { onTestFinished }) => {
    const school = await openSchool({ env });
    onTestFinished(school.close);
    const { pupil, params } = await school.outing();
    await pupil.call(helpApi.cancel, { params: await press(pupil, params) });
    const stored = () => school.db.selectFrom('helpRequests').select('lat').execute();
    await school.advanceClock((days - 1) * DAY);
    expect(await stored()).toEqual([{ lat: GATE.lat }]);
    await school.advanceClock(DAY);
    expect(await stored()).toEqual([{ lat: null }]);
  }
);

test('a cancellation that was held up does not close a later call', async ({ school }) => {
  const { pupil, params } = await school.outing();
  const cancel = (id: string) =>
    pupil.call(helpApi.cancel, { params: { id }, query: { ifLastPress: 'true' } });
  const [first, second] = [randomUUID(), randomUUID()];
  for (const id of [first, second]) await press(pupil, params, { id });
  await expect(cancel(first)).rejects.toMatchObject(refusal(409, { code: 'pressed_again' }));
  expect(await cancel(second)).toMatchObject({ status: 'cancelled' });
});

test("a second press with a rough position leaves the first one's good position", async ({
  school,
}) => {
  const { pupil, params } = await school.outing();
  await press(pupil, params);
  expect(await press(pupil, params, { lat: 25.12, accuracyM: 3000 })).toMatchObject(GATE);
  expect(await press(pupil, params, { lat: 25.031 })).toMatchObject({ lat: 25.031 });
});
