import { AppState } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { queryClient } from '@/services/api/queryClient';
import { interruptedPurpose } from '@/services/mediaPicker';
import { onServerEvent } from '@/services/socket/events';
import { currentUser } from '@/store/sessionStore';
import { commentEvents, postEvents } from '@outdoor/contract/feed';
import { fileEvents } from '@outdoor/contract/files';

import {
  addFile,
  addPost,
  putComment,
  refreshFeed,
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
  onServerEvent(postEvents.reset, ({ courseId }) => void refreshFeed(courseId));
  onServerEvent(commentEvents.update, putComment);
  onServerEvent(commentEvents.removed, ({ courseId, postId, commentId }) =>
    removeComment(courseId, postId, commentId)
  );
  onServerEvent(fileEvents.new, addFile);
  onServerEvent(fileEvents.removed, ({ courseId, fileId }) => removeFile(courseId, fileId));
  // A pupil's phone is sent no posts, likes or comments while it is in a pocket.
  AppState.addEventListener('change', state => {
    if (state !== 'active' || currentUser()?.role !== 'pupil') return;
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[2] === 'feed' });
  });
  navigationRef.addListener('ready', () => void resumeCapture());
};
