import { queryOptions } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';
import { patchQuery } from '@/services/courses/patchQuery';

test('an event is not undone by an older reply that was still on its way', async () => {
  let answer = (_names: string[]) => {};
  const names = queryOptions({
    queryKey: ['names'],
    queryFn: () => new Promise<string[]>(resolve => (answer = resolve)),
    gcTime: Infinity,
  });
  const fetched = queryClient.fetchQuery(names);

  patchQuery(names.queryKey, list => list.filter(name => name !== 'Tom'));
  answer(['Mei', 'Tom']);
  await fetched;

  expect(queryClient.getQueryData(names.queryKey)).toEqual(['Mei']);
});

test('an event does not pass off a list whose refresh failed as up to date', async () => {
  const roll = queryOptions<string[]>({
    queryKey: ['roll'],
    queryFn: () => Promise.reject(new Error('No signal')),
    retry: false,
    gcTime: Infinity,
  });
  queryClient.setQueryDefaults(roll.queryKey, { gcTime: Infinity });
  queryClient.setQueryData(roll.queryKey, ['Mei']);
  await queryClient.prefetchQuery({ ...roll, staleTime: 0 });

  patchQuery(roll.queryKey, list => [...list, 'Tom']);

  expect(queryClient.getQueryState(roll.queryKey)).toMatchObject({
    data: ['Mei', 'Tom'],
    status: 'error',
    isInvalidated: true,
  });
});
