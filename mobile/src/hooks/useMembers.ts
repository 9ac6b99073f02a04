import { queryOptions, useQuery } from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { membersApi } from '@outdoor/contract/members';

import { courseKey } from './useCourses';

export const membersQuery = (id: string) =>
  queryOptions({
    queryKey: [...courseKey(id), 'members'],
    queryFn: async () => (await call(membersApi.list, { params: { id } })).items,
    meta: { persist: true },
  });

export const useMembers = (courseId: string) => useQuery(membersQuery(courseId));
