import { randomUUID } from 'node:crypto';

import { accountsApi } from '@outdoor/contract/accounts';
import { commentsApi, postsApi } from '@outdoor/contract/feed';
import { filesApi } from '@outdoor/contract/files';
import { helpApi } from '@outdoor/contract/help';
import { safetyApi } from '@outdoor/contract/safety';

import { gameOf, TASKS } from '../../../server/tests/support/activities';
import { CARD_HEIC } from '../../../server/tests/support/pictures';
import { sendFile } from '../../../server/tests/support/posts';
import { sendFilesByUri } from '../support/forms';
import { eventually, withPocket } from '../support/pocket';

// Keys and shapes as version 0.1.0 left them on a phone. An update must send all of it, so add to
// this file, and never change what is in it.

const pocket = withPocket();
beforeAll(sendFilesByUri);

const updateTheApp = async ({ session }, items: Record<string, object>) => {
  const { user, accessToken, refreshToken } = session;
  await pocket.launch('background');
  const tokens = JSON.stringify({ accessToken, refreshToken, userId: user.id });
  await pocket.load('services/secureStorage').writeSecret('tokens', tokens);
  pocket.disk.entries.set('account', JSON.stringify({ user, serverUrl: pocket.network.url }));
  Object.entries(items).forEach(([slot, item], order) => {
    const stored = { id: randomUUID(), kind: slot.split('/')[0], ownerId: user.id, order, ...item };
    pocket.disk.entries.set(`queue/${user.id}/${slot}`, JSON.stringify(stored));
  });

  const launching = pocket.launch('active');
  const { Directory, File, Paths } = jest.requireMock('expo-file-system');
  const unsent = new Directory(Paths.document, 'unsent');
  unsent.create();
  for (const name of ['heron.heic', 'face.heic']) new File(unsent, name).write(CARD_HEIC);
  await launching;

  const queued = () => [...pocket.disk.entries].filter(([key]) => key.startsWith('queue/'));
  // The call for help cuts the uploads off, and the timer that would send them again is frozen.
  await eventually(async () => {
    await pocket.load('services/queue/queue').sendQueue.flush();
    expect(queued()).toEqual([]);
  });
};

test("a pupil's unsent items outlive an update of the app", async () => {
  const { teacher, pupil, tasks, params, scores } = await gameOf(pocket.school, 'team_contest', [
    TASKS.question,
  ]);
  const { url: mediaUrl } = await sendFile(teacher, '/media', CARD_HEIC);
  const post = await teacher.call(postsApi.create, { params, body: { type: 'photo', mediaUrl } });
  const [pressId, commentId, postId] = [randomUUID(), randomUUID(), randomUUID()];
  const [courseId, taskId, at] = [params.id, tasks[0].id, Date.now()];
  const fix = { lat: 35.0116, lng: 135.7681, accuracyM: 8, at, battery: 0.5 };
  const madeAt = new Date(at).toISOString();

  await updateTheApp(pupil, {
    [`help/${pressId}`]: { id: pressId, payload: { courseId, pressedAt: at, fix } },
    [`help-cancel/${courseId}`]: {
      key: courseId,
      after: pressId,
      payload: { courseId, targetId: pressId, ifLastPress: 'true' },
    },
    [`like/${post.id}`]: { key: post.id, payload: { postId: post.id, liked: true } },
    [`comment/${commentId}`]: {
      id: commentId,
      payload: { courseId, postId: post.id, text: 'Wow' },
    },
    [`task/${taskId}`]: {
      key: taskId,
      payload: { taskId, attempt: { madeAt, answer: TASKS.question.answer } },
    },
    [`post/${postId}`]: {
      id: postId,
      payload: {
        courseId,
        submittedAt: madeAt,
        details: { type: 'photo', caption: 'A heron' },
        original: { name: 'heron.heic', mime: 'image/heic' },
      },
    },
    'avatar/avatar': {
      key: 'avatar',
      payload: { picture: { name: 'face.heic', mime: 'image/heic' } },
    },
  });

  expect((await teacher.call(helpApi.ofCourse, { params })).items).toMatchObject([
    { id: pressId, lat: fix.lat, status: 'cancelled' },
  ]);
  expect((await teacher.call(postsApi.list, { params })).items).toMatchObject([
    { id: postId, caption: 'A heron' },
    { id: post.id, likeCount: 1 },
  ]);
  expect((await teacher.call(commentsApi.list, { params: post })).items).toMatchObject([
    { id: commentId, text: 'Wow' },
  ]);
  expect(await scores()).toContain('1. Group A: 5');
  expect((await pupil.call(accountsApi.me, {})).avatarUrl).not.toBeNull();
});

test("a teacher's unsent roll call outlives an update of the app", async () => {
  const { teacher, pupil, params } = await pocket.school.outing();
  const id = randomUUID();
  const marks = [{ pupilId: pupil.id, attendance: 'present' }];
  await updateTheApp(teacher, {
    [`roll-call/${id}`]: { id, payload: { courseId: params.id, takenAt: Date.now(), marks } },
  });
  expect((await teacher.call(safetyApi.report, { params })).csv).toMatch(/Roll call.*Present/);
});

test("a teacher's unsent course file outlives an update of the app", async () => {
  const { teacher, params } = await pocket.school.outing();
  const id = randomUUID();
  const payload = { courseId: params.id, name: 'Heron.heic', mime: 'image/heic' };
  await updateTheApp(teacher, {
    [`file/${id}`]: { id, payload: { ...payload, keptAs: 'heron.heic' } },
  });
  expect((await teacher.call(filesApi.list, { params })).items).toMatchObject([{ id }]);
});
