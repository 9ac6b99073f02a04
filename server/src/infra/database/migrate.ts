import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';

import { MIGRATIONS } from './migrations';
import type { Db } from './tables';

/** The name of the last migration applied, or undefined for an empty database. Refuses newer data. */
export const formatOf = async (db: Db): Promise<string | undefined> => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(table => table.name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(db);
  if (rows.every(({ name }) => name in MIGRATIONS)) return rows.at(-1)?.name;
  throw new Error(
    'This data was written by a newer version of Outdoor Learning Social. Install that version, or a later one.'
  );
};

export const migrate = async (db: Db, upTo?: string): Promise<void> => {
  await formatOf(db);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
};
