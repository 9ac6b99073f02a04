import type { Course, CourseStatus } from '@outdoor/contract/courses';
import type { HelpRequest } from '@outdoor/contract/help';
import type { Attendance } from '@outdoor/contract/members';
import type { Safety, WarningKind } from '@outdoor/contract/safety';

import { isSharing, STATE_RANK, type Person } from './people';
import type { Mark } from './safety';

/** One line of the safety board: a member, or a listed pupil, who has no `person`. */
export interface BoardEntry {
  id: string;
  name: string;
  isPupil: boolean;
  person: Person | null;
  attendance: Attendance;
  help: HelpRequest | null;
  warnings: WarningKind[];
  /** Before the start, what stands between this member and being ready. */
  obstacles: string[];
  needsAttention: boolean;
}

interface BoardFacts {
  course: Course;
  status: CourseStatus;
  people: Person[];
  safety: Safety | undefined;
  requests: HelpRequest[];
  /** Marks that are still in the send queue, oldest first. They count at once. */
  unsentMarks: Mark[];
}

const LOCATION_OBSTACLES = {
  on: null,
  foreground_only: 'Shares only while the app is open',
  approximate: 'Precise location off',
  off: 'Location off',
};

const obstaclesOf = ({ contact, group, role }: Person, course: Course): string[] =>
  [
    contact ? LOCATION_OBSTACLES[contact.locationState] : 'Has not opened the app',
    contact?.alertsAllowed === false && 'Notifications off',
    role === 'pupil' && !group && course.groups.length > 0 && 'No group',
  ].filter(obstacle => typeof obstacle === 'string');

/** Each test is worse than those after it. */
const CONCERNS: ((entry: Omit<BoardEntry, 'needsAttention'>, running: boolean) => boolean)[] = [
  ({ help }) => help?.status === 'open',
  ({ help }) => help !== null,
  ({ attendance }) => attendance === 'missing',
  ({ warnings }) => warnings.includes('outside_boundary') || warnings.includes('far_from_group'),
  ({ person }, running) =>
    running && !!person && !isSharing(person.state) && person.state !== 'not_attending',
  ({ warnings, obstacles }) => warnings.length + obstacles.length > 0,
];

const collator = new Intl.Collator(undefined, { numeric: true });
export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);

/** Everyone on the outing, worst first. */
export const boardOf = (facts: BoardFacts): BoardEntry[] => {
  const { course, status, people, safety, requests } = facts;
  const running = status === 'active';
  const unsent = new Map(facts.unsentMarks.map(mark => [mark.pupilId, mark.attendance]));

  const entryOf = (id: string, name: string, stored: Attendance | null, person: Person | null) => {
    const attendance = unsent.get(id) ?? stored ?? 'expected';
    const attending = attendance !== 'not_attending';
    const warnings = running && attending ? (safety?.warnings ?? []) : [];
    const entry = {
      id,
      name,
      isPupil: person?.role !== 'teacher',
      person: person && !attending ? { ...person, state: 'not_attending' as const } : person,
      attendance,
      help: requests.find(({ userId }) => userId === id) ?? null,
      warnings: warnings.filter(({ userId }) => userId === id).map(({ kind }) => kind),
      // The teacher's own phone has its own readiness card.
      obstacles:
        status === 'draft' && attending && person && !person.isMe
          ? obstaclesOf(person, course)
          : [],
    };
    const concern = CONCERNS.findIndex(applies => applies(entry, running));
    const state = attending ? (running && person ? person.state : 'live') : 'not_attending';
    return {
      entry: { ...entry, needsAttention: concern >= 0 },
      concern: concern >= 0 ? concern : CONCERNS.length,
      rank: STATE_RANK[state],
    };
  };

  return [
    ...people.map(person => entryOf(person.id, person.name, person.attendance, person)),
    ...(safety?.listedPupils ?? []).map(({ id, displayName, attendance }) =>
      entryOf(id, displayName, attendance, null)
    ),
  ]
    .sort((a, b) => a.concern - b.concern || a.rank - b.rank || byName(a.entry, b.entry))
    .map(({ entry }) => entry);
};
