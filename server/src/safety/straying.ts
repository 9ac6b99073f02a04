import { bearing, between, distanceM, wrapLongitude, type Point } from '@outdoor/contract/geo';
import { MINUTE, SECOND } from '@outdoor/contract/time';

import type { TimedFix } from '../tracking/fix-rules';

/** True raises a warning, false clears it, and undefined leaves things as they are. */
export type Verdict = boolean | undefined;

/** One person's recent fixes, oldest first. */
export type Track = TimedFix[];

interface Mate {
  track: Track;
  isTeacher?: boolean;
}

/** Where something is, and how far from there it could really be. */
export interface Anchor extends Point {
  accuracyM: number;
}

/** A fix as seen from the anchor. */
interface Sighting {
  distance: number;
  direction: number;
  doubt: number;
}

const RECENT_FIXES = 4;
const FIXES_TO_CLEAR = 2;
/** A warning clears only this far inside its limit, so that walking along the edge is one warning. */
const CLEAR_AT = 0.8;
/** Fixes closer in time than this are likely to share one error, so they count once. */
const DISTINCT_FIX_MS = 10 * SECOND;
const USABLE_FOR_MS = 2 * MINUTE;
const SAME_SIDE_DEGREES = 20;

/** Of an odd number of values. */
const median = (values: number[]): number =>
  values.toSorted((a, b) => a - b)[(values.length - 1) / 2] ?? NaN;

const speedBetween = (from: TimedFix, to: TimedFix): number =>
  distanceM(from, to) / Math.max(DISTINCT_FIX_MS, to.at - from.at);

/** Between two fixes, on the line that joins them. Past the last, its doubt grows with its speed. */
const placeAt = (track: Track, at: number): Anchor | undefined => {
  const next = track.findIndex(fix => fix.at > at);
  const index = (next < 0 ? track.length : next) - 1;
  const [earlier, before, after] = [track[index - 1], track[index], track[index + 1]];
  if (!before || at - before.at > USABLE_FOR_MS) return undefined;
  if (after) {
    const point = between(before, after, (at - before.at) / (after.at - before.at));
    return { ...point, accuracyM: Math.max(before.accuracyM, after.accuracyM) };
  }
  const drift = earlier ? speedBetween(earlier, before) * (at - before.at) : 0;
  return { ...before, accuracyM: before.accuracyM + drift };
};

/** The median of the others at the time of a fix. One bad fix or a wanderer does not move it. */
export const groupAt = (others: Mate[], fix: TimedFix): Anchor | undefined => {
  const places = others.flatMap(({ track, isTeacher }) => {
    const place = placeAt(track, fix.at);
    return place ? { ...place, isTeacher } : [];
  });
  // The median of an even number could lie halfway to a pupil who has left, so one is left out.
  if (places.length % 2 === 0) {
    const distances = places.map(place => (place.isTeacher ? -1 : distanceM(place, fix)));
    places.splice(distances.indexOf(Math.max(...distances)), 1);
  }
  const origin = places[0]?.lng;
  if (origin === undefined) return undefined;
  return {
    lat: median(places.map(place => place.lat)),
    lng: origin + median(places.map(place => wrapLongitude(place.lng - origin))),
    accuracyM: median(places.map(place => place.accuracyM)),
  };
};

const lastDistinct = (track: Track): Track =>
  track.reduceRight<Track>((kept, fix) => {
    const isDistinct = (kept[0]?.at ?? Infinity) - fix.at >= DISTINCT_FIX_MS;
    return isDistinct && kept.length < RECENT_FIXES ? [fix, ...kept] : kept;
  }, []);

/** Stray fixes scatter in every direction; a pupil who has really left stays on one side. */
const onOneSide = (sightings: Sighting[]): boolean =>
  sightings.every(
    ({ direction }, index) =>
      Math.abs(wrapLongitude(direction - (sightings[index - 1]?.direction ?? direction))) <=
      SAME_SIDE_DEGREES
  );

/** Whether someone is beyond `limitM` of an anchor that may itself be moving. */
export const hasStrayed = (
  track: Track,
  anchorAt: (fix: TimedFix) => Anchor | undefined,
  limitM: number
): Verdict => {
  const sightings = lastDistinct(track).flatMap(fix => {
    const anchor = anchorAt(fix);
    if (!anchor) return [];
    const doubt = Math.hypot(fix.accuracyM, anchor.accuracyM);
    return { doubt, distance: distanceM(anchor, fix), direction: bearing(anchor, fix) };
  });

  const newest = sightings.slice(-FIXES_TO_CLEAR);
  const isWithin = ({ distance, doubt }: Sighting): boolean =>
    distance < limitM * CLEAR_AT && doubt < limitM;
  if (newest.length === FIXES_TO_CLEAR && newest.every(isWithin)) return false;

  const beyond = (some: Sighting[], metres: number): Sighting[] =>
    some.filter(({ distance, doubt }) => distance - doubt > metres);
  if (beyond(sightings, limitM).length === RECENT_FIXES) return true;

  // Otherwise it takes three that agree: two past the limit, and one at least near it.
  const far = beyond(sightings, limitM * CLEAR_AT);
  const threes = far.length > 3 ? far.map((_, leftOut) => far.toSpliced(leftOut, 1)) : [far];
  return (
    threes.some(
      three => three.length === 3 && beyond(three, limitM).length >= 2 && onOneSide(three)
    ) || undefined
  );
};
