import { createHash } from 'node:crypto';

import { MINUTE } from '@outdoor/contract/time';

import type { Clock } from './clock';
import { unheldRows } from './database/locks';
import type { Db } from './database/tables';
import { HttpError } from './errors';

const WINDOW_MINUTES = 10;

/** Tries in each window. A whole school shares one address, so that limit is loose. */
const ALLOWANCES = {
  password: { account: 10, address: 1000 },
  code: { account: 10, address: 200 },
  staffCode: { account: 10, address: 50 },
  signUp: { account: 20, address: 3000 },
};
type Kind = keyof typeof ALLOWANCES;

export interface Caller {
  account: string;
  address: string;
}

const SCOPES = ['account', 'address'] as const;

/** Hashed, since what is typed as a login is sometimes a password. */
const keyOf = (kind: Kind, scope: keyof Caller, who: string): string =>
  createHash('sha256').update(`${kind} ${scope} ${who}`).digest('base64url');

/** A new password must work at once, also after many wrong tries at the old one. */
export const forgetWrongPasswords = async (db: Db, login: string): Promise<void> => {
  await db
    .deleteFrom('tries')
    .where('key', '=', keyOf('password', 'account', login))
    .execute();
};

/** Gives false, and writes nothing, when the allowance is used up. */
const takeTry = async (trx: Db, key: string, allowance: number, now: number): Promise<boolean> => {
  await trx.deleteFrom('tries').where('key', '=', key).where('resetAt', '<=', now).execute();
  const taken = await trx
    .insertInto('tries')
    .values({ key, count: 1, resetAt: now + WINDOW_MINUTES * MINUTE })
    .onConflict(known =>
      known
        .column('key')
        .doUpdateSet(eb => ({ count: eb('tries.count', '+', 1) }))
        .where('tries.count', '<', allowance)
    )
    .returning('key')
    .executeTakeFirst();
  return taken !== undefined;
};

/** Tries are counted in the database, so that neither another node nor a restart gives more. */
export class Throttle {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly enabled: boolean
  ) {}

  async count(kind: Kind, caller: Caller): Promise<void> {
    if (!this.enabled) return;
    const now = this.clock.now();
    await this.db.transaction().execute(async trx => {
      for (const scope of SCOPES) {
        const key = keyOf(kind, scope, caller[scope]);
        if (await takeTry(trx, key, ALLOWANCES[kind][scope], now)) continue;
        const message = `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again.`;
        throw new HttpError(429, 'too_many_tries', message);
      }
    });
  }

  /** Only wrong guesses use up tries, but each is counted first so that parallel ones are too. */
  async guess<Found>(kind: Kind, caller: Caller, check: () => Promise<Found>): Promise<Found> {
    await this.count(kind, caller);
    const found = await check();
    if (found && this.enabled) await this.giveBack(kind, caller);
    return found;
  }

  async forgetOld(now: number): Promise<void> {
    const old = this.db.selectFrom('tries').select('key').where('resetAt', '<=', now);
    await this.db.deleteFrom('tries').where('key', 'in', unheldRows(this.db, old)).execute();
  }

  private giveBack(kind: Kind, caller: Caller): Promise<void> {
    return this.db.transaction().execute(async trx => {
      for (const scope of SCOPES) {
        await trx
          .updateTable('tries')
          .set(eb => ({ count: eb('count', '-', 1) }))
          .where('key', '=', keyOf(kind, scope, caller[scope]))
          .where('count', '>', 0)
          .execute();
      }
    });
  }
}
