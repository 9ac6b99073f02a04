import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { postsApi } from '@outdoor/contract/feed';
import { helpApi, helpEvents } from '@outdoor/contract/help';
import { MINUTE } from '@outdoor/contract/time';
import { trackingApi } from '@outdoor/contract/tracking';

import { cardJpeg } from './pictures';
import { postPhoto, sendFile, TAINAN } from './posts';
import type { School } from './school';
import { foldersKept, readMedia } from './uploads';

/** Long enough for a healthy store on a busy machine. */
export const PATIENCE_MS = 2000;

/** Breaks the store in mid-outing. `breakStore` returns the way to mend it. */
export const expectOutingToOutlast = async (
  school: School,
  breakStore: () => Promise<() => unknown>,
  refusal: { status: number; code: string }
) => {
  const { teacher, pupil, course, params } = await school.outing();
  const old = await postPhoto(pupil, course.id);
  const [id, photo] = [randomUUID(), await cardJpeg()];
  const upload = () => sendFile(pupil, `/media?id=${id}`, photo);

  const mend = await breakStore();
  try {
    await school.restart();
    const refused = Promise.all([upload(), upload(), upload()]);
    const watcher = await (await school.signIn(teacher.login)).listen();
    const at = new Date(school.clock.now()).toISOString();
    const fixes = [{ ...TAINAN, accuracyM: 5, at }];
    await pupil.call(trackingApi.checkIn, { params, body: { sentAt: at, fixes } });
    await pupil.call(helpApi.raise, { params, body: { id: randomUUID() } });
    expect(await watcher.all(helpEvents.new)).toHaveLength(1);
    expect((await teacher.call(trackingApi.positions, { params })).items).toMatchObject([TAINAN]);
    expect((await fetch(`${school.url}/health`)).status).toBe(200);
    expect(await refused).toMatchObject([refusal, refusal, refusal]);
    await pupil.call(postsApi.remove, { params: { id: old.id } });
  } finally {
    await mend();
  }

  await expect.poll(upload).toMatchObject({ status: 200 });
  const uploaded = await upload();
  const body = { type: 'photo', mediaUrl: uploaded.url } as const;
  const post = await pupil.call(postsApi.create, { params, body });
  expect((await readMedia(school, post.mediaUrl)).status).toBe(200);
  const foldersLeft = () => school.advanceClock(2 * MINUTE).then(() => foldersKept(school));
  await expect.poll(foldersLeft).toEqual([uploaded.id]);
};
