import { expect, test } from 'vitest';

import { offsetBy } from '@outdoor/contract/geo';
import { isCheckInDue, isFixDue } from '@outdoor/contract/reporting';

const last = { lat: 35, lng: 135, at: 0 };

test.each([
  { seconds: 29, metres: 100, foreground: true, due: false },
  { seconds: 30, metres: 0, foreground: true, due: true },
  { seconds: 59, metres: 24, foreground: false, due: false },
  { seconds: 60, metres: 0, foreground: false, due: true },
  { seconds: 18, metres: 26, foreground: false, due: true },
  { seconds: 2, metres: 60, foreground: false, due: false },
  { seconds: -90, metres: 500, foreground: false, due: false },
])('a fix $seconds s and $metres m on, app open $foreground, is due: $due', row => {
  const fix = { ...offsetBy(last, row.metres, 0), at: row.seconds * 1000 };
  expect(isFixDue(last, fix, row.foreground)).toBe(row.due);
});

test('the first fix is always due', () => {
  expect(isFixDue(null, last, false)).toBe(true);
});

test.each([
  [{ teacher: true, sinceAttemptMs: 14_000 }, false],
  [{ teacher: true, sinceAttemptMs: 14_900 }, true],
  [{ sinceAttemptMs: 60_000 }, false],
  [{ sinceAttemptMs: 70_000 }, true],
  [{ hasNews: true }, true],
  [{ hasNews: true, lastAttemptFailed: true, sinceAttemptMs: 9000 }, false],
  [{ hasNews: true, lastAttemptFailed: true, sinceAttemptMs: 10_000 }, true],
])('a check-in with %o is due: %s', (facts, due) => {
  const quiet = { sinceAttemptMs: 0, lastAttemptFailed: false, hasNews: false, teacher: false };
  expect(isCheckInDue({ ...quiet, foreground: false, ...facts })).toBe(due);
});
