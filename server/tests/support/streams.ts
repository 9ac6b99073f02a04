import { readFile } from 'node:fs/promises';

import { liveApi } from '@outdoor/contract/live';
import { boxesIn } from '@outdoor/contract/live-boxes';
import { compressSample, SAMPLES_PER_MS, SOUND_RATE } from '@outdoor/contract/live-sound';

import type { Person } from './people';
import { ffmpeg, makeVideo, scratchPath, type VideoOptions } from './videos';

const PADDING_BYTES = 400_000;

/** Puts a large `free` box between the index and the frames, as Android's muxer does. */
const pad = (file: Buffer): Buffer => {
  const padding = Buffer.alloc(PADDING_BYTES);
  padding.writeUInt32BE(PADDING_BYTES);
  padding.write('free', 4);
  const table = file.indexOf('stco') + 8;
  for (let entry = 1; entry <= file.readUInt32BE(table); entry++) {
    file.writeUInt32BE(file.readUInt32BE(table + 4 * entry) + PADDING_BYTES, table + 4 * entry);
  }
  const { start } = boxesIn(file).find(box => box.type === 'mdat')!;
  return Buffer.concat([file.subarray(0, start), padding, file.subarray(start)]);
};

/** A silent clip as that phone writes it: a MOV with reordered frames, or a padded MP4. */
export const phoneClip = async (phone: 'ios' | 'android', options: VideoOptions = {}) => {
  const shape = phone === 'ios' ? ['-bf', '2', '-profile:v', 'main'] : ['-movflags', 'faststart'];
  const path = await makeVideo({
    ...{ seconds: 2, width: 640, height: 480, fps: 30, rotation: 90, sound: false },
    container: phone === 'ios' ? 'mov' : 'mp4',
    ...options,
    encoding: [...shape, '-b:v', '700k', ...(options.encoding ?? [])],
  });
  const file = await readFile(path);
  return phone === 'android' ? pad(file) : file;
};

/** A stretch of one endless 440 Hz tone. */
export const toneLevels = (fromMs: number, toMs: number, rate = SOUND_RATE, hertz = 440) =>
  Float32Array.from(
    { length: ((toMs - fromMs) * rate) / 1000 },
    (_, index) => 0.5 * Math.sin(2 * Math.PI * hertz * (fromMs / 1000 + index / rate))
  );

export const tone = (fromMs: number, toMs: number, hertz?: number) =>
  Int8Array.from(toneLevels(fromMs, toMs, SOUND_RATE, hertz), compressSample);

/** Decodes a whole stream with ffmpeg, and reports what it found wrong, saw and heard. */
export const decodeStream = async (playlist: string) => {
  const soundPath = scratchPath('f32');
  const { stdout, stderr } = await ffmpeg(
    ...['-xerror', '-i', playlist],
    ...['-map', '0:v', '-fps_mode', 'passthrough', '-enc_time_base:v', '1/90000'],
    ...['-autoscale', '0', '-f', 'framecrc', '-'],
    ...['-map', '0:a', '-f', 'f32le', soundPath]
  );
  const frames = [...stdout.matchAll(/^0, +-?\d+, +(\d+), +\d+, +(\d+), (\w+)/gm)].map(match => ({
    atMs: Number(match[1]) / 90,
    pixels: Number(match[2]) / 1.5,
    checksum: match[3],
  }));
  const sound = new Float32Array(new Uint8Array(await readFile(soundPath)).buffer);
  const window = 10 * SAMPLES_PER_MS;
  let silentMs = 0;
  for (let start = 0; start + window <= sound.length; start += window) {
    if (Math.max(...sound.subarray(start, start + window)) < 0.1) silentMs += 10;
  }
  return { errors: stderr, frames, soundMs: sound.length / SAMPLES_PER_MS, silentMs };
};

/** Speaks the ingest protocol for a host. Each call resolves to the HTTP reply. */
export const ingestAt = (host: Person, ingestUrl: string | null) => {
  const put = (part: string, body: string | Uint8Array | Int8Array) =>
    host.fetch(`${ingestUrl}/${part}`, {
      method: 'PUT',
      body: body as string,
      headers: {
        'content-type': typeof body === 'string' ? 'application/json' : 'application/octet-stream',
      },
    });
  return {
    clip: (bytes: Uint8Array, endMs: number) => put(`clip?endMs=${endMs}`, bytes),
    sound: (samples: Int8Array, fromMs: number, noPictureBeforeMs = 0) =>
      put(
        `sound?firstSample=${fromMs * SAMPLES_PER_MS}&noPictureBeforeMs=${noPictureBeforeMs}`,
        samples
      ),
    poster: (bytes: Uint8Array) => put('poster', bytes),
    heartbeat: (state: object = {}) => put('heartbeat', JSON.stringify(state)),
  };
};

/** Starts a stream and sends it two 2-second clips, which makes it live. `send` adds another. */
export const startStream = async (
  school: { advanceClock: (ms: number) => Promise<unknown> },
  host: Person,
  courseId: string,
  clip: Uint8Array
) => {
  const { id, ingestUrl } = await host.call(liveApi.start, { body: { courseId } });
  const ingest = ingestAt(host, ingestUrl);
  let sentMs = 0;
  const send = async () => {
    await school.advanceClock(2000);
    await ingest.sound(tone(sentMs, sentMs + 2000), sentMs);
    return ingest.clip(clip, (sentMs += 2000));
  };
  await send();
  await send();
  return { id, ingest, send };
};
