import { commentEvents, postEvents, type Post } from '@outdoor/contract/feed';

import type { FeedParts } from './parts';
import { readPostAndLikers, type FullComment } from './queries';
import { presentComment, presentPost, sees } from './views';
import type { Person } from '../access/rosters';
import { idsOf } from '../access/visibility';
import { noAccess } from '../infra/errors';

type PostChange = 'listed' | 'counts' | 'visibility';

/** Tells a course of changes, each person as far as they may see at that moment. */
export class FeedEvents {
  constructor(private readonly parts: FeedParts) {}

  /** Returns the post as it now reads to a viewer, for the reply to whoever changed it. */
  async post(id: string, change: PostChange): Promise<(viewer: Person) => Post> {
    const { db, realtime } = this.parts;
    const { post, likerIds } = await readPostAndLikers(db, id);
    const postFor = (viewer: Person): Post => {
      if (!post) throw noAccess();
      return presentPost(this.parts, post, viewer, likerIds.has(viewer.userId));
    };
    if (!post) return postFor;

    const people = await this.peopleOf(post.courseId);
    const joinsList = change !== 'counts' && !post.streaming;
    const event = joinsList ? postEvents.new : postEvents.update;
    realtime.publishEachToScreens(
      event,
      people.filter(person => sees(person, post)),
      postFor
    );
    if (change === 'visibility') {
      const others = idsOf(people.filter(person => !sees(person, post)));
      realtime.publish(postEvents.removed, others, { courseId: post.courseId, postId: id });
    }
    return postFor;
  }

  async postDeleted(courseId: string, postId: string): Promise<void> {
    const userIds = idsOf(await this.peopleOf(courseId));
    this.parts.realtime.publish(postEvents.removed, userIds, { courseId, postId });
  }

  async comment(comment: FullComment): Promise<void> {
    const { realtime } = this.parts;
    const { id: commentId, postId, courseId, postHidden } = comment;
    const readers = (await this.peopleOf(courseId)).filter(person =>
      sees(person, { hidden: postHidden })
    );
    realtime.publishEachToScreens(
      commentEvents.update,
      readers.filter(person => sees(person, comment)),
      viewer => presentComment(this.parts, comment, viewer)
    );
    const others = idsOf(readers.filter(person => !sees(person, comment)));
    realtime.publish(commentEvents.removed, others, { courseId, postId, commentId });
    await this.post(postId, 'counts');
  }

  async reset(courseId: string): Promise<void> {
    const userIds = idsOf(await this.peopleOf(courseId));
    this.parts.realtime.publish(postEvents.reset, userIds, { courseId });
  }

  private async peopleOf(courseId: string): Promise<Person[]> {
    return [...((await this.parts.rosters.get(courseId))?.people.values() ?? [])];
  }
}
