import type { ColumnBuilderCallback, Kysely } from 'kysely';

// Times are epoch milliseconds in `bigint` columns and flags are 0 or 1 in `integer` ones,
// which read the same on SQLite and PostgreSQL.

export const required: ColumnBuilderCallback = column => column.notNull();

export const primaryKey: ColumnBuilderCallback = column => column.notNull().primaryKey();

/** The row is deleted with the one that it points to. */
export const partOf =
  (table: string): ColumnBuilderCallback =>
  column =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row outlives the one that it points to, and forgets it. */
export const mentions =
  (table: string): ColumnBuilderCallback =>
  column =>
    column.references(`${table}.id`).onDelete('set null');

export const addIndex = (db: Kysely<unknown>, table: string, columns: string[]): Promise<void> =>
  db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();

/** A flag to store. Undefined stays so, which leaves the column as it is. */
export const flag = (value: boolean | undefined): number | undefined =>
  value === undefined ? undefined : Number(value);
