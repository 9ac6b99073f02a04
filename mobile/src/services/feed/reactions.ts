import { call } from '@/services/api/client';
import { isRefusal } from '@/services/api/errors';
import { defineQueueKind } from '@/services/queue/queue';
import { commentsApi, postsApi } from '@outdoor/contract/feed';

import { putComment, updatePost } from './cache';

export interface OutgoingComment {
  courseId: string;
  postId: string;
  text: string;
}

/** An item is the state that the user wants, not a toggle, so sending it twice changes nothing. */
export const queuedLikes = defineQueueKind<{ postId: string; liked: boolean }>({
  name: 'like',
  lane: 'small',
  send: async ({ postId, liked }, { ownerId, signal }) => {
    const route = liked ? postsApi.like : postsApi.unlike;
    try {
      updatePost(await call(route, { params: { id: postId } }, { ownerId, signal }));
    } catch (error) {
      // The post is gone or hidden, and a like holds nothing that is worth keeping.
      if (!isRefusal(error)) throw error;
    }
  },
});

export const queuedComments = defineQueueKind<OutgoingComment>({
  name: 'comment',
  lane: 'small',
  send: async ({ postId, text }, { id, ownerId, signal }) => {
    const request = { params: { id: postId }, body: { id, text } };
    const comment = await call(commentsApi.create, request, { ownerId, signal });
    // A repeat can bring back a comment that a teacher has hidden since.
    if (!comment.hidden) putComment(comment);
  },
});

export const setLiked = (postId: string, liked: boolean): Promise<string> =>
  queuedLikes.add({ postId, liked }, { key: postId });
