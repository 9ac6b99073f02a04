import { expect } from 'vitest';

import { announcementsApi } from '@outdoor/contract/announcements';
import { coursesApi } from '@outdoor/contract/courses';
import { memberEvents, membersApi } from '@outdoor/contract/members';
import { noticesApi } from '@outdoor/contract/notices';
import { parentsApi } from '@outdoor/contract/parents';
import { MINUTE } from '@outdoor/contract/time';
import { trackingEvents } from '@outdoor/contract/tracking';

import { refusal, test } from './support/fixtures';
import { markersFor, press, report } from './support/moves';

test('a pending parent sees nothing, not even a name, until a teacher confirms', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const parent = await school.parentOf(pupil);
  const listener = await parent.listen();
  await report(pupil, params, school.clock.now());
  await press(pupil, params);
  await listener.settle();

  expect(listener.heard).toEqual([]);
  expect((await parent.call(coursesApi.list, {})).items).toEqual([]);
  expect((await parent.call(parentsApi.mine, {})).items).toMatchObject([
    { status: 'pending', childName: null },
  ]);

  await teacher.call(parentsApi.confirm, { params: { id: parent.linkId } });
  expect((await parent.call(coursesApi.list, {})).items).toMatchObject([
    { id: params.id, myRole: 'parent', joinCode: null, children: [{ displayName: 'Mei Chen' }] },
  ]);
});

test("a removed pupil's socket goes quiet at once, and so does their parent's", async ({
  school,
}) => {
  const { teacher, pupils, course, params } = await school.outing({ pupils: 2 });
  const [removed, stays] = pupils;
  const parent = await school.parentOf(removed, teacher);
  await report(removed, params, school.clock.now());
  await teacher.call(announcementsApi.create, { params, body: { text: 'Before', urgent: true } });
  const listeners = [await removed.listen(), await parent.listen()];

  await teacher.call(membersApi.remove, { params: { ...params, userId: removed.id } });
  await report(stays, params, school.clock.now());
  await teacher.call(announcementsApi.create, { params, body: { text: 'After' } });
  await school.advanceClock(MINUTE);

  for (const listener of listeners) {
    await listener.settle();
    const names = listener.heard.map(({ name }) => name);
    expect(names.slice(names.indexOf('course.gone'))).toEqual(['course.gone']);
  }
  expect((await parent.call(noticesApi.register, { body: { token: 'phone' } })).items).toEqual([]);
  expect((await markersFor(teacher, params)).map(({ userId }) => userId)).toEqual([stays.id]);
  expect(
    await school.db.selectFrom('fixes').selectAll().where('userId', '=', removed.id).execute()
  ).toEqual([]);
  await expect(
    removed.call(coursesApi.join, { body: { code: course.joinCode! } })
  ).rejects.toMatchObject(refusal(403));

  await teacher.call(membersApi.add, { params, body: { login: removed.login } });
  expect(await parent.call(coursesApi.get, { params })).toMatchObject({ id: params.id });
});

test('nobody joins without the teachers being told, even if the first try fails halfway', async ({
  school,
}) => {
  const { teacher, course } = await school.outing({ pupils: 0 });
  const pupil = await school.signUp('pupil');
  const join = () => pupil.call(coursesApi.join, { body: { code: course.joinCode } });
  const notices = school.db.schema.alterTable('notices');

  await notices.renameColumn('title', 'broken').execute();
  await expect(join()).rejects.toMatchObject(refusal(500));
  await notices.renameColumn('broken', 'title').execute();
  await join();
  expect(school.pushes.to(teacher.id, 'member_joined')).toMatchObject([
    { body: `${pupil.name} joined.` },
  ]);
});

test('an added teacher is told of joins and calls for help, until they are removed', async ({
  school,
}) => {
  const { teacher, course, params } = await school.outing({ pupils: 0 });
  const [colleague, pupil] = [await school.signUp('teacher'), await school.signUp('pupil')];
  await teacher.call(membersApi.add, { params, body: { login: colleague.login } });
  await pupil.call(coursesApi.join, { body: { code: course.joinCode! } });
  await press(pupil, params);
  const { heard, settle } = await colleague.listen();

  await teacher.call(membersApi.remove, { params: { ...params, userId: colleague.id } });
  await report(pupil, params, school.clock.now());
  for (let minute = 0; minute < 2; minute++) await school.advanceClock(MINUTE);
  await settle();

  const names = heard.map(({ name }) => name);
  expect(names.slice(names.indexOf('course.gone'))).toEqual(['course.gone']);
  expect(school.pushes.to(colleague.id, 'member_joined')).toHaveLength(1);
  expect([teacher, colleague].map(({ id }) => school.pushes.to(id, 'help').length)).toEqual([2, 1]);
});

test('a parent of two keeps access through the other child', async ({ school }) => {
  const { teacher, pupils, params } = await school.outing({ pupils: 2 });
  const parent = await school.parentOf(pupils[0], teacher);
  const second = await parent.call(parentsApi.request, {
    body: { childCode: pupils[1].session.user.linkCode! },
  });
  await teacher.call(parentsApi.confirm, { params: second });
  for (const pupil of pupils) await report(pupil, params, school.clock.now());
  expect(await markersFor(parent, params)).toHaveLength(2);

  await teacher.call(parentsApi.revoke, { params: { id: parent.linkId } });
  expect(await markersFor(parent, params)).toMatchObject([{ userId: pupils[1].id }]);
  await teacher.call(membersApi.remove, { params: { ...params, userId: parent.id } });
  await expect(markersFor(parent, params)).rejects.toMatchObject(refusal(403));
});

test("families do not see each other's parents, links or codes", async ({ school }) => {
  const { teacher, pupils, params } = await school.outing({ pupils: 2 });
  const [mine, theirs] = [
    await school.parentOf(pupils[0], teacher),
    await school.parentOf(pupils[1], teacher),
  ];
  for (const viewer of [mine, pupils[0]]) {
    const seen = JSON.stringify([
      await viewer.call(membersApi.list, { params }),
      await viewer.call(parentsApi.ofCourse, { params }),
    ]);
    expect(seen).toContain(mine.id);
    for (const secret of [theirs.id, theirs.login, pupils[1].session.user.linkCode!])
      expect(seen).not.toContain(secret);
  }
});

test('moving a pupil changes at once whose positions they see', async ({ school }) => {
  const { teacher, pupils, course, params } = await school.outing({ pupils: 2 });
  const place = (userId: string, groupId: string | null) =>
    teacher.call(membersApi.update, { params: { ...params, userId }, body: { groupId } });
  const seen = async () => (await markersFor(pupils[0], params)).map(({ userId }) => userId).sort();
  for (const member of [teacher, ...pupils]) await report(member, params, school.clock.now());

  expect(await seen()).toEqual(pupils.map(({ id }) => id).sort());
  await place(pupils[0].id, course.groups[1].id);
  await place(teacher.id, course.groups[1].id);
  expect(await seen()).toEqual([pupils[0].id, teacher.id].sort());
  for (const pupil of pupils) await place(pupil.id, null);
  expect(await seen()).toEqual([pupils[0].id]);
});

test('an open socket is sent the fixes of its present group, and with no group only its own', async ({
  school,
}) => {
  const { teacher, pupils, course, params } = await school.outing({ pupils: 2 });
  const parent = await school.parentOf(pupils[0], teacher);
  const listeners = [await pupils[0].listen(), await parent.listen()];
  const place = (userId: string, groupId: string | null) =>
    teacher.call(membersApi.update, { params: { ...params, userId }, body: { groupId } });
  const sent = async () => {
    for (const { heard } of listeners) heard.length = 0;
    await school.advanceClock(MINUTE);
    for (const member of [...pupils, teacher]) await report(member, params, school.clock.now());
    const fixes = await Promise.all(listeners.map(({ all }) => all(trackingEvents.fix)));
    return fixes.map(list => list.map(({ userId }) => userId));
  };
  const [own, other] = pupils.map(({ id }) => id);

  expect(await sent()).toEqual([[own, other], [own]]);
  for (const id of [own, teacher.id]) await place(id, course.groups[1].id);
  expect(await sent()).toEqual([[own, teacher.id], [own]]);
  for (const id of [own, other]) await place(id, null);
  expect(await sent()).toEqual([[own], [own]]);
});

test('a link code reaches only its pupil and their teachers, by list or by socket', async ({
  school,
}) => {
  const { teacher, pupil, pupils, params } = await school.outing({ pupils: 2 });
  const viewers = [teacher, ...pupils, await school.parentOf(pupil, teacher)];
  const listeners = await Promise.all(viewers.map(viewer => viewer.listen()));
  const { linkCode } = await pupil.call(parentsApi.replaceLinkCode, { params: { id: pupil.id } });

  const lists = await Promise.all(viewers.map(viewer => viewer.call(membersApi.list, { params })));
  const events = await Promise.all(listeners.map(({ all }) => all(memberEvents.update)));
  for (const seen of [lists, events]) {
    expect(seen.map(one => JSON.stringify(one).includes(linkCode))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  }
});

test("nobody's e-mail is in another family's list of members", async ({ school }) => {
  const { teacher, pupil, params } = await school.outing({ pupils: 2 });
  for (const viewer of [pupil, await school.parentOf(pupil, teacher)]) {
    expect(JSON.stringify(await viewer.call(membersApi.list, { params }))).not.toContain('@');
  }
});

test('a replaced link code stops working', async ({ school }) => {
  const { teacher, pupil } = await school.outing();
  const { linkCode } = await teacher.call(parentsApi.replaceLinkCode, { params: { id: pupil.id } });
  await expect(school.parentOf(pupil)).rejects.toMatchObject(refusal(404));
  const parent = await school.signUp('parent');
  expect(await parent.call(parentsApi.request, { body: { childCode: linkCode } })).toMatchObject({
    childId: pupil.id,
  });
});

test('the owner cannot enrol a pupil who never joined, nor be removed', async ({ school }) => {
  const { teacher, params } = await school.outing({ pupils: 0 });
  const stranger = await school.signUp('pupil');
  await expect(
    teacher.call(membersApi.add, { params, body: { login: stranger.login } })
  ).rejects.toMatchObject(refusal(400));
  await expect(
    teacher.call(membersApi.remove, { params: { ...params, userId: teacher.id } })
  ).rejects.toMatchObject(refusal(409));
});
