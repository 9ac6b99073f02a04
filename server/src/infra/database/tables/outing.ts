import type { HelpStatus } from '@outdoor/contract/help';
import type { Attendance } from '@outdoor/contract/members';
import type { WarningKind } from '@outdoor/contract/safety';
import type { LocationState } from '@outdoor/contract/tracking';

export interface HelpRequestRow {
  id: string;
  courseId: string;
  userId: string | null;
  status: HelpStatus;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  fixAt: number | null;
  pressedAt: number;
  lastPressId: string;
  createdAt: number;
  waitingSince: number;
  late: number;
  alertCount: number;
  nextAlertAt: number | null;
  reachedAt: number | null;
  ackBy: string | null;
  ackAt: number | null;
  /** Null exactly while the request is open or acknowledged. */
  resolvedAt: number | null;
  note: string | null;
  revision: number;
}

export type HelpStep =
  | 'pressed'
  | 'arrived'
  | 'repeated'
  | 'reached'
  | 'acknowledged'
  | 'reminded'
  | 'resolved'
  | 'cancelled';

/** A request's timeline. A `pressed` step has the press's own id, which makes a resend harmless. */
export interface HelpStepRow {
  id: string;
  requestId: string;
  step: HelpStep;
  actorId: string | null;
  at: number;
}

/** The latest that is known of one member's phone. The fix columns are null together. */
export interface PositionRow {
  courseId: string;
  userId: string;
  lastContactAt: number;
  locationState: LocationState;
  alertsAllowed: number | null;
  battery: number | null;
  heardEnd: number;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  at: number | null;
  /** The fix's time on the phone's own clock. */
  deviceAt: number | null;
}

export interface FixRow {
  courseId: string;
  userId: string;
  lat: number;
  lng: number;
  accuracyM: number;
  at: number;
  deviceAt: number;
}

export interface AnnouncementRow {
  id: string;
  courseId: string;
  authorId: string | null;
  text: string;
  urgent: number;
  createdAt: number;
}

export interface WarningRow {
  id: string;
  courseId: string;
  userId: string;
  kind: WarningKind;
  raisedAt: number;
  clearedAt: number | null;
}

export interface ListedPupilRow {
  id: string;
  courseId: string;
  displayName: string;
  attendance: Attendance;
  markedAt: number | null;
}

export interface RollCallRow {
  id: string;
  courseId: string;
  takenBy: string | null;
  takenAt: number;
}

/** Names a member or a listed pupil; neither once the member's account is deleted. */
export interface RollCallMarkRow {
  rollCallId: string;
  userId: string | null;
  listedName: string | null;
  attendance: Attendance;
}

export interface OutingTables {
  helpRequests: HelpRequestRow;
  helpSteps: HelpStepRow;
  positions: PositionRow;
  fixes: FixRow;
  announcements: AnnouncementRow;
  warnings: WarningRow;
  listedPupils: ListedPupilRow;
  rollCalls: RollCallRow;
  rollCallMarks: RollCallMarkRow;
}
