import AsyncStorage from '@react-native-async-storage/async-storage';

import { currentUser } from '@/store/sessionStore';
import { newId } from '@/utils/newId';

import { exclusively } from './otherTabs';
import { rightOfWay } from './rightOfWay';
import { createSendQueue } from './sendQueue';

export const sendQueue = createSendQueue({
  storage: AsyncStorage,
  now: () => Date.now(),
  signedInId: () => currentUser()?.id,
  newId,
  rightOfWay,
  exclusively,
});

export type { QueueKind } from './sendQueue';

/** Call this at module level, in a file that is loaded when the app starts. */
export const defineQueueKind = sendQueue.define;
