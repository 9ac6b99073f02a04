import { AUTO_END_DELAY_MS, type Course } from '@outdoor/contract/courses';
import type { Point } from '@outdoor/contract/geo';
import { toIso } from '@outdoor/contract/time';

import type { Grant } from '../access/access';
import { isTeacher } from '../access/visibility';
import type { CourseRow } from '../infra/database/tables/core';

export const autoEndOf = (course: Pick<CourseRow, 'endAt'>): number =>
  course.endAt + AUTO_END_DELAY_MS;

export const meetingPointOf = ({ meetingLat: lat, meetingLng: lng }: CourseRow): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

export const courseView = ({ roster, viewer }: Grant): Course => {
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
    joinCode: isTeacher(viewer) ? course.joinCode : null,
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
