import type { Person, Roster } from './rosters';

// Who sees what within a course. Replies and socket events are both filtered by these rules.

export const peopleIn = (
  roster: Roster,
  test: (person: Person) => boolean = () => true
): Person[] => [...roster.people.values()].filter(test);

export const idsOf = (people: Person[]): string[] => people.map(person => person.userId);

export const isTeacher = (person: Person): boolean => person.role === 'teacher';

export const teacherIds = (roster: Roster): string[] => idsOf(peopleIn(roster, isTeacher));

export const isTracked = (person: Person): boolean =>
  person.role !== 'parent' && person.attendance !== 'not_attending';

export const isTrackedPupil = (person: Person): boolean =>
  person.role === 'pupil' && isTracked(person);

/** Teachers, the person concerned, and that person's confirmed parents. */
export const looksAfter = (viewer: Person, userId: string | null): boolean =>
  isTeacher(viewer) ||
  (userId !== null && (viewer.userId === userId || viewer.childIds.includes(userId)));

export const seesPosition = (viewer: Person, subject: Person): boolean =>
  isTracked(subject) &&
  (looksAfter(viewer, subject.userId) ||
    (viewer.groupId !== null && viewer.groupId === subject.groupId));

/** Families do not see each other: a parent shows only to teachers and their own children. */
export const seesMember = (viewer: Person, subject: Person): boolean =>
  subject.role !== 'parent' ||
  isTeacher(viewer) ||
  viewer.userId === subject.userId ||
  subject.childIds.includes(viewer.userId);

/** After the outing, only a teacher keeps a request's position, and only until it is resolved. */
export const seesHelpPosition = (roster: Roster, viewer: Person, unresolved: boolean): boolean =>
  roster.course.status === 'active' || (isTeacher(viewer) && unresolved);
