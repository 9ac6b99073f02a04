import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import Papa from 'papaparse';
import { expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { coursesApi } from '@outdoor/contract/courses';
import { offsetBy } from '@outdoor/contract/geo';
import { helpApi } from '@outdoor/contract/help';
import { membersApi } from '@outdoor/contract/members';
import { safetyApi } from '@outdoor/contract/safety';
import { MINUTE, SECOND, toIso } from '@outdoor/contract/time';
import type { Fix } from '@outdoor/contract/tracking';

import { refusal, test } from './support/fixtures';
import { GATE, press, report } from './support/moves';
import type { School } from './support/school';

const watched = async (school: School, pupils: number, details = {}) => {
  const outing = await school.outing({ pupils, details });
  const { teacher, params } = outing;
  return {
    ...outing,
    pushed: () => school.pushes.to(teacher.id, 'warning').map(warning => warning.title),
    standing: async () =>
      (await teacher.call(safetyApi.get, { params })).warnings.map(({ kind }) => kind),
    /** Everyone reports every 30 s: the first pupil as given, the others from the gate. */
    walk: async (times: number, first: Partial<Fix>) => {
      for (let step = 0; step < times; step++) {
        for (const [index, pupil] of outing.pupils.entries()) {
          await report(pupil, params, school.clock.now(), [index === 0 ? first : {}]);
        }
        await school.advanceClock(30 * SECOND);
      }
    },
  };
};

test('pupils who go silent together make one warning, and one who never started makes none', async ({
  school,
}) => {
  const { pupils, params, pushed, standing } = await watched(school, 4);
  for (const pupil of pupils.slice(0, 3)) {
    await report(pupil, params, school.clock.now());
    await school.advanceClock(25 * SECOND);
  }
  await school.advanceClock(8 * MINUTE);
  expect(pushed()).toEqual([]);
  for (let tick = 0; tick < 12; tick++) await school.advanceClock(15 * SECOND);
  expect(pushed()).toEqual(['No signal: 3 pupils']);

  await report(pupils[0], params, school.clock.now());
  await school.advanceClock(10 * SECOND);
  expect(await standing()).toEqual(['silent', 'silent']);
});

test('low battery warns once, and again only after charging', async ({ school }) => {
  const { walk, pushed } = await watched(school, 1);
  for (const battery of [0.15, 0.14, 0.16, 0.13]) await walk(1, { battery });
  expect(pushed()).toEqual(['Low battery: Mei Chen']);
  for (const battery of [0.5, 0.1]) await walk(1, { battery });
  expect(pushed()).toHaveLength(2);
});

test('far from group respects accuracy, fires once, and clears on return', async ({ school }) => {
  const { walk, pushed, standing } = await watched(school, 4);
  const away = offsetBy(GATE, 220, 0);
  await walk(6, { ...away, accuracyM: 90 });
  expect(pushed()).toEqual([]);
  await walk(8, away);
  expect(pushed()).toEqual(['Far from group: Mei Chen']);
  await walk(2, GATE);
  expect(await standing()).toEqual([]);
});

test('in a group of three, only the one who wanders is flagged', async ({ school }) => {
  const { walk, pushed } = await watched(school, 3);
  await walk(8, offsetBy(GATE, 400, 0));
  expect(pushed()).toEqual(['Far from group: Mei Chen']);
});

test('two pupils who leave their teacher together are both flagged', async ({ school }) => {
  const { teacher, pupils, course, params, standing } = await watched(school, 2);
  const body = { groupId: course.groups[0].id };
  await teacher.call(membersApi.update, { params: { ...params, userId: teacher.id }, body });
  for (let step = 0; step < 6; step++) {
    const now = school.clock.now();
    await report(teacher, params, now);
    for (const pupil of pupils) await report(pupil, params, now, [offsetBy(GATE, 400, 0)]);
    await school.advanceClock(30 * SECOND);
  }
  expect(await standing()).toEqual(['far_from_group', 'far_from_group']);
});

test('leaving the radius around the meeting point warns', async ({ school }) => {
  const { walk, pushed } = await watched(school, 1, { meetingPoint: GATE, boundaryRadiusM: 500 });
  await walk(4, offsetBy(GATE, 0, 490));
  expect(pushed()).toEqual([]);
  await walk(3, offsetBy(GATE, 0, 540));
  expect(pushed()).toEqual(['Outside the area: Mei Chen']);
});

test('a roll call counts listed pupils, and a delayed one does not undo a later one', async ({
  school,
}) => {
  const { teacher, pupil, params } = await watched(school, 1);
  const listed = randomUUID();
  await teacher.call(safetyApi.listPupil, { params, body: { id: listed, displayName: 'Ben' } });
  const call = (attendance: 'present' | 'missing', minutesAgo: number) => {
    const marks = [pupil.id, listed].map(pupilId => ({ pupilId, attendance }));
    const takenAt = toIso(school.clock.now() - minutesAgo * MINUTE);
    return teacher.call(safetyApi.takeRollCall, {
      params,
      body: { id: randomUUID(), takenAt, marks },
    });
  };
  await call('missing', 0);
  expect(await call('present', 5)).toMatchObject({
    lastRollCall: { present: 0, missing: 2 },
    listedPupils: [{ attendance: 'missing' }],
  });
  expect((await teacher.call(membersApi.list, { params })).items[1].attendance).toBe('missing');
});

test("the report holds roll calls, warnings and each request's timeline, all as text", async ({
  school,
}) => {
  const { teacher, pupil, params, walk } = await watched(school, 1);
  const step = async (action: () => Promise<unknown>) => {
    await school.advanceClock(SECOND);
    await action();
  };
  await pupil.call(accountsApi.updateMe, { body: { displayName: '=1+1, "Mei"' } });
  const marks = [{ pupilId: pupil.id, attendance: 'present' as const }];
  await step(() =>
    teacher.call(safetyApi.takeRollCall, { params, body: { id: randomUUID(), marks } })
  );
  await walk(1, { battery: 0.1 });
  const id = randomUUID();
  await step(() => press(pupil, params, { id }));
  await step(() => teacher.call(helpApi.acknowledge, { params: { id } }));
  await step(() =>
    teacher.call(helpApi.resolve, { params: { id }, body: { note: '@SUM(A1)\nfine' } })
  );
  await step(() => teacher.call(coursesApi.end, { params }));

  const save = (timeZone: string) =>
    teacher.call(safetyApi.report, { params, query: { timeZone } });
  const { data } = Papa.parse<Record<string, string>>((await save('Asia/Taipei')).csv, {
    header: true,
  });
  expect(data.map(row => row.Event).slice(0, 7)).toEqual([
    'Started',
    'Present',
    'Low battery',
    'Pressed',
    'Arrived at the server',
    'Acknowledged',
    'Resolved',
  ]);
  expect(data[6]).toMatchObject({ Person: `'=1+1, "Mei"`, By: 'Ms Lin', Note: "'@SUM(A1)\nfine" });
  const { startedAt } = await teacher.call(coursesApi.get, { params });
  expect(Date.parse(`${data[0]['Time (Asia/Taipei)']}+08:00`)).toBe(
    Math.floor(Date.parse(startedAt!) / 1000) * 1000
  );
  await expect(save('Mars/Olympus')).rejects.toMatchObject(refusal(400));
});

test('a delayed "missing" counts, though another pupil has been marked since', async ({
  school,
}) => {
  const { teacher, pupils, params } = await watched(school, 2);
  const mark = (pupilId: string, attendance: 'present' | 'missing', minutesAgo: number) => {
    const takenAt = toIso(school.clock.now() - minutesAgo * MINUTE);
    const body = { id: randomUUID(), takenAt, marks: [{ pupilId, attendance }] };
    return teacher.call(safetyApi.takeRollCall, { params, body });
  };
  await mark(pupils[0].id, 'present', 10);
  await mark(pupils[1].id, 'present', 0);
  await mark(pupils[0].id, 'missing', 5);
  const { items } = await teacher.call(membersApi.list, { params });
  expect(items.find(({ userId }) => userId === pupils[0].id)?.attendance).toBe('missing');
});

test('teachers are told when a pupil deletes their account in mid-outing', async ({ school }) => {
  const { teacher, pupils, params, pushed } = await watched(school, 2);
  await teacher.call(membersApi.remove, { params: { ...params, userId: pupils[1].id } });
  await pupils[0].call(accountsApi.deleteMe, {});
  expect(pushed()).toEqual(['A pupil in Group A deleted their account']);
});

test('a pupil does not vanish from an outing unless the word to its teachers is stored too', async ({
  school,
}) => {
  const { teacher, pupil, params } = await watched(school, 1);
  await school.core.scheduler.stop();
  await sql`alter table notices rename column title to unwritable`.execute(school.db);
  await expect(pupil.call(accountsApi.deleteMe, {})).rejects.toMatchObject(refusal(500));
  const { items } = await teacher.call(membersApi.list, { params });
  expect(items.map(member => member.userId)).toContain(pupil.id);
});
