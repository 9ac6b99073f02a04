import { createSteadyClock } from '@/services/tracking/steadyClock';
import { HOUR, MINUTE } from '@outdoor/contract/time';

import { memoryStorage } from '../support/memoryStorage';

const START = Date.parse('2027-05-14T09:00:00Z');

const phone = () => {
  const time = { elapsed: 0, errorMs: 0 };
  const storage = memoryStorage();
  const launch = async () => {
    const launchedAt = time.elapsed;
    const wall = () => START + time.elapsed + time.errorMs;
    const clock = createSteadyClock({ storage, wall, uptime: () => time.elapsed - launchedAt });
    await clock.restore();
    return clock;
  };
  return { time, launch };
};

test('a clock set back changes no age, also after a restart', async () => {
  const { time, launch } = phone();
  const clock = await launch();
  const takenAt = clock.now();
  Object.assign(time, { elapsed: MINUTE, errorMs: -HOUR });
  expect(clock.now() - takenAt).toBe(MINUTE);

  time.elapsed = 5 * MINUTE;
  expect((await launch()).now() - takenAt).toBe(5 * MINUTE);
});

test('the next reply tells a clock set forward from time spent switched off', async () => {
  const { time, launch } = phone();
  (await launch()).sync(START);
  time.elapsed = HOUR;
  const clock = await launch();
  expect(clock.sync(START + HOUR)).toBeNull();

  time.errorMs = 3 * HOUR;
  expect(clock.sync(START + HOUR)).toMatchObject({ first: START + HOUR, byMs: 3 * HOUR });
});

test("a fix on the satellites' time is fresh on a phone that is an hour fast", async () => {
  const { time, launch } = phone();
  time.errorMs = HOUR;
  const clock = await launch();
  clock.sync(START);

  expect(clock.now() - clock.ofFix(START - 2000)).toBe(2000);
  expect(clock.now() - clock.ofFix(START + HOUR - 90 * MINUTE)).toBe(90 * MINUTE);
});
