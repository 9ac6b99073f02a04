import { randomUUID } from 'node:crypto';

import { ApiError, OfflineError } from '@/services/api/errors';
import { createRightOfWay } from '@/services/queue/rightOfWay';
import { createSendQueue } from '@/services/queue/sendQueue';
import type { SendContext } from '@/services/queue/types';

import { memoryStorage } from '../support/memoryStorage';

const launch = (storage = memoryStorage()) => {
  const world = {
    user: 'mei',
    now: 0,
    online: true,
    sent: [] as string[],
    released: [] as string[],
    answers: {} as Record<string, (context: SendContext<string>) => Promise<void>>,
  };
  const queue = createSendQueue({
    storage,
    now: () => world.now,
    newId: randomUUID,
    signedInId: () => world.user,
    rightOfWay: createRightOfWay(),
    exclusively: (_name, job) => job(),
  });
  const kind = (lane: 'help' | 'small' | 'upload') =>
    queue.define<string>({
      name: lane,
      lane,
      send: async (text, context) => {
        if (!world.online) throw new OfflineError();
        await world.answers[text]?.(context);
        world.sent.push(text);
      },
      release: async text => void world.released.push(text),
    });
  return {
    world,
    queue,
    storage,
    help: kind('help'),
    small: kind('small'),
    upload: kind('upload'),
  };
};

test('a refused item is set aside with its message, and blocks nothing', async () => {
  const { world, queue, help, small } = launch();
  world.online = false;
  world.answers.rude = () =>
    Promise.reject(new ApiError(403, { code: 'no', message: 'No access' }));
  const refusedId = await small.add('rude');
  await small.add('kind');
  await help.add('help');
  await queue.flush();

  world.online = true;
  await queue.flush();
  expect(world.sent).toEqual(['help', 'kind']);
  expect(small.items()).toMatchObject([{ status: 'refused', message: 'No access' }]);

  delete world.answers.rude;
  await queue.flush();
  expect(world.sent).toHaveLength(2);
  await queue.retry(refusedId);
  await queue.flush();
  expect(world.sent.at(-1)).toBe('rude');
});

test('help cuts off an upload in flight, which then starts again', async () => {
  const { world, queue, help, upload } = launch();
  await new Promise<void>(started => {
    world.answers.video = ({ signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        delete world.answers.video;
        signal.addEventListener('abort', () => reject(new Error('cut off')));
        onProgress(0.4);
        started();
      });
    void upload.add('video');
  });
  expect(upload.items()).toMatchObject([{ status: 'sending', progress: 0.4 }]);

  await help.add('help');
  await queue.flush();
  expect(world.sent).toEqual(['help', 'video']);
});

test('an upload that the server keeps failing rests between attempts, but not after Retry', async () => {
  const { world, queue, upload } = launch();
  const full = new ApiError(507, { code: 'storage_full', message: 'No room' });
  const attempt = (world.answers.video = jest.fn(() => Promise.reject(full)));
  const id = await upload.add('video');
  for (; world.now < 3_600_000; world.now += 10_000) await queue.flush();
  expect(attempt).toHaveBeenCalledTimes(12);

  delete world.answers.video;
  await queue.retry(id);
  await queue.flush();
  expect(world.sent).toEqual(['video']);
});

test('items of two tabs outlast a restart, and go only as their owner', async () => {
  const first = launch();
  const second = launch(first.storage);
  first.world.online = second.world.online = false;
  await Promise.all([first.small.add('one'), second.small.add('two')]);
  await Promise.all([first.queue.flush(), second.queue.flush()]);

  const { world, queue, storage } = launch(first.storage);
  world.user = 'ken';
  await queue.flush();
  expect(world.sent).toEqual([]);

  world.user = 'mei';
  await queue.flush();
  expect(world.sent.sort()).toEqual(['one', 'two']);
  expect(storage.entries.size).toBe(0);
});

test('an item replaces the one with its key, even while that one is being sent', async () => {
  const { world, queue, small } = launch();
  world.answers.like = async () => void (await small.add('unlike', { key: 'post' }));
  await small.add('like', { key: 'post' });
  await queue.flush();

  expect(world.sent).toEqual(['like', 'unlike']);
  expect(world.released).toEqual(['like', 'unlike']);
});

test('an item waits for the one that it follows, and is discarded with it', async () => {
  const { world, queue, small, upload } = launch();
  world.answers.post = () => Promise.reject(new ApiError(503, { code: 'busy', message: 'Busy' }));
  const postId = await upload.add('post');
  await small.add('comment', { after: postId });
  await queue.flush();
  expect(world.sent).toEqual([]);

  await queue.discard(postId);
  expect(world.released).toEqual(['comment', 'post']);
  expect(queue.view.getState().items).toEqual([]);
});

test('a full disk fails a comment, but not a call for help', async () => {
  const full = { ...memoryStorage(), setItem: () => Promise.reject(new Error('Disk full')) };
  const { world, queue, help, small } = launch(full);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await expect(small.add('comment')).rejects.toThrow('Disk full');
  await help.add('help');
  await queue.flush();
  expect(world.sent).toEqual(['help']);
});
