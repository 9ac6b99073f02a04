import type { Role } from '@outdoor/contract/accounts';
import type { ActivityType, CourseStatus } from '@outdoor/contract/courses';
import type { Attendance } from '@outdoor/contract/members';
import type { NoticeKind, Priority } from '@outdoor/contract/notices';

export interface UserRow {
  id: string;
  role: Role;
  /** An e-mail address, or a school account's username, which has no @. */
  login: string;
  passwordHash: string;
  displayName: string;
  avatarId: string | null;
  schoolName: string | null;
  beaconNotify: number;
  pushToken: string | null;
  linkCode: string | null;
  createdAt: number;
}

export interface SessionRow {
  id: string;
  userId: string;
  refreshTokenHash: string;
  createdAt: number;
  expiresAt: number;
}

export interface CourseRow {
  id: string;
  ownerId: string;
  title: string;
  description: string;
  date: string;
  startAt: number;
  endAt: number;
  meetingLat: number | null;
  meetingLng: number | null;
  meetingLabel: string | null;
  activityType: ActivityType;
  status: CourseStatus;
  joinCode: string;
  joiningOpen: number;
  contactPhone: string | null;
  boundaryRadiusM: number | null;
  createdAt: number;
  startedAt: number | null;
  endedAt: number | null;
  /** The `endAt` whose automatic end the teachers have been warned of. */
  warnedEndAt: number | null;
  nextWatchAt: number | null;
  purgeAt: number | null;
}

export interface GroupRow {
  id: string;
  courseId: string;
  name: string;
  color: string;
  position: number;
}

export interface MembershipRow {
  courseId: string;
  userId: string;
  groupId: string | null;
  attendance: Attendance;
  /** When `attendance` was last judged. */
  markedAt: number | null;
  /** As a class list gave it, so that a pupil who renames themselves is not imported again. */
  listedName: string | null;
  joinedAt: number;
}

export interface ParentLinkRow {
  id: string;
  parentId: string;
  childId: string;
  confirmedBy: string | null;
  confirmedAt: number | null;
  createdAt: number;
}

/** One row for each recipient of a push. */
export interface NoticeRow {
  id: string;
  userId: string;
  courseId: string;
  kind: NoticeKind;
  subjectId: string;
  /** Whom the text names, so that it goes with their account. */
  aboutUserId: string | null;
  title: string;
  body: string;
  priority: Priority;
  createdAt: number;
  expiresAt: number | null;
  receivedAt: number | null;
  nextTryAt: number | null;
}

export interface CoreTables {
  tries: { key: string; count: number; resetAt: number };
  secrets: { name: string; value: string };
  users: UserRow;
  sessions: SessionRow;
  courses: CourseRow;
  groups: GroupRow;
  memberships: MembershipRow;
  removals: { courseId: string; userId: string };
  parentLinks: ParentLinkRow;
  notices: NoticeRow;
  noticeReceipts: { noticeId: string; userId: string; sessionId: string };
}
