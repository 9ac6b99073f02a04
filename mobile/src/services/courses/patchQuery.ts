import type { DataTag, QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';

/**
 * Changes a query's cached data. A fetch under way may have been answered before the change
 * happened, so it is applied to that answer too: `change` must be safe to repeat.
 */
export const patchQuery = <Data>(
  queryKey: DataTag<QueryKey, Data, Error>,
  change: (data: Data) => Data
): void => {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  const apply = (): void => {
    if (query?.state.data === undefined) return;
    const { data, error, isInvalidated, status } = query.state;
    query.setData(change(data), { manual: true });
    // One change does not make up for those that were missed, so a fetch that is owed stays owed.
    if (isInvalidated) query.setState({ error, isInvalidated, status });
  };
  apply();
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
};
