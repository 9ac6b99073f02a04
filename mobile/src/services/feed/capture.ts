import { create } from 'zustand';

import { messageOf } from '@/services/api/errors';
import { deleteLocalFile, keepFile, localFileUri } from '@/services/localFiles';
import type { PickedMedia } from '@/services/mediaPicker';
import { dropScratchFile } from '@/services/scratchFiles';
import { serverNow } from '@/store/connectionStore';
import { currentUser } from '@/store/sessionStore';
import { logger } from '@/utils/logger';
import { newId } from '@/utils/newId';
import { LONGEST_VIDEO_MS, VIDEO_TOO_LONG } from '@outdoor/contract/feed';
import { toIso } from '@outdoor/contract/time';

import { placeOfDraft } from './draftPlace';
import {
  changeDraft,
  closeDraft,
  draftKey,
  draftOf,
  type DraftMedia,
  type DraftSlot,
} from './drafts';
import { deleteKeptFiles, outbox, type KeptFile, type OutgoingPost } from './outbox';
import { shrinkPhoto } from './photo';
import type { ShrunkFile } from './shrinking';

/** Its message tells the user what to do. The draft is as it was. */
class CaptureError extends Error {}

export const captureMessageOf = (error: unknown): string =>
  error instanceof CaptureError ? error.message : messageOf(error);

/** How far each draft that is being posted has been compressed, from 0 to 1. */
export const usePreparingStore = create<Record<string, number | undefined>>(() => ({}));

const failWith =
  (message: string) =>
  (cause: unknown): never => {
    logger.warn(message, cause);
    throw new CaptureError(message);
  };

const NO_ROOM = 'This could not be saved on your device. Free some space and try again.';

/** Phones' players and compressors judge a file by its extension. */
const keep = async ({ uri, mime }: ShrunkFile): Promise<KeptFile> => {
  const extension = mime === 'video/quicktime' ? 'mov' : mime.replace(/^.*\/|\W/g, '');
  return { name: await keepFile(uri, extension).catch(failWith(NO_ROOM)), mime };
};

const checkLength = async ({ uri, durationMs }: PickedMedia): Promise<void> => {
  const length =
    durationMs ??
    (await import('./video')
      .then(async ({ inspectVideo }) => (await inspectVideo(uri)).durationMs)
      .catch(failWith('This video could not be read. Choose another.')));
  if (length > LONGEST_VIDEO_MS) throw new CaptureError(VIDEO_TOO_LONG);
};

/** Puts a photo or video into the draft, in place of the one that it had. */
export const attachMedia = async (key: string, picked: PickedMedia): Promise<void> => {
  if (picked.kind === 'video') {
    await checkLength(picked).catch((error: unknown) => {
      dropScratchFile(picked.uri);
      throw error;
    });
  }
  const media = { ...(await keep(picked)), kind: picked.kind, postId: newId() };
  const replaced = draftOf(key).media;
  await changeDraft(key, { media });
  if (replaced) await deleteLocalFile(replaced.name);
};

const shrink = async (
  media: DraftMedia,
  onProgress: (fraction: number) => void
): Promise<Pick<OutgoingPost, 'compressed' | 'poster'>> => {
  const uri = await localFileUri(media.name);
  if (!uri) throw new CaptureError('The file is no longer on this device. Choose it again.');
  if (media.kind === 'photo') {
    // The server reads more formats than a browser does, and makes a photo 720p in any case.
    const photo = await shrinkPhoto(uri, media.mime).catch(() => undefined);
    return { compressed: photo && (await keep(photo)) };
  }
  const { video, poster } = await import('./video')
    .then(({ shrinkVideo }) => shrinkVideo(uri, onProgress))
    .catch(
      failWith(
        'This video could not be prepared. Your draft is kept: try again, or record it with HDR off.'
      )
    );
  return { compressed: video && (await keep(video)), poster: poster && (await keep(poster)) };
};

/** Compresses the draft's media and moves it to the Outbox. It goes on if the screen is left. */
export const submitDraft = async (slot: DraftSlot): Promise<void> => {
  const key = draftKey(slot);
  const { media } = draftOf(key);
  if (!media) throw new CaptureError('Add a photo or a video first.');
  if (usePreparingStore.getState()[key] !== undefined) return;
  const setProgress = (fraction?: number): void => usePreparingStore.setState({ [key]: fraction });
  const submittedAt = toIso(serverNow());
  let unqueued: (KeptFile | undefined)[] = [];
  setProgress(0);
  try {
    const files = await shrink(media, setProgress);
    unqueued = Object.values(files);
    const place = await placeOfDraft(key);
    // The queue sends as whoever is signed in. After a sign-out, the draft waits for its author.
    if (currentUser()?.id !== slot.userId) return;
    const outgoing: OutgoingPost = {
      courseId: slot.courseId,
      taskId: slot.taskId,
      submittedAt,
      details: { type: media.kind, caption: draftOf(key).caption, ...place },
      original: { name: media.name, mime: media.mime },
      ...files,
    };
    await outbox.add(outgoing, { id: media.postId }).catch(failWith(NO_ROOM));
    unqueued = [];
    await closeDraft(key);
  } finally {
    setProgress(undefined);
    await deleteKeptFiles(unqueued);
  }
};
