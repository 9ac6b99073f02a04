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
