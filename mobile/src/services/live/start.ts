import { liveKey } from '@/hooks/useLive';
import { queryClient } from '@/services/api/queryClient';
import { onServerEvent } from '@/services/socket/events';
import { liveEvents } from '@outdoor/contract/live';
import { memberEvents } from '@outdoor/contract/members';

import { storeLiveSession, storePupilsMayStream } from './cache';

export const startLiveUpdates = (): void => {
  onServerEvent(liveEvents.status, storeLiveSession);
  onServerEvent(liveEvents.settings, ({ courseId, pupilsMayStream }) =>
    storePupilsMayStream(courseId, pupilsMayStream)
  );
  // A deleted account takes its sessions along, and leaves none to send an event about.
  onServerEvent(
    memberEvents.removed,
    ({ courseId }) => void queryClient.invalidateQueries({ queryKey: liveKey(courseId) })
  );
};
