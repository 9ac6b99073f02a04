import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { interruptedPurpose, pickMedia, recoverPick } from '@/services/mediaPicker';
import { useMicrophoneStore } from '@/services/notifications/microphone';
import { useSessionStore } from '@/store/sessionStore';

import * as picker from '../phone/expo-image-picker';

const signInAs = id => useSessionStore.setState({ user: { id } as never });
const chosen = asset => ({ canceled: false, assets: [{ uri: 'file:///a', ...asset }] }) as never;
const fromAlbum = { purpose: 'post', kind: 'any', source: 'album' } as const;
const fromCamera = { purpose: 'post', kind: 'video', source: 'camera' } as const;

/** Leaves the camera open for ever, as when the system ends the app behind it. */
const dieBehindCamera = () =>
  new Promise<void>(opened => {
    picker.launchCameraAsync.mockImplementationOnce(() => new Promise(() => opened()));
    void pickMedia({ ...fromCamera, kind: 'photo' });
  });

beforeEach(() => {
  jest.clearAllMocks();
  signInAs('mei');
});

test('the album opens without asking for permission, and may download from iCloud', async () => {
  expect(await pickMedia(fromAlbum)).toEqual({ status: 'cancelled' });
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images', 'videos'], shouldDownloadFromNetwork: true })
  );
  expect(await interruptedPurpose()).toBeNull();
});

test.each([
  [{ type: 'video', duration: 40_000.4 }, 40_000],
  [{ type: null, mimeType: 'video/quicktime', duration: 900 }, 900],
  [{ type: 'video', duration: 0 }, null],
  [{ type: 'video', duration: null }, null],
])('the video %j lasts %s ms', async (asset, durationMs) => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce(chosen(asset));
  expect(await pickMedia(fromAlbum)).toMatchObject({ media: { kind: 'video', durationMs } });
});

test('the camera is told to stop a video at 3 minutes', async () => {
  await pickMedia(fromCamera);
  expect(picker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 180 })
  );
});

test('only an iPhone needs our permission to record sound', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  expect(await pickMedia(fromCamera)).toEqual(
    Platform.OS === 'ios' ? { status: 'denied', permission: 'microphone' } : { status: 'cancelled' }
  );
});

test.each([
  ['pupil', Platform.OS === 'ios' ? 1 : 0],
  ['teacher', 0],
])('while a %s films, alert sounds are held %i times', async (role, expected) => {
  useSessionStore.setState({ user: { id: 'mei', role } as never });
  let held;
  picker.launchCameraAsync.mockImplementationOnce(async () => {
    held = useMicrophoneStore.getState().holds;
    return chosen({ type: 'video' });
  });
  await pickMedia(fromCamera);
  expect([held, useMicrophoneStore.getState().holds]).toEqual([expected, 0]);
});

test('an old Android that refuses storage has the album named', async () => {
  picker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await pickMedia({ ...fromCamera, kind: 'photo' })).toEqual({
    status: 'denied',
    permission: 'album',
  });
});

test('an interrupted pick comes back once, to its own purpose and its own account', async () => {
  await dieBehindCamera();
  picker.getPendingResultAsync.mockResolvedValueOnce(chosen({ type: 'image' }));

  expect(await recoverPick('avatar')).toBeNull();
  signInAs('omar');
  expect(await recoverPick('post')).toBeNull();
  signInAs('mei');
  expect(await recoverPick('post')).toMatchObject({ media: { kind: 'photo', uri: 'file:///a' } });
  expect(await recoverPick('post')).toBeNull();
});

test.each([[null], [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'gone' }]])(
  'an interrupted pick whose result is %j says that it was lost',
  async pending => {
    await dieBehindCamera();
    picker.getPendingResultAsync.mockResolvedValueOnce(pending as never);
    expect(await recoverPick('post')).toMatchObject({ status: 'failed' });
  }
);
