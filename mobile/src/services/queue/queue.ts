import AsyncStorage from '@react-native-async-storage/async-storage';

import { currentUser } from '@/store/sessionStore';
import { newId } from '@/utils/newId';

import { exclusively } from './otherTabs';
import { rightOfWay } from './rightOfWay';
import { createSendQueue } from './sendQueue';
import type { AddOptions, KindDefinition, QueuedItem } from './types';

export const sendQueue = createSendQueue({
  storage: AsyncStorage,
  now: () => Date.now(),
  signedInId: () => currentUser()?.id,
  rightOfWay,
  exclusively,
});

export interface QueueKind<Payload> {
  /** Resolves with the item's id once it is on disk, and rejects if it could not be stored. */
  add: (payload: Payload, options?: Partial<AddOptions>) => Promise<string>;
  /** The signed-in user's items of this kind, oldest first. */
  items: (all?: QueuedItem[]) => QueuedItem<Payload>[];
}

/** Call this at module level, in a file that is loaded when the app starts. */
export const defineQueueKind = <Payload>(kind: KindDefinition<Payload>): QueueKind<Payload> => {
  const add = sendQueue.define(kind);
  return {
    add: async (payload, { id = newId(), key, after } = {}) => {
      await add(payload, { id, key, after });
      return id;
    },
    items: (all = sendQueue.view.getState().items) =>
      all.filter((item): item is QueuedItem<Payload> => item.kind === kind.name),
  };
};
