import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { liveApi } from '@outdoor/contract/live';

import { openSchool } from '../support/school';
import { decodeStream, phoneClip, startStream } from '../support/streams';
import { removeVideos } from '../support/videos';

afterAll(removeVideos);

test('a segment whose recorder was replaced while writing it stays out of the stream', async () => {
  const school = await openSchool({ frozenClock: true });
  onTestFinished(school.close);
  const { pupil, course } = await school.outing();
  const clip = await phoneClip('ios', { width: 320, height: 240 });
  const { id, send } = await startStream(school, pupil, course.id, clip);

  const { put } = school.core.storage;
  vi.spyOn(school.core.storage, 'put').mockImplementationOnce(async key => {
    await school.db.updateTable('liveSessions').set('take', 2).execute();
    await put(key, Buffer.from('not to be played'));
  });
  expect([(await send()).status, (await send()).status]).toEqual([200, 200]);

  const { playbackUrl } = await pupil.call(liveApi.stop, { params: { id }, body: {} });
  const playlist = await (await fetch(school.url + playbackUrl)).text();
  expect(playlist.match(/^.+\.m4s/gm)).toEqual(['0.m4s', '1.m4s', '2-3.m4s', '3-3.m4s']);
  const { errors, frames } = await decodeStream(school.url + playbackUrl);
  expect([errors, frames.length]).toEqual(['', 240]);
});
