import type { PostType } from '@outdoor/contract/feed';

/** Counts are not stored. They are read from the likes and comments, and so cannot drift. */
export interface PostRow {
  id: string;
  courseId: string;
  authorId: string;
  type: PostType;
  mediaId: string;
  caption: string;
  lat: number | null;
  lng: number | null;
  placeName: string | null;
  hidden: number;
  streaming: number;
  version: number;
  createdAt: number;
}

export interface CommentRow {
  id: string;
  postId: string;
  authorId: string;
  text: string;
  hidden: number;
  createdAt: number;
}

export interface CourseFileRow {
  id: string;
  courseId: string;
  mediaId: string;
  name: string;
  mime: string;
  createdAt: number;
}

export interface FeedTables {
  posts: PostRow;
  likes: { postId: string; userId: string; createdAt: number };
  comments: CommentRow;
  courseFiles: CourseFileRow;
  places: { id: string; name: string; lat: number; lng: number };
}
