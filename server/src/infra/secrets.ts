import { randomBytes } from 'node:crypto';

import type { Db } from './database/tables';

/** A value made on first use and kept in the database, so that every start and node agrees. */
export const keptSecret = async (
  db: Db,
  name: string,
  generate: () => string = () => randomBytes(32).toString('base64url')
): Promise<string> => {
  await db
    .insertInto('secrets')
    .values({ name, value: generate() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const kept = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return kept.value;
};
