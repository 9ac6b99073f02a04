import { sql, type Kysely } from 'kysely';

import { addIndex, partOf, required } from '../columns';

/** Each index costs a commit one more page for every course in it, so fixes keep only one. */
export const keepOneIndexOfFixes = async (db: Kysely<unknown>): Promise<void> => {
  // SQLite cannot drop a constraint from a table.
  await db.schema.alterTable('fixes').renameTo('fixesBefore').execute();
  await db.schema
    .createTable('fixes')
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('accuracyM', 'double precision', required)
    .addColumn('at', 'bigint', required)
    .addColumn('deviceAt', 'bigint', required)
    .execute();
  await sql`insert into fixes select * from "fixesBefore"`.execute(db);
  await db.schema.dropTable('fixesBefore').execute();
  await addIndex(db, 'fixes', ['courseId', 'at']);
};
