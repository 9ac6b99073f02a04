import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { commentsApi, postsApi } from '@outdoor/contract/feed';

import { chooseFile } from './support/choose';
import { button, expect, field, screenshot, test } from './support/fixtures';
import { cameraJpeg, CARD_HEIC } from '../server/tests/support/pictures';
import { familyClass, postPhoto, TAINAN } from '../server/tests/support/posts';
import { makeVideo, probeVideo, removeVideos } from '../server/tests/support/videos';

test.afterAll(removeVideos);

const feedOf = ({ id }: { id: string }) => ({ path: `courses/${id}/feed` });

const chooseVideo = async (page: Page, path: string) =>
  chooseFile(page, 'From album', 'video.mp4', await readFile(path), 'video/mp4');

const secondsPlayed = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

test('Acceptance 6: a recorded 40-second video reaches the Feed with a place name, and the parent plays it', async ({
  school,
  phone,
}) => {
  test.slow();
  const { pupil, parent, course } = await familyClass(school);
  const atWork = await phone(parent, feedOf(course));
  await expect(atWork.getByText('No posts yet')).toBeVisible();
  await expect(button(atWork, 'New post')).toBeHidden();

  const page = await phone(pupil, { ...feedOf(course), at: TAINAN });
  await screenshot(page, 'feed-empty');
  await button(page, 'New post').click();
  await expect(field(page, 'Place (optional)')).toHaveValue('Tainan');
  await screenshot(page, 'capture-empty');
  await button(page, 'Record video').click();
  await button(page, 'Start recording').click();
  await page
    .getByRole('dialog')
    .getByText(/^0:4\d$/)
    .waitFor({ timeout: 90_000 });
  await button(page, 'Stop recording').click();
  await expect(button(page, 'Discard draft')).toBeVisible();
  await field(page, 'Caption').fill('Old temple gate');
  await expect(page.locator('video')).toBeVisible();
  await screenshot(page, 'capture');
  await button(page, 'Post').click();

  for (const feed of [page, atWork]) {
    await expect(feed.getByTestId('post')).toContainText('Old temple gate');
    await expect(feed.getByTestId('post')).toContainText('Tainan');
  }
  await screenshot(page, 'feed');
  await button(atWork, 'Open video by Mei Chen').click();
  await expect.poll(() => secondsPlayed(atWork)).toBeGreaterThan(1.5);
  const video = atWork.locator('video');
  expect(await video.evaluate((shown: HTMLVideoElement) => shown.duration)).toBeGreaterThan(39);
  await screenshot(atWork, 'post-video');
});

test('Acceptance 7: a 4-minute video is refused before upload', async ({ school, phone }) => {
  const { pupil, course } = await familyClass(school);
  const page = await phone(pupil, { path: `capture/${course.id}` });
  const uploads: string[] = [];
  page.on('request', request => request.url().includes('/media') && uploads.push(request.url()));

  await chooseVideo(page, await makeVideo({ seconds: 240, fps: 1, sound: false }));
  await expect(page.getByRole('alert')).toContainText('up to 3 minutes');
  await button(page, 'Post').click();
  await expect(page.getByText('Add a photo or a video first.')).toBeVisible();
  expect(uploads).toEqual([]);
});

test('Acceptance 8: a parent likes a post twice, and the count is back where it was', async ({
  school,
  phone,
}) => {
  const { teacher, pupil, parent, course } = await familyClass(school);
  const params = { id: (await postPhoto(pupil, course.id)).id };
  await teacher.call(postsApi.like, { params });
  const page = await phone(parent, feedOf(course));
  const watcher = await phone(pupil, feedOf(course));

  await button(page, 'Like, 1 like').click();
  await expect(button(watcher, 'Like, 2 likes')).toBeVisible();
  await button(page, 'Unlike, 2 likes').click();
  await expect(button(watcher, 'Like, 1 like')).toBeVisible();
  await expect(button(page, 'Like, 1 like')).toBeVisible();
  expect(await parent.call(postsApi.get, { params })).toMatchObject({ likeCount: 1 });
});

test('an upright 1080p video is compressed to 720p, stays upright and keeps its sound', async ({
  school,
  phone,
}) => {
  const { pupil, course } = await familyClass(school);
  const page = await phone(pupil, { path: `capture/${course.id}` });
  await chooseVideo(page, await makeVideo({ width: 1920, height: 1080, fps: 5, rotation: 90 }));
  await expect(button(page, 'Discard draft')).toBeVisible();
  await button(page, 'Post').click();

  await button(page, 'Open video by Mei Chen').click();
  const video = page.locator('video');
  await expect
    .poll(() => video.evaluate((shown: HTMLVideoElement) => [shown.videoWidth, shown.videoHeight]))
    .toEqual([720, 1280]);
  await screenshot(page, 'post-upright');
  const { streams } = await probeVideo((await video.getAttribute('src'))!);
  expect(streams.map(stream => stream.codec_type)).toEqual(['video', 'audio']);
});

test('a HEIC that the browser neither knows nor draws is posted as a JPEG', async ({
  school,
  phone,
}) => {
  const { pupil, course, params } = await school.outing();
  const page = await phone(pupil, { path: `capture/${course.id}` });
  await chooseFile(page, 'From album', 'IMG_0001.HEIC', CARD_HEIC);
  await expect(page.getByText('You can still post it.')).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByTestId('post')).toBeVisible();
  const [{ mediaUrl }] = (await pupil.call(postsApi.list, { params })).items;
  expect((await pupil.fetch(mediaUrl)).headers.get('content-type')).toBe('image/jpeg');
});

test('a draft survives leaving and a restart; a post whose reply is lost is made once', async ({
  school,
  phone,
}) => {
  const { pupil, course, params } = await familyClass(school);
  const page = await phone(pupil, { ...feedOf(course), at: TAINAN });
  await button(page, 'New post').click();
  await chooseFile(page, 'From album', 'heron.jpg', await cameraJpeg(6, 1600, 1200), 'image/jpeg');
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await field(page, 'Caption').fill('A heron');
  await expect(field(page, 'Place (optional)')).toHaveValue('Tainan');
  await screenshot(page, 'capture-photo');
  await button(page, 'Clear place').click();
  await button(page, 'Back').click();
  await page.reload();
  await button(page, 'New post').click();
  await expect(field(page, 'Caption')).toHaveValue('A heron');
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();

  await page.route('**/posts', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Post').click();
  await expect(page.getByTestId('post')).toContainText('A heron');
  await expect(page.getByTestId('unsent')).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).toContain('compressed');
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes('compressed'));
  const { items } = await pupil.call(postsApi.list, { params });
  expect(items).toMatchObject([{ caption: 'A heron', placeName: null }]);
});

test('a refused post is sent again by Retry, and shows its progress', async ({ school, phone }) => {
  const { pupil, course } = await familyClass(school);
  const page = await phone(pupil, { path: `capture/${course.id}` });
  await chooseFile(page, 'From album', 'heron.jpg', await cameraJpeg(), 'image/jpeg');
  await expect(button(page, 'Discard draft')).toBeVisible();
  const json = { code: 'too_large', message: 'That is too large.' };
  await page.route('**/media?*', route => route.fulfill({ status: 413, json }));
  await button(page, 'Post').click();
  await expect(page.getByTestId('unsent')).toContainText('Not sent. That is too large.');

  let letThrough = () => {};
  const mayPass = new Promise<void>(resolve => (letThrough = resolve));
  await page.route('**/media?*', route => mayPass.then(() => route.continue()));
  await button(page, 'Retry').click();
  await expect(page.getByTestId('unsent')).toContainText(/Uploading, \d+%/);
  letThrough();
  await expect(page.getByTestId('post')).toHaveCount(1);
});

test('while the media store is down a post waits in the Outbox, and then goes by itself', async ({
  school,
  phone,
}) => {
  const { pupil, course } = await familyClass(school);
  await postPhoto(pupil, course.id, { caption: 'Tadpoles' });
  const page = await phone(pupil, { path: `capture/${course.id}` });
  await chooseFile(page, 'From album', 'heron.jpg', await cameraJpeg(), 'image/jpeg');
  await expect(button(page, 'Discard draft')).toBeVisible();

  const store = join(school.dataDir, 'media');
  await rename(store, `${store}.away`);
  await writeFile(store, '');
  await button(page, 'Post').click();
  await expect(page.getByTestId('unsent')).toContainText('It is kept, and will be sent by itself');
  await expect(button(page, 'Retry')).toBeEnabled();

  await rm(store);
  await rename(`${store}.away`, store);
  await expect(page.getByTestId('post')).toHaveCount(2, { timeout: 90_000 });
  await expect(page.getByTestId('unsent')).toBeHidden();
});

test('offline, also after a restart, the Feed is readable and likes and comments wait', async ({
  school,
  phone,
}) => {
  const { pupil, parent, course } = await familyClass(school);
  const post = await postPhoto(pupil, course.id, { caption: 'Tadpoles' });
  const page = await phone(parent, feedOf(course));
  let reachable = true;
  await page.route(
    url => url.protocol === 'http:' && !url.pathname.startsWith('/app/'),
    route => (reachable ? route.continue() : route.abort())
  );
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Tadpoles'));
  reachable = false;
  await page.reload();

  await expect(page.getByText(/offline/i).first()).toBeVisible();
  await button(page, 'Like, 0 likes').click();
  await expect(button(page, 'Unlike, 1 like, waiting to be sent')).toBeVisible();
  await screenshot(page, 'feed-offline');
  await button(page, 'Comment, 0 comments').click();
  await field(page, 'Add a comment').fill('So many!');
  await button(page, 'Send comment').click();
  await expect(page.getByTestId('comment')).toContainText('Waiting');
  await screenshot(page, 'post-offline');

  reachable = true;
  await page.reload();
  await expect
    .poll(() => pupil.call(postsApi.get, { params: { id: post.id } }))
    .toMatchObject({ likeCount: 1, commentCount: 1 });
  await expect(page.getByTestId('comment')).toContainText('So many!');
  await expect(page.getByText('Waiting')).toHaveCount(0);
});

test('what a teacher hides vanishes from an open screen, and the author deletes a post', async ({
  school,
  phone,
}) => {
  const { teacher, pupil, parent, course } = await familyClass(school);
  const post = await postPhoto(pupil, course.id, { caption: 'Tadpoles', ...TAINAN });
  await pupil.call(commentsApi.create, { params: { id: post.id }, body: { text: 'Boring' } });
  const detail = { path: `posts/${course.id}/${post.id}` };
  const [moderator, reader] = [await phone(teacher, detail), await phone(parent, detail)];
  const author = await phone(pupil, feedOf(course));
  await expect(reader.getByText('Boring')).toBeVisible();
  await expect(author.getByTestId('post')).toBeVisible();

  await button(moderator, 'Hide comment by Mei Chen').click();
  await expect(reader.getByText('Boring')).toBeHidden();
  await button(moderator, 'Hide post').click();
  await expect(reader.getByText('No access')).toBeVisible();
  await expect(author.getByText('No posts yet')).toBeVisible();
  await screenshot(moderator, 'post-hidden');

  await button(moderator, 'Unhide post').click();
  await expect(reader.getByText('Tadpoles')).toBeVisible();
  await button(author, 'Open photo by Mei Chen').click();
  await button(author, 'Delete post').click();
  await author.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(author.getByText('No posts yet')).toBeVisible();
  await expect(reader.getByText('Tadpoles')).toBeHidden();
});

test('a new post comes into view at the top, and scrolling brings older ones', async ({
  school,
  phone,
}) => {
  const { pupil, course } = await familyClass(school);
  for (let count = 1; count <= 23; count++) {
    await postPhoto(pupil, course.id, { caption: `Find ${count}` });
  }
  const page = await phone(pupil, feedOf(course));
  await page.getByText('Find 23').hover();
  await postPhoto(pupil, course.id, { caption: 'Find 24' });
  await expect(page.getByText('Find 24')).toBeInViewport();
  await expect(button(page, 'New post')).toBeInViewport();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Find 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

  await page.mouse.wheel(0, -500);
  const read = page.getByText('Find 3', { exact: true });
  await expect(read).toBeInViewport();
  const arrived = page.waitForFunction(() => JSON.stringify(localStorage).includes('Find 25'));
  await postPhoto(pupil, course.id, { caption: 'Find 25' });
  await arrived;
  await expect(read).toBeInViewport();
});
