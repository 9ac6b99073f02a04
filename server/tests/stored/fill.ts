import { readFile } from 'node:fs/promises';

import { tasksApi } from '@outdoor/contract/activities';
import { coursesApi } from '@outdoor/contract/courses';
import { postsApi } from '@outdoor/contract/feed';
import { helpApi } from '@outdoor/contract/help';
import { liveApi } from '@outdoor/contract/live';

import { buildWorld } from '../access/world';
import { TASKS } from '../support/activities';
import { press, report } from '../support/moves';
import { sendFile } from '../support/posts';
import type { School } from '../support/school';
import { phoneClip, startStream } from '../support/streams';
import { makeVideo } from '../support/videos';

const TINY = { width: 64, height: 48, fps: 5, encoding: ['-b:v', '8k'] };

/** Rows in every table and small media of every kind, all made through the API. */
export const fillSchool = async (school: School) => {
  const { people, course, photo, stream } = await buildWorld(school);
  const { owner, pupil } = people;
  const params = { id: course.id };

  // Its clips are large, and a stream whose replay was deleted is worth keeping too.
  await pupil.call(liveApi.stop, { params: { id: stream.id } });
  await pupil.call(postsApi.remove, { params: { id: stream.id } });
  const clip = await phoneClip('ios', TINY);
  const replay = await startStream(school, pupil, course.id, clip);
  await replay.ingest.poster(photo);
  await pupil.call(liveApi.stop, { params: { id: replay.id } });
  const running = await startStream(school, owner, course.id, clip);
  await pupil.fetch(`/live/${running.id}/index.m3u8`);

  const { url } = await sendFile(pupil, '/media', await readFile(await makeVideo(TINY)));
  const caption = '白鷺 🐦 "at the weir"\nsecond line';
  await pupil.call(postsApi.create, { params, body: { type: 'video', mediaUrl: url, caption } });
  await sendFile(owner, `/courses/${course.id}/files`, photo, 'Carte du café.jpg');
  await owner.call(tasksApi.create, { params, body: TASKS.place });
  await report(people.groupmate, params, school.clock.now());

  const past = await owner.call(coursesApi.create, { body: { title: 'Harbour visit' } });
  await pupil.call(coursesApi.join, { body: { code: past.joinCode } });
  await owner.call(coursesApi.start, { params: past });
  await report(pupil, past, school.clock.now());
  const help = await press(pupil, past);
  await owner.call(helpApi.acknowledge, { params: help });
  await owner.call(helpApi.resolve, { params: help, body: { note: 'A grazed knee' } });
  await owner.call(coursesApi.end, { params: past });
  await school.advanceClock(0);

  return { people, courseIds: [course.id, past.id], streamIds: [replay.id, running.id] };
};
