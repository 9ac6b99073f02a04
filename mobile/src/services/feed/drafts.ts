import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { deleteLocalFile, localFileUri } from '@/services/localFiles';
import { sendQueue } from '@/services/queue/queue';
import { logger } from '@/utils/logger';
import type { Point } from '@outdoor/contract/geo';

import { outbox, type KeptFile } from './outbox';

/** Each user has one draft for a course, and one for each photo task. */
export interface DraftSlot {
  userId: string;
  courseId: string;
  taskId?: string;
}

export interface DraftMedia extends KeptFile {
  /** The id that the post will have. */
  postId: string;
  kind: 'photo' | 'video';
}

export interface Draft {
  media: DraftMedia | null;
  caption: string;
  position: (Point & { locatedAt: string }) | null;
  placeName: string;
  /** Once the user has typed or cleared the place, no position changes it. */
  placeEdited: boolean;
}

const BLANK: Draft = {
  media: null,
  caption: '',
  position: null,
  placeName: '',
  placeEdited: false,
};

const PREFIX = 'draft/';

export const draftKey = ({ userId, courseId, taskId }: DraftSlot): string =>
  `${PREFIX}${userId}/${courseId}/${taskId ?? ''}`;

export const slotOf = (key: string): DraftSlot | null => {
  const [userId, courseId, taskId] = key.slice(PREFIX.length).split('/');
  if (!key.startsWith(PREFIX) || !userId || !courseId) return null;
  return { userId, courseId, taskId: taskId || undefined };
};

/** The drafts that have been opened, by key. */
export const useDraftStore = create<Record<string, Draft | undefined>>(() => ({}));

export const draftOf = (key: string): Draft => useDraftStore.getState()[key] ?? BLANK;

const readDraft = async (key: string): Promise<Draft> => {
  const draft = (JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Draft | null) ?? BLANK;
  const { media } = draft;
  if (!media) return draft;
  // The app may have been ended between queueing the post and erasing its draft.
  await sendQueue.reload();
  if (outbox.items().some(item => item.id === media.postId)) return BLANK;
  return (await localFileUri(media.name)) ? draft : { ...draft, media: null };
};

export const openDraft = async (key: string): Promise<void> => {
  const stored = await readDraft(key).catch((error: unknown) => {
    logger.warn('A draft could not be read', error);
    return BLANK;
  });
  useDraftStore.setState(drafts => ({ [key]: drafts[key] ?? stored }));
};

export const changeDraft = (key: string, changes: Partial<Draft>): Promise<void> => {
  const draft = { ...draftOf(key), ...changes };
  useDraftStore.setState({ [key]: draft });
  return AsyncStorage.setItem(key, JSON.stringify(draft)).catch(error =>
    logger.warn('A draft could not be stored', error)
  );
};

/** Leaves its file, which now belongs to the Outbox. */
export const closeDraft = (key: string): Promise<void> => {
  useDraftStore.setState({ [key]: BLANK });
  return AsyncStorage.removeItem(key);
};

export const discardDraft = async (key: string): Promise<void> => {
  await openDraft(key);
  const { media } = draftOf(key);
  await closeDraft(key);
  if (media) await deleteLocalFile(media.name);
};

export const discardDraftsOf = async (userId: string): Promise<void> => {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (slotOf(key)?.userId === userId) await discardDraft(key);
  }
};
