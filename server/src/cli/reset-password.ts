import { existsSync } from 'node:fs';

import { normaliseLogin } from '@outdoor/contract/fields';

import { databaseFileOf } from './stores';
import { issuePassword } from '../accounts/passwords';
import { findUser, updateUser } from '../accounts/queries';
import { openDatabase } from '../infra/database/open';
import type { Settings } from '../infra/settings';

/** Returns the new password. */
export const resetPassword = async (settings: Settings, login: string): Promise<string> => {
  const file = databaseFileOf(settings);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  const db = await openDatabase(file);
  try {
    const user = await findUser(db, 'login', normaliseLogin(login));
    if (!user) throw new Error(`No account signs in as ${login}.`);
    const { password, passwordHash } = await issuePassword();
    await db.transaction().execute(async trx => {
      await updateUser(trx, user.id, { passwordHash });
      // Expired rather than deleted, so that a running server finds them and closes their sockets.
      await trx
        .updateTable('sessions')
        .set({ expiresAt: 0 })
        .where('userId', '=', user.id)
        .execute();
    });
    return password;
  } finally {
    await db.destroy();
  }
};
