import type { Outing } from '@/hooks/usePeople';
import { isPlaced, type Person } from '@/services/safety/people';
import type { MapFocus } from '@/store/mapFocusStore';
import type { Course } from '@outdoor/contract/courses';
import type { Point } from '@outdoor/contract/geo';

import { ringAround } from './shapes';
import type { Frame } from './useCamera';

/** Close enough for people a few steps apart to get a marker each. */
const HUDDLE_ZOOM = 19;

export const EVERYONE: MapFocus = { kind: 'all' };

export const focusedPeople = (focus: MapFocus, people: Person[]): Person[] => {
  switch (focus.kind) {
    case 'all':
      return people;
    case 'group':
      return people.filter(({ group }) => group?.id === focus.groupId);
    case 'people':
      return people.filter(({ id }) => focus.ids.includes(id));
    case 'unplaced':
      return people.filter(person => !isPlaced(person) && person.state !== 'not_attending');
  }
};

export const chosenIdOf = (focus: MapFocus): string | undefined =>
  focus.kind === 'people' && focus.ids.length === 1 ? focus.ids[0] : undefined;

/** The people in focus, or the overview when none of them has a position. */
export const frameOf = (focus: MapFocus, people: Person[], overview: Point[]): Frame => {
  const points = focusedPeople(focus, people)
    .filter(isPlaced)
    .map(({ position }) => position);
  if (focus.kind === 'all' || points.length === 0) return { key: focus, points: overview };
  return { key: focus, points, closestZoom: points.length > 1 ? HUDDLE_ZOOM : undefined };
};

/** Everyone who is on the map. The meeting point may be a coach ride away, so it only stands in. */
export const overviewOf = (course: Course, outing: Outing, requests: Point[]): Point[] => {
  const { meetingPoint, boundaryRadiusM } = course;
  const positions = outing.people.filter(isPlaced).map(({ position }) => position);
  const points = [...positions, ...outing.groupCentres, ...requests];
  if (points.length > 0) return points;
  if (!meetingPoint) return outing.here ? [outing.here] : [];
  return boundaryRadiusM ? ringAround(meetingPoint, boundaryRadiusM, 4) : [meetingPoint];
};
