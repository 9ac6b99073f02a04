import { hashKey, type DataTag, type QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';

type Change<Data> = (data: Data) => Data;

const awaitedReplies = new Set<{ hash: string; changes: unknown[] }>();

/**
 * Applies an event to a cached query, and to any reply for it that is still on its way, since
 * that reply may have been read before the event. A change must be harmless to apply twice.
 */
export const applyLive = <Data>(
  queryKey: DataTag<QueryKey, Data, Error>,
  change: Change<Data>
): void => {
  const hash = hashKey(queryKey);
  for (const awaited of awaitedReplies) if (awaited.hash === hash) awaited.changes.push(change);
  const state = queryClient.getQueryState<Data>(queryKey as QueryKey);
  if (state?.data === undefined) return;
  // One event does not make the rest of the data fresh.
  const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
  queryClient.setQueryData<Data>(queryKey as QueryKey, change(state.data), { updatedAt });
};

/** Fetches a query's data, and replays on it the events that came in the meantime. */
export const fetchLive = async <Data>(
  queryKey: QueryKey,
  request: () => Promise<Data>
): Promise<Data> => {
  const awaited = { hash: hashKey(queryKey), changes: [] as Change<Data>[] };
  awaitedReplies.add(awaited);
  try {
    const reply: Data = await request();
    return awaited.changes.reduce((data, change) => change(data), reply);
  } finally {
    awaitedReplies.delete(awaited);
  }
};
