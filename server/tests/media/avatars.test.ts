import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { avatarApi, avatarEvents, mediaIdOf, smallAvatarUrl } from '@outdoor/contract/media';
import { membersApi } from '@outdoor/contract/members';
import { DAY, HOUR } from '@outdoor/contract/time';

import { cameraJpeg, cornersOf, SVG, UPRIGHT } from '../support/pictures';
import { openSchool } from '../support/school';
import { foldersKept, openUpload, readMedia, sendFiles } from '../support/uploads';

let school, teacher, pupil, classmate, course;
beforeEach(async () => {
  school = await openSchool();
  const outing = await school.outing({ pupils: 2 });
  ({ teacher, course } = outing);
  [pupil, classmate] = outing.pupils;
});
afterEach(() => school.close());

const put = async (person, query = '', file?) =>
  sendFiles(school, person, `PUT /me/avatar${query}`, { file: file ?? (await cameraJpeg(6)) });
const setAvatar = async (person = pupil) => (await put(person)).body.avatarUrl;
const currentId = async () => mediaIdOf((await pupil.call(accountsApi.me, {})).avatarUrl ?? '');
const statusOf = async (url, options?) => (await readMedia(school, url, options)).status;

test('both squares are upright, and only people who share a course can fetch them', async () => {
  const url = await setAvatar();
  for (const square of [url, smallAvatarUrl(url)]) {
    expect(await cornersOf((await readMedia(school, square)).bytes)).toEqual(UPRIGHT);
    expect(await statusOf(square, { person: teacher })).toBe(200);
    expect(await statusOf(square, { person: classmate })).toBe(200);
    expect(await statusOf(square, { person: await school.signUp('teacher') })).toBe(403);
  }
});

test('a change reaches each who shares a course, with a URL of their own, and nobody else', async () => {
  const parent = await school.parentOf(pupil, teacher);
  const pendingParent = await school.parentOf(pupil);
  const viewers = [teacher, classmate, parent, pendingParent];
  const listeners = await Promise.all(viewers.map(viewer => viewer.listen()));
  const url = await setAvatar();
  await pupil.call(avatarApi.remove, {});

  const heard = await Promise.all(listeners.map(listener => listener.all(avatarEvents.update)));
  const changesFor = viewer => [
    {
      userId: pupil.id,
      avatarUrl: expect.stringContaining(`${url.split('?')[0]}?viewer=${viewer.id}`),
    },
    { userId: pupil.id, avatarUrl: null },
  ];
  expect(heard).toEqual([...viewers.slice(0, -1).map(changesFor), []]);
});

test("a parent's photo is not sent to other families", async () => {
  const parent = await school.parentOf(pupil, teacher);
  const viewers = [teacher, pupil, classmate, await school.parentOf(classmate, teacher)];
  const listeners = await Promise.all(viewers.map(viewer => viewer.listen()));
  await setAvatar(parent);
  const heard = await Promise.all(listeners.map(listener => listener.all(avatarEvents.update)));
  expect(heard.map(events => events.length)).toEqual([1, 1, 0, 0]);
});

test("a removed member's URL stops working, also for a cached copy", async () => {
  await setAvatar();
  const { items } = await classmate.call(membersApi.list, { params: { id: course.id } });
  const url = items.find(({ userId }) => userId === pupil.id).avatarUrl;
  const { status, headers } = await readMedia(school, url);
  expect(status).toBe(200);
  await teacher.call(membersApi.remove, { params: { id: course.id, userId: classmate.id } });
  expect(await statusOf(url, { headers: { 'if-none-match': headers.etag } })).toBe(403);
});

test('a URL works for a day, and the picture outlives it', async () => {
  const url = await setAvatar();
  await school.advanceClock(DAY - HOUR);
  expect(await statusOf(url)).toBe(200);
  await school.advanceClock(3 * HOUR);
  expect(await statusOf(url)).toBe(401);
  expect(await foldersKept(school)).toEqual([mediaIdOf(url)]);
});

test('a replaced or removed picture is deleted, however many arrive at once', async () => {
  const first = await setAvatar();
  await Promise.all([setAvatar(), setAvatar(), setAvatar()]);
  expect(await statusOf(first)).toBe(403);
  expect(await foldersKept(school)).toEqual([await currentId()]);
  expect((await pupil.call(avatarApi.remove, {})).avatarUrl).toBeNull();
  expect(await foldersKept(school)).toEqual([]);
});

test('the same upload id twice gives the same picture', async () => {
  const query = `?id=${randomUUID()}`;
  const replies = [await put(pupil, query), await put(pupil, query)];
  const ids = replies.map(({ body }) => mediaIdOf(body.avatarUrl));
  expect(ids).toEqual([await currentId(), ...(await foldersKept(school))]);
});

test('a refusal or a failed write keeps the old picture, and the retry succeeds', async () => {
  const old = mediaIdOf(await setAvatar());
  const query = `?id=${randomUUID()}`;
  expect((await put(pupil, '', SVG)).status).toBe(415);
  const full = Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  vi.spyOn(school.core.storage, 'put').mockRejectedValueOnce(full);
  expect((await put(pupil, query)).status).toBe(507);
  expect([await currentId(), ...(await foldersKept(school))]).toEqual([old, old]);

  expect((await put(pupil, query)).status).toBe(200);
  expect(await currentId()).not.toBe(old);
});

test('an upload cancelled after its last byte keeps the old picture', async () => {
  const old = mediaIdOf(await setAvatar());
  const { upload, status, finish } = openUpload(school, pupil, 'PUT /me/avatar');
  const { put: store } = school.core.storage;
  vi.spyOn(school.core.storage, 'put').mockImplementation(async (...args) => {
    upload.destroy();
    await status;
    await pupil.call(accountsApi.me, {});
    return store(...args);
  });
  upload.write(await cameraJpeg());
  finish();
  await expect.poll(() => school.db.selectFrom('media').select('id').execute()).toHaveLength(2);
  expect(await currentId()).toBe(old);
});

test("only a teacher of the course clears a picture, and only a pupil's", async () => {
  const clear = (by, of) => by.call(avatarApi.clear, { params: { id: course.id, userId: of.id } });
  const outsider = await school.signUp('pupil');
  await Promise.all([pupil, teacher, outsider].map(person => setAvatar(person)));
  for (const [by, of] of [
    [classmate, pupil],
    [await school.signUp('teacher'), pupil],
    [teacher, teacher],
    [teacher, outsider],
  ]) {
    await expect(clear(by, of)).rejects.toMatchObject({ status: 403 });
  }
  expect(await foldersKept(school)).toHaveLength(3);
  await clear(teacher, pupil);
  expect(await currentId()).toBeNull();
  expect(await foldersKept(school)).toHaveLength(2);
});

test('deleting the account deletes its picture and its unused uploads', async () => {
  await setAvatar();
  await sendFiles(school, pupil, 'POST /media', { file: await cameraJpeg() });
  await pupil.call(accountsApi.deleteMe, {});
  expect(await foldersKept(school)).toEqual([]);
});
