import type { User } from '@outdoor/contract/accounts';
import { toIso } from '@outdoor/contract/time';

import type { UserRow } from '../infra/database/tables/core';

export const DELETED_ACCOUNT_NAME = 'Deleted account';

/** The address of a person's picture, made for one viewer. */
export type AvatarUrlOf = (
  ownerId: string,
  avatarId: string | null,
  viewerId: string
) => string | null;

/** Null for someone who signs in by e-mail. */
export const usernameOf = ({ login }: { login: string }): string | null =>
  login.includes('@') ? null : login;

export const userView = (user: UserRow, avatarUrlOf: AvatarUrlOf): User => ({
  id: user.id,
  role: user.role,
  displayName: user.displayName,
  avatarUrl: avatarUrlOf(user.id, user.avatarId, user.id),
  schoolName: user.schoolName,
  beaconNotify: Boolean(user.beaconNotify),
  pushToken: user.pushToken,
  createdAt: toIso(user.createdAt),
  email: usernameOf(user) ? null : user.login,
  username: usernameOf(user),
  linkCode: user.linkCode,
});
