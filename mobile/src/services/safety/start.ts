import { courseKey } from '@/hooks/useCourses';
import { queryClient } from '@/services/api/queryClient';
import { onServerEvent } from '@/services/socket/events';
import { useMapFocusStore } from '@/store/mapFocusStore';
import { currentUser, whileSignedIn } from '@/store/sessionStore';
import { announcementEvents } from '@outdoor/contract/announcements';
import { courseEvents } from '@outdoor/contract/courses';
import { memberEvents } from '@outdoor/contract/members';
import { safetyEvents } from '@outdoor/contract/safety';
import { trackingEvents } from '@outdoor/contract/tracking';

import { noteAnnouncement, noteReceipt } from './announcements';
import {
  forgetPositionOf,
  noteContact,
  noteFix,
  noteGroupCentres,
  positionsQuery,
} from './positions';
import { keepPositionsWhileNeeded } from './retention';
import { storeSafety } from './safety';

/** A teacher sees everyone. For the others, who may be seen depends on the groups. */
const reviewWhoIsSeen = (courseId: string): void => {
  if (currentUser()?.role === 'teacher') return;
  void queryClient.invalidateQueries({
    queryKey: positionsQuery(courseId).queryKey,
    refetchType: 'all',
  });
};

/** Keeps positions, the safety board and announcements current from the socket. */
export const startSafetyUpdates = (): void => {
  onServerEvent(trackingEvents.fix, noteFix);
  onServerEvent(trackingEvents.contact, noteContact);
  onServerEvent(trackingEvents.groupCentres, ({ courseId, items }) =>
    noteGroupCentres(courseId, items)
  );
  onServerEvent(safetyEvents.update, storeSafety);
  onServerEvent(announcementEvents.new, noteAnnouncement);
  onServerEvent(announcementEvents.received, ({ courseId, announcementId, userId }) =>
    noteReceipt(courseId, announcementId, userId)
  );

  onServerEvent(memberEvents.update, ({ courseId, userId, attendance }) => {
    if (attendance === 'not_attending') forgetPositionOf(courseId, userId);
    reviewWhoIsSeen(courseId);
  });
  onServerEvent(memberEvents.removed, ({ courseId, userId }) => {
    forgetPositionOf(courseId, userId);
    reviewWhoIsSeen(courseId);
  });
  // The start and the end change positions, warnings and pins all at once.
  onServerEvent(courseEvents.status, ({ courseId }) => {
    void queryClient.invalidateQueries({ queryKey: courseKey(courseId) });
  });

  whileSignedIn(keepPositionsWhileNeeded);
  whileSignedIn(() => useMapFocusStore.setState({}, true));
};
