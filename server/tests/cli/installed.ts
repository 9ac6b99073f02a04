import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { coursesApi } from '@outdoor/contract/courses';
import { helpApi, helpEvents } from '@outdoor/contract/help';
import { liveApi } from '@outdoor/contract/live';

import { serve } from './command';
import { markersFor, press, report } from '../support/moves';
import { officeOf, STAFF_CODE } from '../support/people';
import { CARD_HEIC } from '../support/pictures';
import { postPhoto, sendFile, TAINAN } from '../support/posts';
import { ingestAt, phoneClip, tone } from '../support/streams';
import { makeVideo, removeVideos } from '../support/videos';

const SMALL = { width: 160, height: 120 };

/** An outing that also reaches every worker, library and file that the server loads late. */
export const runOuting = async (url: string) => {
  const page = await (await fetch(`${url}/app/`)).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)![1];
  for (const file of [script, '/file-viewer/pdfjs/legacy/build/pdf.min.mjs']) {
    assert.equal((await fetch(url + file, { method: 'HEAD' })).status, 200, file);
  }

  const { teacher, pupil, params } = await officeOf(url).outing();
  const screen = await teacher.listen();
  await report(pupil, params, Date.now());
  assert.equal((await markersFor(teacher, params))[0]?.userId, pupil.id);
  const { id } = await press(pupil, params);
  assert.equal((await screen.all(helpEvents.new))[0]?.id, id);
  screen.socket.close();
  await teacher.call(helpApi.acknowledge, { params: { id } });

  assert.equal((await postPhoto(pupil, params.id, TAINAN)).placeName, 'Tainan');
  for (const file of [CARD_HEIC, await readFile(await makeVideo(SMALL))]) {
    assert.ok((await sendFile(pupil, '/media', file)).url);
  }

  const stream = await teacher.call(liveApi.start, { body: { courseId: params.id } });
  const ingest = ingestAt(teacher, stream.ingestUrl);
  const clip = await phoneClip('ios', SMALL);
  // The server refuses what is stamped over 3 seconds ahead of its clock.
  await setTimeout(1500);
  for (const fromMs of [0, 2000]) {
    await ingest.sound(tone(fromMs, fromMs + 2000), fromMs);
    await ingest.clip(clip, fromMs + 2000);
  }
  assert.match(await (await pupil.fetch(`/live/${stream.id}/index.m3u8`)).text(), /1\.m4s/);
  removeVideos();

  assert.equal((await teacher.call(coursesApi.end, { params })).status, 'ended');
};

/** Checks what npm installed under `prefix`, with or without --global. */
export const checkInstalled = async (prefix: string, isGlobal: boolean) => {
  const modules = path.join(prefix, isGlobal ? 'lib/node_modules' : 'node_modules');
  const everything = await readdir(modules, { recursive: true });
  assert.deepEqual(
    everything.filter(file => /(^|\/node_modules\/)(@?expo|react|metro|husky)[^/]*$/.test(file)),
    []
  );
  assert.deepEqual(
    everything.filter(
      file =>
        file.startsWith('outdoor-learning/') &&
        !/^[^/]+\/(package\.json$|README\.md$|node_modules|dist$|dist\/web(\/|$)|dist\/[\w-]+\.js$)/.test(
          file
        )
    ),
    []
  );

  const command = path.join(prefix, isGlobal ? 'bin' : 'node_modules/.bin', 'outdoor-learning');
  const server = await serve({ DATA_DIR: path.join(prefix, 'data'), STAFF_CODE }, command);
  await runOuting(server.url).finally(server.stop);
  return server.ended;
};
