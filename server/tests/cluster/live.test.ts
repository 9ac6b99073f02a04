import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { postEvents, postsApi } from '@outdoor/contract/feed';
import { liveApi, liveEvents } from '@outdoor/contract/live';

import { launchSchool } from '../support/launch';
import { personOf } from '../support/people';
import { decodeStream, ingestAt, phoneClip, tone } from '../support/streams';
import { removeVideos } from '../support/videos';

const FRAMES_PER_CLIP = 60;

let a, b, clip;
let teacher, host, params, ingestUrl, sentMs;

const on = (node, person) => personOf(node.url, person.session);

/** Two more seconds of the stream, its sound through one node and its picture through another. */
const send = async (pictureNode, soundNode = pictureNode) => {
  const [picture, sound] = [pictureNode, soundNode].map(node =>
    ingestAt(on(node, host), ingestUrl)
  );
  const heard = await sound.sound(tone(sentMs, sentMs + 2000), sentMs);
  return [heard.status, (await picture.clip(clip, (sentMs += 2000))).status];
};

const stopOn = (node, person = host) => on(node, person).call(liveApi.stop, { params, body: {} });

const expectWholeReplay = async (node, clips: number) => {
  const { playbackUrl, status } = await on(node, teacher).call(liveApi.get, { params });
  const { errors, frames, ...sound } = await decodeStream(node.url + playbackUrl);
  expect([status, errors, frames.length]).toEqual(['ended', '', clips * FRAMES_PER_CLIP]);
  expect(sound.soundMs).toBeGreaterThan(clips * 2000 - 300);
  return sound;
};

beforeAll(async () => {
  a = await launchSchool({ RATE_LIMITS: 'off' });
  [b, clip] = await Promise.all([a.addNode(), phoneClip('ios', { width: 320, height: 240 })]);
});
afterAll(async () => {
  await a.close();
  removeVideos();
});

// Each test begins with a stream that node A records, and which is one clip short of being live.
beforeEach(async () => {
  const outing = await a.outing();
  ({ teacher, pupil: host } = outing);
  const session = await host.call(liveApi.start, { body: { courseId: outing.course.id } });
  [params, ingestUrl, sentMs] = [{ id: session.id }, session.ingestUrl, 0];
  await a.advanceClock(12_000);
  await ingestAt(host, ingestUrl).heartbeat();
  await send(a);
});

test('a viewer on the other node is told of the stream, and woken by each segment', async () => {
  const viewer = on(b, teacher);
  const listener = await viewer.listen();
  await send(a);
  await expect.poll(() => listener.all(liveEvents.status)).toMatchObject([{ status: 'live' }]);

  const url = b.url + (await viewer.call(liveApi.get, { params })).playbackUrl;
  expect(await (await fetch(url)).text()).not.toContain('2.m4s');
  const waiting = fetch(`${url}&_HLS_msn=2`);
  await send(a);
  const [segment] = (await (await waiting).text()).match(/^2\.m4s.*/m)!;
  const read = async node =>
    (await fetch(`${node.url}/live/${params.id}/${segment}`)).arrayBuffer();
  expect(Buffer.compare(Buffer.from(await read(b)), Buffer.from(await read(a)))).toBe(0);
  expect((await (await ingestAt(host, ingestUrl).heartbeat()).json()).viewerCount).toBe(1);

  const ending = fetch(`${url}&_HLS_msn=3`);
  await stopOn(a);
  expect(await (await ending).text()).toContain('#EXT-X-ENDLIST');
});

test('sound and clips that alternate between the nodes make one stream with no hole', async () => {
  for (const nodes of [[b], [a, b], [b, a], [b]]) expect(await send(...nodes)).toEqual([204, 200]);
  // With no sound after it, this clip waits on node A until the stop through node B fetches it.
  await ingestAt(on(b, host), ingestUrl).clip(clip, sentMs + 2000);
  await stopOn(b);
  const { silentMs } = await expectWholeReplay(b, 6);
  expect(silentMs).toBeLessThanOrEqual(2000);
});

test("the recorder's refusal reaches a host on the other node", async () => {
  const reply = await ingestAt(on(b, host), ingestUrl).sound(new Int8Array(), 2000);
  expect([reply.status, (await reply.json()).code]).toEqual([400, 'unusable_upload']);
});

test('a teacher on the other node stops it at once', async () => {
  await send(a);
  const { playbackUrl } = await host.call(liveApi.get, { params });
  await stopOn(b, teacher);
  expect(await send(a)).toEqual([409, 409]);
  for (const node of [a, b]) expect((await fetch(node.url + playbackUrl)).status).toBe(403);
});

test('a stream whose host falls silent is ended once, though both nodes see it', async () => {
  await send(b);
  const listener = await on(b, teacher).listen();
  await a.advanceClock(31_000);
  const ends = async () => (await listener.all(liveEvents.status)).filter(({ endedAt }) => endedAt);
  await expect.poll(ends).toMatchObject([{ endReason: 'lost_contact' }]);
  await expectWholeReplay(b, 2);
  expect([await ends(), await listener.all(postEvents.new)]).toMatchObject([[{}], [{}]]);
});

test('a recorder that was frozen, and replaced meanwhile, spoils nothing when it wakes', async () => {
  await send(a);
  // Node A holds this clip back for its sound.
  await ingestAt(host, ingestUrl).clip(clip, 6000);
  process.kill(a.pid(), 'SIGSTOP');
  try {
    expect(await send(b)).toEqual([204, 200]);
  } finally {
    process.kill(a.pid(), 'SIGCONT');
  }
  expect(await send(a)).toEqual([204, 200]);
  await stopOn(a);
  await expectWholeReplay(a, 4);
});

test('when the recorder is killed, the stream carries on through the other node', async () => {
  await send(a);
  await a.stop();
  try {
    expect([await send(b), await send(b)]).toEqual(Array(2).fill([204, 200]));
  } finally {
    await a.start();
  }
  expect(await send(a)).toEqual([204, 200]);
  await stopOn(a);
  const { silentMs } = await expectWholeReplay(b, 5);
  expect(silentMs).toBeLessThan(400);
});

test('when the recorder is killed and the host never returns, the replay is whole', async () => {
  await send(a);
  await a.stop();
  await a.advanceClock(31_000);
  const post = () => on(b, teacher).call(postsApi.get, { params });
  await expect.poll(post).toMatchObject({ type: 'live', streaming: false });
  await expectWholeReplay(b, 2);
});
