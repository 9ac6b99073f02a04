import type { ReactNode } from 'react';

import { NoAccess } from '@/components/common/NoAccess';
import { QueryState } from '@/components/common/QueryState';
import { useCourse } from '@/hooks/useCourses';
import type { Course } from '@outdoor/contract/courses';

interface TeacherOnlyProps {
  courseId: string;
  children: (course: Course) => ReactNode;
}

/** Loads a course for a screen that anyone could reach by its address. */
export const TeacherOnly = ({ courseId, children }: TeacherOnlyProps) => (
  <QueryState query={useCourse(courseId)}>
    {course => (course.myRole === 'teacher' ? children(course) : <NoAccess />)}
  </QueryState>
);
