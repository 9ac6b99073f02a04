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

export const addLookupIndexes = async (db: Kysely<unknown>): Promise<void> => {
  for (const [table, columns] of Object.entries(REFERENCES)) {
    for (const column of columns) await addIndex(db, table, [column]);
  }
  // For those who are told that the beacon resources have changed.
  for (const column of ['role', 'beaconNotify']) await addIndex(db, 'users', [column]);
  await addIndex(db, 'media', ['ownerId', 'rule']);
  await db.schema
    .createIndex('helpRequests_with_coordinates')
    .on('helpRequests')
    .column('createdAt')
    .where(sql.ref('lat'), 'is not', null)
    .execute();
};
