import { accountEvents, type User } from '@outdoor/contract/accounts';

import { updateUser } from './queries';
import { userView, type AvatarUrlOf } from './views';
import type { RosterChanges } from '../courses/roster-changes';
import type { Db } from '../infra/database/tables';
import type { UserRow } from '../infra/database/tables/core';
import type { Realtime } from '../infra/realtime';

interface Needs {
  realtime: Realtime;
  rosterChanges: RosterChanges;
  avatarUrlOf: AvatarUrlOf;
}

/** Changes what others know of a user, and shows it at once wherever that user appears. */
export type ChangeProfile = (
  userId: string,
  write: Partial<UserRow> | ((trx: Db) => Promise<UserRow>)
) => Promise<User>;

export const profileChanger =
  ({ realtime, rosterChanges, avatarUrlOf }: Needs): ChangeProfile =>
  async (userId, write) => {
    const row = await rosterChanges.forUsers([userId], trx =>
      typeof write === 'function' ? write(trx) : updateUser(trx, userId, write)
    );
    const user = userView(row, avatarUrlOf);
    realtime.publish(accountEvents.update, [userId], user);
    return user;
  };
