import { randomUUID } from 'node:crypto';

import { FEED_LIMITS, type NewPost, type Post } from '@outdoor/contract/feed';
import { isNullIsland, roundCoordinate, type Point } from '@outdoor/contract/geo';
import { mediaIdOf } from '@outdoor/contract/media';

import { changePost, requirePost } from './access';
import type { FeedEvents } from './events';
import type { FeedParts } from './parts';
import { feedLock, findPost, nextPostTime, revisePost, selectPostsFor } from './queries';
import { presentPost, sees } from './views';
import type { Grant } from '../access/access';
import { isTeacher, isTracked } from '../access/visibility';
import type { Actor } from '../infra/actor';
import { exclusively } from '../infra/database/locks';
import { newestFirst, type Page } from '../infra/database/paging';
import type { PostRow } from '../infra/database/tables/feed';
import { idInUse, invalid, noAccess } from '../infra/errors';
import { Hook } from '../infra/hook';
import { placeNameAt } from '../places/names';

export const POST_RULE = 'post';

type Withdrawal = [post: Pick<PostRow, 'id' | 'courseId' | 'type'>, why: 'hidden' | 'deleted'];
type PostIdentity = Pick<PostRow, 'id' | 'courseId' | 'authorId'>;
type PostContent = Pick<PostRow, 'type' | 'caption' | 'lat' | 'lng' | 'placeName'>;

const positionOf = ({ lat, lng }: NewPost): Point | null => {
  if (typeof lat !== 'number' || typeof lng !== 'number') return null;
  return isNullIsland({ lat, lng })
    ? null
    : { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
};

/** At any other time, or for a pupil who stayed away, a position may be that of a child's home. */
const wasOnOuting = ({ roster: { course }, viewer }: Grant, at: number): boolean =>
  isTracked(viewer) && at >= (course.startedAt ?? Infinity) && at <= (course.endedAt ?? Infinity);

/** Posts and their likes. */
export class Feed {
  private readonly withdrawn = new Hook<Withdrawal>();

  constructor(
    private readonly parts: FeedParts,
    private readonly events: FeedEvents
  ) {}

  /** The handler is awaited after the change is stored, and before it is confirmed. */
  onPostWithdrawn(handler: (...withdrawal: Withdrawal) => unknown): void {
    this.withdrawn.add(handler);
  }

  async list(actor: Actor, courseId: string, cursor?: string): Promise<Page<Post>> {
    const { db, access } = this.parts;
    const { viewer } = await access.require(actor, courseId, 'view');
    const posts = selectPostsFor(db, actor.userId)
      .where('posts.courseId', '=', courseId)
      .where('posts.streaming', '=', 0)
      .$if(!isTeacher(viewer), query => query.where('posts.hidden', '=', 0));
    const page = await newestFirst(posts, 'posts', cursor, FEED_LIMITS.postsPerPage);
    return {
      ...page,
      items: page.items.map(row => presentPost(this.parts, row, viewer, !!row.liked)),
    };
  }

  async get(actor: Actor, id: string): Promise<Post> {
    return this.read(await requirePost(this.parts, actor, id), id);
  }

  async mayRead(userId: string, id: string): Promise<boolean> {
    const post = await findPost(this.parts.db, id);
    const grant = post && (await this.parts.access.find({ userId }, post.courseId, 'view'));
    return !!post && !!grant && sees(grant.viewer, post);
  }

  async create(actor: Actor, courseId: string, input: NewPost): Promise<Post> {
    const { db, access, clock } = this.parts;
    const grant = await access.require(actor, courseId, 'takePart');
    const position = positionOf(input);
    const locatedAt = Math.min(clock.now(), Date.parse(input.locatedAt ?? '') || Infinity);
    const kept = position && wasOnOuting(grant, locatedAt) ? position : { lat: null, lng: null };
    const placeName =
      input.placeName === undefined
        ? position && (await placeNameAt(db, grant.roster.course, position))
        : input.placeName || null;

    const id = input.id ?? randomUUID();
    const isNew = await this.store(
      { id, courseId, authorId: actor.userId },
      { type: input.type, caption: input.caption, ...kept, placeName },
      mediaIdOf(input.mediaUrl)
    );
    if (isNew) await this.events.post(id, 'listed');
    return this.read(grant, id);
  }

  async setLiked(actor: Actor, postId: string, liked: boolean): Promise<Post> {
    const grant = await requirePost(this.parts, actor, postId);
    const { userId } = actor;
    await changePost(this.parts.db, grant, async trx => {
      const like = { postId, userId };
      await (liked
        ? trx
            .insertInto('likes')
            .values({ ...like, createdAt: this.parts.clock.now() })
            .onConflict(conflict => conflict.doNothing())
            .execute()
        : trx
            .deleteFrom('likes')
            .where(eb => eb.and(like))
            .execute());
    });
    return (await this.events.post(postId, 'counts'))(grant.viewer);
  }

  async setHidden(actor: Actor, id: string, hidden: boolean): Promise<Post> {
    const { post, viewer } = await requirePost(this.parts, actor, id, 'teach');
    await revisePost(this.parts.db, id).set('hidden', Number(hidden)).execute();
    const postFor = await this.events.post(id, 'visibility');
    if (hidden) await this.withdrawn.run(post, 'hidden');
    return postFor(viewer);
  }

  async remove(actor: Actor, id: string): Promise<void> {
    const { post, viewer } = await requirePost(this.parts, actor, id);
    if (post.authorId !== actor.userId && !isTeacher(viewer)) throw noAccess();
    await this.removePost(id);
  }

  /** The post goes with its media record, and takes its likes and comments along. */
  async removePost(id: string): Promise<void> {
    const post = await findPost(this.parts.db, id);
    if (!post) return;
    await this.parts.media.remove(post.mediaId);
    await this.events.postDeleted(post.courseId, id);
    await this.withdrawn.run(post, 'deleted');
  }

  /** Gives a running stream a post to like and comment on. Safe to repeat. */
  async addStreamPost({ mediaId, ...identity }: PostIdentity & { mediaId: string }): Promise<void> {
    const content = { type: 'live', caption: '', lat: null, lng: null, placeName: null } as const;
    await this.store(identity, content, mediaId);
  }

  /** Lists the replay, as the newest post. It never shows what a teacher has hidden. */
  async finishStreamPost(id: string, { hidden }: { hidden: boolean }): Promise<void> {
    const { db, clock } = this.parts;
    const post = await findPost(db, id);
    if (!post?.streaming) return;
    const finished = await exclusively(db, feedLock(post.courseId), async trx => {
      const createdAt = await nextPostTime(trx, post.courseId, clock.now());
      return revisePost(trx, id)
        .set({ streaming: 0, createdAt, ...(hidden && { hidden: 1 }) })
        .where('streaming', '=', 1)
        .executeTakeFirst();
    });
    if (finished) await this.events.post(id, 'visibility');
  }

  async eraseCoordinatesBefore(time: number): Promise<void> {
    await this.parts.db
      .updateTable('posts')
      .set({ lat: null, lng: null })
      .where('lat', 'is not', null)
      .where('createdAt', '<', time)
      .execute();
  }

  private async read({ viewer }: Grant, id: string): Promise<Post> {
    const row = await selectPostsFor(this.parts.db, viewer.userId)
      .where('posts.id', '=', id)
      .executeTakeFirstOrThrow(noAccess);
    return presentPost(this.parts, row, viewer, !!row.liked);
  }

  /** False when this author has stored this post before. */
  private store(
    { id, courseId, authorId }: PostIdentity,
    content: PostContent,
    uploadId: string | null
  ): Promise<boolean> {
    const { db, media, clock } = this.parts;
    return exclusively(db, feedLock(courseId), async trx => {
      const first = await findPost(trx, id);
      if (first && (first.authorId !== authorId || first.courseId !== courseId)) throw idInUse();
      if (first) return false;

      const attachment = { rule: POST_RULE, courseId, subjectId: id };
      const upload = await media.attach(trx, { ownerId: authorId, id: uploadId }, attachment);
      const isStream = content.type === 'live';
      if (upload.type !== (isStream ? 'stream' : content.type)) {
        throw invalid('type', `That upload is not a ${content.type}.`);
      }
      const createdAt = await nextPostTime(trx, courseId, clock.now());
      const state = { hidden: 0, streaming: Number(isStream), version: 1, createdAt };
      await trx
        .insertInto('posts')
        .values({ id, courseId, authorId, mediaId: upload.id, ...content, ...state })
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(idInUse);
      return true;
    });
  }
}
