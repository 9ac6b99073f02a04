import { noticeEvents, type PushSender } from '@outdoor/contract/notices';

import type { Realtime } from './realtime';

/** The shipped push: through the socket, shown by the app as a local notification. */
export const socketPush = (realtime: Realtime): PushSender => ({
  send: async (userIds, payload, priority) =>
    realtime.publish(noticeEvents.push, userIds, { ...payload, priority }),
});
