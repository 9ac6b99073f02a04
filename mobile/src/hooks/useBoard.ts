import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { boardOf, type BoardEntry } from '@/services/safety/board';
import { rollCalls, safetyQuery } from '@/services/safety/safety';
import type { Course } from '@outdoor/contract/courses';
import type { Safety } from '@outdoor/contract/safety';

import { useUnresolvedHelp } from './useHelpRequests';
import type { Outing } from './usePeople';
import { useQueued } from './useQueued';

export interface Board {
  entries: BoardEntry[];
  safety: UseQueryResult<Safety>;
}

/** For teachers: the outing's people with their warnings, attendance and help requests. */
export const useBoard = (course: Course, { people, status }: Outing): Board => {
  const safety = useQuery(safetyQuery(course.id));
  const requests = useUnresolvedHelp(course.id);
  const queued = useQueued(rollCalls);

  const entries = useMemo(() => {
    const unsentMarks = queued
      .filter(item => item.payload.courseId === course.id && item.status !== 'refused')
      .flatMap(({ payload }) => payload.marks);
    return boardOf({ course, status, people, safety: safety.data, requests, unsentMarks });
  }, [course, status, people, safety.data, requests, queued]);

  return { entries, safety };
};
