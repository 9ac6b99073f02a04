import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { clearBanners } from '@/services/notifications/banners';
import {
  showNotification,
  withdrawAllNotifications,
  withdrawNotification,
} from '@/services/notifications/device';
import { onServerEvent, onSocketConnected } from '@/services/socket/events';
import { currentUser, whileSignedIn } from '@/store/sessionStore';
import { isForeground } from '@/utils/appState';
import { logger } from '@/utils/logger';
import { newId } from '@/utils/newId';
import type { User } from '@outdoor/contract/accounts';
import { noticeEvents } from '@outdoor/contract/notices';

import { presentNotice } from './present';
import { pushReceiver, receiveNotices } from './receiver';

const TOKEN_KEY = 'push-token';

const SIGNED_OUT = {
  id: 'signed-out',
  title: 'You have been signed out',
  body: 'Calls for help and location sharing do not work until you sign in again.',
  priority: 'urgent',
} as const;

/** With no hosted push service to issue one, the token only names this installation. */
const deviceToken = async (): Promise<string> => {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${newId()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
};

const register = (): void =>
  void deviceToken()
    .then(pushReceiver.register)
    .catch(error => logger.warn('Missed notices were not fetched', error));

const warn = (error: unknown): void => logger.warn('Notices were not brought up to date', error);

const clearNoticesOf = ({ role }: User): void => {
  // A password that is changed elsewhere signs out a phone that is still in a pocket.
  const isUnnoticed = role !== 'parent' && !isForeground();
  clearBanners();
  withdrawAllNotifications()
    .then(() => (isUnnoticed ? showNotification(SIGNED_OUT) : undefined))
    .catch(warn);
};

export const startPush = (): void => {
  pushReceiver.onReceive(presentNotice);
  onServerEvent(noticeEvents.push, notice => {
    const user = currentUser();
    if (user) void receiveNotices([notice], user.id);
  });
  onSocketConnected(register);
  // With notifications switched off, notices wait for the app to be opened.
  AppState.addEventListener('change', state => state === 'active' && register());

  whileSignedIn(user => {
    withdrawNotification(SIGNED_OUT.id).catch(warn);
    return () => clearNoticesOf(user);
  });
};
