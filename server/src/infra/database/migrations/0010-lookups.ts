import { sql, type Kysely } from 'kysely';

import { addIndex } from '../columns';

/** Deleting an account looks in each of these, and they grow with the years. */
const REFERENCES = {
  announcements: ['authorId'],
  helpRequests: ['userId', 'ackBy'],
  helpSteps: ['actorId'],
  liveViewers: ['userId'],
  parentLinks: ['confirmedBy'],
  removals: ['userId'],
  rollCallMarks: ['userId'],
  rollCalls: ['takenBy'],
  warnings: ['userId'],
};

/** The scheduler looks for the few rows that still have a value here. */
const FEW_HAVE_ONE = [
  ['helpRequests', 'lat', 'createdAt'],
  ['liveSessions', 'slot', 'slot'],
] as const;

export const addLookupIndexes = async (db: Kysely<unknown>): Promise<void> => {
  for (const [table, columns] of Object.entries(REFERENCES)) {
    for (const column of columns) await addIndex(db, table, [column]);
  }
  // For those who are told that the beacon resources have changed.
  for (const column of ['role', 'beaconNotify']) await addIndex(db, 'users', [column]);
  await addIndex(db, 'media', ['ownerId', 'rule']);
  for (const [table, column, order] of FEW_HAVE_ONE) {
    await db.schema
      .createIndex(`${table}_with_${column}`)
      .on(table)
      .column(order)
      .where(sql.ref(column), 'is not', null)
      .execute();
  }
};
