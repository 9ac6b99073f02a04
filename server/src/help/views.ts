import { isUnresolved, type HelpRequest } from '@outdoor/contract/help';
import { toIso } from '@outdoor/contract/time';

import type { NamedRequest } from './queries';
import type { Grant } from '../access/access';
import type { Roster } from '../access/rosters';
import { isTeacher, seesHelpPosition, teacherIds } from '../access/visibility';
import { DELETED_ACCOUNT_NAME, type AvatarUrlOf } from '../accounts/views';

/** A teacher's own request alerts the other teachers. */
export const respondersTo = (roster: Roster, requesterId: string | null): string[] =>
  teacherIds(roster).filter(id => id !== requesterId);

export const helpView = (
  { roster, viewer }: Grant,
  request: NamedRequest,
  avatarUrlOf: AvatarUrlOf
): HelpRequest => {
  const place = seesHelpPosition(roster, viewer, isUnresolved(request)) ? request : undefined;
  return {
    id: request.id,
    courseId: request.courseId,
    userId: request.userId,
    displayName: request.displayName ?? DELETED_ACCOUNT_NAME,
    avatarUrl: request.userId && avatarUrlOf(request.userId, request.avatarId, viewer.userId),
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    accuracyM: place?.accuracyM ?? null,
    fixAt: toIso(place?.fixAt ?? null),
    status: request.status,
    pressedAt: toIso(request.pressedAt),
    createdAt: toIso(request.createdAt),
    waitingSince: toIso(request.waitingSince),
    alertCount: request.alertCount,
    reachedAt: toIso(request.reachedAt),
    ackBy: request.ackBy,
    ackByName: request.ackByName,
    ackAt: toIso(request.ackAt),
    resolvedAt: toIso(request.resolvedAt),
    note: isTeacher(viewer) ? request.note : null,
    late: Boolean(request.late),
    responderCount: respondersTo(roster, request.userId).length,
    revision: request.revision,
  };
};
