import { sql } from 'kysely';

import { lookup } from '../infra/database/lookup';
import type { Db } from '../infra/database/tables';

const AUTHOR = ['users.displayName as authorName', 'users.avatarId as authorAvatarId'] as const;

/** Posts with their author, their file and their counts. */
const selectPosts = (db: Db) =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .innerJoin('media', 'media.id', 'posts.mediaId')
    .selectAll('posts')
    .select([...AUTHOR, 'media.fileName'])
    .select(({ selectFrom, fn }) => [
      selectFrom('likes')
        .select(fn.countAll<number>().as('count'))
        .whereRef('likes.postId', '=', 'posts.id')
        .$asScalar()
        .$notNull()
        .as('likeCount'),
      selectFrom('comments')
        .select(fn.countAll<number>().as('count'))
        .whereRef('comments.postId', '=', 'posts.id')
        .where('comments.hidden', '=', 0)
        .$asScalar()
        .$notNull()
        .as('commentCount'),
    ]);

export type FullPost = Awaited<ReturnType<ReturnType<typeof selectPosts>['execute']>>[number];

/** The same, and whether this user likes each. */
export const selectPostsFor = (db: Db, userId: string) =>
  selectPosts(db).select(({ exists, selectFrom }) =>
    exists(
      selectFrom('likes')
        .select('likes.postId')
        .whereRef('likes.postId', '=', 'posts.id')
        .where('likes.userId', '=', userId)
    ).as('liked')
  );

export const findPost = lookup((db, id: string) =>
  db.selectFrom('posts').selectAll().where('id', '=', id)
);

/** A post and who likes it, in one statement and so as of one moment. */
export const readPostAndLikers = async (db: Db, id: string) => {
  const post = await selectPosts(db)
    .select(({ selectFrom, fn }) =>
      selectFrom('likes')
        .select(
          fn.agg<string | null>('string_agg', [sql.ref('likes.userId'), sql.lit(' ')]).as('ids')
        )
        .whereRef('likes.postId', '=', 'posts.id')
        .as('likerIds')
    )
    .where('posts.id', '=', id)
    .executeTakeFirst();
  return { post, likerIds: new Set(post?.likerIds?.split(' ')) };
};

/** Starts a change to a post, its likes or its comments, by giving the post a new version. */
export const revisePost = (db: Db, id: string) =>
  db
    .updateTable('posts')
    .set(eb => ({ version: eb('version', '+', 1) }))
    .where('id', '=', id)
    .returningAll();

/** Puts the posts that join a course's feed in turn, so that no two share a time. */
export const feedLock = (courseId: string): string => `feed ${courseId}`;

/** Later than every post of the course, also within one millisecond or after a clock change. */
export const nextPostTime = async (db: Db, courseId: string, now: number): Promise<number> => {
  const { latest } = await db
    .selectFrom('posts')
    .select(({ fn }) => fn.max<number | null>('createdAt').as('latest'))
    .where('courseId', '=', courseId)
    .executeTakeFirstOrThrow();
  return Math.max(now, (latest ?? 0) + 1);
};

export const selectComments = (db: Db) =>
  db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .selectAll('comments')
    .select([...AUTHOR, 'posts.courseId', 'posts.hidden as postHidden']);

export type FullComment = Awaited<ReturnType<ReturnType<typeof selectComments>['execute']>>[number];

export const findComment = (db: Db, id: string): Promise<FullComment | undefined> =>
  selectComments(db).where('comments.id', '=', id).executeTakeFirst();

/** The courses in which a user has posted, commented or liked. */
export const coursesTouchedBy = (db: Db, userId: string) =>
  db
    .selectFrom('posts')
    .select('courseId')
    .distinct()
    .where(
      'id',
      'in',
      db
        .selectFrom('posts')
        .select('id')
        .where('authorId', '=', userId)
        .unionAll(db.selectFrom('likes').select('postId as id').where('userId', '=', userId))
        .unionAll(db.selectFrom('comments').select('postId as id').where('authorId', '=', userId))
    )
    .execute();
