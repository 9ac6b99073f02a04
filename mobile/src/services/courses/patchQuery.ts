import type { DataTag, QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';

/** One change does not make up for those that were missed, so a fetch that is owed stays owed. */
export const storePatched = (queryKey: QueryKey, data: unknown): void => {
  const before = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, data);
  if (!before?.isInvalidated) return;
  const { error, isInvalidated, status } = before;
  queryClient
    .getQueryCache()
    .find({ queryKey })
    ?.setState({ error, isInvalidated, ...(error && { status }) });
};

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
    const data = queryClient.getQueryData<Data>(queryKey);
    if (data !== undefined) storePatched(queryKey, change(data));
  };
  apply();
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
};
