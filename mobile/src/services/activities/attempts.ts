import { call } from '@/services/api/client';
import type { SentPost } from '@/services/feed/outbox';
import {
  currentPosition,
  improveLocationAccess,
  refreshLocationAccess,
} from '@/services/location/position';
import { defineQueueKind } from '@/services/queue/queue';
import { currentUser } from '@/store/sessionStore';
import { tasksApi, type Attempt } from '@outdoor/contract/activities';
import { toIso } from '@outdoor/contract/time';

import { refreshActivity, storeCompletion } from './cache';

/** An item's key is its task, so a new attempt replaces one that was refused. */
export const attempts = defineQueueKind<{ taskId: string; attempt: Attempt }>({
  name: 'task',
  lane: 'small',
  send: async ({ taskId, attempt }, { id, ownerId, signal }) => {
    const request = { params: { id: taskId }, body: { ...attempt, id, sentAt: toIso(Date.now()) } };
    const completion = await call(tasksApi.complete, request, { ownerId, signal });
    if (currentUser()?.id !== ownerId) return;
    storeCompletion(completion);
    void refreshActivity(completion.courseId);
  },
});

const queueAttempt = (taskId: string, attempt: Attempt): Promise<string> =>
  attempts.add({ taskId, attempt: { madeAt: toIso(Date.now()), ...attempt } }, { key: taskId });

export const answerQuestion = (taskId: string, answer: string): Promise<string> =>
  queueAttempt(taskId, { answer });

/** The position is taken now, since the group may be far away by the time there is signal. */
export const claimPlace = async (taskId: string): Promise<string> => {
  if ((await refreshLocationAccess()).state === 'off') await improveLocationAccess();
  const here = await currentPosition();
  return queueAttempt(taskId, { lat: here?.lat, lng: here?.lng, accuracyM: here?.accuracyM });
};

export const claimPhoto = async ({ post, taskId, ownerId, submittedAt }: SentPost) => {
  if (!taskId) return;
  // Failing keeps the post in its author's Outbox, which tries again when they are back.
  if (currentUser()?.id !== ownerId) throw new Error('The author of the photo has signed out');
  await queueAttempt(taskId, { postId: post.id, madeAt: submittedAt });
};
