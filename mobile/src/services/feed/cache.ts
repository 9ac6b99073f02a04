import { commentsQuery } from '@/hooks/useComments';
import { filesQuery } from '@/hooks/useFiles';
import { feedKey, postQuery, postsQuery } from '@/hooks/usePosts';
import { queryClient } from '@/services/api/queryClient';
import { patchQuery } from '@/services/courses/patchQuery';
import type { Comment, Post } from '@outdoor/contract/feed';
import type { CourseFile } from '@outdoor/contract/files';

import { including, mapItems, newestFirst, oldestFirst, without } from './pages';

export const refreshFeed = (courseId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: feedKey(courseId) });

export const updatePost = (post: Post): void => {
  const newer = (known: Post): Post =>
    known.id === post.id && known.version <= post.version ? post : known;
  patchQuery(postQuery(post.courseId, post.id).queryKey, newer);
  patchQuery(postsQuery(post.courseId).queryKey, list => mapItems(list, posts => posts.map(newer)));
};

export const addPost = (post: Post): void => {
  patchQuery(postsQuery(post.courseId).queryKey, list => including(list, post, newestFirst));
  updatePost(post);
  // A screen that said "not available" while the post was hidden asks again.
  void queryClient.invalidateQueries({ queryKey: postQuery(post.courseId, post.id).queryKey });
};

export const removePost = (courseId: string, postId: string): void => {
  patchQuery(postsQuery(courseId).queryKey, list => without(list, postId));
  queryClient.removeQueries({ queryKey: commentsQuery(courseId, postId).queryKey });
  const { queryKey } = postQuery(courseId, postId);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  void queryClient.invalidateQueries({ queryKey });
};

export const putComment = (comment: Comment): void =>
  patchQuery(commentsQuery(comment.courseId, comment.postId).queryKey, list =>
    mapItems(including(list, comment, oldestFirst), comments =>
      comments.map(known => (known.id === comment.id ? comment : known))
    )
  );

export const removeComment = (courseId: string, postId: string, commentId: string): void =>
  patchQuery(commentsQuery(courseId, postId).queryKey, list => without(list, commentId));

export const addFile = (file: CourseFile): void =>
  patchQuery(filesQuery(file.courseId).queryKey, files =>
    files.some(({ id }) => id === file.id) ? files : [file, ...files]
  );

export const removeFile = (courseId: string, fileId: string): void =>
  patchQuery(filesQuery(courseId).queryKey, files => files.filter(({ id }) => id !== fileId));
