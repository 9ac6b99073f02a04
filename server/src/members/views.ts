import type { Member } from '@outdoor/contract/members';
import { toIso } from '@outdoor/contract/time';

import type { Grant } from '../access/access';
import type { Person } from '../access/rosters';
import { isTeacher, looksAfter } from '../access/visibility';
import { usernameOf, type AvatarUrlOf } from '../accounts/views';

export const memberView = (
  { roster, viewer }: Grant,
  member: Person,
  avatarUrlOf: AvatarUrlOf
): Member => {
  const seesCodes = isTeacher(viewer) || viewer.userId === member.userId;
  return {
    courseId: roster.course.id,
    userId: member.userId,
    role: member.role,
    groupId: member.groupId,
    joinedAt: toIso(member.joinedAt),
    displayName: member.displayName,
    avatarUrl: avatarUrlOf(member.userId, member.avatarId, viewer.userId),
    attendance: looksAfter(viewer, member.userId) ? member.attendance : null,
    linkCode: seesCodes ? member.linkCode : null,
    username: seesCodes ? usernameOf(member) : null,
    childIds: member.childIds,
  };
};
