import { sql, type Kysely } from 'kysely';

import { addIndex, partOf, primaryKey, required } from '../columns';

export const createActivitiesTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('tasks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('position', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('instructions', 'text', required)
    .addColumn('points', 'integer', required)
    .addColumn('answer', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('radiusM', 'integer')
    .execute();
  await addIndex(db, 'tasks', ['courseId', 'position']);

  await db.schema
    .createTable('completions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('taskId', 'text', partOf('tasks'))
    .addColumn('groupId', 'text', partOf('groups'))
    // No reference: the completion must still be found once its post has been deleted.
    .addColumn('postId', 'text', column => column.unique())
    .addColumn('rejected', 'integer', required)
    .addColumn('completedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'completions', ['taskId']);
  await addIndex(db, 'completions', ['groupId']);
  await db.schema
    .createIndex('completions_count_once')
    .unique()
    .on('completions')
    .columns(['taskId', 'groupId'])
    .where(sql.ref('rejected'), '=', 0)
    .execute();

  await db.schema
    .createTable('beaconResources')
    .addColumn('id', 'text', primaryKey)
    .addColumn('beaconUuid', 'text', required)
    .addColumn('major', 'integer', required)
    .addColumn('minor', 'integer', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('url', 'text')
    .execute();
};
