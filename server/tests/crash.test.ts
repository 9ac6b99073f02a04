import { expect, onTestFinished, test } from 'vitest';

import { crashRounds } from './support/crash-rounds';
import { launchSchool } from './support/launch';

test('kill -9 under load loses nothing that was confirmed', { timeout: 180_000 }, async () => {
  const school = await launchSchool({ RATE_LIMITS: 'off' });
  onTestFinished(school.close);
  const counts = await crashRounds(school, { rounds: 3 });

  expect(counts).toMatchObject([
    { kind: 'help', lost: 0 },
    { kind: 'fixes', lost: 0 },
    { kind: 'posts', lost: 0 },
  ]);
  for (const { confirmed } of counts) expect(confirmed).toBeGreaterThanOrEqual(3);
});
