import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { activityEvents, tasksApi } from '@outdoor/contract/activities';
import { coursesApi } from '@outdoor/contract/courses';
import { postsApi } from '@outdoor/contract/feed';
import { offsetBy } from '@outdoor/contract/geo';
import { DAY, MINUTE, toIso } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { complete, gameOf, OAK, TASKS } from '../support/activities';
import { test } from '../support/fixtures';
import { postPhoto } from '../support/posts';

const { question, place, photo } = TASKS;
const RIGHT = { answer: question.answer };

const outcome = request =>
  request.then(
    () => 'accepted',
    refusal => refusal.body.code
  );
const listed = async (person, params) =>
  (await person.call(tasksApi.list, { params })).items.map(task => task.kind);

test('a hunt reveals one task at a time to each group, and no answer', async ({ school }) => {
  const game = await gameOf(school, 'treasure_hunt', [question, place, photo], false);
  const { teacher, pupil, mate, rival, params, tasks } = game;
  const parent = await school.parentOf(pupil, teacher);
  const socket = await rival.listen();
  expect(await listed(pupil, params)).toEqual([]);
  expect(await outcome(complete(pupil, tasks[0], RIGHT))).toBe('not_started');

  await teacher.call(coursesApi.start, { params });
  expect(await outcome(complete(pupil, tasks[1], OAK))).toBe('task_not_open');
  await complete(pupil, tasks[0], RIGHT);

  expect(await listed(mate, params)).toEqual(['question', 'place']);
  expect(await listed(rival, params)).toEqual(['question']);
  expect(await listed(parent, params)).toEqual([]);
  expect(await socket.all(activityEvents.update)).toEqual([{ courseId: params.id }]);
  const reply = await (await rival.fetch(`/courses/${params.id}/tasks`)).text();
  expect(reply + JSON.stringify(socket.heard)).not.toMatch(/Brûlée|51\.507|oak/);
  expect(await game.scores(parent)).toEqual(['1. Group A: 5', '2. Group B: 0']);
});

test('a teacher rewrites, reorders and deletes tasks, and the points follow', async ({
  school,
}) => {
  const game = await gameOf(school, 'team_contest', [question, place, photo]);
  const { teacher, pupil, params, tasks, scores } = game;
  const first = { id: tasks[0].id };
  await complete(pupil, tasks[0], RIGHT);

  const taskIds = tasks.map(task => task.id).reverse();
  await teacher.call(tasksApi.reorder, { params, body: { taskIds } });
  expect(await listed(pupil, params)).toEqual(['photo', 'place', 'question']);
  const partial = { params, body: { taskIds: taskIds.slice(1) } };
  expect(await outcome(teacher.call(tasksApi.reorder, partial))).toBe('tasks_changed');

  await teacher.call(tasksApi.update, { params: first, body: { ...question, points: 7 } });
  expect(await scores()).toContain('1. Group A: 7');
  expect(await outcome(pupil.call(tasksApi.remove, { params: first }))).toBe('no_access');
  await teacher.call(tasksApi.remove, { params: first });
  expect(await scores()).toEqual(['1. Group A: 0', '1. Group B: 0']);

  await teacher.call(coursesApi.update, { params, body: { activityType: 'free' } });
  expect(await listed(pupil, params)).toEqual([]);
  const another = teacher.call(tasksApi.create, { params, body: photo });
  expect(await outcome(another)).toBe('free_activity');
});

test.for([
  ['Crème Brûlée', '  CREME   brulee\u00a0', 'accepted'],
  ['Straße', 'STRASSE', 'accepted'],
  ['Łódź', 'lodz', 'accepted'],
  ["King's Cross", 'king’s cross', 'accepted'],
  ['42', '４２', 'accepted'],
  ['かき', 'かぎ', 'wrong_answer'],
  ['Oak', 'Oaks', 'wrong_answer'],
])('the answer %s, given as %s, is %s', async ([answer, typed, expected], { school }) => {
  const { pupil, tasks } = await gameOf(school, 'team_contest', [{ ...question, answer }]);
  expect(await outcome(complete(pupil, tasks[0], { answer: typed }))).toBe(expected);
});

test('a place allows for accuracy, but not for a position that could be anywhere', async ({
  school,
}) => {
  const { pupil, tasks } = await gameOf(school, 'team_contest', [place]);
  const from = (metres, accuracyM) =>
    outcome(complete(pupil, tasks[0], { ...offsetBy(OAK, metres, 0), accuracyM }));

  expect(await from(45, 10)).toBe('too_far');
  expect(await from(0, 2000)).toBe('position_rough');
  expect(await from(45, 20)).toBe('accepted');
});

test('with no position sent, a recent last known one decides', async ({ school }) => {
  const { pupil, rival, params, tasks } = await gameOf(school, 'team_contest', [place]);
  expect(await outcome(complete(pupil, tasks[0]))).toBe('no_position');
  const at = toIso(Date.now());
  const body = { sentAt: at, fixes: [{ ...OAK, accuracyM: 8, at }] };
  for (const each of [pupil, rival]) await each.call(trackingApi.checkIn, { params, body });

  expect(await outcome(complete(pupil, tasks[0]))).toBe('accepted');
  await school.advanceClock(4 * MINUTE);
  expect(await outcome(complete(rival, tasks[0]))).toBe('no_position');
});

test('a task counts once for a group, however many send it and however often', async ({
  school,
}) => {
  const { teacher, pupil, mate, tasks, scores } = await gameOf(school, 'team_contest', [question]);
  const repeated = { ...RIGHT, id: randomUUID() };
  const replies = await Promise.all([
    complete(pupil, tasks[0], repeated),
    complete(mate, tasks[0], RIGHT),
    complete(pupil, tasks[0], repeated),
  ]);

  expect(new Set(replies.map(reply => reply.id)).size).toBe(1);
  expect(await outcome(complete(teacher, tasks[0], RIGHT))).toBe('no_access');
  expect(await scores()).toEqual(['1. Group A: 5', '2. Group B: 0']);
});

test('a rejected or deleted photo loses its points, and a new one earns them', async ({
  school,
}) => {
  const game = await gameOf(school, 'treasure_hunt', [photo, question]);
  const { teacher, pupil, rival, params, tasks, scores } = game;
  const sent = { id: randomUUID(), postId: (await postPhoto(pupil, params.id)).id };
  expect(await outcome(complete(rival, tasks[0], sent))).toBe('invalid_input');
  await complete(pupil, tasks[0], sent);

  const rejection = { params: { id: sent.id } };
  expect(await outcome(rival.call(tasksApi.reject, rejection))).toBe('no_access');
  await teacher.call(tasksApi.reject, rejection);
  expect(await complete(pupil, tasks[0], sent)).toMatchObject({ rejected: true });
  expect(await outcome(complete(pupil, tasks[0], { postId: sent.postId }))).toBe('photo_used');
  expect(await scores()).toContain('1. Group A: 0');
  expect(await listed(pupil, params)).toEqual(['photo', 'question']);

  const second = await postPhoto(pupil, params.id);
  await complete(pupil, tasks[0], { postId: second.id });
  expect(await scores()).toContain('1. Group A: 20');
  await pupil.call(postsApi.remove, { params: { id: second.id } });
  expect(await scores()).toContain('1. Group A: 0');
});

test('after the end the scores stay, and only what was done before it still counts', async ({
  school,
}) => {
  const game = await gameOf(school, 'team_contest', [question]);
  const { teacher, pupil, rival, params, tasks, scores } = game;
  // The phones' clocks are decades out: only the wait matters.
  const waited = ms => ({ ...RIGHT, madeAt: toIso(0), sentAt: toIso(ms) });
  await school.advanceClock(10 * MINUTE);
  await teacher.call(coursesApi.end, { params });
  await school.advanceClock(10 * MINUTE);

  expect(await outcome(complete(rival, tasks[0], waited(5 * MINUTE)))).toBe('not_active');
  await complete(pupil, tasks[0], waited(15 * MINUTE));
  await school.advanceClock(DAY);
  expect(await outcome(complete(rival, tasks[0], waited(DAY + 15 * MINUTE)))).toBe('not_active');
  const deletion = teacher.call(tasksApi.remove, { params: { id: tasks[0].id } });
  expect(await outcome(deletion)).toBe('course_ended');
  expect(await scores(rival)).toEqual(['1. Group A: 5', '2. Group B: 0']);
});
