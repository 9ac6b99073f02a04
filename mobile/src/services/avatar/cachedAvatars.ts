import { replaceEqualDeep, type DataTag, type QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';
import { patchQuery } from '@/services/courses/patchQuery';

/** How the contract's records name a person and that person's picture. */
const FIELDS = [
  ['userId', 'avatarUrl'],
  ['authorId', 'authorAvatarUrl'],
  ['hostId', 'hostAvatarUrl'],
] as const;

const withAvatar = (value: unknown, userId: string, avatarUrl: string | null): unknown => {
  if (Array.isArray(value)) return value.map(item => withAvatar(item, userId, avatarUrl));
  if (value?.constructor !== Object) return value;
  const record = Object.fromEntries(
    Object.entries(value).map(([name, part]) => [name, withAvatar(part, userId, avatarUrl)])
  );
  for (const [person, picture] of FIELDS) {
    if (record[person] === userId && picture in record) record[picture] = avatarUrl;
  }
  return record;
};

/** Shows a person's new picture in every cached record, so that a class need not refetch for it. */
export const replaceCachedAvatar = (userId: string, avatarUrl: string | null): void => {
  const change = (data: unknown): unknown =>
    replaceEqualDeep(data, withAvatar(data, userId, avatarUrl));
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    // Touching a query that does not show this person would clear its error and its age.
    if (state.fetchStatus === 'fetching' || change(state.data) !== state.data) {
      patchQuery(queryKey as DataTag<QueryKey, unknown, Error>, change);
    }
  }
};
