import { sql, type SelectQueryBuilder } from 'kysely';

import { isPostgres } from './postgres';
import type { Db, Tables } from './tables';

/**
 * Waits for every other transaction, on any node, that holds one of these names, and holds them
 * until this one ends. Take all of a transaction's names in one call, before it reads or writes.
 * SQLite runs one transaction at a time anyway.
 */
export const lock = async (trx: Db, names: string[]): Promise<void> => {
  if (names.length === 0 || !isPostgres(trx)) return;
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

type Selection<From extends keyof Tables, Row> = SelectQueryBuilder<Tables, From, Row>;

/** Until the transaction ends, nobody else changes these rows or adds one that points to them. */
export const heldRows = <From extends keyof Tables, Row>(
  trx: Db,
  rows: Selection<From, Row>
): Selection<From, Row> => (isPostgres(trx) ? rows.forUpdate() : rows);

/** For a sweep over many rows, which then waits for nobody: what is in use is left for next time. */
export const unheldRows = <From extends keyof Tables, Row>(
  db: Db,
  rows: Selection<From, Row>
): Selection<From, Row> => (isPostgres(db) ? rows.forNoKeyUpdate().skipLocked() : rows);
