import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { call } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { postsApi } from '@outdoor/contract/feed';

import { courseKey } from './useCourses';

/** What stays for reading offline, and is fetched again on each reconnection. */
const PAGES_KEPT = 3;

/** Every query about a course's posts and comments has a key under this one. */
export const feedKey = (courseId: string) => [...courseKey(courseId), 'feed'] as const;

export const postsQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: [...feedKey(id), 'posts'],
    queryFn: ({ pageParam }) =>
      call(postsApi.list, { params: { id }, query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    meta: { persist: true },
  });

export const postQuery = (courseId: string, id: string) =>
  queryOptions({
    queryKey: [...feedKey(courseId), 'post', id],
    queryFn: () => call(postsApi.get, { params: { id } }),
  });

const dropOlderPages = (courseId: string): void => {
  const { queryKey } = postsQuery(courseId);
  const feed = queryClient.getQueryData(queryKey);
  if (!feed || feed.pages.length <= PAGES_KEPT) return;
  queryClient.setQueryData(queryKey, {
    pages: feed.pages.slice(0, PAGES_KEPT),
    pageParams: feed.pageParams.slice(0, PAGES_KEPT),
  });
};

export const usePosts = (courseId: string) => {
  useEffect(() => () => dropOlderPages(courseId), [courseId]);
  return useInfiniteQuery({
    ...postsQuery(courseId),
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
};

/** Starts from the feed's copy, so that a post opens at once, and offline. */
export const usePost = (courseId: string, postId: string) =>
  useQuery({
    ...postQuery(courseId, postId),
    initialData: () =>
      queryClient
        .getQueryData(postsQuery(courseId).queryKey)
        ?.pages.flatMap(page => page.items)
        .find(post => post.id === postId),
    initialDataUpdatedAt: 0,
  });
