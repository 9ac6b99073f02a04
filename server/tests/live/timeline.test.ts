import { readFile, writeFile } from 'node:fs/promises';

import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { boxesIn } from '@outdoor/contract/live-boxes';

import { readClip, type Clip } from '../../src/live/clip';
import { UnusableUpload } from '../../src/live/errors';
import { Packager } from '../../src/live/packager';
import { Timeline, type Cut } from '../../src/live/timeline';
import { decodeStream, phoneClip, tone } from '../support/streams';
import { makeVideo, removeVideos, scratchPath } from '../support/videos';

let mov: Buffer;
let mp4: Buffer;
let clip: Clip;

beforeAll(async () => {
  mov = await phoneClip('ios');
  mp4 = await phoneClip('android', { width: 320, height: 240, rotation: 270 });
  clip = await readClip(mov);
}, 60_000);
afterAll(removeVideos);

const hear = (timeline: Timeline, fromMs: number, toMs: number, noPictureBeforeMs = 0) =>
  timeline.addSound(tone(fromMs, toMs), fromMs * 16, noPictureBeforeMs);
const lengths = (cuts: Cut[]) => cuts.map(cut => cut.picture.durationMs);

describe('reading a clip', () => {
  test('finds its length, rotation and frames, in a MOV and in a padded MP4', async () => {
    expect(clip).toMatchObject({ durationMs: 2000, degrees: 90, frames: { length: 60 } });
    expect(await readClip(mp4)).toMatchObject({ durationMs: 2000, degrees: 270 });
  });

  test('refuses a file that is cut short, wherever its index lies', async () => {
    for (const file of [mov, mp4]) {
      await expect(readClip(file.subarray(0, -3000))).rejects.toThrow('not a whole MP4 or MOV');
    }
  });

  test.each([
    ['no picture', { picture: false }, 'H.264'],
    ['another codec', { encoding: ['-c:v', 'mpeg4'] }, 'H.264'],
    ['a long recording', { seconds: 9 }, '0.1 to 8 seconds'],
  ])('names the fault of %s', async (_name, options, message) => {
    await expect(readClip(await readFile(await makeVideo(options)))).rejects.toThrow(message);
  });

  test('reads fragments, and refuses one that claims a million frames before listing them', async () => {
    const encoding = ['-movflags', 'frag_keyframe+empty_moov+default_base_moof'];
    const bytes = await readFile(await makeVideo({ seconds: 2, fps: 30, encoding }));
    expect((await readClip(bytes)).frames).toHaveLength(60);
    // With no flags, a run takes no bytes for a frame.
    bytes.writeBigUInt64BE(1_000_000n, bytes.indexOf('trun') + 4);
    await expect(readClip(bytes)).rejects.toThrow('claims too many frames');
    bytes.writeBigUInt64BE(2n ** 20n + 1n, bytes.indexOf('trun') + 4);
    await expect(readClip(bytes)).rejects.toThrow('not a whole MP4 or MOV');
  });

  test('a damaged index is refused, or read as something that can be written', async () => {
    const damage = fc.array(fc.tuple(fc.nat(1700), fc.nat(255)), { minLength: 1, maxLength: 4 });
    const packager = new Packager({ segmentCount: 0, durationMs: 0, soundPackets: 0 });
    const property = fc.asyncProperty(damage, async changes => {
      const bytes = Buffer.from(mov);
      for (const [fromEnd, value] of changes) bytes[bytes.length - 1 - fromEnd] = value;
      const read = await readClip(bytes).catch(error => error);
      if (read instanceof UnusableUpload) return;
      const timeline = new Timeline();
      timeline.addClip(read, read.durationMs);
      for (const cut of timeline.drain()) {
        const { body } = await packager.write(cut);
        expect(boxesIn(body).map(box => box.type)).toEqual(['moof', 'mdat']);
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 100 }).finally(() => packager.close());
  }, 60_000);
});

describe('the timeline', () => {
  test('holds a clip until its sound has come, and covers a pause with its first frame', () => {
    const timeline = new Timeline();
    expect(timeline.addClip(clip, 2000)).toEqual([]);
    expect(lengths(hear(timeline, 0, 4000))).toEqual([2000]);
    hear(timeline, 4000, 4600);
    const [cut] = timeline.addClip(clip, 4600);
    expect(cut.picture.durationMs).toBe(2600);
    expect(cut.picture.frames[0].atMs).toBe(0);
    expect(cut.picture.frames[1].atMs).toBeCloseTo(600 + clip.frames[1].atMs);
  });

  test('carries on in silence when no sound comes', () => {
    const timeline = new Timeline();
    timeline.addClip(clip, 2000);
    const [cut] = timeline.addClip(clip, 4200);
    expect(cut.sound).toEqual(new Float32Array(32_000));
  });

  test('orders clips that come swapped, and ignores repeats', () => {
    const timeline = new Timeline();
    const cuts = [3900, 2000, 3900, 2000].flatMap(endMs => timeline.addClip(clip, endMs));
    cuts.push(...hear(timeline, 0, 4000), ...timeline.addClip(clip, 3900));
    expect(cuts.map(cut => cut.capturedUntilMs)).toEqual([2000, 3900]);
  });

  test('repeats the last key frame each second while the host sends only sound', () => {
    const timeline = new Timeline();
    hear(timeline, 0, 2000);
    timeline.addClip(clip, 2000);
    expect(hear(timeline, 2000, 4000)).toEqual([]);
    const stills = hear(timeline, 4000, 5500, 5500);
    expect(lengths(stills)).toEqual([1000, 1000, 1000]);
    expect(stills[2].picture.frames).toEqual([clip.frames[0]]);
  });

  test('leaves an outage out, so that viewers are not kept behind by it', () => {
    const timeline = new Timeline();
    const cuts = [hear(timeline, 0, 2500), timeline.addClip(clip, 2000)];
    cuts.push(hear(timeline, 14_000, 16_000), timeline.addClip(clip, 16_000));
    expect(lengths(cuts.flat())).toEqual([2000, 500, 2000]);
  });

  test('in any order, uploads give cuts that run forward, with sound as long as picture', () => {
    const upload = fc.tuple(fc.boolean(), fc.nat(90_000), fc.boolean());
    const property = fc.property(fc.array(upload, { maxLength: 25 }), uploads => {
      const timeline = new Timeline();
      const cuts = uploads.flatMap(([isClip, atMs, soundOnly]) =>
        isClip
          ? timeline.addClip(clip, Math.floor(atMs / 3))
          : timeline.addSound(new Int8Array(16_000), atMs * 5, soundOnly ? atMs : 0)
      );
      let reachedMs = 0;
      for (const { picture, sound, capturedUntilMs } of [...cuts, ...timeline.drain()]) {
        expect(capturedUntilMs - picture.durationMs).toBeGreaterThanOrEqual(reachedMs);
        expect(sound.length).toBe(picture.durationMs * 16);
        expect(Math.max(...picture.frames.map(({ atMs }) => atMs))).toBeLessThan(
          picture.durationMs
        );
        expect(picture.durationMs).toBeLessThanOrEqual(4500);
        reachedMs = capturedUntilMs;
      }
    });
    fc.assert(property, { seed: 11, numRuns: 150 });
  }, 60_000);
});

test('segments decode as one stream across pauses, stills, a new size and a new encoder', async () => {
  const timeline = new Timeline();
  const clips = new Map([
    [2000, clip],
    [4500, clip],
    [7500, await readClip(mp4)],
    [14_000, clip],
  ]);
  const cuts: Cut[] = [];
  for (let endMs = 500; endMs <= 14_000; endMs += 500) {
    cuts.push(...hear(timeline, endMs - 500, endMs, endMs > 7500 && endMs < 12_000 ? endMs : 0));
    if (clips.has(endMs)) cuts.push(...timeline.addClip(clips.get(endMs)!, endMs));
  }

  const parts: Buffer[] = [];
  let progress = { segmentCount: 0, durationMs: 0, soundPackets: 0 };
  for (const run of [cuts.slice(0, 4), cuts.slice(4)]) {
    const packager = new Packager(progress);
    for (const cut of run) {
      const segment = await packager.write(cut);
      parts.push(...(parts.length ? [segment.body] : [segment.header, segment.body]));
      progress = segment.progress;
    }
    await packager.close();
  }
  const path = scratchPath('mp4');
  await writeFile(path, Buffer.concat(parts));

  const { errors, frames, soundMs, silentMs } = await decodeStream(path);
  expect(errors).toBe('');
  expect(frames).toHaveLength(4 * 60 + 4);
  expect(new Set(frames.map(frame => frame.pixels))).toEqual(new Set([640 * 480, 320 * 240]));
  expect(soundMs).toBeGreaterThan(13_800);
  // Only what the first encoder still held is lost.
  expect(silentMs).toBeLessThan(250);
}, 60_000);
