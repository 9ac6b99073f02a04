import { sql } from 'kysely';

import { isPostgres } from './postgres';
import type { Db } from './tables';

/**
 * Waits for every other transaction, on any node, that holds one of these names, and holds them
 * until this one ends. Take all of a transaction's names in one call, before it reads or writes.
 * SQLite runs one transaction at a time anyway.
 */
export const lock = async (trx: Db, names: string[]): Promise<void> => {
  if (!isPostgres(trx)) return;
  const inOrder = [...new Set(names)].sort();
  await sql`select pg_advisory_xact_lock(hashtextextended(name, 0))
    from unnest(${inOrder}::text[]) as name`.execute(trx);
};

/** A transaction that may read, decide and then write: others of the same name wait their turn. */
export const exclusively = <Result>(
  db: Db,
  name: string,
  work: (trx: Db) => Promise<Result>
): Promise<Result> =>
  db.transaction().execute(async trx => {
    await lock(trx, [name]);
    return work(trx);
  });
