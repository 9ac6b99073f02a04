import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { courseEvents, coursesApi } from '@outdoor/contract/courses';
import { membersApi } from '@outdoor/contract/members';
import { DAY, HOUR, MINUTE, toIso } from '@outdoor/contract/time';

import { refusal, test } from './support/fixtures';

test('a course needs only a title, and its id makes a resend harmless', async ({ school }) => {
  const teacher = await school.signUp('teacher');
  const body = { id: randomUUID(), title: ` ${'👨‍👩‍👧'.repeat(80)} ` };
  const course = await teacher.call(coursesApi.create, { body });
  expect(course).toMatchObject({ status: 'draft', title: body.title.trim(), activityType: 'free' });
  expect(course.joinCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect(Date.parse(course.endAt) - Date.parse(course.startAt)).toBe(3 * HOUR);
  expect(await teacher.call(coursesApi.create, { body })).toEqual(course);
});

test.for([
  [{ title: 'x'.repeat(81) }, 'title'],
  [{ startAt: '2030-05-14T10:00:00Z', endAt: '2030-05-14T09:00:00Z' }, 'endAt'],
  [{ date: '14/05/2030' }, 'date'],
  [{ meetingPoint: { lat: 95, lng: 0 } }, 'meetingPoint.lat'],
  [{ contactPhone: 'javascript:1' }, 'contactPhone'],
  [{ groups: [{ name: 'A', color: 'blue' }] }, 'groups.0.color'],
  [{ groups: ['Owls', 'owls'].map(name => ({ name, color: '#000000' })) }, 'groups.1.name'],
] as const)('a course with %o is refused at its field', async ([details, field], { school }) => {
  const teacher = await school.signUp('teacher');
  const body = { title: 'Walk', ...details } as never;
  await expect(teacher.call(coursesApi.create, { body })).rejects.toMatchObject(
    refusal(400, { field })
  );
  expect((await teacher.call(coursesApi.list, {})).items).toEqual([]);
});

test('times may cross midnight, and keep the date where the class is', async ({ school }) => {
  const details = { startAt: '2030-05-14T23:00:00-08:00', endAt: '2030-05-15T02:00:00-08:00' };
  const { course } = await school.outing({ pupils: 0, start: false, details });
  expect(course).toMatchObject({ date: '2030-05-14', endAt: '2030-05-15T10:00:00.000Z' });
});

test('editing groups keeps the pupils of those that stay', async ({ school }) => {
  const { teacher, pupil, course, params } = await school.outing();
  const setGroups = (groups: typeof course.groups) =>
    teacher.call(coursesApi.update, { params, body: { groups } });
  const myGroup = async () => (await pupil.call(coursesApi.get, { params })).myGroupId;
  await setGroups([course.groups[1], { ...course.groups[0], name: 'Otters' }]);
  expect(await myGroup()).toBe(course.groups[0].id);
  await setGroups([course.groups[1]]);
  expect(await myGroup()).toBeNull();
});

test("another course's group cannot be taken or used", async ({ school }) => {
  const [mine, theirs] = [await school.outing(), await school.outing()];
  const [group] = theirs.course.groups;
  const assignment = {
    params: { ...mine.params, userId: mine.pupil.id },
    body: { groupId: group.id },
  };
  await expect(mine.teacher.call(membersApi.update, assignment)).rejects.toMatchObject(
    refusal(400)
  );
  await mine.teacher.call(coursesApi.update, { params: mine.params, body: { groups: [group] } });
  expect((await theirs.teacher.call(coursesApi.get, { params: theirs.params })).groups).toEqual(
    theirs.course.groups
  );
});

test('neither its start time nor an edit starts a course', async ({ school }) => {
  const body = { title: 'River walk', status: 'active' };
  const { teacher, course, params } = await school.outing({ start: false, details: body });
  expect(course.startAt).toBe(course.createdAt);
  await school.advanceClock(HOUR);
  expect(await teacher.call(coursesApi.update, { params, body })).toMatchObject({
    status: 'draft',
  });
});

test('starting a course whose automatic end has passed asks for new times', async ({ school }) => {
  const { teacher, params } = await school.outing({ start: false });
  await school.advanceClock(DAY);
  await expect(teacher.call(coursesApi.start, { params })).rejects.toMatchObject(
    refusal(409, { code: 'times_passed' })
  );
  await teacher.call(coursesApi.update, { params, body: { startAt: toIso(school.clock.now()) } });
  expect(await teacher.call(coursesApi.start, { params })).toMatchObject({ status: 'active' });
});

test('an outing warns, can be extended, and ends by itself 2 hours after its end time', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const warnings = () => school.pushes.to(teacher.id, 'ending_soon').length;
  await school.advanceClock(5 * HOUR - 16 * MINUTE);
  expect(warnings()).toBe(0);
  await school.advanceClock(2 * MINUTE);
  await school.advanceClock(2 * MINUTE);
  expect(warnings()).toBe(1);

  const { autoEndAt } = await teacher.call(coursesApi.extend, { params });
  await school.advanceClock(HOUR);
  expect(warnings()).toBe(2);
  const heard = await pupil.listen();
  await school.advanceClock(15 * MINUTE);
  expect(await heard.all(courseEvents.status)).toMatchObject([
    { status: 'ended', endedAt: autoEndAt, joinCode: null },
  ]);
  await expect(teacher.call(coursesApi.start, { params })).rejects.toMatchObject(refusal(409));
});

test('a join code stops working when replaced, closed or ended, and teachers hear of each join', async ({
  school,
}) => {
  const { teacher, course, params } = await school.outing();
  expect(school.pushes.to(teacher.id, 'member_joined')).toMatchObject([
    { body: 'Mei Chen joined.' },
  ]);
  const late = await school.signUp('pupil');
  const join = (code: string | null) => late.call(coursesApi.join, { body: { code: code! } });

  const { joinCode } = await teacher.call(coursesApi.replaceJoinCode, { params });
  await expect(join(course.joinCode)).rejects.toMatchObject(refusal(404));
  await teacher.call(coursesApi.update, { params, body: { joiningOpen: false } });
  await expect(join(joinCode)).rejects.toMatchObject(refusal(409, { code: 'joining_closed' }));
  await teacher.call(coursesApi.end, { params });
  await expect(join(joinCode)).rejects.toMatchObject(refusal(409, { code: 'outing_ended' }));
});

test('an owner hands over or deletes their courses before deleting their account', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing({ start: false });
  await expect(teacher.call(accountsApi.deleteMe, {})).rejects.toMatchObject(
    refusal(409, { code: 'owns_courses' })
  );
  await expect(
    teacher.call(coursesApi.handOver, { params, body: { userId: pupil.id } })
  ).rejects.toMatchObject(refusal(400));

  const colleague = await school.signUp('teacher');
  await teacher.call(membersApi.add, { params, body: { login: colleague.login } });
  await teacher.call(coursesApi.handOver, { params, body: { userId: colleague.id } });
  await teacher.call(accountsApi.deleteMe, {});

  const heard = await pupil.listen();
  await colleague.call(coursesApi.remove, { params });
  expect(await heard.all(courseEvents.gone)).toEqual([{ courseId: params.id }]);
});

test('the list is paged, and an old course that is running is on its first page', async ({
  school,
}) => {
  const { teacher, course } = await school.outing({ pupils: 0 });
  for (let index = 0; index < 105; index++)
    await teacher.call(coursesApi.create, { body: { title: `Walk ${index}` } });
  const first = await teacher.call(coursesApi.list, {});
  const second = await teacher.call(coursesApi.list, { query: { cursor: first.nextCursor } });
  expect(first.items[0].id).toBe(course.id);
  expect(second.nextCursor).toBeUndefined();
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(106);
});
