import { SECOND } from '@outdoor/contract/time';

const VALID_MS = 10 * SECOND;

let tappedAt = -Infinity;

/** The tap is not a route parameter: a link or a reload must never switch a child's camera on. */
export const noteGoLiveTap = (): void => void (tappedAt = performance.now());

export const takeGoLiveTap = (): boolean => {
  const fresh = performance.now() - tappedAt < VALID_MS;
  tappedAt = -Infinity;
  return fresh;
};
