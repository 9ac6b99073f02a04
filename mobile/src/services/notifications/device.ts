import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Priority } from '@outdoor/contract/notices';
import { SECOND } from '@outdoor/contract/time';

import type { AlertAccess, Destination, LocalNotification } from './types';

const { AndroidAudioUsage, AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

/** app.config.ts bundles this file with the native app. */
const ALARM_SOUND = 'help_alarm.wav';

// Android fixes a channel's behaviour when it is created: to change one, give it a new id.
const CHANNELS: Record<Priority, { id: string; settings: Notifications.NotificationChannelInput }> =
  {
    high: {
      id: 'help-alarm-v1',
      settings: {
        name: 'Help alarm',
        importance: AndroidImportance.MAX,
        sound: ALARM_SOUND,
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
        bypassDnd: true,
        enableVibrate: true,
        vibrationPattern: [0, 800, 300, 800, 300, 800],
      },
    },
    urgent: {
      id: 'urgent-v1',
      settings: { name: 'Urgent notices', importance: AndroidImportance.HIGH, enableVibrate: true },
    },
    normal: {
      id: 'notices-v1',
      settings: { name: 'Other notices', importance: AndroidImportance.DEFAULT, sound: null },
    },
  };

const SOUNDS: Record<Priority, string | boolean> = {
  high: ALARM_SOUND,
  urgent: true,
  normal: false,
};

// A notification that arrives with the app open is dropped unless this answers within 3 s.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Safe to repeat. Android 13 shows its permission question only once a channel exists. */
const openChannel = async (
  priority: Priority
): Promise<Notifications.NotificationChannel | null> =>
  Platform.OS === 'android'
    ? Notifications.setNotificationChannelAsync(CHANNELS[priority].id, CHANNELS[priority].settings)
    : null;

export const readAlertAccess = async (): Promise<AlertAccess> => {
  const alarm = await openChannel('high');
  const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  const silenced = alarm
    ? alarm.importance < AndroidImportance.DEFAULT || alarm.sound === null
    : ios?.allowsSound === false;
  return { shows: granted, allowed: granted && !silenced, canAsk: !granted && canAskAgain };
};

export const askForAlerts = async (): Promise<void> =>
  void (await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  }));

/** Hands a notification to the system, which shows it now or after `delayMs`, app running or not. */
export const showNotification = async (
  { id, title, body, priority, opens }: LocalNotification,
  delayMs?: number
): Promise<void> => {
  await openChannel(priority);
  const channelId = CHANNELS[priority].id;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { opens },
      sound: SOUNDS[priority],
      interruptionLevel: priority === 'normal' ? 'active' : 'timeSensitive',
    },
    trigger: delayMs
      ? { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: delayMs / SECOND, channelId }
      : { channelId },
  });
};

/** Takes back a notification, whether it is on show or still to come. */
export const withdrawNotification = async (id: string): Promise<void> => {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
};

export const withdrawAllNotifications = async (): Promise<void> => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
};

/** Also reports the tap that launched the app. Returns a function that stops listening. */
export const onNotificationTap = (handler: (opens: Destination) => void): (() => void) => {
  const take = (response: Notifications.NotificationResponse | null): void => {
    const opens = response?.notification.request.content.data?.opens as Destination | undefined;
    if (response) Notifications.clearLastNotificationResponse();
    if (opens) handler(opens);
  };
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
};
