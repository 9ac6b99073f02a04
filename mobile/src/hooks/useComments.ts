import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { commentsApi } from '@outdoor/contract/feed';

import { feedKey } from './usePosts';

export const commentsQuery = (courseId: string, id: string) =>
  infiniteQueryOptions({
    queryKey: [...feedKey(courseId), 'comments', id],
    queryFn: ({ pageParam }) =>
      call(commentsApi.list, { params: { id }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    meta: { persist: true },
  });

/** A post's comments, oldest first. */
export const useComments = (courseId: string, postId: string) =>
  useInfiniteQuery({
    ...commentsQuery(courseId, postId),
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
