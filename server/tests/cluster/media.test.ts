import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { commentsApi, postEvents, postsApi } from '@outdoor/contract/feed';
import { filesApi } from '@outdoor/contract/files';
import { helpApi } from '@outdoor/contract/help';

import { launchSchool } from '../support/launch';
import { personOf } from '../support/people';
import { cardJpeg } from '../support/pictures';
import { pdfOf, postPhoto, sendFile } from '../support/posts';
import { openUpload, readMedia } from '../support/uploads';

let a, b, outing;
const on = (node, person) => personOf(node.url, person.session);
const either = (person, index: number) => on(index % 2 ? a : b, person);
const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

beforeAll(async () => {
  a = await launchSchool({ RATE_LIMITS: 'off' });
  [b, outing] = await Promise.all([a.addNode(), a.outing({ pupils: 8 })]);
});
afterAll(() => a.close());

test('a photo posted on one node is read on the other, until it is deleted there', async () => {
  const post = await postPhoto(outing.pupil, outing.course.id);
  expect((await readMedia(b, post.mediaUrl)).status).toBe(200);
  await on(b, outing.teacher).call(postsApi.remove, { params: { id: post.id } });
  expect((await readMedia(a, post.mediaUrl)).status).toBe(403);
});

test('likes and comments that come at once through both nodes are each counted once', async () => {
  const { teacher, pupils, course } = outing;
  const params = { id: (await postPhoto(teacher, course.id)).id };
  const listener = await on(b, pupils[0]).listen();
  const commentIds = pupils.map(() => randomUUID());
  await times(16, async index => {
    const [pupil, id] = [either(pupils[index >> 1], index), commentIds[index >> 1]];
    await Promise.all([
      pupil.call(postsApi.like, { params }),
      pupil.call(commentsApi.create, { params, body: { id, text: 'Look!' } }),
    ]);
  });

  const counts = { likeCount: 8, commentCount: 8 };
  const post = await on(b, pupils[0]).call(postsApi.get, { params });
  expect(post).toMatchObject(counts);
  const { items } = await teacher.call(commentsApi.list, { params });
  expect(new Set(items.map(comment => comment.createdAt)).size).toBe(8);
  const newest = async () =>
    (await listener.all(postEvents.update)).sort((x, y) => y.version - x.version)[0];
  await expect.poll(newest).toMatchObject({ ...counts, likedByMe: post.likedByMe });
});

test('posts sent at once, each to both nodes, are stored once and keep an order', async () => {
  const { pupil, params } = await a.outing();
  const photo = await cardJpeg();
  const bodies = await times(6, async () => {
    const id = randomUUID();
    const uploads = await times(2, node => sendFile(either(pupil, node), `/media?id=${id}`, photo));
    expect(uploads[0].id).toBe(uploads[1].id);
    return { id, type: 'photo', mediaUrl: uploads[0].url };
  });
  await times(12, index =>
    either(pupil, index).call(postsApi.create, { params, body: bodies[index >> 1] })
  );
  const { items } = await pupil.call(postsApi.list, { params });
  expect([items.length, new Set(items.map(post => post.createdAt)).size]).toEqual([6, 6]);
  for (const post of items) expect((await readMedia(b, post.mediaUrl)).status).toBe(200);
});

test('a course file sent to both nodes at once is added once', async () => {
  const { teacher, course, params } = outing;
  const path = `/courses/${course.id}/files?id=${randomUUID()}`;
  const replies = await times(4, index => sendFile(either(teacher, index), path, pdfOf(['Map'])));
  expect(replies.map(reply => reply.status)).toEqual([200, 200, 200, 200]);
  expect((await teacher.call(filesApi.list, { params })).items).toHaveLength(1);
});

test('a node that starts in the same DATA_DIR leaves an upload under way alone', async () => {
  const { upload, status, finish } = openUpload(a, outing.pupil, 'POST /media');
  upload.write(await cardJpeg());
  await expect.poll(() => readdirSync(join(a.dataDir, 'uploads'))).toHaveLength(1);
  await b.stop();
  await b.start();
  await a.advanceClock(0);
  finish();
  expect(await status).toBe(200);
});

test('with no bucket, a node with a media folder of its own carries help and no media', async () => {
  const noBucket = { S3_BUCKET_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '' };
  const first = await launchSchool(noBucket);
  onTestFinished(first.close);
  const { pupil, course, params } = await first.outing();
  const post = await postPhoto(pupil, course.id);
  const apart = await first.addNode({ DATA_DIR: join(first.dataDir, 'elsewhere') });

  const there = on(apart, pupil);
  expect(await sendFile(there, '/media', await cardJpeg())).toMatchObject({ status: 503 });
  expect((await readMedia(apart, post.mediaUrl)).status).toBe(503);
  const request = await there.call(helpApi.raise, { params, body: { id: randomUUID() } });
  expect(request.status).toBe('open');

  await there.call(postsApi.remove, { params: { id: post.id } });
  const foldersLeft = async () => {
    await apart.stop();
    await first.advanceClock(61_000);
    return readdirSync(join(first.dataDir, 'media'));
  };
  await expect.poll(foldersLeft).toEqual(['store']);
});
