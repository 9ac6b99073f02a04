import type { NotificationContentInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { permission, system } from '../support/system';

export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

interface Request {
  identifier: string;
  content: NotificationContentInput;
  trigger: { channelId: string; seconds?: number };
}

const tapListeners = new Set<(response: object) => void>();

export const setNotificationHandler = () => undefined;

export const getPermissionsAsync = async () =>
  permission(system.notifications === 'granted', system.notifications === 'unasked');

export const requestPermissionsAsync = async () => {
  if (system.notifications === 'unasked') system.notifications = 'granted';
  return getPermissionsAsync();
};

/** A channel keeps its first settings, apart from what the user changes. */
export const setNotificationChannelAsync = async (id: string, settings: object) => {
  if (!system.channels.has(id)) system.channels.set(id, { id, ...settings });
  return { ...system.channels.get(id), ...system.channelChanges };
};

export const scheduleNotificationAsync = async ({ identifier, content, trigger }: Request) => {
  const channel = Platform.OS === 'android' ? system.channels.get(trigger.channelId) : undefined;
  const notification = { identifier, ...content, channel };
  if (trigger.seconds) {
    system.scheduled.set(identifier, { ...notification, seconds: trigger.seconds });
  } else if (system.notifications === 'granted') {
    system.shown.push(notification);
    system.onShow.set(identifier, content.title);
  }
  return identifier;
};

export const cancelScheduledNotificationAsync = async (id: string) =>
  void system.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.scheduled.clear();
export const dismissNotificationAsync = async (id: string) => void system.onShow.delete(id);
export const dismissAllNotificationsAsync = async () => system.onShow.clear();

export const getLastNotificationResponse = () => system.launchTap;
export const clearLastNotificationResponse = () => void (system.launchTap = null);

export const addNotificationResponseReceivedListener = (listener: (response: object) => void) => {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
};

/** The user taps one of `system.shown`, with the app open or not. */
export const tapNotification = (content: object) => {
  const response = { notification: { request: { content } } };
  system.launchTap = response;
  tapListeners.forEach(listener => listener(response));
};
