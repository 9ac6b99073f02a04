import { buffer } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { isPostgres } from '../../src/infra/database/postgres';
import type { Db } from '../../src/infra/database/tables';
import type { Storage } from '../../src/infra/storage';

type Dump = Record<string, Record<string, unknown>[]>;

const knownTables = new WeakMap<Db, string[]>();

const tablesOf = async (db: Db) => {
  const names = knownTables.get(db) ?? (await db.introspection.getTables()).map(({ name }) => name);
  knownTables.set(db, names);
  return names;
};

export const dumpTables = async ({ db }: { db: Db }): Promise<Dump> => {
  const names = await tablesOf(db);
  if (isPostgres(db)) {
    // One statement, since the walk through the routes takes thousands of these.
    const columns = names.map(
      name => sql`(select coalesce(json_agg(line order by line::text), '[]')
        from ${sql.table(name)} as line) as ${sql.id(name)}`
    );
    return (await sql<Dump>`select ${sql.join(columns)}`.execute(db)).rows[0]!;
  }
  const contents = names.map(async name => [
    name,
    (await sql`select * from ${sql.table(name)}`.execute(db)).rows,
  ]);
  return Object.fromEntries(await Promise.all(contents));
};

const refill = (db: Db, tables: Dump) =>
  db.connection().execute(async connection => {
    const [uncheckKeys, checkKeys] = isPostgres(db)
      ? [sql`set session_replication_role = replica`, sql`reset session_replication_role`]
      : [sql`pragma foreign_keys = off`, sql`pragma foreign_keys = on`];
    await uncheckKeys.execute(connection);
    for (const [table, rows] of Object.entries(tables)) {
      await connection.deleteFrom(table as never).execute();
      if (rows.length === 0) continue;
      await connection
        .insertInto(table as never)
        .values(rows as never)
        .execute();
    }
    await checkKeys.execute(connection);
  });

/** Gives a function that puts back every table as it is now, and every file that has gone. */
export const snapshotOf = async ({ db, storage }: { db: Db; storage: Storage }) => {
  const tables = await dumpTables({ db });
  const files = new Map<string, Buffer>();
  for await (const { key } of storage.list()) files.set(key, await buffer(await storage.get(key)));

  return async () => {
    const now = await dumpTables({ db });
    const changed = Object.entries(tables).filter(
      ([name, rows]) => !isDeepStrictEqual(now[name], rows)
    );
    if (changed.length === 0) return;
    await refill(db, Object.fromEntries(changed));

    const gone = new Map(files);
    for await (const { key } of storage.list()) gone.delete(key);
    await Promise.all([...gone].map(([key, bytes]) => storage.put(key, bytes)));
  };
};
