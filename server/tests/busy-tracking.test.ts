import { expect } from 'vitest';

import { courseEvents } from '@outdoor/contract/courses';
import { membersApi } from '@outdoor/contract/members';
import { toIso } from '@outdoor/contract/time';
import { trackingApi, trackingEvents } from '@outdoor/contract/tracking';

import { test } from './support/fixtures';

const STEPS = 10;

test('a busy server delivers every fix in order, and none after a removal', async ({ school }) => {
  const { teacher, pupils, params } = await school.outing({ pupils: 25 });
  const [removed, ...walkers] = pupils;
  const [watching, leaving] = await Promise.all([teacher.listen(), removed.listen()]);

  for (let step = 1; step <= STEPS; step++) {
    const at = toIso(school.clock.now());
    const body = { sentAt: at, fixes: [{ lat: step, lng: 121, accuracyM: 5, at }] };
    await Promise.all(walkers.map(pupil => pupil.call(trackingApi.checkIn, { params, body })));
    if (step === STEPS / 2) {
      await teacher.call(membersApi.remove, { params: { ...params, userId: removed.id } });
    }
  }

  await expect.poll(() => watching.all(trackingEvents.fix)).toHaveLength(STEPS * walkers.length);
  const fixes = await watching.all(trackingEvents.fix);
  const walk = Array.from({ length: STEPS }, (_, index) => index + 1);
  for (const { id } of walkers) {
    expect(fixes.filter(fix => fix.userId === id).map(fix => fix.lat)).toEqual(walk);
  }
  await leaving.settle();
  expect(leaving.heard.at(-1)?.name).toBe(courseEvents.gone.name);
});
