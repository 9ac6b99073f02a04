import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { coursesApi } from '@outdoor/contract/courses';

/** Every query about one course has a key under this one, and goes when access to it goes. */
export const courseKey = (courseId: string) => ['course', courseId] as const;

export const coursesQuery = infiniteQueryOptions({
  queryKey: ['courses'],
  queryFn: ({ pageParam }) => call(coursesApi.list, { query: { cursor: pageParam } }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: page => page.nextCursor,
  meta: { persist: true },
});

export const courseQuery = (id: string) =>
  queryOptions({
    queryKey: [...courseKey(id), 'details'],
    queryFn: () => call(coursesApi.get, { params: { id } }),
    meta: { persist: true },
  });

export const useCourses = () =>
  useInfiniteQuery({ ...coursesQuery, select: ({ pages }) => pages.flatMap(page => page.items) });

export const useCourse = (id: string) => useQuery(courseQuery(id));
