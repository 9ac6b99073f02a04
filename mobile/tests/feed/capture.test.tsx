import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { draftKey, useDraftStore } from '@/services/feed/drafts';
import { outbox } from '@/services/feed/outbox';
import { sendQueue } from '@/services/queue/queue';
import { postsApi } from '@outdoor/contract/feed';

import { cameraJpeg } from '../../../server/tests/support/pictures';
import { TAINAN } from '../../../server/tests/support/posts';
import { makeVideo, probeVideo, removeVideos } from '../../../server/tests/support/videos';
import {
  cacheFile,
  keptFiles,
  moveContainer,
  Paths,
  scratchFiles,
} from '../phone/expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from '../phone/expo-image-picker';
import { createVideoThumbnail, Video } from '../phone/react-native-compressor';
import { openApp, press, withSchool } from '../support/app';
import { sendFilesByUri } from '../support/forms';
import { placePhone, resetSystem, system } from '../support/system';

const school = withSchool();
sendFilesByUri();

beforeEach(() => {
  resetSystem();
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterAll(removeVideos);

const videoFile = async options => cacheFile(readFileSync(await makeVideo(options)), 'mp4');

const openCapture = async () => {
  const outing = await school.outing({ start: false });
  await openApp(outing.pupil, 'Capture', { courseId: outing.course.id });
  const posts = async () =>
    (await outing.teacher.call(postsApi.list, { params: outing.params })).items;
  return { ...outing, posts };
};

const chooseVideo = async (uri, duration = 1000) => {
  const assets = [{ type: 'video', uri, mimeType: 'video/mp4', width: 0, height: 0, duration }];
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press('From album');
};

const takePhoto = async () => {
  const assets = [{ type: 'image', uri: cacheFile(await cameraJpeg(6, 1600, 1200), 'jpg') }];
  launchCameraAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press('Take photo');
};

const post = async () => {
  await screen.findByText('Discard draft');
  await press('Post');
};

test('an upright 1080p video is posted as 720x1280 with its place, and leaves no file', async () => {
  placePhone(TAINAN);
  const { posts } = await openCapture();
  await chooseVideo(await videoFile({ width: 1920, height: 1080, fps: 3, rotation: 90 }));
  await screen.findByText('Discard draft');
  await screen.findByDisplayValue('Tainan');
  fireEvent.changeText(screen.getByLabelText('Caption'), 'Old temple gate');
  await post();

  await screen.findByRole('button', { name: 'Open video by Mei Chen' });
  expect(navigationRef.getCurrentRoute()?.name).toBe('Feed');
  const [stored] = await posts();
  expect(stored).toMatchObject({ type: 'video', caption: 'Old temple gate', placeName: 'Tainan' });
  const { streams } = await probeVideo(school.url + stored.mediaUrl);
  expect(streams[0]).toMatchObject({ width: 720, height: 1280 });
  await waitFor(() => expect([...keptFiles(), ...scratchFiles()]).toEqual([]));
});

test('with location denied a pupil still posts, with no place', async () => {
  placePhone(TAINAN);
  system.location = 'denied';
  const { posts } = await openCapture();
  await takePhoto();
  await post();

  await screen.findByRole('button', { name: 'Open photo by Mei Chen' });
  expect(await posts()).toMatchObject([{ type: 'photo', lat: null, placeName: null }]);
});

test('a 4-minute video is refused, also when the picker does not know its length', async () => {
  await openCapture();
  await chooseVideo(
    await videoFile({ seconds: 240, fps: 1, sound: false, width: 64, height: 36 }),
    null
  );
  await screen.findByText(/Videos can be up to 3 minutes/);
  expect(screen.queryByText('Discard draft')).toBeNull();
  expect(scratchFiles()).toEqual([]);
});

test('when the compressor fails or loses the picture, the draft is kept and can be posted', async () => {
  const { posts } = await openCapture();
  await chooseVideo(await videoFile());
  const soundOnly = await videoFile({ picture: false });
  Video.compress.mockRejectedValueOnce(new Error('Dolby Vision')).mockResolvedValueOnce(soundOnly);

  for (const attempt of [1, 2]) {
    await post();
    await waitFor(() => expect(Video.compress).toHaveBeenCalledTimes(attempt));
    await screen.findByText(/could not be prepared. Your draft is kept/);
    expect([keptFiles().length, await posts()]).toEqual([1, []]);
  }
  await post();
  await screen.findByRole('button', { name: 'Open video by Mei Chen' });
  expect(scratchFiles()).toEqual([]);
});

test('the original is sent when the server cannot use what the compressor made', async () => {
  const { posts } = await openCapture();
  await chooseVideo(await videoFile());
  Video.compress.mockResolvedValueOnce(await videoFile({ picture: false }));
  createVideoThumbnail.mockResolvedValueOnce({ path: cacheFile(await cameraJpeg(), 'jpg') });
  await post();

  await screen.findByRole('button', { name: 'Open video by Mei Chen' });
  const { streams } = await probeVideo(school.url + (await posts())[0].mediaUrl);
  expect(streams[0]).toMatchObject({ width: 320, height: 180 });
});

test('a post that fails waits in the Outbox, and finds its file after an app update', async () => {
  const { posts } = await openCapture();
  await takePhoto();
  await school.stop();
  await post();
  await screen.findByText('Outbox');
  await screen.findByText(/^Waiting for a connection/);
  const compressed = join(Paths.document.path, 'unsent', outbox.items()[0].payload.compressed.name);
  expect(await sharp(compressed).metadata()).toMatchObject({ width: 960, height: 720 });

  expect(scratchFiles()).toEqual([]);
  moveContainer();
  await school.start();
  void sendQueue.flush();

  await waitFor(() => expect(outbox.items()).toEqual([]));
  expect(await posts()).toMatchObject([{ type: 'photo' }]);
});

test('a post whose file is gone is never sent without it, and can be discarded', async () => {
  const { posts, course } = await openCapture();
  const details = { type: 'photo', caption: 'A heron' };
  const original = { name: 'gone.jpeg', mime: 'image/jpeg' };
  await outbox.add({ courseId: course.id, submittedAt: course.createdAt, details, original });
  navigationRef.navigate('CourseDetail', { courseId: course.id, screen: 'Feed' });

  await screen.findByText(/Not sent. Its photo or video is no longer on this device/);
  await press('Discard');
  await screen.findByText('Discard this post?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await waitFor(() => expect(outbox.items()).toEqual([]));
  expect(await posts()).toEqual([]);
});

test('after the app is ended behind the camera, it reopens the draft and says what happened', async () => {
  const { pupil, course } = await openCapture();
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'A heron');
  const key = draftKey({ userId: pupil.id, courseId: course.id });
  await waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain('A heron'));

  screen.unmount();
  useDraftStore.setState({}, true);
  await AsyncStorage.setItem(`picker:${pupil.id}`, key);
  render(<App />);

  await screen.findByDisplayValue('A heron');
  await screen.findByText(/closed before it got your picture/);
  expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ courseId: course.id });
});
