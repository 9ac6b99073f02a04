import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

const ROWS_PER_STATEMENT = 64;

/**
 * A statement that takes any number of rows, and is compiled once for each number: on the hottest
 * path, building SQL costs as much as running it. `build` must use no parameters but the rows'
 * values, row after row.
 */
export const overRows = <Row extends object, Result>(
  columns: (keyof Row)[],
  build: (rows: Row[]) => Compilable<Result>
): ((db: Db, rows: Row[]) => Promise<Result[]>) => {
  const compiled: CompiledQuery<Result>[] = [];
  const blank = Object.fromEntries(columns.map(column => [column, 0])) as Row;

  return async (db, rows) => {
    const results: Result[] = [];
    for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
      const piece = rows.slice(from, from + ROWS_PER_STATEMENT);
      const parameters: unknown[] = [];
      for (const row of piece) for (const column of columns) parameters.push(row[column]);
      const query = (compiled[piece.length] ??= build(piece.map(() => blank)).compile());
      results.push(...(await db.executeQuery<Result>({ ...query, parameters })).rows);
    }
    return results;
  };
};
