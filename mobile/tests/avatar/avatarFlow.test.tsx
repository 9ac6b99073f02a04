import { readdirSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { forgetSession } from '@/services/api/credentials';
import { avatarChanges } from '@/services/avatar/pending';
import { sendQueue } from '@/services/queue/queue';
import { accountsApi } from '@outdoor/contract/accounts';

import { cameraJpeg, card, cornersOf, UPRIGHT } from '../../../server/tests/support/pictures';
import {
  cacheFile,
  Directory,
  moveContainer,
  Paths,
  scratchFiles,
} from '../phone/expo-file-system';
import * as picker from '../phone/expo-image-picker';
import { openApp, press, withSchool } from '../support/app';
import { sendFilesByUri } from '../support/forms';

const school = withSchool();
sendFilesByUri();

let pupil;
beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'loadAsync').mockImplementation(async uri => ({ uri, release() {} }) as never);
  pupil = await school.signUp('pupil', 'Mei Lin');
});

const unsentFolder = () => new Directory(Paths.document, 'unsent');

/** As with limited album access: no name, no type and no size. */
const picked = (bytes, mimeType?) =>
  ({
    canceled: false,
    assets: [{ uri: cacheFile(bytes, 'tmp'), width: 0, height: 0, type: null, mimeType }],
  }) as never;

const layOutStage = async () => {
  const layout = { x: 0, y: 0, width: 348, height: 500 };
  fireEvent(await screen.findByTestId('crop-stage'), 'layout', { nativeEvent: { layout } });
  await screen.findByLabelText('Your photo under a round mask');
};

const chooseFromAlbum = async (bytes, mimeType?) => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce(picked(bytes, mimeType));
  await press('Change profile photo');
  await press('Choose from album');
  await layOutStage();
};

const save = async () => {
  await press('Save');
  await waitFor(() => expect(screen.queryByTestId('crop-stage')).toBeNull());
};

const cornersOnServer = async () => {
  await waitFor(() => expect(avatarChanges.items()).toEqual([]));
  const { avatarUrl } = await pupil.call(accountsApi.me, {});
  if (!avatarUrl) return null;
  return cornersOf(Buffer.from(await (await fetch(school.url + avatarUrl)).arrayBuffer()));
};

const withOldPicture = async () => {
  await openApp(pupil, 'Account');
  await chooseFromAlbum(await cameraJpeg());
  await save();
  expect(await cornersOnServer()).toEqual(UPRIGHT);
};

test('a sideways photo from the front camera is retaken, turned, saved and removed', async () => {
  await openApp(pupil, 'Account');
  picker.launchCameraAsync
    .mockResolvedValueOnce(picked(await card().negate().jpeg().toBuffer()))
    .mockResolvedValueOnce(picked(await cameraJpeg(6)));
  await press('Change profile photo');
  await press('Take photo');
  const firstStage = await screen.findByTestId('crop-stage');
  await press('Retake');
  await waitFor(() => expect(screen.getByTestId('crop-stage') === firstStage).toBe(false));
  await press('Rotate');
  await save();

  expect(picker.launchCameraAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ cameraType: 'front', mediaTypes: ['images'] })
  );
  expect(await cornersOnServer()).toEqual(['blue', 'red', 'yellow', 'green']);
  await waitFor(() => expect([...readdirSync(unsentFolder().path), ...scratchFiles()]).toEqual([]));

  await press('Change profile photo');
  await press('Remove photo');
  await press('Remove');
  await waitFor(async () => expect(await cornersOnServer()).toBeNull());
});

test('a pinch and a drag choose what is saved', async () => {
  await openApp(pupil, 'Account');
  await chooseFromAlbum(await cameraJpeg());
  const centre = { focalX: 174, focalY: 250 };
  fireGestureHandler(getByGestureTestId('pinch'), [
    { state: State.BEGAN, scale: 1, ...centre },
    { state: State.ACTIVE, scale: 1, ...centre },
    { state: State.ACTIVE, scale: 3, ...centre },
    { state: State.END, scale: 3, ...centre },
  ]);
  fireGestureHandler(getByGestureTestId('drag'), [
    { state: State.BEGAN, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, translationX: -200, translationY: 200 },
    { state: State.END, translationX: -200, translationY: 200 },
  ]);
  await save();
  expect(await cornersOnServer()).toEqual(['green', 'green', 'green', 'green']);
});

test('a transparent PNG does not turn black', async () => {
  await openApp(pupil, 'Account');
  await chooseFromAlbum(await card().ensureAlpha(0).png().toBuffer(), 'image/png');
  await save();
  expect(await cornersOnServer()).toEqual(['white', 'white', 'white', 'white']);
});

test('a denied camera, an unreachable iCloud photo and going back keep the old picture', async () => {
  await withOldPicture();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Change profile photo');
  await press('Take photo');
  await screen.findByText('Camera access is off');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  picker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Cannot load representation'));
  await press('Choose from album');
  await screen.findByText(/kept in the cloud/);

  picker.launchImageLibraryAsync.mockResolvedValueOnce(picked(await cameraJpeg()));
  await press('Choose from album');
  await press('Rotate');
  await press('Back');
  await screen.findByRole('button', { name: 'Change profile photo' });
  expect(await cornersOnServer()).toEqual(UPRIGHT);
});

test('offline, the last picture waits, and is found again after an app update', async () => {
  await openApp(pupil, 'Account');
  await school.stop();
  await chooseFromAlbum(await cameraJpeg());
  await press('Rotate');
  await save();
  await chooseFromAlbum(await cameraJpeg());
  await save();
  await screen.findByText('Waiting to send');
  expect(readdirSync(unsentFolder().path)).toHaveLength(1);

  screen.unmount();
  await forgetSession();
  moveContainer();
  await school.start();
  await openApp(pupil, 'Account');
  await sendQueue.flush();
  expect(await cornersOnServer()).toEqual(UPRIGHT);
});

test('a waiting picture whose file is lost says so, and the old one stays', async () => {
  await withOldPicture();
  await avatarChanges.add({ picture: { name: 'lost.jpeg', mime: 'image/jpeg' } });
  await screen.findByText('Your photo was not changed');
  await press('Dismiss');
  expect(await cornersOnServer()).toEqual(UPRIGHT);
});

describe('when the system ends the app behind the camera', () => {
  const restart = async (photo?: Buffer) => {
    await openApp(pupil, 'Account');
    if (photo) picker.getPendingResultAsync.mockResolvedValueOnce(picked(photo));
    picker.launchCameraAsync.mockImplementationOnce(() => new Promise(() => {}));
    await press('Change profile photo');
    await press('Take photo');
    await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
    screen.unmount();
    await openApp();
  };

  test('it reopens at the crop step with the photo', async () => {
    await restart(await cameraJpeg(8));
    await save();
    expect(await cornersOnServer()).toEqual(UPRIGHT);
  });

  test('and no photo comes back, it says so and offers the camera again', async () => {
    await restart();
    await screen.findByText(/closed before it got your picture/);
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
