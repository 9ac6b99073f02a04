import { setTimeout } from 'node:timers/promises';

import { normaliseLogin } from '@outdoor/contract/fields';
import { SECOND } from '@outdoor/contract/time';

import { withSchool } from './stores';
import { issuePassword } from '../accounts/passwords';
import { findUser, updateUser } from '../accounts/queries';
import type { Db } from '../infra/database/tables';
import type { Settings } from '../infra/settings';
import { forgetWrongPasswords } from '../infra/throttle';

/** A running server looks for expired sessions every second. */
const SIGN_OUT_MS = 3 * SECOND;
const POLL_MS = 100;

const waitForSignOut = async (db: Db, userId: string): Promise<void> => {
  const expired = db
    .selectFrom('sessions')
    .select('id')
    .where(eb => eb.and({ userId, expiresAt: 0 }));
  for (let waitedMs = 0; waitedMs < SIGN_OUT_MS; waitedMs += POLL_MS) {
    if (!(await expired.executeTakeFirst())) return;
    await setTimeout(POLL_MS);
  }
};

const replacePassword = async (db: Db, login: string): Promise<string> => {
  const user = await findUser(db, 'login', normaliseLogin(login));
  if (!user) throw new Error(`No account signs in as ${login}.`);
  const { password, passwordHash } = await issuePassword();
  await db.transaction().execute(async trx => {
    await updateUser(trx, user.id, { passwordHash });
    await forgetWrongPasswords(trx, user.login);
    // Expired rather than deleted, so that a running server finds them and closes their sockets.
    await trx.updateTable('sessions').set({ expiresAt: 0 }).where('userId', '=', user.id).execute();
  });
  await waitForSignOut(db, user.id);
  return password;
};

/** Returns the new password. */
export const resetPassword = (settings: Settings, login: string): Promise<string> =>
  withSchool(settings, ({ db }) => replacePassword(db, login));
