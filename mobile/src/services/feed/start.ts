import { feedKey } from '@/hooks/usePosts';
import { navigationRef } from '@/navigation/navigationRef';
import { queryClient } from '@/services/api/queryClient';
import { interruptedPurpose } from '@/services/mediaPicker';
import { onServerEvent } from '@/services/socket/events';
import { commentEvents, postEvents } from '@outdoor/contract/feed';
import { fileEvents } from '@outdoor/contract/files';

import {
  addFile,
  addPost,
  putComment,
  removeComment,
  removeFile,
  removePost,
  updatePost,
} from './cache';
import { slotOf } from './drafts';
// These define kinds of the send queue, so that what was left before a restart is sent.
import './files';
import './outbox';
import './reactions';

/** Android may end the app while the camera is open. Capture goes on from there. */
const resumeCapture = async (): Promise<void> => {
  const slot = slotOf((await interruptedPurpose()) ?? '');
  if (!slot) return;
  const { courseId, taskId } = slot;
  navigationRef.navigate('Capture', { courseId, taskId });
};

export const startFeed = (): void => {
  onServerEvent(postEvents.new, addPost);
  onServerEvent(postEvents.update, updatePost);
  onServerEvent(postEvents.removed, ({ courseId, postId }) => removePost(courseId, postId));
  onServerEvent(
    postEvents.reset,
    ({ courseId }) => void queryClient.invalidateQueries({ queryKey: feedKey(courseId) })
  );
  onServerEvent(commentEvents.update, putComment);
  onServerEvent(commentEvents.removed, ({ courseId, postId, commentId }) =>
    removeComment(courseId, postId, commentId)
  );
  onServerEvent(fileEvents.new, addFile);
  onServerEvent(fileEvents.removed, ({ courseId, fileId }) => removeFile(courseId, fileId));
  navigationRef.addListener('ready', () => void resumeCapture());
};
