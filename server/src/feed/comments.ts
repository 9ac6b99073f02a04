import { randomUUID } from 'node:crypto';

import { FEED_LIMITS, type Comment, type NewComment } from '@outdoor/contract/feed';
import { LIMITS } from '@outdoor/contract/limits';

import { changePost, requirePost } from './access';
import type { FeedEvents } from './events';
import type { FeedParts } from './parts';
import { findComment, selectComments } from './queries';
import { presentComment } from './views';
import { isTeacher } from '../access/visibility';
import type { Actor } from '../infra/actor';
import type { Page } from '../infra/database/paging';
import type { Db } from '../infra/database/tables';
import type { CommentRow } from '../infra/database/tables/feed';
import { conflict, idInUse, noAccess } from '../infra/errors';

/** No two comments of a post share a time, so the thread keeps the order of their arrival. */
const insertComment = async (trx: Db, comment: CommentRow): Promise<void> => {
  const { latest, own } = await trx
    .selectFrom('comments')
    .select(({ fn }) => [
      fn.max<number | null>('createdAt').as('latest'),
      fn.countAll<number>().filterWhere('authorId', '=', comment.authorId).as('own'),
    ])
    .where('postId', '=', comment.postId)
    .executeTakeFirstOrThrow();
  if (own >= FEED_LIMITS.commentsPerUserAndPost) {
    throw conflict('too_many_comments', 'You cannot add more comments to this post.');
  }
  const createdAt = Math.max(comment.createdAt, (latest ?? 0) + 1);
  await trx
    .insertInto('comments')
    .values({ ...comment, createdAt })
    .onConflict(clash => clash.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idInUse);
};

export class Comments {
  constructor(
    private readonly parts: FeedParts,
    private readonly events: FeedEvents
  ) {}

  async list(actor: Actor, postId: string, cursor?: string): Promise<Page<Comment>> {
    const { db } = this.parts;
    const { viewer } = await requirePost(this.parts, actor, postId);
    const rows = await selectComments(db)
      .where('comments.postId', '=', postId)
      .where('comments.createdAt', '>', parseInt(cursor ?? '0', 10))
      .$if(!isTeacher(viewer), query => query.where('comments.hidden', '=', 0))
      .orderBy('comments.createdAt')
      .limit(LIMITS.pageSize + 1)
      .execute();
    const last = rows.length > LIMITS.pageSize ? rows.at(-2) : undefined;
    return {
      items: rows.slice(0, LIMITS.pageSize).map(row => presentComment(this.parts, row, viewer)),
      nextCursor: last && `${last.createdAt}_${last.id}`,
    };
  }

  async create(actor: Actor, postId: string, input: NewComment): Promise<Comment> {
    const { db, clock } = this.parts;
    const grant = await requirePost(this.parts, actor, postId);
    const { id = randomUUID(), text } = input;
    const authorId = actor.userId;
    const { comment, isNew } = await changePost(db, grant, async trx => {
      const first = await findComment(trx, id);
      if (first) return { comment: first, isNew: false };
      await insertComment(trx, { id, postId, authorId, text, hidden: 0, createdAt: clock.now() });
      return { comment: await findComment(trx, id), isNew: true };
    });
    if (comment?.authorId !== authorId || comment.postId !== postId) throw idInUse();
    if (isNew) await this.events.comment(comment);
    return presentComment(this.parts, comment, grant.viewer);
  }

  async setHidden(actor: Actor, id: string, hidden: boolean): Promise<Comment> {
    const { db } = this.parts;
    const known = await findComment(db, id);
    if (!known) throw noAccess();
    const grant = await requirePost(this.parts, actor, known.postId, 'teach');
    const comment = await changePost(db, grant, async trx => {
      await trx
        .updateTable('comments')
        .set('hidden', Number(hidden))
        .where('id', '=', id)
        .execute();
      return findComment(trx, id);
    });
    if (!comment) throw noAccess();
    await this.events.comment(comment);
    return presentComment(this.parts, comment, grant.viewer);
  }
}
