import { toIso } from '@outdoor/contract/time';
import type { Contact, Position } from '@outdoor/contract/tracking';

import { fixOf } from './queries';
import type { PositionRow } from '../infra/database/tables/outing';

export const contactView = (row: PositionRow): Contact => ({
  courseId: row.courseId,
  userId: row.userId,
  lastContactAt: toIso(row.lastContactAt),
  locationState: row.locationState,
  alertsAllowed: row.alertsAllowed === null ? null : Boolean(row.alertsAllowed),
  battery: row.battery,
});

export const positionView = (row: PositionRow): Position | undefined => {
  const fix = fixOf(row);
  if (!fix) return undefined;
  const { lat, lng, accuracyM, at } = fix;
  // Spreading the contact would cost several times as much, on every fix.
  return Object.assign(contactView(row), { lat, lng, accuracyM, at: toIso(at) });
};
