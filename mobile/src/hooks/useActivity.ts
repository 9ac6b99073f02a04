import { queryOptions, useQuery } from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { tasksApi } from '@outdoor/contract/activities';

import { courseKey } from './useCourses';

export const activityKey = (courseId: string) => [...courseKey(courseId), 'activity'] as const;

export const tasksQuery = (id: string) =>
  queryOptions({
    queryKey: [...activityKey(id), 'tasks'],
    queryFn: async () => (await call(tasksApi.list, { params: { id } })).items,
    meta: { persist: true },
  });

export const useTasks = (courseId: string) => useQuery(tasksQuery(courseId));

export const useScoreboard = (id: string) =>
  useQuery({
    queryKey: [...activityKey(id), 'scoreboard'],
    queryFn: () => call(tasksApi.scoreboard, { params: { id } }),
    meta: { persist: true },
  });
