import type { Kysely } from 'kysely';

import { addIndex, mentions, partOf, primaryKey, required } from '../columns';

export const createMediaTables = async (db: Kysely<unknown>): Promise<void> => {
  await db.schema
    .createTable('media')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', partOf('users'))
    .addColumn('type', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('width', 'integer')
    .addColumn('height', 'integer')
    .addColumn('durationMs', 'integer')
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('uploadId', 'text')
    .addColumn('rule', 'text')
    .addColumn('courseId', 'text', column => column.references('courses.id').onDelete('cascade'))
    .addColumn('subjectId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('media_upload', ['ownerId', 'uploadId'])
    .execute();
  await addIndex(db, 'media', ['courseId']);
  await addIndex(db, 'media', ['rule', 'createdAt']);

  await db.schema
    .createTable('mediaFolders')
    .addColumn('id', 'text', primaryKey)
    .addColumn('mediaId', 'text', mentions('media'))
    .addColumn('keepUntil', 'bigint', required)
    .execute();
  await addIndex(db, 'mediaFolders', ['mediaId']);
};
