import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { courseEvents, coursesApi } from '@outdoor/contract/courses';
import { LIMITS } from '@outdoor/contract/limits';
import { memberEvents, membersApi } from '@outdoor/contract/members';
import { parentsApi } from '@outdoor/contract/parents';
import { safetyApi } from '@outdoor/contract/safety';
import { HOUR } from '@outdoor/contract/time';

import { refusal, test } from './support/fixtures';
import { familyClass } from './support/posts';

test('a course that is long over still follows names and parent links', async ({ school }) => {
  const { teacher, pupil, parent, params } = await familyClass(school);
  await teacher.call(coursesApi.end, { params });
  await school.advanceClock(25 * HOUR);
  await parent.call(membersApi.list, { params });

  await pupil.call(accountsApi.updateMe, { body: { displayName: 'Mei Lin' } });
  const { items } = await parent.call(membersApi.list, { params });
  expect(items.map(member => member.displayName)).toContain('Mei Lin');

  const phone = await parent.listen();
  await teacher.call(parentsApi.revoke, { params: { id: parent.linkId } });
  expect(await phone.all(courseEvents.gone)).toEqual([{ courseId: params.id }]);
  await expect(parent.call(membersApi.list, { params })).rejects.toMatchObject(refusal(403));
  expect(await parent.call(coursesApi.list, {})).toEqual({ items: [] });
});

test('a former teacher confirms a parent only while the pupil has no newer one', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  await teacher.call(coursesApi.end, { params });
  await school.advanceClock(25 * HOUR);
  await school.parentOf(pupil, teacher);

  const next = await school.outing({ pupils: 0 });
  await pupil.call(coursesApi.join, { body: { code: next.course.joinCode } });
  await expect(school.parentOf(pupil, teacher)).rejects.toMatchObject(
    refusal(409, { code: 'newer_teacher' })
  );
  await school.parentOf(pupil, next.teacher);
});

test('the list shows each role the same course as reading it alone does', async ({ school }) => {
  const { teacher, pupil, parent, params } = await familyClass(school, { pupils: 2 });
  for (const person of [teacher, pupil, parent]) {
    const { items } = await person.call(coursesApi.list, {});
    expect(items).toEqual([await person.call(coursesApi.get, { params })]);
  }
});

test('ended courses fill later pages, and never push a draft off the first', async ({ school }) => {
  const teacher = await school.signUp('teacher');
  const ids: string[] = [];
  const add = async (count: number, steps = [coursesApi.start, coursesApi.end]) => {
    for (let made = 0; made < count; made++) {
      await school.advanceClock(1);
      const params = await teacher.call(coursesApi.create, { body: { title: 'Walk' } });
      for (const step of steps) await teacher.call(step, { params });
      ids.unshift(params.id);
    }
  };
  const page = (cursor?: string) => teacher.call(coursesApi.list, { query: { cursor } });
  await add(3);
  await add(1, []);
  await add(LIMITS.endedCoursesPerPage + 1);

  const first = await page();
  const second = await page(first.nextCursor);
  expect(first.items.at(-1)?.status).toBe('draft');
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeUndefined();

  await teacher.call(coursesApi.remove, { params: first.items.at(-1)! });
  expect((await page()).items).toHaveLength(LIMITS.endedCoursesPerPage);
});

test('other pupils hear of a roll call only when a marker goes', async ({ school }) => {
  const { teacher, pupil, pupils, parent, params } = await familyClass(school, { pupils: 2 });
  const [family, groupmate] = await Promise.all([parent.listen(), pupils[1].listen()]);
  for (const attendance of ['missing', 'present', 'not_attending'] as const) {
    const body = { id: randomUUID(), marks: [{ pupilId: pupil.id, attendance }] };
    await teacher.call(safetyApi.takeRollCall, { params, body });
  }
  const heardBy = async (phone: typeof family) =>
    (await phone.all(memberEvents.update)).map(member => member.attendance);
  expect(await heardBy(family)).toEqual(['missing', 'present', 'not_attending']);
  expect(await heardBy(groupmate)).toEqual([null]);
});
