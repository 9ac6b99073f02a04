import { sql, type InsertQueryBuilder, type InsertResult } from 'kysely';

import { isPostgres } from './postgres';
import type { Db, Tables } from './tables';

export type Insert = {
  [Table in keyof Tables]: InsertQueryBuilder<Tables, Table, InsertResult>;
}[keyof Tables];

export const isKeyTaken = ({ code = '' }: NodeJS.ErrnoException): boolean =>
  /^(23505|SQLITE_CONSTRAINT_(PRIMARYKEY|UNIQUE))$/.test(code);

const asOneStatement = (inserts: Insert[]) => {
  const parts = inserts.map((insert, index) => sql`${sql.id(`part${index}`)} as (${insert})`);
  return sql`with ${sql.join(parts)} select 1`;
};

/**
 * Commits all of these inserts, or none and gives false if a unique key is taken. PostgreSQL gets
 * them as one statement: on a busy node, each round trip waits its turn on the main thread.
 */
export const insertNew = async (db: Db, inserts: Insert[]): Promise<boolean> => {
  const stored = isPostgres(db)
    ? asOneStatement(inserts).execute(db)
    : db.transaction().execute(async trx => {
        for (const insert of inserts) await trx.executeQuery(insert);
      });
  return stored.then(
    () => true,
    (error: Error) => (isKeyTaken(error) ? false : Promise.reject(error))
  );
};
