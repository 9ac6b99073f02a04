import { useQuery } from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { parentsApi } from '@outdoor/contract/parents';

import { courseKey } from './useCourses';

export const PARENT_LINKS = 'parent-links';

export const useMyParentLinks = () =>
  useQuery({
    queryKey: [PARENT_LINKS],
    queryFn: async () => (await call(parentsApi.mine, {})).items,
    meta: { persist: true },
  });

/** For teachers only. */
export const useCourseParentLinks = (id: string) =>
  useQuery({
    queryKey: [...courseKey(id), PARENT_LINKS],
    queryFn: async () => (await call(parentsApi.ofCourse, { params: { id } })).items,
  });
