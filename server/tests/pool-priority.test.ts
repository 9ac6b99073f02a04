import { readlink } from 'node:fs/promises';
import { getPriority } from 'node:os';
import { basename } from 'node:path';

import { expect, test } from 'vitest';

import { lowerPoolPriority } from '../src/infra/pool-priority';

test.runIf(process.platform === 'linux')('the pool gives way to the main thread', async () => {
  const before = getPriority();
  await lowerPoolPriority();
  const poolThread = Number(basename(await readlink('/proc/thread-self')));
  expect([getPriority(), getPriority(poolThread)]).toEqual([before, 19]);
});
