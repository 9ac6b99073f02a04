import { AUTO_END_DELAY_MS, type Course } from '@outdoor/contract/courses';
import type { Point } from '@outdoor/contract/geo';
import { toIso } from '@outdoor/contract/time';

import type { Person, Roster } from '../access/rosters';
import type { CourseRow } from '../infra/database/tables/core';

export const autoEndOf = (course: Pick<CourseRow, 'endAt'>): number =>
  course.endAt + AUTO_END_DELAY_MS;

export const meetingPointOf = ({ meetingLat: lat, meetingLng: lng }: CourseRow): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

/** The part of a grant that shows in a course. */
interface Seen {
  roster: Omit<Roster, 'people'> & { people: Map<string, Pick<Person, 'displayName'>> };
  viewer: Pick<Person, 'role' | 'groupId' | 'childIds'>;
}

export const courseView = ({ roster, viewer }: Seen): Course => {
  const { course } = roster;
  const meetingPoint = meetingPointOf(course);
  return {
    id: course.id,
    ownerId: course.ownerId,
    title: course.title,
    description: course.description,
    date: course.date,
    startAt: toIso(course.startAt),
    endAt: toIso(course.endAt),
    meetingPoint: meetingPoint && { ...meetingPoint, label: course.meetingLabel ?? '' },
    activityType: course.activityType,
    status: course.status,
    joinCode: viewer.role === 'teacher' ? course.joinCode : null,
    createdAt: toIso(course.createdAt),
    groups: roster.groups.map(({ id, courseId, name, color }) => ({ id, courseId, name, color })),
    joiningOpen: Boolean(course.joiningOpen),
    contactPhone: course.contactPhone,
    boundaryRadiusM: course.boundaryRadiusM,
    startedAt: toIso(course.startedAt),
    endedAt: toIso(course.endedAt),
    autoEndAt: toIso(autoEndOf(course)),
    myRole: viewer.role,
    myGroupId: viewer.groupId,
    children: viewer.childIds.map(id => ({
      id,
      displayName: roster.people.get(id)?.displayName ?? '',
    })),
  };
};
