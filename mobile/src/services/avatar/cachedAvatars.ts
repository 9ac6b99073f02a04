import { replaceEqualDeep } from '@tanstack/react-query';

import { queryClient } from '@/services/api/queryClient';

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
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const changed = replaceEqualDeep(state.data, withAvatar(state.data, userId, avatarUrl));
    if (changed !== state.data) {
      queryClient.setQueryData(queryKey, changed, { updatedAt: state.dataUpdatedAt });
    }
  }
};
