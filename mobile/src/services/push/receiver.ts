import AsyncStorage from '@react-native-async-storage/async-storage';

import { call } from '@/services/api/client';
import { currentUser } from '@/store/sessionStore';
import { inTurn } from '@/utils/inTurn';
import { logger } from '@/utils/logger';
import { LIMITS } from '@outdoor/contract/limits';
import { noticesApi, type Notice, type PushReceiver } from '@outdoor/contract/notices';

/** Far more than the server keeps unconfirmed for one user. */
const REMEMBERED_IDS = 500;

const handlers = new Set<(notice: Notice) => unknown>();
const turn = inTurn();
let shown: { userId: string; ids: string[] } | undefined;

const shownKey = (userId: string): string => `notices/${userId}`;

const shownIdsOf = async (userId: string): Promise<string[]> => {
  if (shown?.userId !== userId) {
    const stored = await AsyncStorage.getItem(shownKey(userId)).catch(() => null);
    shown = { userId, ids: JSON.parse(stored ?? '[]') as string[] };
  }
  return shown.ids;
};

/** Returns the ids of those that the user has now been shown, this time or before. */
const showOnce = async (notices: Notice[], userId: string): Promise<string[]> => {
  const ids = await shownIdsOf(userId);
  for (const notice of notices) {
    if (ids.includes(notice.id) || currentUser()?.id !== userId) continue;
    try {
      await Promise.all([...handlers].map(handler => handler(notice)));
      ids.unshift(notice.id);
      ids.splice(REMEMBERED_IDS);
      await AsyncStorage.setItem(shownKey(userId), JSON.stringify(ids));
    } catch (error) {
      logger.warn('A notice was not shown or not remembered', error);
    }
  }
  return notices.map(({ id }) => id).filter(id => ids.includes(id));
};

/**
 * Takes notices from the socket, a check-in reply or registration. It never rejects: a notice
 * that could not be shown, or whose receipt was lost, stays unconfirmed and comes again.
 */
export const receiveNotices = async (notices: Notice[], ownerId: string): Promise<void> => {
  if (notices.length === 0) return;
  try {
    const ids = (await turn(() => showOnce(notices, ownerId))).slice(0, LIMITS.pageSize);
    if (ids.length > 0) await call(noticesApi.confirm, { body: { ids } }, { ownerId });
  } catch (error) {
    logger.warn('Notices were not confirmed', error);
  }
};

/** The phone's half of PushService. A handler that rejects leaves its notice unconfirmed. */
export const pushReceiver: PushReceiver = {
  register: async token => {
    const ownerId = currentUser()?.id;
    if (!ownerId) return;
    const { items } = await call(noticesApi.register, { body: { token } }, { ownerId });
    await receiveNotices(items, ownerId);
  },
  onReceive: handler => {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
