import { courseKey, courseQuery, coursesQuery } from '@/hooks/useCourses';
import { membersQuery } from '@/hooks/useMembers';
import { PARENT_LINKS } from '@/hooks/useParentLinks';
import { queryClient } from '@/services/api/queryClient';
import type { Course } from '@outdoor/contract/courses';
import type { Attendance, Member } from '@outdoor/contract/members';

import { patchQuery } from './patchQuery';

const changeList = (change: (items: Course[], page: number, all: Course[]) => Course[]): void =>
  patchQuery(coursesQuery.queryKey, list => {
    const all = list.pages.flatMap(({ items }) => items);
    const pages = list.pages.map((page, index) => ({
      ...page,
      items: change(page.items, index, all),
    }));
    return { ...list, pages };
  });

export const storeCourse = (course: Course): void => {
  const { queryKey } = courseQuery(course.id);
  queryClient.setQueryData(queryKey, course);
  patchQuery(queryKey, () => course);
  changeList((items, page, all) =>
    page === 0 && !all.some(({ id }) => id === course.id)
      ? [course, ...items]
      : items.map(known => (known.id === course.id ? course : known))
  );
};

/** Lets a course from the list open at once, also offline. It is still fetched afresh. */
export const primeCourse = (course: Course): void =>
  void queryClient.setQueryData(
    courseQuery(course.id).queryKey,
    known => (known ? undefined : course),
    {
      updatedAt: 0,
    }
  );

/** Empties everything cached about the course. A screen that still shows it asks again. */
export const dropCourse = (courseId: string): void => {
  changeList(items => items.filter(({ id }) => id !== courseId));
  void queryClient.resetQueries({ queryKey: courseKey(courseId) });
};

export const storeMember = (member: Member): void =>
  patchQuery(membersQuery(member.courseId).queryKey, members =>
    members.some(({ userId }) => userId === member.userId)
      ? members.map(known => (known.userId === member.userId ? member : known))
      : [...members, member]
  );

export const storeAttendance = (courseId: string, byUserId: Map<string, Attendance>): void =>
  patchQuery(membersQuery(courseId).queryKey, members =>
    members.map(member => ({
      ...member,
      attendance: byUserId.get(member.userId) ?? member.attendance,
    }))
  );

export const dropMember = (courseId: string, userId: string): void =>
  patchQuery(membersQuery(courseId).queryKey, members =>
    members.filter(member => member.userId !== userId)
  );

export const refreshMembers = (courseId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: membersQuery(courseId).queryKey });

/** A link decides which parents are members, and which courses a parent has. */
export const refreshFamilies = (): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      [PARENT_LINKS, 'members', 'courses'].includes(String(queryKey.at(-1))),
  });
