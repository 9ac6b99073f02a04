import type { DevicePosition } from '@/services/location/types';
import type { Course } from '@outdoor/contract/courses';
import { roundCoordinate } from '@outdoor/contract/geo';
import { LATE_HELP_MS } from '@outdoor/contract/help';
import { AFTER_END_MS, isFixDue } from '@outdoor/contract/reporting';
import { toIso } from '@outdoor/contract/time';
import type { CheckInReply, Fix } from '@outdoor/contract/tracking';

import type { Correction } from './steadyClock';

/** Over three hours of walking. Beyond it, the oldest fixes go. */
const BACKLOG_LIMIT = 600;

/** Its `at` is on the steady clock. */
export interface TakenFix extends DevicePosition {
  battery?: number | null;
}

export type CourseFacts = Pick<Course, 'id' | 'title' | 'myRole' | 'myGroupId' | 'contactPhone'>;

/** What the phone keeps about one outing, so that it can go on with no screen and no network. */
export interface Outing {
  course: CourseFacts;
  ended: boolean;
  /** Null until the server has said. Fixes are then kept, but do not leave the phone. */
  share: boolean | null;
  keepCheckingIn: boolean;
  /** On the server's clock: when to stop if nothing more is heard. */
  until: number;
  /** When this phone learned of the outing. */
  followedAt: number;
  lastFix: TakenFix | null;
  /** Unsent fixes, newest first. */
  backlog: TakenFix[];
  lastContactAt: number;
}

/** Whether a call for help is unsent or unresolved in a course, and whose it is. */
export type OpenHelp = 'own' | 'others' | null;

export interface OutingStatus extends Pick<Outing, 'course' | 'lastContactAt'> {
  /** The help button shows. */
  active: boolean;
  checkingIn: boolean;
  sharing: boolean;
  /** The phone must stay awake in a pocket: to share, to hear alerts or to get help through. */
  needsBackground: boolean;
}

export const statusOf = (outing: Outing, help: OpenHelp, serverNow: number): OutingStatus => {
  const { course, lastContactAt, until } = outing;
  const inTime = serverNow < until;
  const active = inTime && !outing.ended;
  // Until the server confirms the automatic end, a teacher's phone listens on for late calls.
  const listensUntil = course.myRole === 'teacher' && !outing.ended ? until + AFTER_END_MS : until;
  const checkingIn = help
    ? serverNow < until + LATE_HELP_MS
    : serverNow < listensUntil && outing.keepCheckingIn;
  const sharing = checkingIn && (help === 'own' || (inTime && outing.share !== false));
  const needsBackground = sharing || (checkingIn && course.myRole === 'teacher');
  return { course, lastContactAt, active, checkingIn, sharing, needsBackground };
};

/** The course may come from an old cache, so it can neither reopen an outing nor shorten it. */
export const withCourse = (known: Outing | undefined, course: Course, now: number): Outing => {
  const { id, title, myRole, myGroupId, contactPhone } = course;
  const autoEndAt = Date.parse(course.autoEndAt);
  const justEnded = course.status === 'ended' && !known?.ended;
  return {
    keepCheckingIn: true,
    followedAt: now,
    lastFix: null,
    backlog: [],
    lastContactAt: now,
    ...known,
    course: { id, title, myRole, myGroupId, contactPhone },
    ended: known?.ended || justEnded,
    share: justEnded ? false : (known?.share ?? null),
    until: known?.ended ? known.until : Math.max(known?.until ?? 0, autoEndAt),
  };
};

/** A receiver's first answer can predate the start and be discarded, so it holds back no other. */
export const wantsFix = (
  { lastFix, followedAt }: Outing,
  fix: TakenFix,
  foreground: boolean
): boolean =>
  isFixDue(
    lastFix && lastFix.at < followedAt && fix.at >= followedAt ? null : lastFix,
    fix,
    foreground
  );

export const withFix = (outing: Outing, fix: TakenFix): Outing => ({
  ...outing,
  lastFix: fix,
  backlog: [fix, ...outing.backlog].slice(0, BACKLOG_LIMIT),
});

export const withReply = (outing: Outing, reply: CheckInReply, now: number): Outing => {
  const ended = outing.ended || reply.status === 'ended';
  // The socket's word of the end can overtake a slow reply.
  const isOutdated = ended && reply.status !== 'ended';
  return {
    ...outing,
    ended,
    share: reply.shareLocation && !isOutdated,
    keepCheckingIn: reply.keepCheckingIn,
    until: ended ? Date.parse(reply.serverTime) + AFTER_END_MS : Date.parse(reply.autoEndAt),
    lastContactAt: now,
    ...(reply.shareLocation ? {} : { lastFix: null, backlog: [] }),
  };
};

export const correctFix = (fix: TakenFix, { first, byMs }: Correction): TakenFix =>
  fix.at <= first ? { ...fix, at: fix.at + byMs } : fix;

export const withCorrection = (outing: Outing, correction: Correction): Outing => ({
  ...outing,
  lastFix: outing.lastFix && correctFix(outing.lastFix, correction),
  // A fix of unknown time could pass for the newest, and move the marker back.
  backlog: outing.backlog
    .filter(({ at }) => at <= correction.first || at > correction.last)
    .map(fix => correctFix(fix, correction)),
});

export const toWireFix = ({ lat, lng, accuracyM, battery, at }: TakenFix): Fix => ({
  lat: roundCoordinate(lat),
  lng: roundCoordinate(lng),
  accuracyM: Math.round(accuracyM),
  battery: typeof battery === 'number' ? Math.round(battery * 100) / 100 : undefined,
  at: toIso(at),
});
