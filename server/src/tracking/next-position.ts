import type { CheckIn } from '@outdoor/contract/tracking';

import { advance, timeFixes, type TimedFix } from './fix-rules';
import { fixOf } from './queries';
import type { Grant } from '../access/access';
import { isTracked } from '../access/visibility';
import { flag } from '../infra/database/columns';
import type { FixRow, PositionRow } from '../infra/database/tables/outing';

export interface Progress {
  position: PositionRow;
  moved: boolean;
  history: FixRow[];
  /** What may move this member's help request, which does not depend on being tracked. */
  forHelp: TimedFix[];
}

export const isSharing = ({ roster, viewer }: Grant): boolean =>
  roster.course.status === 'active' && isTracked(viewer);

/** What one check-in makes of a member's row. */
export const nextPosition = (
  grant: Grant,
  before: PositionRow | undefined,
  checkIn: CheckIn,
  now: number
): Progress => {
  const { course } = grant.roster;
  const [courseId, userId] = [course.id, grant.viewer.userId];
  const sinceStart = timeFixes(checkIn, now).filter(
    fix => fix.at >= (course.startedAt ?? Infinity)
  );
  const tracked = isSharing(grant) ? sinceStart : [];
  const shown = fixOf(before);
  const marker = advance(shown, tracked);
  const moved = marker !== shown;
  const lastState = moved && before?.locationState === 'off' ? undefined : before?.locationState;

  return {
    moved,
    position: {
      courseId,
      userId,
      lastContactAt: now,
      locationState: checkIn.locationState ?? lastState ?? 'on',
      alertsAllowed: flag(checkIn.alertsAllowed) ?? before?.alertsAllowed ?? null,
      battery: marker?.battery ?? before?.battery ?? null,
      heardEnd: flag(course.status === 'ended' && checkIn.heardEnd) ?? before?.heardEnd ?? 0,
      lat: marker?.lat ?? null,
      lng: marker?.lng ?? null,
      accuracyM: marker?.accuracyM ?? null,
      at: marker?.at ?? null,
      deviceAt: marker?.deviceAt ?? null,
    },
    history: tracked.map(({ lat, lng, accuracyM, at, deviceAt }) => ({
      courseId,
      userId,
      lat,
      lng,
      accuracyM,
      at,
      deviceAt,
    })),
    forHelp: isSharing(grant) ? (marker && moved ? [marker] : []) : sinceStart,
  };
};
