import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { FILE_LIST } from './files';
import { startStage, type Job } from './job';
import { isPostgres } from '../infra/database/postgres';
import type { Db } from '../infra/database/tables';

type Row = Record<string, unknown>;

/** Positions must be gone a day after the outing. The others hold nothing for longer than minutes. */
const LEFT_OUT = new Set(['fixes', 'positions', 'tries', 'liveParcels', FILE_LIST]);
const PAGE_ROWS = 500;

/** Every table that a backup holds, each after those that it refers to. Read from its own file. */
export const tablesOf = async (records: Db): Promise<string[]> => {
  const met = new Set(LEFT_OUT);
  const inOrder: string[] = [];
  const add = async (name: string): Promise<void> => {
    if (met.has(name)) return;
    met.add(name);
    const keys = sql<{ table: string }>`select "table" from pragma_foreign_key_list(${name})`;
    for (const { table } of (await keys.execute(records)).rows) await add(table);
    inOrder.push(name);
  };
  for (const { name } of await records.introspection.getTables()) await add(name);
  return inOrder;
};

/** Reads one moment of the database. It takes no lock that a writer waits for. */
export const inSnapshot = <Result>(
  db: Db,
  read: (snapshot: Db) => Promise<Result>
): Promise<Result> =>
  db.connection().execute(async snapshot => {
    const mode = isPostgres(db) ? 'isolation level repeatable read read only' : 'deferred';
    await sql`begin ${sql.raw(mode)}`.execute(snapshot);
    return read(snapshot).finally(() => sql`rollback`.execute(snapshot));
  });

async function* postgresPages(snapshot: Db, table: string): AsyncIterable<Row[]> {
  await sql`declare page cursor for select * from ${sql.table(table)}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(PAGE_ROWS)} from page`.execute(snapshot);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close page`.execute(snapshot);
}

async function* sqlitePages(snapshot: Db, table: string): AsyncIterable<Row[]> {
  for (let after = 0; ;) {
    const { rows } = await sql<Row & { _rowid: number }>`
      select rowid as _rowid, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${PAGE_ROWS}`.execute(snapshot);
    const last = rows.at(-1);
    if (!last) break;
    after = last._rowid;
    yield rows.map(({ _rowid, ...row }) => row);
    // SQLite never waits, so nothing else would let Ctrl+C be heard.
    await setImmediate();
  }
}

export const countRecords = async (db: Db, tables: string[]): Promise<number> => {
  let total = 0;
  for (const table of tables) {
    const count = sql<{ rows: number }>`select count(*) as rows from ${sql.table(table)}`;
    total += (await count.execute(db)).rows[0]?.rows ?? 0;
  }
  return total;
};

/** Copies whole tables between two databases of one format, a page at a time. */
export const copyRecords = async (from: Db, to: Db, tables: string[], job: Job): Promise<void> => {
  const advance = await startStage(job, 'records', await countRecords(from, tables));
  const pagesOf = isPostgres(from) ? postgresPages : sqlitePages;
  for (const table of tables) {
    for await (const page of pagesOf(from, table)) {
      await to.withTables<Record<string, Row>>().insertInto(table).values(page).execute();
      await advance(page.length);
    }
  }
};
