import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { diskStorage } from '../../src/infra/storage';
import { testStorage } from '../support/storage-contract';

const open = async () => {
  const dir = await mkdtemp(join(tmpdir(), 'media-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  return diskStorage(join(dir, 'media'));
};

testStorage(open);

test('has no room for more than the disk holds', async () => {
  const storage = await open();
  expect([await storage.hasRoomFor(1), await storage.hasRoomFor(2 ** 60)]).toEqual([true, false]);
});
