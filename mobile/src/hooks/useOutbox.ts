import { outbox, type OutgoingPost } from '@/services/feed/outbox';
import type { QueuedItem } from '@/services/queue/types';

import { useQueued } from './useQueued';

/** The signed-in user's posts for this course that the server has not stored yet. */
export const useOutbox = (courseId: string): QueuedItem<OutgoingPost>[] =>
  useQueued(outbox).filter(item => item.payload.courseId === courseId);
