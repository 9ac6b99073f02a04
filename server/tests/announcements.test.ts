import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { announcementEvents, announcementsApi } from '@outdoor/contract/announcements';
import { coursesApi } from '@outdoor/contract/courses';
import { membersApi } from '@outdoor/contract/members';
import { noticesApi } from '@outdoor/contract/notices';
import { SECOND } from '@outdoor/contract/time';

import { refusal, test } from './support/fixtures';
import { report } from './support/moves';

test('an urgent one is pushed once to every member, and pinned until the end', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const parent = await school.parentOf(pupil, teacher);
  const body = { id: randomUUID(), text: 'Back to the gate', urgent: true };
  await teacher.call(announcementsApi.create, { params, body });
  await teacher.call(announcementsApi.create, { params, body });
  for (const { id } of [pupil, parent]) {
    expect(school.pushes.to(id, 'announcement')).toMatchObject([
      { body: body.text, priority: 'urgent' },
    ]);
  }

  await school.advanceClock(SECOND);
  await teacher.call(announcementsApi.create, { params, body: { text: 'Lunch at noon' } });
  const list = async () => (await pupil.call(announcementsApi.list, { params })).items;
  expect(await list()).toMatchObject([
    { text: body.text, pinned: true, awaitingUserIds: null },
    { pinned: false },
  ]);
  await teacher.call(coursesApi.end, { params });
  expect(await list()).toMatchObject([
    { text: 'Lunch at noon' },
    { text: body.text, pinned: false },
  ]);
});

test('an ordinary one is pushed quietly to pupils, parents and the other teachers', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const parent = await school.parentOf(pupil, teacher);
  const colleague = await school.signUp('teacher');
  await teacher.call(membersApi.add, { params, body: { login: colleague.login } });
  await teacher.call(announcementsApi.create, { params, body: { text: 'Lunch at noon' } });
  for (const { id } of [pupil, parent, colleague]) {
    expect(school.pushes.to(id, 'announcement')).toMatchObject([
      { body: 'Lunch at noon', priority: 'normal' },
    ]);
  }
});

test('it rides on check-ins until confirmed, and the teacher sees who still lacks it', async ({
  school,
}) => {
  const { teacher, pupils, params } = await school.outing({ pupils: 2 });
  const { id } = await teacher.call(announcementsApi.create, {
    params,
    body: { text: 'Storm', urgent: true },
  });
  const heard = await teacher.listen();
  const checkIn = () => report(pupils[0], params, school.clock.now(), []);

  const { announcements, notices } = await checkIn();
  expect(announcements).toMatchObject([{ id }]);
  await pupils[0].call(noticesApi.confirm, { body: { ids: notices.map(notice => notice.id) } });

  expect(await checkIn()).toMatchObject({ announcements: [], notices: [] });
  expect(await heard.all(announcementEvents.received)).toMatchObject([{ userId: pupils[0].id }]);
  expect((await teacher.call(announcementsApi.list, { params })).items[0].awaitingUserIds).toEqual([
    pupils[1].id,
  ]);
});

test('the limit is 500 characters, and an emoji is one', async ({ school }) => {
  const { teacher, params } = await school.outing({ pupils: 0 });
  const announce = (text: string) =>
    teacher.call(announcementsApi.create, { params, body: { text } });
  expect((await announce('👍🏽'.repeat(500))).text).toHaveLength(2000);
  await expect(announce('x'.repeat(501))).rejects.toMatchObject(refusal(400, { field: 'text' }));
});
