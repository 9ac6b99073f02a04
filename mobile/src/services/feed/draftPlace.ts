import { call } from '@/services/api/client';
import { currentPosition } from '@/services/location/position';
import { serverNow } from '@/store/connectionStore';
import { placesApi } from '@outdoor/contract/places';
import { MINUTE, toIso } from '@outdoor/contract/time';

import { changeDraft, draftKey, draftOf, type Draft, type DraftSlot } from './drafts';
import type { OutgoingPost } from './outbox';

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

/** What the post says of its place. It waits for a first position that is on its way. */
export const placeOfDraft = async (key: string): Promise<Partial<OutgoingPost['details']>> => {
  if (!draftOf(key).position) await locating.get(key);
  const { position, placeName, placeEdited } = draftOf(key);
  if (!placeEdited) return { ...position };
  // Whoever clears the tag does not want the place known.
  return placeName.trim() ? { ...position, placeName } : { placeName: null };
};
