import { queryOptions, type QueryKey } from '@tanstack/react-query';

import { courseKey } from '@/hooks/useCourses';
import { call } from '@/services/api/client';
import { patchQuery } from '@/services/courses/patchQuery';
import { currentUser } from '@/store/sessionStore';
import type { Course } from '@outdoor/contract/courses';
import {
  trackingApi,
  type Contact,
  type GroupCentre,
  type Position,
  type Positions,
} from '@outdoor/contract/tracking';

const POSITIONS = 'positions';

/** The queries that hold where someone is or was: a course's positions, and its trails. */
export const holdsPositions = ({ queryKey }: { queryKey: QueryKey }): boolean =>
  queryKey[2] === POSITIONS;

/** A phone that is offline at the automatic end must see it by itself. */
export const isOver = (course: Pick<Course, 'status' | 'autoEndAt'>, now: number): boolean =>
  course.status === 'ended' || (course.status === 'active' && now >= Date.parse(course.autoEndAt));

/** Only a teacher needs positions after a restart with no signal, so nobody else's are stored. */
export const positionsQuery = (id: string) =>
  queryOptions({
    queryKey: [...courseKey(id), POSITIONS],
    queryFn: () => call(trackingApi.positions, { params: { id } }),
    // Each change below already keeps the records that it does not touch.
    structuralSharing: false,
    // An event makes the data look fresh, though others may have been missed before it.
    refetchOnMount: 'always',
    // A pupil's phone is sent no fixes while it is in a pocket.
    refetchOnWindowFocus: 'always',
    meta: { persist: currentUser()?.role === 'teacher' },
  });

export const trailQuery = (id: string, userId: string) =>
  queryOptions({
    queryKey: [...courseKey(id), POSITIONS, userId],
    queryFn: async () => (await call(trackingApi.trail, { params: { id, userId } })).items,
    gcTime: 0,
  });

const withNewer = <Item extends { userId: string }>(
  items: Item[],
  arrived: Item,
  timeOf: (item: Item) => string
): Item[] => {
  const index = items.findIndex(({ userId }) => userId === arrived.userId);
  const known = items[index];
  if (!known) return [...items, arrived];
  if (Date.parse(timeOf(known)) > Date.parse(timeOf(arrived))) return items;
  return items.map(item => (item === known ? arrived : item));
};

const change = (courseId: string, edit: (data: Positions) => Partial<Positions>): void =>
  patchQuery(positionsQuery(courseId).queryKey, data => ({ ...data, ...edit(data) }));

const contactsWith = ({ contacts }: Positions, contact: Contact): Contact[] =>
  withNewer(contacts, contact, ({ lastContactAt }) => lastContactAt);

export const noteContact = (contact: Contact): void =>
  change(contact.courseId, data => ({ contacts: contactsWith(data, contact) }));

export const noteFix = (position: Position): void => {
  const { lat, lng, accuracyM, at, ...contact } = position;
  change(position.courseId, data => ({
    items: withNewer(data.items, position, item => item.at),
    contacts: contactsWith(data, contact),
  }));
};

export const noteGroupCentres = (courseId: string, groupCentres: GroupCentre[]): void =>
  change(courseId, () => ({ groupCentres }));

export const forgetPositionOf = (courseId: string, userId: string): void =>
  change(courseId, ({ items }) => ({ items: items.filter(item => item.userId !== userId) }));
