import type { ColumnBuilderCallback, Kysely } from 'kysely';

import { addIndex, mentions, partOf, primaryKey, required } from '../columns';

const fromZero: ColumnBuilderCallback = column => column.notNull().defaultTo(0);

export const createLiveTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('liveSessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('hostId', 'text', partOf('users'))
    .addColumn('slot', 'text', column => column.unique())
    .addColumn('mediaId', 'text', mentions('media'))
    .addColumn('status', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('endReason', 'text')
    .addColumn('replayStartsHidden', 'integer', required)
    .addColumn('contactAt', 'bigint', required)
    .addColumn('hostState', 'text', required)
    .addColumn('muted', 'integer', fromZero)
    .addColumn('clipMs', 'integer', required)
    .addColumn('clipGapMs', 'integer')
    .addColumn('viewerCount', 'integer', fromZero)
    .addColumn('turns', 'text', required)
    .addColumn('segmentCount', 'integer', fromZero)
    .addColumn('durationMs', 'integer', fromZero)
    .addColumn('soundPackets', 'integer', fromZero)
    .addColumn('capturedUntilMs', 'integer', fromZero)
    .addColumn('longestSegmentMs', 'integer', fromZero)
    .addColumn('version', 'integer', fromZero)
    .execute();
  await addIndex(db, 'liveSessions', ['courseId', 'status']);
  await addIndex(db, 'liveSessions', ['hostId']);
  await addIndex(db, 'liveSessions', ['mediaId']);

  await db.schema
    .createTable('liveSegments')
    .addColumn('mediaId', 'text', partOf('media'))
    .addColumn('number', 'integer', required)
    .addColumn('startMs', 'integer', required)
    .addColumn('durationMs', 'integer', required)
    .addPrimaryKeyConstraint('liveSegmentsKey', ['mediaId', 'number'])
    .execute();

  await db.schema
    .createTable('liveViewers')
    .addColumn('sessionId', 'text', partOf('liveSessions'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('seenAt', 'bigint', required)
    .addPrimaryKeyConstraint('liveViewersKey', ['sessionId', 'userId'])
    .execute();

  await db.schema
    .createTable('liveBans')
    .addColumn('courseId', 'text', column => partOf('courses')(column).primaryKey())
    .execute();
};
