import type { FeedParts } from './parts';
import { findPost, revisePost } from './queries';
import { sees } from './views';
import type { Grant, Permission } from '../access/access';
import type { Db } from '../infra/database/tables';
import type { PostRow } from '../infra/database/tables/feed';
import { noAccess } from '../infra/errors';

/** A post that is hidden from the asker gets the same 403 as one that does not exist. */
export const requirePost = async (
  { db, access }: FeedParts,
  asker: { userId: string },
  id: string,
  permission: Permission = 'view'
): Promise<Grant & { post: PostRow }> => {
  const post = await findPost(db, id);
  const grant = await access.require(asker, post?.courseId, permission);
  if (!post || !sees(grant.viewer, post)) throw noAccess();
  return { ...grant, post };
};

/** Makes a change to a post's likes or comments, unless it has just been hidden or deleted. */
export const changePost = <Result>(
  db: Db,
  { post, viewer }: Grant & { post: PostRow },
  change: (trx: Db) => Promise<Result>
): Promise<Result> =>
  db.transaction().execute(async trx => {
    const current = await revisePost(trx, post.id).executeTakeFirst();
    if (!current || !sees(viewer, current)) throw noAccess();
    return change(trx);
  });
