import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import type { Storage } from '../../src/infra/storage';

const streamed = (sizeBytes: number, chunks: () => Iterable<Buffer>) => ({
  sizeBytes,
  open: async () => Readable.from(chunks()),
});

export const keysIn = async (storage: Storage) => {
  const keys: string[] = [];
  for await (const { key } of storage.list()) keys.push(key);
  return keys.sort();
};

/** What every kind of store must do. `open` gives an empty one. */
export const testStorage = (open: () => Promise<Storage>) => {
  test('gives back what it was given, whole and in ranges', async () => {
    const storage = await open();
    const bytes = randomBytes(9_000_000);
    await storage.put('a/bytes.bin', bytes);
    const halves = () => [bytes.subarray(0, 70_000), bytes.subarray(70_000)];
    await storage.put('a/stream.bin', streamed(bytes.length, halves));
    for (const key of ['a/bytes.bin', 'a/stream.bin']) {
      expect(await storage.size(key)).toBe(bytes.length);
      expect((await buffer(await storage.get(key))).equals(bytes)).toBe(true);
      for (const [start, end] of [
        [0, 0],
        [8_388_600, 8_388_620],
        [8_999_990, 8_999_999],
      ] as const) {
        const part = await buffer(await storage.get(key, { start, end }));
        expect(part).toEqual(bytes.subarray(start, end + 1));
      }
    }
  });

  test('tells an empty file from a missing one', async () => {
    const storage = await open();
    expect(await keysIn(storage)).toEqual([]);
    await storage.put('a/empty', new Uint8Array());
    expect([await storage.size('a/empty'), await storage.size('a/other')]).toEqual([0, null]);
    await expect(storage.get('a/other')).rejects.toThrow();
  });

  test('keeps the old file when a new one breaks off or is not of its stated length', async () => {
    const storage = await open();
    await storage.put('a/file', Buffer.from('old'));
    const breaking = function* () {
      yield* [Buffer.alloc(100_000), Buffer.alloc(100_000)];
      throw new Error('The source broke');
    };
    const sixBytes = () => [Buffer.from('new'), Buffer.from('new')];
    for (const content of [
      streamed(300_000, breaking),
      streamed(3, sixBytes),
      streamed(7, sixBytes),
    ]) {
      await expect(storage.put('a/file', content)).rejects.toThrow();
    }
    expect(String(await buffer(await storage.get('a/file')))).toBe('old');
    expect(await keysIn(storage)).toEqual(['a/file']);
  });

  test('lists more than a page, and removes one folder and no other', async () => {
    const storage = await open();
    const files = Array.from({ length: 130 }, (_, number) => ({
      key: `007/${number}.m4s`,
      sizeBytes: number,
    }));
    files.push({ key: '0070/kept', sizeBytes: 3 });
    await Promise.all(files.map(file => storage.put(file.key, Buffer.alloc(file.sizeBytes))));
    const listed = await Readable.from(storage.list()).toArray();
    expect(listed).toHaveLength(files.length);
    expect(listed).toEqual(expect.arrayContaining(files));

    await storage.removeFolder('007');
    await storage.removeFolder('never-there');
    expect(await keysIn(storage)).toEqual(['0070/kept']);
  });

  test.each(['../a', 'a/../b', 'a/b?acl', 'a/.b', 'a', ''])('refuses the key %j', async key => {
    const storage = await open();
    await expect(storage.put(key, Buffer.from('x'))).rejects.toThrow('Not a storage key');
    await expect(storage.get(key)).rejects.toThrow('Not a storage key');
    await expect(storage.removeFolder(key.replace(/^a$/, '.'))).rejects.toThrow(
      'Not a storage key'
    );
  });
};
