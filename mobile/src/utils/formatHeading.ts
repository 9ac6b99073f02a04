import { bearing, compassPoint, distanceM, type Point } from '@outdoor/contract/geo';

import { formatDistance } from './format';

/** Nearer than this, a direction would be GPS noise. */
const NEARBY_M = 10;

/** "120 m north-east", or "Within 10 m". */
export const formatHeading = (from: Point, to: Point): string => {
  const metres = distanceM(from, to);
  if (metres < NEARBY_M) return `Within ${NEARBY_M} m`;
  return `${formatDistance(metres)} ${compassPoint(bearing(from, to))}`;
};
