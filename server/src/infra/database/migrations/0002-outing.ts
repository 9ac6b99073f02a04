import { sql, type Kysely } from 'kysely';

import { addIndex, mentions, partOf, primaryKey, required } from '../columns';

const createHelpTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('helpRequests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('status', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('fixAt', 'bigint')
    .addColumn('pressedAt', 'bigint', required)
    .addColumn('lastPressId', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('waitingSince', 'bigint', required)
    .addColumn('late', 'integer', required)
    .addColumn('alertCount', 'integer', required)
    .addColumn('nextAlertAt', 'bigint')
    .addColumn('reachedAt', 'bigint')
    .addColumn('ackBy', 'text', mentions('users'))
    .addColumn('ackAt', 'bigint')
    .addColumn('resolvedAt', 'bigint')
    .addColumn('note', 'text')
    .addColumn('revision', 'integer', required)
    .execute();
  await addIndex(db, 'helpRequests', ['courseId', 'createdAt']);
  await addIndex(db, 'helpRequests', ['nextAlertAt']);
  await db.schema
    .createIndex('helpRequests_one_unresolved')
    .on('helpRequests')
    .columns(['courseId', 'userId'])
    .unique()
    .where(sql.ref('resolvedAt'), 'is', null)
    .execute();

  await db.schema
    .createTable('helpSteps')
    .addColumn('id', 'text', primaryKey)
    .addColumn('requestId', 'text', partOf('helpRequests'))
    .addColumn('step', 'text', required)
    .addColumn('actorId', 'text', mentions('users'))
    .addColumn('at', 'bigint', required)
    .execute();
  await addIndex(db, 'helpSteps', ['requestId']);
};

const createTrackingTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('positions')
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('lastContactAt', 'bigint', required)
    .addColumn('locationState', 'text', required)
    .addColumn('alertsAllowed', 'integer')
    .addColumn('battery', 'double precision')
    .addColumn('heardEnd', 'integer', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('at', 'bigint')
    .addColumn('deviceAt', 'bigint')
    .addPrimaryKeyConstraint('positions_key', ['courseId', 'userId'])
    .execute();

  await db.schema
    .createTable('fixes')
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('accuracyM', 'double precision', required)
    .addColumn('at', 'bigint', required)
    .addColumn('deviceAt', 'bigint', required)
    // A resent fix is the same row. Both indexes lead with course and time, so a batch of fixes
    // from many phones dirties few pages.
    .addUniqueConstraint('fixes_once', ['courseId', 'deviceAt', 'userId', 'lat', 'lng'])
    .execute();
  await addIndex(db, 'fixes', ['courseId', 'at']);
};

const createSafetyTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('announcements')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('authorId', 'text', mentions('users'))
    .addColumn('text', 'text', required)
    .addColumn('urgent', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'announcements', ['courseId', 'createdAt', 'id']);

  await db.schema
    .createTable('warnings')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('kind', 'text', required)
    .addColumn('raisedAt', 'bigint', required)
    .addColumn('clearedAt', 'bigint')
    .execute();
  await addIndex(db, 'warnings', ['courseId', 'clearedAt']);

  await db.schema
    .createTable('listedPupils')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('displayName', 'text', required)
    .addColumn('markedAt', 'bigint')
    .addColumn('attendance', 'text', required)
    .execute();
  await addIndex(db, 'listedPupils', ['courseId']);

  await db.schema
    .createTable('rollCalls')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('takenBy', 'text', mentions('users'))
    .addColumn('takenAt', 'bigint', required)
    .execute();
  await addIndex(db, 'rollCalls', ['courseId', 'takenAt']);

  await db.schema
    .createTable('rollCallMarks')
    .addColumn('rollCallId', 'text', partOf('rollCalls'))
    .addColumn('userId', 'text', mentions('users'))
    .addColumn('listedName', 'text')
    .addColumn('attendance', 'text', required)
    .execute();
  await addIndex(db, 'rollCallMarks', ['rollCallId']);
};

export const createOutingTables = async (db: Kysely<unknown>): Promise<void> => {
  await createHelpTables(db);
  await createTrackingTables(db);
  await createSafetyTables(db);
};
