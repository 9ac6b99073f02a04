import { navigationRef } from '@/navigation/navigationRef';
import { helpAlertId } from '@/services/help/alerts';
import { IS_PHONE } from '@/services/location/device';
import { refreshAlertAccess } from '@/services/notifications/alertAccess';
import { showBanner } from '@/services/notifications/banners';
import { showNotification } from '@/services/notifications/device';
import { useMicrophoneStore } from '@/services/notifications/microphone';
import type { Destination, LocalNotification } from '@/services/notifications/types';
import { isForeground } from '@/utils/appState';
import { logger } from '@/utils/logger';
import type { Notice } from '@outdoor/contract/notices';

const destinationOf = ({ kind, courseId, subjectId }: Notice): Destination => {
  switch (kind) {
    case 'help':
    case 'help_reminder':
      return { name: 'HelpPanel', params: { courseId, requestId: subjectId } };
    case 'announcement':
      return { name: 'CourseDetail', params: { courseId, screen: 'Announcements' } };
    case 'member_joined':
      return { name: 'CourseDetail', params: { courseId, screen: 'Members' } };
    case 'warning':
    case 'ending_soon':
      return { name: 'SafetyBoard', params: { courseId } };
    case 'live':
      return { name: 'WatchLive', params: { courseId, sessionId: subjectId } };
  }
};

/** A quiet notice would only cover the tab that shows the same thing. */
const isInView = ({ priority, opens }: LocalNotification): boolean => {
  if (priority !== 'normal' || opens?.name !== 'CourseDetail' || !navigationRef.isReady())
    return false;
  const params = navigationRef.getRootState()?.routes.at(-1)?.params as
    { courseId?: string } | undefined;
  return (
    params?.courseId === opens.params.courseId &&
    navigationRef.getCurrentRoute()?.name === opens.params.screen
  );
};

/** Shows a notice where the user will meet it, and rejects if there is no such place. */
export const presentNotice = async (notice: Notice): Promise<void> => {
  const { kind, title, body, priority } = notice;
  const id =
    kind === 'help' || kind === 'help_reminder' ? helpAlertId(kind, notice.subjectId) : notice.id;
  const notification = { id, title, body, priority, opens: destinationOf(notice) };

  const onScreen = isForeground() || !IS_PHONE;
  // A call for help needs no banner: the alarm takes over the screen.
  if (onScreen && kind !== 'help' && !isInView(notification)) showBanner(notification);

  if (!isForeground()) {
    if (!(await refreshAlertAccess()).shows) throw new Error('Notifications are switched off');
    await showNotification(notification);
  } else if (kind === 'help' && useMicrophoneStore.getState().holds === 0) {
    // Android's alarm channel rings even when the media volume, which the app plays at, is down.
    await showNotification(notification).catch(error => logger.warn('No system alert', error));
  }
};
