import type { Kysely } from 'kysely';

import { addIndex, partOf, primaryKey, required } from '../columns';

const createPostTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('authorId', 'text', partOf('users'))
    .addColumn('type', 'text', required)
    .addColumn('mediaId', 'text', partOf('media'))
    .addColumn('caption', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('placeName', 'text')
    .addColumn('hidden', 'integer', required)
    .addColumn('streaming', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'posts', ['courseId', 'createdAt', 'id']);
  await addIndex(db, 'posts', ['authorId']);
  await addIndex(db, 'posts', ['mediaId']);
  await db.schema
    .createIndex('posts_with_coordinates')
    .on('posts')
    .columns(['createdAt', 'lat'])
    .where('lat', 'is not', null)
    .execute();

  await db.schema
    .createTable('likes')
    .addColumn('postId', 'text', partOf('posts'))
    .addColumn('userId', 'text', partOf('users'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('likes_one_each', ['postId', 'userId'])
    .execute();
  await addIndex(db, 'likes', ['userId']);

  await db.schema
    .createTable('comments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('postId', 'text', partOf('posts'))
    .addColumn('authorId', 'text', partOf('users'))
    .addColumn('text', 'text', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'comments', ['postId', 'createdAt', 'hidden']);
  await addIndex(db, 'comments', ['authorId', 'postId']);
};

export const createFeedTables = async (db: Kysely<unknown>): Promise<void> => {
  await createPostTables(db);

  await db.schema
    .createTable('courseFiles')
    .addColumn('id', 'text', primaryKey)
    .addColumn('courseId', 'text', partOf('courses'))
    .addColumn('mediaId', 'text', partOf('media'))
    .addColumn('name', 'text', required)
    .addColumn('mime', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'courseFiles', ['courseId']);
  await addIndex(db, 'courseFiles', ['mediaId']);

  await db.schema
    .createTable('places')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addUniqueConstraint('places_once', ['lat', 'lng', 'name'])
    .execute();
};
