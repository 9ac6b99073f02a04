import type { Kysely } from 'kysely';

import { addIndex, mentions, partOf, primaryKey, required } from '../columns';

const createAccountTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('role', 'text', required)
    .addColumn('login', 'text', column => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('avatarId', 'text')
    .addColumn('schoolName', 'text')
    .addColumn('beaconNotify', 'integer', required)
    .addColumn('pushToken', 'text')
    .addColumn('linkCode', 'text', column => column.unique())
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('refreshTokenHash', 'text', column => column.notNull().unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'sessions', ['userId']);
  await addIndex(db, 'sessions', ['expiresAt']);

  await db.schema
    .createTable('parentLinks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('parentId', 'text', partOf('users'))
    .addColumn('childId', 'text', partOf('users'))
    .addColumn('confirmedBy', 'text', mentions('users'))
    .addColumn('confirmedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('parentLinks_pair', ['parentId', 'childId'])
    .execute();
  await addIndex(db, 'parentLinks', ['childId']);
};

const createCourseTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('courses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', column => column.notNull().references('users.id'))
    .addColumn('title', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('meetingLat', 'double precision')
    .addColumn('meetingLng', 'double precision')
    .addColumn('meetingLabel', 'text')
    .addColumn('activityType', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('joinCode', 'text', column => column.notNull().unique())
    .addColumn('joiningOpen', 'integer', required)
    .addColumn('contactPhone', 'text')
    .addColumn('boundaryRadiusM', 'integer')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('startedAt', 'bigint')
    .addColumn('endedAt', 'bigint')
    .addColumn('warnedEndAt', 'bigint')
    .addColumn('nextWatchAt', 'bigint')
    .addColumn('purgeAt', 'bigint')
    .execute();
  await addIndex(db, 'courses', ['ownerId']);
  await addIndex(db, 'courses', ['status', 'endAt']);
  await addIndex(db, 'courses', ['purgeAt']);

  await db.schema
    .createTable('groups')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('name', 'text', required)
    .addColumn('color', 'text', required)
    .addColumn('position', 'integer', required)
    .execute();
  await addIndex(db, 'groups', ['courseId']);

  await db.schema
    .createTable('memberships')
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('groupId', 'text', mentions('groups'))
    .addColumn('attendance', 'text', required)
    .addColumn('markedAt', 'bigint')
    .addColumn('listedName', 'text')
    .addColumn('joinedAt', 'bigint', required)
    .addPrimaryKeyConstraint('memberships_key', ['courseId', 'userId'])
    .execute();
  await addIndex(db, 'memberships', ['userId']);
  await addIndex(db, 'memberships', ['groupId']);

  await db.schema
    .createTable('removals')
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('userId', 'text', partOf('users'))
    .addPrimaryKeyConstraint('removals_key', ['courseId', 'userId'])
    .execute();
};

const createNoticeTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('notices')
    .addColumn('id', 'text', required)
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('aboutUserId', 'text', column => column.references('users.id').onDelete('cascade'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('priority', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint')
    .addColumn('receivedAt', 'bigint')
    .addColumn('nextTryAt', 'bigint')
    .addPrimaryKeyConstraint('notices_key', ['userId', 'id'])
    .execute();
  await addIndex(db, 'notices', ['subjectId']);
  await addIndex(db, 'notices', ['nextTryAt']);
  await addIndex(db, 'notices', ['expiresAt']);

  await db.schema
    .createTable('noticeReceipts')
    .addColumn('userId', 'text', required)
    .addColumn('noticeId', 'text', required)
    .addColumn('sessionId', 'text', partOf('sessions'))
    .addPrimaryKeyConstraint('noticeReceipts_key', ['userId', 'noticeId', 'sessionId'])
    .addForeignKeyConstraint(
      'noticeReceipts_notice',
      ['userId', 'noticeId'],
      'notices',
      ['userId', 'id'],
      key => key.onDelete('cascade')
    )
    .execute();
};

export const createCoreTables = async (db: Kysely<unknown>): Promise<void> => {
  await createAccountTables(db);
  await createCourseTables(db);
  await createNoticeTables(db);
};
