import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { peopleOf, type Person } from '@/services/safety/people';
import { isOver, positionsQuery } from '@/services/safety/positions';
import { useConnectionStore } from '@/store/connectionStore';
import type { Course, CourseStatus } from '@outdoor/contract/courses';
import type { Point } from '@outdoor/contract/geo';
import type { Member } from '@outdoor/contract/members';
import { SECOND, toIso } from '@outdoor/contract/time';
import type { GroupCentre, Positions } from '@outdoor/contract/tracking';

import { useDevicePosition } from './useDeviceAccess';
import { useMembers } from './useMembers';
import { useServerNow } from './useServerNow';
import { useUser } from './useUser';

const TICK_MS = 5 * SECOND;

export interface Outing {
  /** Also `ended` past the automatic end, before the server has said so. */
  status: CourseStatus;
  people: Person[];
  groupCentres: GroupCentre[];
  /** Where the viewer is. Parents are never located. */
  here: Point | null;
  now: number;
  members: UseQueryResult<Member[]>;
  positions: UseQueryResult<Positions>;
}

/** The people of a course, moving with each fix and ageing with the server's clock. */
export const usePeople = (course: Course): Outing => {
  const viewerId = useUser().id;
  const now = useServerNow(TICK_MS);
  const status = isOver(course, now) ? 'ended' : course.status;
  const members = useMembers(course.id);
  const positions = useQuery({ ...positionsQuery(course.id), enabled: status !== 'ended' });
  const device = useDevicePosition();
  const clockOffsetMs = useConnectionStore(state => state.clockOffsetMs);
  const data = status === 'ended' ? undefined : positions.data;

  const people = useMemo(() => {
    const position =
      device && status === 'active' ? { ...device, at: toIso(device.at + clockOffsetMs) } : null;
    return peopleOf(course, members.data ?? [], data, { id: viewerId, position }, now);
  }, [course, members.data, data, viewerId, device, clockOffsetMs, status, now]);

  const here =
    course.myRole === 'parent' ? null : (people.find(({ isMe }) => isMe)?.position ?? device);
  return { status, people, groupCentres: data?.groupCentres ?? [], here, now, members, positions };
};
