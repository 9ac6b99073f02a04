import { z } from 'zod';

import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant, latitude, longitude, optionalText, pageQuery, requiredText } from './fields';
import { MINUTE, SECOND } from './time';

export const FEED_LIMITS = {
  caption: 300,
  comment: 300,
  placeName: 130,
  postsPerPage: 20,
  commentsPerUserAndPost: 200,
  videoMs: 3 * MINUTE,
} as const;

export const VIDEO_TOO_LONG = 'Videos can be up to 3 minutes long. Choose a shorter one.';

/** The error code for a video that is damaged, has no picture, or is in an unknown format. */
export const VIDEO_UNREADABLE = 'video_unreadable';

/** A camera that is told to stop at the limit overshoots it by a moment. */
export const LONGEST_VIDEO_MS = FEED_LIMITS.videoMs + SECOND;

export const postTypeSchema = z.enum(['photo', 'video', 'live']);
export type PostType = z.infer<typeof postTypeSchema>;

const author = { authorId: id, authorName: z.string(), authorAvatarUrl: z.string().nullable() };

export const postSchema = z.object({
  /** A stream's post has the id of its live session. */
  id,
  courseId: id,
  ...author,
  type: postTypeSchema,
  /** For a stream, the playlist of its replay. */
  mediaUrl: z.string(),
  thumbUrl: z.string(),
  caption: z.string(),
  /** Null for everyone but teachers, and for a post made outside the outing. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  placeName: z.string().nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  likedByMe: z.boolean(),
  createdAt: instant,
  hidden: z.boolean(),
  /** A running stream takes likes and comments, and joins the list of posts when it ends. */
  streaming: z.boolean(),
  /** Grows with every change, so that a late reply or event never undoes a newer one. */
  version: z.int(),
});
export type Post = z.infer<typeof postSchema>;

export const newPostSchema = z.object({
  id: id.optional(),
  type: z.enum(['photo', 'video'], 'A post is a photo or a video'),
  /** What `POST /media` returned for your own upload. */
  mediaUrl: z.string('Add a photo or a video').max(2000),
  caption: optionalText('Caption', FEED_LIMITS.caption).default(''),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  /** Left out, it is filled in from the position. Empty or null, the post has no place tag. */
  placeName: optionalText('Place', FEED_LIMITS.placeName).nullish(),
  /** When the position was taken, by the server's clock, for a post that waited to be sent. */
  locatedAt: instant.nullish(),
});
export type NewPost = z.infer<typeof newPostSchema>;

export const commentSchema = z.object({
  id,
  postId: id,
  courseId: id,
  ...author,
  text: z.string(),
  createdAt: instant,
  hidden: z.boolean(),
});
export type Comment = z.infer<typeof commentSchema>;

export const newCommentSchema = z.object({
  id: id.optional(),
  text: requiredText('Comment', FEED_LIMITS.comment),
});
export type NewComment = z.infer<typeof newCommentSchema>;

const visibilitySchema = z.object({ hidden: z.boolean() });

export const postsApi = {
  list: endpoint({
    method: 'GET',
    path: '/courses/:id/posts',
    summary: "List a course's posts, newest first",
    query: pageQuery,
    reply: listOf(postSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/courses/:id/posts',
    summary: 'As a pupil or teacher, post a photo or video that you uploaded',
    body: newPostSchema,
    reply: postSchema,
  }),
  get: endpoint({ method: 'GET', path: '/posts/:id', summary: 'Read a post', reply: postSchema }),
  setHidden: endpoint({
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'As a teacher, hide a post from everyone else, or show it again',
    body: visibilitySchema,
    reply: postSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'As its author or a teacher, delete a post and its media',
  }),
  like: endpoint({
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post. Safe to repeat.',
    reply: postSchema,
  }),
  unlike: endpoint({
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take back your like. Safe to repeat.',
    reply: postSchema,
  }),
};

export const commentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "List a post's comments, oldest first",
    query: pageQuery,
    reply: listOf(commentSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    body: newCommentSchema,
    reply: commentSchema,
  }),
  setHidden: endpoint({
    method: 'PATCH',
    path: '/comments/:id',
    summary: 'As a teacher, hide a comment from everyone else, or show it again',
    body: visibilitySchema,
    reply: commentSchema,
  }),
};

export const postEvents = {
  /** A post joined your list: it was made, its stream ended, or it is no longer hidden. */
  new: serverEvent('post.new', postSchema),
  /** Its counts changed or, for teachers, whether it is hidden. */
  update: serverEvent('post.update', postSchema),
  /** It was deleted, or hidden from you. */
  removed: serverEvent('post.removed', z.object({ courseId: id, postId: id })),
  /** Many posts changed at once, as when an account is deleted: fetch them again. */
  reset: serverEvent('feed.reset', z.object({ courseId: id })),
};

export const commentEvents = {
  /** A comment was written, hidden (teachers only) or shown again. */
  update: serverEvent('comment.update', commentSchema),
  /** It was hidden from you. */
  removed: serverEvent('comment.removed', z.object({ courseId: id, postId: id, commentId: id })),
};
