import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { keepFile, localFileUri } from '@/services/localFiles';
import { interruptedPurpose } from '@/services/mediaPicker';
import { startPictureCleanup } from '@/services/mediaPicker/start';
import { dropScratchFile } from '@/services/scratchFiles';
import { useSessionStore } from '@/store/sessionStore';

import { cacheFile, File, scratchFiles } from '../phone/expo-file-system';

const BYTES = new Uint8Array([1]);
const signInAs = id => useSessionStore.setState({ user: id && { id } });

const leaveFiles = () => {
  for (const folder of ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker']) {
    cacheFile(BYTES, 'jpg', folder);
  }
  cacheFile(BYTES, 'jpeg', 'thumbnails');
  cacheFile(BYTES, 'csv', '.');
  cacheFile(BYTES, 'mp4', Platform.OS === 'ios' ? '../tmp' : '.');
};

beforeAll(startPictureCleanup);
afterEach(() => signInAs(null));

test("launch and sign-out delete what libraries left, and keep the app's own sounds", async () => {
  const sound = new File(cacheFile(BYTES, 'wav', '.'));
  leaveFiles();
  signInAs('mei');
  await waitFor(() => expect(scratchFiles()).toEqual([sound.name]));

  leaveFiles();
  signInAs(null);
  expect(scratchFiles()).toEqual([sound.name]);
  sound.delete();
});

test('a launch behind the open camera leaves the picture that it is taking', async () => {
  await AsyncStorage.setItem('picker:omar', 'avatar-camera');
  const picture = new File(cacheFile(BYTES, 'jpg'));
  signInAs('omar');
  await interruptedPurpose();
  await new Promise(setImmediate);

  expect(picture.exists).toBe(true);
});

test('a file that waits to be sent is never taken for a temporary one', async () => {
  signInAs('mei');
  const name = await keepFile(cacheFile(BYTES, 'mp4'), 'mp4');
  const uri = (await localFileUri(name))!;

  dropScratchFile(uri);
  await keepFile(uri, 'mp4');
  signInAs(null);

  expect(await localFileUri(name)).toBe(uri);
});
