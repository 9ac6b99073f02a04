import type { Compilable, CompiledQuery } from 'kysely';

import { isPostgres } from './postgres';
import type { Db } from './tables';

/**
 * Reads one row, for a path so hot that the statement is compiled only once for each dialect.
 * `build` must use no parameters but its arguments, in their order.
 */
export const lookup = <Keys extends unknown[], Row>(
  build: (db: Db, ...keys: Keys) => Compilable<Row>
): ((db: Db, ...keys: Keys) => Promise<Row | undefined>) => {
  const compiled: Partial<Record<'postgres' | 'sqlite', CompiledQuery<Row>>> = {};
  return async (db, ...parameters) => {
    const dialect = isPostgres(db) ? 'postgres' : 'sqlite';
    const query = (compiled[dialect] ??= build(db, ...parameters).compile());
    return (await db.executeQuery<Row>({ ...query, parameters })).rows[0];
  };
};
