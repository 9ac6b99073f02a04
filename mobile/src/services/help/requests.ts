import { queryOptions } from '@tanstack/react-query';

import { call } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { storePatched } from '@/services/courses/patchQuery';
import { serverNow } from '@/store/connectionStore';
import { helpApi, isUnresolved, type HelpRequest } from '@outdoor/contract/help';
import { DAY } from '@outdoor/contract/time';

import { retireAlerts } from './alerts';

const KEY = ['help-requests'] as const;

/** A closed request keeps no child's position on this device. */
const NO_POSITION = { lat: null, lng: null, accuracyM: null, fixAt: null };

export const knownRequests = (): HelpRequest[] => queryClient.getQueryData(KEY) ?? [];

/** Replies and events can cross, so the higher revision wins. Closed ones stay a day for that. */
export const mergeRequests = (known: HelpRequest[], arrived: HelpRequest[]): HelpRequest[] => {
  const byId = new Map(known.map(request => [request.id, request]));
  for (const request of arrived) {
    if (request.revision >= (byId.get(request.id)?.revision ?? -Infinity)) {
      byId.set(request.id, isUnresolved(request) ? request : { ...request, ...NO_POSITION });
    }
  }
  return [...byId.values()];
};

/**
 * A full list outranks what we knew when we asked for it, since a restored backup turns revisions
 * back. A request that is missing from it is closed, unless we heard of it after asking.
 */
const withFullList = (list: HelpRequest[], knownWhenAsked: HelpRequest[]): HelpRequest[] => {
  const kept = knownRequests().filter(request => {
    const asked = knownWhenAsked.find(({ id }) => id === request.id);
    if (list.some(({ id }) => id === request.id)) return request.revision !== asked?.revision;
    return request.resolvedAt ? serverNow() - Date.parse(request.resolvedAt) < DAY : !asked;
  });
  return dismissingAnswered(mergeRequests(kept, list));
};

const dismissingAnswered = (next: HelpRequest[]): HelpRequest[] => {
  for (const before of knownRequests().filter(isUnresolved)) {
    const after = next.find(({ id }) => id === before.id);
    retireAlerts(before, after);
  }
  return next;
};

/** The requests that this user may see, in all their courses. */
export const helpRequestsQuery = queryOptions({
  queryKey: KEY,
  queryFn: async () => {
    const knownWhenAsked = knownRequests();
    return withFullList((await call(helpApi.unresolved, {})).items, knownWhenAsked);
  },
  meta: { persist: true },
});

// The background task fills this query before any screen has asked for it.
queryClient.setQueryDefaults(KEY, { meta: helpRequestsQuery.meta });

export const noteRequest = (request: HelpRequest): void =>
  storePatched(KEY, dismissingAnswered(mergeRequests(knownRequests(), [request])));

/** Call this before asking for a course's unresolved requests, and its result with the answer. */
export const expectRequestsOf = (courseId: string): ((list: HelpRequest[]) => void) => {
  const knownWhenAsked = knownRequests().filter(request => request.courseId === courseId);
  return list => storePatched(KEY, withFullList(list, knownWhenAsked));
};

export const refetchRequests = (): void => void queryClient.invalidateQueries({ queryKey: KEY });

export const forgetRequestsOf = (courseId: string): void =>
  storePatched(
    KEY,
    knownRequests().filter(request => request.courseId !== courseId)
  );
