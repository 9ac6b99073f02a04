import type { Role } from '@outdoor/contract/accounts';
import type { Course, Group } from '@outdoor/contract/courses';
import type { Attendance, Member } from '@outdoor/contract/members';
import { signalState, type SignalState } from '@outdoor/contract/signal';
import type { Contact, Positions, TrailPoint } from '@outdoor/contract/tracking';

/** A member as the map and the safety board show them. */
export interface Person {
  id: string;
  name: string;
  avatarUrl: string | null;
  role: Role;
  isMe: boolean;
  group: Group | null;
  attendance: Attendance | null;
  position: TrailPoint | null;
  contact: Contact | null;
  state: SignalState;
}

export type PlacedPerson = Person & { position: TrailPoint };

export const isPlaced = (person: Person): person is PlacedPerson => person.position !== null;

interface Viewer {
  id: string;
  /** The device's own fix, which goes on moving with no signal. Its time is the server's. */
  position: TrailPoint | null;
}

/** The server decides what is sent. This hides a position at once when a member changes group. */
const visibleMembers = (course: Course, members: Member[], viewerId: string): Member[] => {
  if (course.myRole === 'teacher') return members.filter(({ role }) => role !== 'parent');
  if (course.myRole === 'parent') {
    return members.filter(({ userId }) => course.children.some(({ id }) => id === userId));
  }
  const myGroupId = members.find(({ userId }) => userId === viewerId)?.groupId;
  return members.filter(
    ({ userId, groupId }) => userId === viewerId || (!!myGroupId && groupId === myGroupId)
  );
};

const newer = (a: TrailPoint | undefined, b: TrailPoint | null): TrailPoint | undefined =>
  b && (!a || Date.parse(b.at) > Date.parse(a.at)) ? b : a;

const byUser = <Item extends { userId: string }>(items: Item[] = []): Map<string, Item> =>
  new Map(items.map(item => [item.userId, item]));

/** Everyone whom the viewer may see, with or without a position, in the members' order. */
export const peopleOf = (
  course: Course,
  members: Member[],
  positions: Positions | undefined,
  viewer: Viewer,
  now: number
): Person[] => {
  const fixes = byUser(positions?.items);
  const contacts = byUser(positions?.contacts);
  const groups = new Map(course.groups.map(group => [group.id, group]));

  return visibleMembers(course, members, viewer.id).map(member => {
    const { userId, attendance } = member;
    const isMe = userId === viewer.id;
    const contact = contacts.get(userId);
    // A pupil sees themselves as the teacher does, so an unsent fix never looks shared.
    const own = isMe && member.role === 'teacher' ? viewer.position : null;
    const position = attendance === 'not_attending' ? undefined : newer(fixes.get(userId), own);
    return {
      id: userId,
      name: member.displayName,
      avatarUrl: member.avatarUrl,
      role: member.role,
      isMe,
      group: groups.get(member.groupId ?? '') ?? null,
      attendance,
      position: position ?? null,
      contact: contact ?? null,
      state: signalState({ attendance, contact, position }, now),
    };
  });
};

/** The lower, the more a teacher needs to see it. */
export const STATE_RANK: Record<SignalState, number> = {
  no_signal: 0,
  location_off: 1,
  not_sharing: 2,
  position_old: 3,
  stale: 4,
  approximate: 5,
  live: 6,
  not_attending: 7,
};

export const isSharing = (state: SignalState): boolean =>
  state === 'live' || state === 'approximate';
