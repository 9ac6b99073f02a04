import { mkdir, readFile, truncate, writeFile } from 'node:fs/promises';

import { afterAll, describe, expect, test } from 'vitest';

import { prepareVideo } from '../../src/media/video';
import {
  ffmpeg,
  frameChecksums,
  makeVideo,
  probeVideo,
  removeVideos,
  scratchPath,
} from '../support/videos';

afterAll(removeVideos);

const LOCATION = '+27.2939+112.6932/';

const prepare = async path => {
  const dir = scratchPath('d');
  await mkdir(dir);
  return prepareVideo({ path, dir });
};

describe('a stored video', () => {
  test.each([
    ['an MP4', { location: LOCATION }],
    ['an Android recording', { container: 'mov', location: LOCATION }],
    [
      'an iPhone recording',
      {
        container: 'mov',
        encoding: [
          ...['-movflags', 'use_metadata_tags', '-preset', 'fast'],
          ...['-metadata', `com.apple.quicktime.location.ISO6709=${LOCATION}`],
        ],
      },
    ],
    ['a WebM', { container: 'webm', location: LOCATION }],
  ])('from %s has the same frames and sound, and no location', async (_name, options) => {
    const original = await makeVideo(options);
    expect(JSON.stringify(await probeVideo(original))).toContain('27.29');

    const { path } = await prepare(original);

    const stored = await probeVideo(path);
    expect(JSON.stringify(stored)).not.toContain('27.29');
    expect((await readFile(path)).includes('27.29')).toBe(false);
    expect(stored.streams.map(stream => stream.codec_type)).toEqual(['video', 'audio']);
    expect(await frameChecksums(path)).toEqual(await frameChecksums(original));
  });

  test('that declares only its first fragment, as Chromium records it, is copied whole', async () => {
    const encoding = ['-g', '30', '-movflags', 'frag_keyframe+empty_moov'];
    const original = await makeVideo({ seconds: 20, fps: 30, encoding });
    const bytes = await readFile(original);
    const header = bytes.indexOf('mdhd');
    // The track's duration becomes its timescale: one second.
    bytes.copy(bytes, header + 20, header + 16, header + 20);
    await writeFile(original, bytes);
    const { path } = await prepare(original);
    const { streams } = await probeVideo(path);
    expect(streams[0].nb_frames).toBe('600');
  });

  test('loses a track of positions that ran beside the picture', async () => {
    const [track, original] = [scratchPath('srt'), scratchPath('mp4')];
    await writeFile(track, `1\n00:00:00,000 --> 00:00:01,000\nGPS ${LOCATION}\n`);
    await ffmpeg('-i', await makeVideo(), '-i', track, '-c', 'copy', '-c:s', 'mov_text', original);
    expect((await readFile(original)).includes(LOCATION)).toBe(true);

    expect((await readFile((await prepare(original)).path)).includes(LOCATION)).toBe(false);
  });

  test('made with the phone held upright stays upright', async () => {
    const original = await makeVideo({ width: 1280, height: 720, fps: 2, rotation: 90 });
    const stored = await prepare(original);
    expect(stored).toMatchObject({ width: 720, height: 1280 });
    expect(await frameChecksums(stored.path)).toEqual(await frameChecksums(original));
  });

  test('may have no sound, and can start to play before it has all arrived', async () => {
    const { path, extension } = await prepare(await makeVideo({ container: '3gp', sound: false }));
    const bytes = await readFile(path);
    expect(extension).toBe('mp4');
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  test('may run a moment past 3 minutes, as cameras do', async () => {
    const original = await makeVideo({
      seconds: 180.5,
      fps: 2,
      sound: false,
      width: 64,
      height: 36,
    });
    expect((await prepare(original)).durationMs).toBe(180_500);
  });
});

describe('refused', () => {
  test('a video of over 3 minutes', async () => {
    const long = await makeVideo({ seconds: 182, fps: 1, sound: false, width: 64, height: 36 });
    await expect(prepare(long)).rejects.toMatchObject({ status: 422, code: 'video_too_long' });
  });

  test('sound with no picture', async () => {
    await expect(prepare(await makeVideo({ picture: false }))).rejects.toThrow('no picture');
  });

  test('a codec that phones cannot play', async () => {
    const old = await makeVideo({ encoding: ['-c:v', 'mpeg4'] });
    await expect(prepare(old)).rejects.toThrow('cannot play');
  });

  test.each([[[]], [['-movflags', '+faststart']]])('a file cut short (%j)', async encoding => {
    const path = await makeVideo({ seconds: 6, encoding });
    await truncate(path, (await readFile(path)).length >> 1);
    await expect(prepare(path)).rejects.toThrow('damaged');
  });

  test('an index that lists billions of frames', async () => {
    const path = await makeVideo({ sound: false, encoding: ['-preset', 'fast'] });
    const bytes = await readFile(path);
    bytes.writeUInt32BE(0xffffffff, bytes.lastIndexOf('stts') + 12);
    bytes.writeUInt32BE(1, bytes.lastIndexOf('stsz') + 8);
    bytes.writeUInt32BE(0xffffffff, bytes.lastIndexOf('stsz') + 12);
    bytes.writeUInt32BE(0xffffffff, bytes.lastIndexOf('stsc') + 16);
    await writeFile(path, bytes);
    await expect(prepare(path)).rejects.toMatchObject({ status: 422 });
  });
});
