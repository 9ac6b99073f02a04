import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../../src/infra/settings';
import { storageOf } from '../../src/infra/storage';
import { openGate } from '../support/gate';
import { freePorts, newBucket } from '../support/seaweed';
import { testStorage } from '../support/storage-contract';

const STORE_URL = process.env.TEST_S3_URL!;

const open = async (wrong = {}) =>
  storageOf(readSettings({ ...(await newBucket(STORE_URL)), ...wrong }));

const openBehindGate = async (patienceMs?: number) => {
  const gate = await openGate(STORE_URL);
  onTestFinished(gate.close);
  const env = await newBucket(gate.url);
  const storage = storageOf(readSettings(env), patienceMs);
  await storage.hasRoomFor(0);
  gate.requests = [];
  return { gate, storage };
};

testStorage(open);

const [closedPort] = await freePorts(1);

test.each([
  ['S3_ACCESS_KEY_ID', 'is not known', 'wrong-key'],
  ['S3_SECRET_ACCESS_KEY', 'does not belong', 'wrong-secret'],
  ['S3_BUCKET_URL', 'names a bucket that does not exist', `${STORE_URL}/wrong-bucket`],
  ['S3_BUCKET_URL', 'is not the address of a bucket', STORE_URL],
  ['S3_BUCKET_URL', 'cannot be reached', `http://127.0.0.1:${closedPort}/bucket`],
])('one line, without the value, says that %s %s', async (name, problem, value) => {
  const storage = await open({ [name]: value });
  const { message } = await storage.put('folder/file', Buffer.from('x')).catch(error => error);
  expect(message).toMatch(new RegExp(`^.*${name} ${problem}.*$`));
  expect(message).not.toContain(value);
});

test('a write that fails twice is sent again from its first byte, and a third failure stands', async () => {
  const { gate, storage } = await openBehindGate();
  const bytes = randomBytes(300_000);
  const content = { sizeBytes: bytes.length, open: async () => Readable.from([bytes]) };
  gate.next = ['refusing', 'failing'];
  await storage.put('a/file', content);
  expect((await buffer(await storage.get('a/file'))).equals(bytes)).toBe(true);

  Object.assign(gate, { state: 'failing', requests: [] });
  await expect(storage.put('a/other', content)).rejects.toThrow('answered 503 SlowDown');
  expect(gate.requests).toEqual(['PUT', 'PUT', 'PUT']);
});

test('a store that takes nothing in is given up on, with little of the file read', async () => {
  const { gate, storage } = await openBehindGate(2000);
  const chunk = Buffer.alloc(1 << 16);
  let readBytes = 0;
  const chunks = function* () {
    for (; readBytes < 1 << 30; readBytes += chunk.length) yield chunk;
  };
  gate.state = 'hanging';
  const source = Readable.from(chunks());
  const writing = storage.put('a/file', { sizeBytes: 1 << 30, open: async () => source });
  await expect(writing).rejects.toThrow('does not answer');
  expect(gate.requests).toEqual(['PUT']);
  expect(readBytes).toBeLessThan(64 << 20);
  await expect.poll(() => source.destroyed).toBe(true);
});
