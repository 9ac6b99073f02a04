import { create } from 'zustand';

import { call } from '@/services/api/client';
import { deleteLocalFile, keepFile, localFileUri } from '@/services/localFiles';
import { currentPosition } from '@/services/location/position';
import type { PickedMedia } from '@/services/mediaPicker';
import { dropScratchFile } from '@/services/scratchFiles';
import { serverNow } from '@/store/connectionStore';
import { currentUser } from '@/store/sessionStore';
import { logger } from '@/utils/logger';
import { newId } from '@/utils/newId';
import { LONGEST_VIDEO_MS, VIDEO_TOO_LONG } from '@outdoor/contract/feed';
import { placesApi } from '@outdoor/contract/places';
import { MINUTE, toIso } from '@outdoor/contract/time';

import {
  changeDraft,
  closeDraft,
  draftKey,
  draftOf,
  type Draft,
  type DraftMedia,
  type DraftSlot,
} from './drafts';
import { deleteKeptFiles, outbox, type KeptFile, type OutgoingPost } from './outbox';
import { shrinkPhoto } from './photo';
import type { ShrunkFile } from './shrinking';

/** Its message tells the user what to do. The draft is as it was. */
export class CaptureError extends Error {}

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

/** With no new fix, an older position than this would tag the post with the wrong place. */
const POSITION_LIFETIME_MS = 10 * MINUTE;

const locating = new Map<string, Promise<void>>();

const suggestPlace = async (slot: DraftSlot, position: Draft['position']): Promise<void> => {
  const key = draftKey(slot);
  if (!position) return;
  const body = { lat: position.lat, lng: position.lng };
  // Offline this gives nothing, and the server names the place when the post arrives.
  const reply = await call(placesApi.name, { params: { id: slot.courseId }, body }).catch(
    () => null
  );
  const draft = draftOf(key);
  if (draft.position !== position || draft.placeEdited) return;
  await changeDraft(key, { placeName: reply?.placeName ?? '' });
};

/** Gives the draft this device's position, where that is allowed, and the name of the place. */
export const locateDraft = async (slot: DraftSlot): Promise<void> => {
  const key = draftKey(slot);
  const located = currentPosition().then(async fix => {
    const now = serverNow();
    const { position, placeEdited, placeName } = draftOf(key);
    if (fix) {
      await changeDraft(key, { position: { lat: fix.lat, lng: fix.lng, locatedAt: toIso(now) } });
    } else if (position && now - Date.parse(position.locatedAt) > POSITION_LIFETIME_MS) {
      await changeDraft(key, { position: null, placeName: placeEdited ? placeName : '' });
    }
  });
  locating.set(key, located);
  await located;
  await suggestPlace(slot, draftOf(key).position);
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

const placeOf = ({ position, placeName, placeEdited }: Draft): Partial<OutgoingPost['details']> => {
  if (!placeEdited) return { ...position };
  // Whoever clears the tag does not want the place known.
  return placeName.trim() ? { ...position, placeName } : { placeName: null };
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
    if (!draftOf(key).position) await locating.get(key);
    // The queue sends as whoever is signed in. After a sign-out, the draft waits for its author.
    if (currentUser()?.id !== slot.userId) return;
    const draft = draftOf(key);
    const outgoing: OutgoingPost = {
      courseId: slot.courseId,
      taskId: slot.taskId,
      submittedAt,
      details: { type: media.kind, caption: draft.caption, ...placeOf(draft) },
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
