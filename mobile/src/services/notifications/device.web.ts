import { logger } from '@/utils/logger';

import type { AlertAccess, Destination, LocalNotification } from './types';

const withdrawals = new Map<string, () => void>();
const tapHandlers = new Set<(opens: Destination) => void>();

// Safari on an iPhone has no notifications outside an installed web app.
const permission = (): NotificationPermission => globalThis.Notification?.permission ?? 'denied';

/** An open page shows its own banners and plays its own sounds, with or without permission. */
export const readAlertAccess = async (): Promise<AlertAccess> => ({
  shows: true,
  allowed: true,
  canAsk: permission() === 'default',
});

export const askForAlerts = async (): Promise<void> =>
  void (await Notification.requestPermission());

export const withdrawNotification = async (id: string): Promise<void> => {
  withdrawals.get(id)?.();
  withdrawals.delete(id);
};

export const withdrawAllNotifications = async (): Promise<void> =>
  [...withdrawals.keys()].forEach(id => void withdrawNotification(id));

const present = ({ id, title, body, priority, opens }: LocalNotification): void => {
  if (permission() !== 'granted') return;
  try {
    const shown = new Notification(title, {
      tag: id,
      body,
      silent: priority === 'normal',
      requireInteraction: priority === 'high',
    });
    shown.onclick = () => {
      window.focus();
      shown.close();
      if (opens) tapHandlers.forEach(handler => handler(opens));
    };
    withdrawals.set(id, () => shown.close());
  } catch (error) {
    logger.warn('This browser shows notifications only from a service worker', error);
  }
};

export const showNotification = async (
  notification: LocalNotification,
  delayMs?: number
): Promise<void> => {
  await withdrawNotification(notification.id);
  if (!delayMs) return present(notification);
  const timer = setTimeout(() => present(notification), delayMs);
  withdrawals.set(notification.id, () => clearTimeout(timer));
};

export const onNotificationTap = (handler: (opens: Destination) => void): (() => void) => {
  tapHandlers.add(handler);
  return () => void tapHandlers.delete(handler);
};
