import { queryOptions, useQuery } from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { beaconsApi } from '@outdoor/contract/beacons';

export const beaconsQuery = queryOptions({
  queryKey: ['beacon-resources'],
  queryFn: async () => (await call(beaconsApi.list, {})).items,
  meta: { persist: true },
});

export const useBeacons = () => useQuery(beaconsQuery);
