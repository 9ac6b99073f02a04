import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { coursesApi } from '@outdoor/contract/courses';
import { postsApi } from '@outdoor/contract/feed';
import { LIVE_LIMITS, liveApi } from '@outdoor/contract/live';
import { membersApi } from '@outdoor/contract/members';

import { refusal } from '../support/fixtures';
import { cameraJpeg, cardJpeg } from '../support/pictures';
import { openSchool, type School } from '../support/school';
import { decodeStream, ingestAt, phoneClip, startStream, tone } from '../support/streams';
import { readMedia } from '../support/uploads';
import { removeVideos } from '../support/videos';

let clip: Buffer;
let school: School;
let diskFull: boolean;
let teacher, host, classmate, course;

beforeAll(async () => void (clip = await phoneClip('ios', { width: 320, height: 240 })), 60_000);
beforeEach(async () => {
  diskFull = false;
  school = await openSchool({
    frozenClock: true,
    wrapStorage: storage => ({
      ...storage,
      hasRoomFor: async () => !diskFull,
    }),
  });
  ({
    teacher,
    course,
    pupils: [host, classmate],
  } = await school.outing({ pupils: 2 }));
});
afterEach(() => school.close());
afterAll(removeVideos);

const start = (person = host, id?: string) =>
  person.call(liveApi.start, { body: { id, courseId: course.id } });
const goLive = (person = host) => startStream(school, person, course.id, clip);
const read = (id: string, person = teacher) => person.call(liveApi.get, { params: { id } });
const stop = (id: string, person = host) => person.call(liveApi.stop, { params: { id }, body: {} });
const pinned = async () => (await teacher.call(liveApi.list, { params: { id: course.id } })).items;
const posts = async (person = classmate) =>
  (await person.call(postsApi.list, { params: { id: course.id } })).items;
const playlistUrl = async (id: string, person = classmate) =>
  school.url + (await read(id, person)).playbackUrl;
const statusOf = async (url: string, init?: RequestInit) => (await fetch(url, init)).status;

describe('starting', () => {
  test('a stream is pinned, and members are told once, when it has two segments', async () => {
    const { id, ingestUrl } = await start();
    const ingest = ingestAt(host, ingestUrl);
    await school.advanceClock(6000);
    await ingest.sound(tone(0, 4000), 0);
    await ingest.clip(clip, 2000);
    expect(await pinned()).toEqual([]);
    await ingest.clip(clip, 4000);
    await ingest.sound(tone(4000, 6000), 4000);
    await ingest.clip(clip, 6000);

    expect(await pinned()).toMatchObject([{ id, status: 'live', ingestUrl: null }]);
    expect(await posts()).toEqual([]);
    const told = [teacher, classmate, host].map(
      person => school.pushes.to(person.id, 'live').length
    );
    expect(told).toEqual([1, 1, 0]);
  });

  test('a double tap makes one session, and a second device is refused', async () => {
    const id = randomUUID();
    const sessions = await Promise.all([start(host, id), start(host, id)]);
    expect([...sessions, await start()].map(session => session.id)).toEqual([id, id, id]);
    await expect(start(host, randomUUID())).rejects.toMatchObject(refusal(409));
    await expect(start(classmate, id)).rejects.toMatchObject(refusal(409));
  });

  test('a draft takes a stream, but not from someone who is live in another course', async () => {
    const draft = await teacher.call(coursesApi.create, { body: { title: 'Bird count' } });
    await host.call(coursesApi.join, { body: { code: draft.joinCode } });
    const startInDraft = () => host.call(liveApi.start, { body: { courseId: draft.id } });
    const { id } = await goLive();
    await expect(startInDraft()).rejects.toMatchObject(refusal(409, { code: 'already_live' }));
    await stop(id);
    expect(await startInDraft()).toMatchObject({ status: 'starting' });
  });

  test("a crashed host's slot is freed for their next tap", async () => {
    const { id } = await goLive();
    await school.advanceClock(6000);
    expect(await start(host, randomUUID())).toMatchObject({ status: 'starting' });
    expect(await read(id)).toMatchObject({ status: 'ended', endReason: 'lost_contact' });
  });

  test('a stream that never gets a picture fails, and leaves no post', async () => {
    const { id, ingestUrl } = await start();
    await school.advanceClock(20_000);
    await ingestAt(host, ingestUrl).heartbeat();
    await school.advanceClock(11_000);
    expect(await read(id)).toMatchObject({ status: 'failed' });
    expect(await posts(teacher)).toEqual([]);
  });

  test('a full disk fails a new stream, and costs a running one only what it could not store', async () => {
    const { id, send } = await goLive();
    diskFull = true;
    expect(await start(classmate)).toMatchObject({ status: 'failed' });
    expect((await send()).status).toBe(507);
    diskFull = false;
    await send();
    await stop(id);
    expect(await decodeStream(await playlistUrl(id))).toMatchObject({
      errors: '',
      frames: { length: 180 },
    });
  });

  test('a parent watches, and cannot stream', async () => {
    const parent = await school.parentOf(classmate, teacher);
    const { id } = await goLive();
    expect(school.pushes.to(parent.id, 'live')).toHaveLength(1);
    expect(await statusOf(await playlistUrl(id, parent))).toBe(200);
    await expect(start(parent)).rejects.toMatchObject(refusal(403));
  });

  test('several streams run in one course', async () => {
    const streams = [await goLive(), await goLive(teacher)];
    expect((await pinned()).map(session => session.id)).toEqual([streams[1].id, streams[0].id]);
  });
});

describe('watching', () => {
  test('a player that asks for the next segment is answered when it is there', async () => {
    const { id, send } = await goLive();
    const url = await playlistUrl(id);
    expect(await (await fetch(url)).text()).not.toContain('2.m4s');
    const waiting = fetch(`${url}&_HLS_msn=2`);
    await send();
    expect(await (await waiting).text()).toContain('2.m4s');
  });

  test('the count is of distinct viewers now, without the host', async () => {
    const { id, ingest } = await goLive();
    const count = async () => (await (await ingest.heartbeat()).json()).viewerCount;
    for (const person of [teacher, classmate, classmate, host]) {
      await fetch(await playlistUrl(id, person));
    }
    expect(await count()).toBe(2);
    await teacher.call(liveApi.leave, { params: { id } });
    expect(await count()).toBe(1);
    await school.advanceClock(26_000);
    expect(await count()).toBe(0);
  });

  test('the playlist and every segment check access each time', async () => {
    const { id } = await goLive();
    const stranger = await school.signUp('pupil', 'Stranger');
    const signed = await playlistUrl(id);
    const urls = ['index.m3u8', 'init.mp4', '0.m4s'].map(name =>
      signed.replace('index.m3u8', name)
    );
    const as = person => ({ headers: { authorization: `Bearer ${person.session.accessToken}` } });
    for (const url of urls) {
      const bare = url.split('?')[0];
      expect(await statusOf(url)).toBe(200);
      expect((await fetch(url)).headers.get('cache-control')).toMatch(/no-store|no-cache/);
      expect(await statusOf(bare, as(teacher))).toBe(200);
      expect(await statusOf(bare)).toBe(401);
      expect(await statusOf(bare, as(stranger))).toBe(403);
    }
    await expect(read(id, stranger)).rejects.toMatchObject(refusal(403));
    await expect(start(stranger)).rejects.toMatchObject(refusal(403));

    const params = { id: course.id, userId: classmate.session.user.id };
    await teacher.call(membersApi.remove, { params });
    for (const url of urls) expect(await statusOf(url)).toBe(403);
  });
});

describe('uploads', () => {
  test("are the host's alone", async () => {
    const { id } = await goLive();
    for (const person of [teacher, classmate]) {
      const other = ingestAt(person, `/live/${id}/ingest`);
      const replies = await Promise.all([
        other.clip(clip, 6000),
        other.sound(tone(0, 500), 4000),
        other.poster(await cardJpeg(64, 48)),
        other.heartbeat(),
      ]);
      expect(replies.map(reply => reply.status)).toEqual([403, 403, 403, 403]);
    }
    await expect(stop(id, classmate)).rejects.toMatchObject(refusal(403));
    expect(await read(id)).toMatchObject({ status: 'live', durationMs: 4000 });
  });

  test('that are bad, repeated or late change nothing, and never end the stream', async () => {
    const { id, ingest, send } = await goLive();
    const statuses = [
      await ingest.clip(Buffer.from('not a video'), 6000),
      await ingest.clip(Buffer.alloc(0), 6000),
      await ingest.clip(clip.subarray(0, clip.length / 2), 6000),
      await ingest.clip(clip, 600_000),
      await ingest.sound(tone(0, 500), 600_000),
      await ingest.poster(Buffer.from('<svg/>')),
      await ingest.sound(tone(0, 4001), 0),
      await ingest.clip(clip, 4000),
      await ingest.clip(clip, 2000),
    ].map(reply => reply.status);
    expect(statuses).toEqual([400, 400, 400, 400, 400, 400, 413, 200, 200]);
    // The server may hang up on a body that it has refused.
    const huge = await ingest.clip(Buffer.alloc(LIVE_LIMITS.clipBytes + 1), 6000).catch(() => null);
    expect(huge?.status ?? 413).toBe(413);

    await send();
    expect(await stop(id)).toMatchObject({ status: 'ended', durationMs: 6000 });
    expect((await decodeStream(await playlistUrl(id))).frames).toHaveLength(180);
    expect((await send()).status).toBe(409);
  });
});

test('a poster replaces the plain cover that a viewer has fetched already', async () => {
  const { id, ingest } = await goLive();
  const cover = school.url + (await classmate.call(postsApi.get, { params: { id } })).thumbUrl;
  const headers = { 'if-none-match': (await fetch(cover)).headers.get('etag') };
  expect((await fetch(cover, { headers })).status).toBe(304);
  await ingest.poster(await cardJpeg(64, 48));
  expect((await fetch(cover, { headers })).status).toBe(200);
});

test("neither a clip's location nor a poster's reaches a viewer", async () => {
  const located = await phoneClip('ios', {
    width: 320,
    height: 240,
    location: '+27.2939+112.6932/',
  });
  const poster = await cameraJpeg(1, 64, 48);
  const hasMetadata = (bytes: Buffer) => bytes.includes('27.2939') || bytes.includes('Exif');
  expect([located, poster].map(hasMetadata)).toEqual([true, true]);
  const { id, ingest } = await startStream(school, host, course.id, located);
  expect((await ingest.poster(poster)).status).toBe(204);

  const { mediaUrl, thumbUrl } = await classmate.call(postsApi.get, { params: { id } });
  const parts = ['init.mp4', '0.m4s'].map(name => mediaUrl.replace('index.m3u8', name));
  for (const url of [...parts, thumbUrl]) {
    const { status, bytes } = await readMedia(school, url);
    expect([status, hasMetadata(bytes)]).toEqual([200, false]);
  }
});

describe('ending', () => {
  test('leaves an ordinary post with a thumbnail and a replay', async () => {
    const { id, ingest } = await goLive();
    expect((await ingest.poster(await cardJpeg(64, 48))).status).toBe(204);
    await classmate.call(postsApi.like, { params: { id } });
    await stop(id);
    expect(await stop(id)).toMatchObject({ status: 'ended', endReason: 'stopped' });

    const [post] = await posts();
    expect(await pinned()).toEqual([]);
    expect(post).toMatchObject({ id, type: 'live', likeCount: 1, streaming: false });
    expect(await statusOf(school.url + post.thumbUrl)).toBe(200);
    expect(await decodeStream(school.url + post.mediaUrl)).toMatchObject({
      errors: '',
      frames: { length: 120 },
    });
  });

  test('comes after 30 seconds without contact, and not after 25', async () => {
    const { id, ingest } = await goLive();
    await school.advanceClock(25_000);
    expect(await (await ingest.heartbeat()).json()).toMatchObject({ status: 'live' });
    await school.advanceClock(30_000);
    expect(await read(id)).toMatchObject({ status: 'ended', endReason: 'lost_contact' });
  });

  test('comes after 60 minutes', async () => {
    const { id, ingest } = await goLive();
    for (let elapsedMs = 4000; elapsedMs < LIVE_LIMITS.streamMs; elapsedMs += 29_000) {
      expect(await (await ingest.heartbeat()).json()).toMatchObject({ status: 'live' });
      await school.advanceClock(29_000);
    }
    expect(await read(id)).toMatchObject({ status: 'ended', endReason: 'time_limit' });
  }, 60_000);

  test.each([
    ['a teacher stops it', id => stop(id, teacher)],
    [
      'its post is hidden',
      id => teacher.call(postsApi.setHidden, { params: { id }, body: { hidden: true } }),
    ],
    ['its post is deleted', id => teacher.call(postsApi.remove, { params: { id } })],
    [
      'its host is removed',
      () =>
        teacher.call(membersApi.remove, {
          params: { id: course.id, userId: host.session.user.id },
        }),
    ],
    [
      "pupils' streaming is switched off",
      () =>
        teacher.call(liveApi.configure, {
          params: { id: course.id },
          body: { pupilsMayStream: false },
        }),
    ],
  ])('is at once when %s', async (_name, act) => {
    const { id, send } = await goLive();
    await act(id);
    expect(await read(id)).toMatchObject({ status: 'ended', endReason: 'stopped_by_teacher' });
    expect((await send()).ok).toBe(false);
    expect(await posts()).toEqual([]);
    await expect(read(id, classmate)).rejects.toMatchObject({ body: { code: 'stream_ended' } });
  });

  test('a teacher can show the replay of a stream that they stopped', async () => {
    const { id } = await goLive();
    const url = await playlistUrl(id);
    await stop(id, teacher);
    expect(await statusOf(url)).toBe(403);
    expect(await read(id, host)).toMatchObject({ hidden: true });
    await teacher.call(postsApi.setHidden, { params: { id }, body: { hidden: false } });
    expect(await statusOf(await playlistUrl(id))).toBe(200);
  });

  test("only a teacher can switch pupils' streaming off, and teachers still stream", async () => {
    const { id } = await goLive(teacher);
    const request = { params: { id: course.id }, body: { pupilsMayStream: false } };
    await expect(host.call(liveApi.configure, request)).rejects.toMatchObject(refusal(403));
    await teacher.call(liveApi.configure, request);
    await expect(start()).rejects.toMatchObject(refusal(403));
    expect(await read(id)).toMatchObject({ status: 'live' });
  });

  test.each([
    ['after the outing', () => teacher.call(coursesApi.end, { params: { id: course.id } })],
    [
      'while not attending',
      () =>
        teacher.call(membersApi.update, {
          params: { id: course.id, userId: host.id },
          body: { attendance: 'not_attending' },
        }),
    ],
  ])('hides the replay of a stream that a pupil made %s', async (_name, arrange) => {
    await arrange();
    const { id } = await goLive();
    const url = await playlistUrl(id);
    expect(await stop(id)).toMatchObject({ hidden: true });
    expect(await posts()).toEqual([]);
    expect(await statusOf(url)).toBe(403);
    expect(await statusOf(await playlistUrl(id, teacher))).toBe(200);
  });

  test('shows the replay of a stream that a teacher made after the outing', async () => {
    await teacher.call(coursesApi.end, { params: { id: course.id } });
    const { id } = await goLive(teacher);
    await stop(id, teacher);
    expect(await posts()).toMatchObject([{ id }]);
  });

  test("takes a stream away with its host's account", async () => {
    const { id } = await goLive();
    const url = await playlistUrl(id);
    await host.call(accountsApi.deleteMe, {});
    expect(await pinned()).toEqual([]);
    expect((await fetch(url)).ok).toBe(false);
  });
});

test('a stream carries on after a restart, also with only sound', async () => {
  const { id, ingest, send } = await goLive();
  await school.restart();
  await school.advanceClock(2000);
  await ingest.sound(tone(4000, 6000), 4000, 6000);
  expect(await read(id)).toMatchObject({ status: 'live', durationMs: 6000 });
  await send();
  await send();
  await stop(id);
  const { errors, frames, soundMs } = await decodeStream(await playlistUrl(id));
  expect([errors, frames.length]).toEqual(['', 182]);
  expect(soundMs).toBeGreaterThan(7700);
});
