import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as client from '@/services/api/client';
import { OfflineError } from '@/services/api/errors';
import { sleep } from '@/utils/sleep';
import { postsApi } from '@outdoor/contract/feed';
import { ingestApi, liveApi } from '@outdoor/contract/live';

import { decodeStream, phoneClip, toneLevels } from '../../../server/tests/support/streams';
import { probeVideo, removeVideos } from '../../../server/tests/support/videos';
import { microphone } from '../phone/expo-audio';
import { camera } from '../phone/expo-camera';
import { cacheFile, File, scratchFiles } from '../phone/expo-file-system';
import { display } from '../phone/expo-keep-awake';
import { openApp, withSchool } from '../support/app';

const school = withSchool();
const phone = Platform.OS as 'ios' | 'android';
const PAUSES_MS = [200, 1000, 400, 700];
const STEP_MS = 100;

afterAll(removeVideos);

test("a phone's clips and sound become a stream that plays", async () => {
  const shots = {
    back: await phoneClip(phone),
    front: await phoneClip(phone, { rotation: 270, width: 320, height: 240 }),
  };
  const { teacher, pupils, course } = await school.outing({ pupils: 1 });
  await openApp(pupils[0], 'CourseDetail', { courseId: course.id, screen: 'Feed' });

  // The phone's clock moves only with the scene, so a busy machine cannot make the link look slow.
  let nowMs = Math.ceil(performance.now());
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  let clipsGetThrough = true;
  const requests = new Set<Promise<unknown>>();
  const clipSizes: number[] = [];
  const { call } = client;
  jest.spyOn(client, 'call').mockImplementation((route, request, options) => {
    if (route === ingestApi.clip && !clipsGetThrough) return Promise.reject(new OfflineError());
    if (route === ingestApi.clip) clipSizes.push((options?.data as ArrayBuffer).byteLength);
    const reply = call(route, request, options).finally(() => requests.delete(reply));
    requests.add(reply);
    return reply;
  });

  const files: string[] = [];
  const bitrates = new Set<number | undefined>();
  let filming: { endMs: number; finish: () => void } | null = null;
  camera.record = options =>
    new Promise(resolve => {
      expect(options).toEqual({ maxDuration: 2, codec: 'avc1' });
      bitrates.add(camera.open?.videoBitrate);
      const shot = shots[camera.open?.facing as keyof typeof shots];
      const uri = cacheFile(shot, phone === 'ios' ? 'mov' : 'mp4', 'Camera');
      const endMs = nowMs + PAUSES_MS[files.length % PAUSES_MS.length] + 2000;
      filming = { endMs, finish: () => resolve({ uri }) };
      files.push(uri);
    });

  const soundOnly = () => !!screen.queryByLabelText('Connection: Sound only');
  let heardMs = 0;
  const film = async (until: () => boolean) => {
    for (const limitMs = nowMs + 60_000; !until();) {
      expect(nowMs).toBeLessThan(limitMs);
      await waitFor(() => expect(!!filming || soundOnly()).toBe(true), { interval: 10 });
      nowMs += STEP_MS;
      if (heardMs % 1000 === 0) await school.advanceClock(1000);
      // Not the rate that was asked for, as a phone may decide.
      const data = toneLevels(heardMs, (heardMs += STEP_MS), 48_000).buffer;
      microphone.deliver?.({ data, sampleRate: 48_000, channels: 1 });
      if (filming && nowMs >= filming.endMs) {
        const { finish } = filming;
        const uri = files.at(-1)!;
        filming = null;
        finish();
        await waitFor(() => expect(new File(uri).exists).toBe(false), { interval: 10 });
      }
      do await Promise.allSettled([...requests, sleep(clipsGetThrough ? 1 : 30)]);
      while (requests.size > 0);
    }
  };
  const filmClips = (count: number) => {
    const total = clipSizes.length + count;
    return film(() => clipSizes.length >= total);
  };

  expect(display.staysOn).toBe(false);
  fireEvent.press(await screen.findByRole('button', { name: 'Go Live' }));
  await waitFor(() => expect(microphone.deliver && filming).toBeTruthy());
  expect(camera.open).toMatchObject({ mode: 'video', mute: true, videoQuality: '480p' });
  await filmClips(4);
  await screen.findByText('LIVE');
  expect(display.staysOn).toBe(true);
  const [{ id }] = (await teacher.call(liveApi.list, { params: { id: course.id } })).items;
  const session = () => teacher.call(liveApi.get, { params: { id } });

  fireEvent.press(screen.getByRole('button', { name: 'Flip camera' }));
  await filmClips(3);
  clipsGetThrough = false;
  await film(soundOnly);
  await waitFor(async () => expect((await session()).hostState).toBe('sound_only'));
  clipsGetThrough = true;
  await filmClips(3);

  await waitFor(() => expect(filming).not.toBeNull());
  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  await screen.findByText(/The replay .* is on the Feed/);
  expect([camera.open, microphone.deliver]).toEqual([null, null]);
  // The camera never named the clip that Stop cut off.
  expect(scratchFiles()).toEqual([]);
  expect([...bitrates]).toEqual([700_000, 400_000, 200_000]);
  expect(Math.max(...clipSizes)).toBeLessThan(300_000);

  const { playbackUrl, turns, clipGapMs, durationMs } = await session();
  expect(turns.map(turn => turn.degrees)).toEqual([90, 270]);
  expect(clipGapMs).toBeGreaterThanOrEqual(200);
  expect(clipGapMs).toBeLessThanOrEqual(1000);
  expect(durationMs).toBeGreaterThan(heardMs - 1000);

  const { streams } = await probeVideo(school.url + playbackUrl);
  expect(streams.map(stream => stream.codec_name)).toEqual(['h264', 'aac']);
  const { errors, frames, soundMs, silentMs } = await decodeStream(school.url + playbackUrl);
  expect(errors).toBe('');
  expect(new Set(frames.map(frame => frame.pixels))).toEqual(new Set([640 * 480, 320 * 240]));
  const stills = frames.filter((frame, index) => frame.checksum === frames[index - 1]?.checksum);
  expect(stills.length).toBeGreaterThanOrEqual(10);
  expect(frames.length - stills.length).toBeGreaterThanOrEqual(10 * 60 - 1);
  expect(silentMs / soundMs).toBeLessThan(0.01);

  const { thumbUrl } = await teacher.call(postsApi.get, { params: { id } });
  expect((await probeVideo(school.url + thumbUrl)).streams[0]).toMatchObject({
    width: 480,
    height: 640,
  });
}, 180_000);
