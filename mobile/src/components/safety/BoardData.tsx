import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryState } from '@/components/common/QueryState';
import { TeacherOnly } from '@/components/courses/TeacherOnly';
import { useMembers } from '@/hooks/useMembers';
import { safetyQuery } from '@/services/safety/safety';
import type { Course } from '@outdoor/contract/courses';

interface BoardDataProps {
  courseId: string;
  children: (course: Course) => ReactNode;
}

const WholeRoll = ({ courseId, children }: { courseId: string; children: ReactNode }) => {
  const safety = useQuery(safetyQuery(courseId));
  const members = useMembers(courseId);
  return (
    <QueryState query={safety}>
      {() => <QueryState query={members}>{() => children}</QueryState>}
    </QueryState>
  );
};

/** Waits for the whole roll, fresh or stored: a list that left someone out would mislead. */
export const BoardData = ({ courseId, children }: BoardDataProps) => (
  <TeacherOnly courseId={courseId}>
    {course => <WholeRoll courseId={courseId}>{children(course)}</WholeRoll>}
  </TeacherOnly>
);
