import type { Kysely } from 'kysely';

import { primaryKey, required } from '../columns';

export const createTriesTable = (db: Kysely<unknown>): Promise<void> =>
  db.schema
    .createTable('tries')
    .addColumn('key', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resetAt', 'bigint', required)
    .execute();
