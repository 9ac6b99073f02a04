import { distanceM, type Point } from './geo';
import { MINUTE, SECOND } from './time';

export const FOREGROUND_FIX_MS = 30 * SECOND;
export const BACKGROUND_FIX_MS = MINUTE;
export const BACKGROUND_MOVE_M = 25;
export const TEACHER_CHECK_IN_MS = 15 * SECOND;
/** A teacher's phone that has not reached the server for this long says so. */
export const OUT_OF_CONTACT_MS = 3 * MINUTE;

/** How long after the end a teacher's phone waits for pupils' phones that have not heard of it. */
export const AFTER_END_MS = 30 * MINUTE;

/** On a coach, or with a jumpy receiver, 25 m pass every second or two. */
const SHORTEST_GAP_MS = 10 * SECOND;
const RETRY_MS = 10 * SECOND;
/** A check-in with no fix waits this much longer, so that it does not go just ahead of one. */
const FIX_GRACE_MS = 10 * SECOND;
/** Fixes and timers come a little early or late. Being early must not cost a whole round. */
const JITTER_MS = SECOND / 2;

export const hasElapsed = (elapsedMs: number, intervalMs: number): boolean =>
  elapsedMs >= intervalMs - JITTER_MS;

const fixInterval = (foreground: boolean): number =>
  foreground ? FOREGROUND_FIX_MS : BACKGROUND_FIX_MS;

interface TimedPoint extends Point {
  at: number;
}

/**
 * Every 30 s with the app open; otherwise every 60 s OR after 25 m. Both phone systems can only
 * join time and distance with AND, so the app takes every fix and chooses here.
 */
export const isFixDue = (
  last: TimedPoint | null,
  fix: TimedPoint,
  foreground: boolean
): boolean => {
  if (!last) return true;
  const elapsedMs = fix.at - last.at;
  if (hasElapsed(elapsedMs, fixInterval(foreground))) return true;
  return (
    !foreground &&
    hasElapsed(elapsedMs, SHORTEST_GAP_MS) &&
    distanceM(last, fix) >= BACKGROUND_MOVE_M
  );
};

export interface CheckInFacts {
  sinceAttemptMs: number;
  lastAttemptFailed: boolean;
  /** Fixes, or a change that the server has not yet heard of, are waiting. */
  hasNews: boolean;
  teacher: boolean;
  foreground: boolean;
}

/** A phone checks in with no fix too: the reply is how alerts reach it in a pocket. */
export const isCheckInDue = (facts: CheckInFacts): boolean => {
  const { sinceAttemptMs, lastAttemptFailed, hasNews, teacher, foreground } = facts;
  if (hasNews) return !lastAttemptFailed || hasElapsed(sinceAttemptMs, RETRY_MS);
  const quietMs = teacher ? TEACHER_CHECK_IN_MS : fixInterval(foreground) + FIX_GRACE_MS;
  return hasElapsed(sinceAttemptMs, quietMs);
};

const INACCURATE_M = 100;
/** Shorter than the 3 minutes to grey, so that a poor fix is shown before the marker goes stale. */
const GOOD_FIX_HOLDS_MS = 2 * MINUTE;

interface Measured {
  accuracyM: number;
  at: number;
}

/** A rough fix from the mobile network must not displace a fresh one from GPS. */
export const isMuchWorse = (fix: Measured, current: Measured): boolean =>
  fix.accuracyM > Math.max(INACCURATE_M, 3 * current.accuracyM) &&
  fix.at - current.at < GOOD_FIX_HOLDS_MS;
