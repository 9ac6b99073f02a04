import { expect, test } from 'vitest';

import { offsetBy } from '@outdoor/contract/geo';
import { MINUTE, SECOND } from '@outdoor/contract/time';

import { GATE } from './support/moves';
import { noisyWalk } from './support/noisy-walk';
import { parkWalk } from '../src/demo/route';

test.for([1, 2])('a noisy class that stays together raises no warning (seed %i)', seed => {
  expect(noisyWalk(parkWalk(), seed).falseWarnings).toBe(0);
});

test('nor does a class on a coach, whose phones report at different moments', () => {
  const road = Array.from({ length: 40 }, (_, step) => ({
    ...offsetBy(GATE, 26 * 60 * step, 0),
    elapsedMs: step * 60 * SECOND,
  }));
  expect(noisyWalk(road, 1).falseWarnings).toBe(0);
});

test('a pupil who walks away is flagged within 2 minutes of crossing the limit', () => {
  const delays = Array.from({ length: 30 }, (_, seed) => {
    const { crossedAt, flaggedAt } = noisyWalk(parkWalk(), seed, 3 * MINUTE);
    return flaggedAt - crossedAt;
  });
  expect(Math.max(...delays)).toBeLessThanOrEqual(2 * MINUTE);
});
