import type { Comment, Post } from '@outdoor/contract/feed';
import { THUMB_FILE } from '@outdoor/contract/media';
import { toIso } from '@outdoor/contract/time';

import type { FeedParts } from './parts';
import type { FullComment, FullPost } from './queries';
import type { Person } from '../access/rosters';
import { isTeacher } from '../access/visibility';

/** What is hidden is there for teachers alone, whoever made it. */
export const sees = (viewer: Person, { hidden }: { hidden: number }): boolean =>
  !hidden || isTeacher(viewer);

const authorOf = (parts: FeedParts, row: FullPost | FullComment, { userId }: Person) => ({
  authorId: row.authorId,
  authorName: row.authorName,
  authorAvatarUrl: parts.avatarUrlOf(row.authorId, row.authorAvatarId, userId),
});

export const presentPost = (
  parts: FeedParts,
  row: FullPost,
  viewer: Person,
  liked: boolean
): Post => ({
  id: row.id,
  courseId: row.courseId,
  ...authorOf(parts, row, viewer),
  type: row.type,
  mediaUrl:
    row.type === 'live'
      ? `/live/${row.id}/index.m3u8?${parts.media.signedQuery(row.mediaId, viewer.userId)}`
      : parts.media.url(row.mediaId, row.fileName, viewer.userId),
  thumbUrl: parts.media.url(row.mediaId, THUMB_FILE, viewer.userId),
  caption: row.caption,
  lat: isTeacher(viewer) ? row.lat : null,
  lng: isTeacher(viewer) ? row.lng : null,
  placeName: row.placeName,
  likeCount: row.likeCount,
  commentCount: row.commentCount,
  likedByMe: liked,
  createdAt: toIso(row.createdAt),
  hidden: !!row.hidden,
  streaming: !!row.streaming,
  version: row.version,
});

export const presentComment = (parts: FeedParts, row: FullComment, viewer: Person): Comment => ({
  id: row.id,
  postId: row.postId,
  courseId: row.courseId,
  ...authorOf(parts, row, viewer),
  text: row.text,
  createdAt: toIso(row.createdAt),
  hidden: !!row.hidden,
});
