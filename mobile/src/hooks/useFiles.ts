import { queryOptions, useQuery } from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { filesApi } from '@outdoor/contract/files';

import { courseKey } from './useCourses';

export const filesQuery = (id: string) =>
  queryOptions({
    queryKey: [...courseKey(id), 'files'],
    queryFn: async () => (await call(filesApi.list, { params: { id } })).items,
    meta: { persist: true },
  });

export const useFiles = (courseId: string) => useQuery(filesQuery(courseId));
