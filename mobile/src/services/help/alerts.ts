import { dismissBanner } from '@/services/notifications/banners';
import { showNotification, withdrawNotification } from '@/services/notifications/device';
import { currentUser } from '@/store/sessionStore';
import { isForeground } from '@/utils/appState';
import { logger } from '@/utils/logger';
import type { HelpRequest } from '@outdoor/contract/help';

/** A request has one alarm and one reminder on show, each replacing the last. */
export const helpAlertId = (kind: 'help' | 'help_reminder', requestId: string): string =>
  `${kind}:${requestId}`;

const warn = (error: unknown): void => logger.warn('The alert was not brought up to date', error);

/** Takes back what is no longer true. `after` is undefined for a request that left the list. */
export const retireAlerts = (before: HelpRequest, after: HelpRequest | undefined): void => {
  const { id, courseId, displayName, status, userId } = before;
  if (after?.status === status) return;
  const alertId = helpAlertId(status === 'open' ? 'help' : 'help_reminder', id);
  dismissBanner(alertId);
  withdrawNotification(alertId).catch(warn);
  // A new press reopens an answered call, and the note below is then false.
  if (after?.status === 'open') withdrawNotification(id).catch(warn);

  // A teacher who heard the alarm in a pocket must not find an empty lock screen.
  const user = currentUser();
  if (status !== 'open' || isForeground() || user?.role !== 'teacher' || user.id === userId) return;
  showNotification({
    id,
    title: `${displayName} called for help`,
    body: 'The call has been answered or cancelled. Tap to see it.',
    priority: 'normal',
    opens: { name: 'HelpPanel', params: { courseId, requestId: id } },
  }).catch(warn);
};
