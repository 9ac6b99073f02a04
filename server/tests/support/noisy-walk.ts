import { between, distanceM, offsetBy, type Point } from '@outdoor/contract/geo';
import { FAR_FROM_GROUP_M } from '@outdoor/contract/safety';
import { MINUTE, SECOND } from '@outdoor/contract/time';

import type { Waypoint } from '../../src/demo/route';
import { groupAt, hasStrayed, type Track } from '../../src/safety/straying';

const GROUP_SIZE = 6;

const seeded = (seed: number) => () => {
  seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0;
  return (seed + 0.5) / 2 ** 32;
};

const along = (route: Waypoint[], ms: number): Point => {
  const next = route.findIndex(point => point.elapsedMs > ms);
  if (next < 1) return route.at(next)!;
  const [from, to] = [route[next - 1], route[next]];
  return between(from, to, (ms - from.elapsedMs) / (to.elapsedMs - from.elapsedMs));
};

/**
 * Thirty pupils follow a route within 40 m of their groups. Their fixes have 15 m of noise on each
 * axis, and one in fifty is 300 m off while claiming to be good. Pupil 0 walks away at `leavesAt`.
 */
export const noisyWalk = (route: Waypoint[], seed: number, leavesAt = Infinity) => {
  const random = seeded(seed);
  const towards = (from: Point, metres: number, angle = random() * 2 * Math.PI) =>
    offsetBy(from, metres * Math.cos(angle), metres * Math.sin(angle));
  const pupils = Array.from({ length: 30 }, () => ({
    spread: 40 * Math.sqrt(random()),
    angle: random() * 2 * Math.PI,
    nextFixAt: random() * 30 * SECOND,
    track: [] as Track,
  }));
  const result = { falseWarnings: 0, crossedAt: NaN, flaggedAt: NaN };

  for (
    let now = 0;
    now <= route.at(-1)!.elapsedMs && Number.isNaN(result.flaggedAt);
    now += SECOND
  ) {
    const group = along(route, now);
    const awayM = (index: number) =>
      index === 0 ? Math.max(0, ((now - leavesAt) / SECOND) * 1.2) : 0;
    const placeOf = (index: number) =>
      towards(group, pupils[index].spread + awayM(index), pupils[index].angle);
    if (Number.isNaN(result.crossedAt) && distanceM(placeOf(0), group) > FAR_FROM_GROUP_M)
      result.crossedAt = now;

    for (const [index, pupil] of pupils.entries()) {
      if (now < pupil.nextFixAt) continue;
      // Between the background's 25 m of walking and the foreground's 30 s.
      pupil.nextFixAt = now + (20 + 10 * random()) * SECOND;
      const error = random() < 1 / 50 ? 300 : 15 * Math.sqrt(-2 * Math.log(random()));
      const fix = { ...towards(placeOf(index), error), accuracyM: 15, at: now };
      pupil.track = [...pupil.track.filter(({ at }) => at >= now - 5 * MINUTE), fix];
    }

    if (now % (10 * SECOND) !== 0) continue;
    for (const [index, pupil] of pupils.entries()) {
      const first = index - (index % GROUP_SIZE);
      const mates = pupils.slice(first, first + GROUP_SIZE).filter(mate => mate !== pupil);
      if (!hasStrayed(pupil.track, fix => groupAt(mates, fix), FAR_FROM_GROUP_M)) continue;
      if (awayM(index) > 0) result.flaggedAt = now;
      else result.falseWarnings++;
    }
  }
  return result;
};
