import { isCancel } from 'axios';
import { z } from 'zod';

import { beginSession } from '@/services/api/credentials';
import { OfflineError } from '@/services/api/errors';
import { upload } from '@/services/api/upload';
import { avatarApi } from '@outdoor/contract/media';
import { MINUTE, SECOND } from '@outdoor/contract/time';

// Progress comes from the system's network layer, and loopback is too quick to stall.
const mockNetworkLayer = jest.fn();
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = config => mockNetworkLayer(config);
  return axios;
});

beforeAll(() =>
  beginSession({ user: { id: 'mei' }, accessToken: 'a', refreshToken: 'r' } as never)
);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startUpload = async (options = {}) => {
  let request;
  mockNetworkLayer.mockImplementation(
    config =>
      new Promise((answer, fail) => {
        request = { ...config, answer };
        request.signal.addEventListener('abort', () => fail(new Error('aborted')));
      })
  );
  const file = { uri: 'file:///face.jpg', name: 'face.jpg', mime: 'image/jpeg' };
  const outcome = upload({ ...avatarApi.set, reply: z.string() }, {}, { file }, options).catch(
    error => error
  );
  await jest.advanceTimersByTimeAsync(0);
  return { ...request, outcome };
};

test('a slow upload takes as long as it needs, and reports progress up to 1', async () => {
  const onProgress = jest.fn();
  const { onUploadProgress, answer, outcome, timeout } = await startUpload({ onProgress });
  for (const progress of [0.2, undefined, 0.7, 1.1]) {
    await jest.advanceTimersByTimeAsync(MINUTE - SECOND);
    onUploadProgress({ progress });
  }
  answer({ status: 200, headers: {}, data: '"stored"' });
  expect(await outcome).toBe('stored');
  expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.7, 1]);
  expect(timeout).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('a minute of silence ends an upload as offline, so that it is tried again', async () => {
  const { onUploadProgress, signal, outcome } = await startUpload();
  onUploadProgress({ progress: 0.5 });
  await jest.advanceTimersByTimeAsync(MINUTE - 1);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toBeInstanceOf(OfflineError);
});

test('a cancelled upload is not called offline, and ignores late progress', async () => {
  const [controller, onProgress] = [new AbortController(), jest.fn()];
  const { onUploadProgress, outcome } = await startUpload({
    signal: controller.signal,
    onProgress,
  });
  controller.abort();
  expect(isCancel(await outcome)).toBe(true);
  onUploadProgress({ progress: 0.5 });
  expect(onProgress).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
