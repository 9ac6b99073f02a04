import { queryOptions, useQuery } from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { liveApi } from '@outdoor/contract/live';

import { courseKey } from './useCourses';

export const liveKey = (courseId: string) => [...courseKey(courseId), 'live'] as const;

/** Not kept for offline use: a stream remembered as live would be a lie. */
export const streamsQuery = (id: string) =>
  queryOptions({
    queryKey: [...liveKey(id), 'streams'],
    queryFn: () => call(liveApi.list, { params: { id } }),
  });

export const liveSessionQuery = (courseId: string, id: string) =>
  queryOptions({
    queryKey: [...liveKey(courseId), 'session', id],
    queryFn: () => call(liveApi.get, { params: { id } }),
  });

export const useStreams = (courseId: string) => useQuery(streamsQuery(courseId));

export const useLiveSession = (courseId: string, id: string) =>
  useQuery(liveSessionQuery(courseId, id));
