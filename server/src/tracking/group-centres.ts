import {
  METRES_PER_DEGREE,
  roundCoordinate,
  wrapLongitude,
  type Point,
} from '@outdoor/contract/geo';
import { NO_SIGNAL_AFTER_MS } from '@outdoor/contract/signal';
import type { GroupCentre } from '@outdoor/contract/tracking';

import { fixOf } from './queries';
import type { Grant } from '../access/access';
import { isTracked } from '../access/visibility';
import type { PositionRow } from '../infra/database/tables/outing';

// With fewer members, or a finer grid, a parent could work out where another child is.
const FEWEST_SHARING = 3;
const FEWEST_OTHERS = 2;
const GRID_M = 100;

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;

const snap = (degrees: number, step: number): number => Math.round(degrees / step) * step;

const roughCentre = (points: Point[]): Point => {
  const origin = points[0]?.lng ?? 0;
  const latStep = GRID_M / METRES_PER_DEGREE;
  const lat = snap(mean(points.map(point => point.lat)), latStep);
  const lng = wrapLongitude(origin + mean(points.map(point => wrapLongitude(point.lng - origin))));
  const lngStep = latStep / Math.cos((lat * Math.PI) / 180);
  return { lat: roundCoordinate(lat), lng: roundCoordinate(wrapLongitude(snap(lng, lngStep))) };
};

/** The centres of the groups that a parent's children are out with. */
export const groupCentresFor = (
  { roster, viewer }: Grant,
  positions: PositionRow[],
  now: number
): GroupCentre[] => {
  const groupOf = (userId: string): string | null => {
    const member = roster.people.get(userId);
    return member && isTracked(member) ? member.groupId : null;
  };
  const groupIds = new Set(viewer.childIds.map(groupOf).filter(id => id !== null));

  return [...groupIds].flatMap(groupId => {
    const sharing = positions
      .filter(row => groupOf(row.userId) === groupId && row.locationState !== 'off')
      .flatMap(row => {
        const fix = fixOf(row);
        return fix ? { ...fix, isOwn: viewer.childIds.includes(row.userId) } : [];
      })
      .filter(fix => now - fix.at < NO_SIGNAL_AFTER_MS);
    const others = sharing.filter(({ isOwn }) => !isOwn);
    if (sharing.length < FEWEST_SHARING || others.length < FEWEST_OTHERS) return [];
    return { courseId: roster.course.id, groupId, ...roughCentre(sharing) };
  });
};
