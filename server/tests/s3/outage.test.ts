import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';

import { liveApi } from '@outdoor/contract/live';

import { readSettings } from '../../src/infra/settings';
import { storageOf } from '../../src/infra/storage';
import { openGate } from '../support/gate';
import { postPhoto } from '../support/posts';
import { openSchool } from '../support/school';
import { newBucket } from '../support/seaweed';
import { expectOutingToOutlast, PATIENCE_MS } from '../support/store-outage';
import { decodeStream, phoneClip, startStream } from '../support/streams';
import { readMedia } from '../support/uploads';
import { removeVideos } from '../support/videos';

let gate, school;
beforeEach(async () => {
  gate = await openGate(process.env.TEST_S3_URL!);
  const env = await newBucket(gate.url);
  school = await openSchool({ env, wrapStorage: () => storageOf(readSettings(env), PATIENCE_MS) });
});
afterEach(async () => {
  await school.close();
  gate.close();
});
afterAll(removeVideos);

test.each([
  ['refusing', 503, 'storage_unavailable'],
  ['hanging', 503, 'storage_unavailable'],
  ['full', 507, 'storage_full'],
])('with the bucket %s, help and tracking go on and uploads wait', async (state, status, code) => {
  const breakStore = async () => {
    gate.state = state;
    return () => (gate.state = 'open');
  };
  await expectOutingToOutlast(school, breakStore, { status, code });
});

test('a file that cannot be read just now is not called missing', async () => {
  const { pupil, course } = await school.outing();
  const { mediaUrl } = await postPhoto(pupil, course.id);
  gate.state = 'failing';
  expect((await readMedia(school, mediaUrl)).status).toBe(503);
});

test('a stream outlasts a bucket that hangs, and can be stopped meanwhile', async () => {
  const { teacher, pupil, course } = await school.outing();
  const clip = await phoneClip('ios', { width: 320, height: 240 });
  const { id, send } = await startStream(school, pupil, course.id, clip);
  gate.state = 'hanging';
  expect((await send()).status).toBe(503);
  gate.state = 'open';
  expect((await send()).status).toBe(200);

  Object.assign(gate, { state: 'hanging', requests: [] });
  const stuck = send();
  await expect.poll(() => gate.requests).toContain('PUT');
  const stopped = await teacher.call(liveApi.stop, { params: { id }, body: {} });
  expect([stopped.status, (await stuck).ok]).toEqual(['ended', false]);
  gate.state = 'open';
  const { errors, frames } = await decodeStream(school.url + stopped.playbackUrl);
  expect([errors, frames.length]).toEqual(['', 180]);
});
