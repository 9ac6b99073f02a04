import type { Kysely } from 'kysely';

import { partOf, primaryKey, required } from '../columns';

export const addLiveAcrossNodes = async (db: Kysely<unknown>): Promise<void> => {
  for (const table of ['liveSessions', 'liveSegments']) {
    await db.schema
      .alterTable(table)
      .addColumn('take', 'integer', column => column.notNull().defaultTo(0))
      .execute();
  }
  await db.schema
    .createTable('liveParcels')
    .addColumn('id', 'text', primaryKey)
    .addColumn('sessionId', 'text', partOf('liveSessions'))
    .addColumn('bytes', 'bytea', required)
    .execute();
};
