import { useMemo } from 'react';
import { useStore } from 'zustand';

import { sendQueue, type QueueKind } from '@/services/queue/queue';
import type { QueuedItem } from '@/services/queue/types';

/** The signed-in user's unsent items of one kind, oldest first. */
export const useQueued = <Payload>(kind: QueueKind<Payload>): QueuedItem<Payload>[] => {
  const all = useStore(sendQueue.view, state => state.items);
  return useMemo(() => kind.items(all), [kind, all]);
};
