import type { ProfileChange, User } from '@outdoor/contract/accounts';

import type { Core } from '../core';
import { hashPassword, passwordMatches } from './passwords';
import { findUser, ownedCourseTitles, updateUser } from './queries';
import { userView } from './views';
import type { Actor } from '../infra/actor';
import { flag } from '../infra/database/columns';
import type { Db } from '../infra/database/tables';
import type { UserRow } from '../infra/database/tables/core';
import { conflict, invalid, unauthorized } from '../infra/errors';

const notCurrent = (): Error => invalid('currentPassword', 'This is not your current password.');

const requireNoCourses = async (db: Db, userId: string): Promise<void> => {
  const [title, ...others] = await ownedCourseTitles(db, userId);
  if (title === undefined) return;
  const more = others.length > 0 ? ` and ${others.length} more` : '';
  throw conflict('owns_courses', `First hand over or delete your courses: "${title}"${more}.`);
};

/** What a signed-in user does with their own account. */
export class AccountService {
  constructor(private readonly core: Core) {}

  async read(actor: Actor): Promise<User> {
    return userView(await this.load(actor), this.core.avatarUrlOf);
  }

  update(actor: Actor, change: ProfileChange): Promise<User> {
    return this.core.changeProfile(actor.userId, async trx => {
      const user = await this.load(actor, trx);
      return updateUser(trx, user.id, {
        displayName: change.displayName ?? user.displayName,
        schoolName: change.schoolName === '' ? null : change.schoolName,
        beaconNotify: flag(change.beaconNotify),
      });
    });
  }

  async changePassword(
    actor: Actor,
    current: string,
    next: string,
    address: string
  ): Promise<void> {
    const { db, sessions, throttle } = this.core;
    const user = await this.load(actor);
    const caller = { account: user.login, address };
    const matches = (): Promise<boolean> => passwordMatches(user.passwordHash, current);
    if (!(await throttle.guess('password', caller, matches))) throw notCurrent();
    // A reset may have come meanwhile, and whoever knew the old password must not undo it.
    await db
      .updateTable('users')
      .set({ passwordHash: await hashPassword(next) })
      .where(eb => eb.and({ id: user.id, passwordHash: user.passwordHash }))
      .returning('id')
      .executeTakeFirstOrThrow(notCurrent);
    await sessions.endAllOf(user.id, actor.sessionId);
  }

  /** Foreign keys erase or anonymise what the user left; `deletingUser` covers what they cannot. */
  async delete({ userId }: Actor): Promise<void> {
    const { db, hooks, rosterChanges, sessions } = this.core;
    await requireNoCourses(db, userId);
    await sessions.endAllOf(userId);
    await rosterChanges.forUsers([userId], async trx => {
      await requireNoCourses(trx, userId);
      await hooks.deletingUser.run(trx, userId);
      await trx.deleteFrom('users').where('id', '=', userId).execute();
    });
    await hooks.deleted.run();
  }

  private async load(actor: Actor, db = this.core.db): Promise<UserRow> {
    const user = await findUser(db, 'id', actor.userId);
    if (!user) throw unauthorized();
    return user;
  }
}
