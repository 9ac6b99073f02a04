import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import { currentUser } from '@/store/sessionStore';
import { SECOND } from '@outdoor/contract/time';

import { loadLaterScreens } from './lazyScreen';
import CHIME from '../../assets/chime.wav';
import ALARM from '../../assets/help_alarm.wav';

const FIRST_DELAY_MS = 2 * SECOND;
const RETRY_MS = 30 * SECOND;

/** Leaves a sound in the browser's cache, so that an alert does not wait for it. */
const cacheSound = async (sound: number): Promise<unknown> =>
  (await fetch(Asset.fromModule(sound).uri)).blob();

const fetchAll = async (): Promise<void> => {
  await loadLaterScreens();
  if (currentUser()?.role === 'teacher') await cacheSound(ALARM);
  await cacheSound(CHIME);
};

/** Once the first screen is up, a browser fetches what it needs out of coverage. Returns a stop. */
export const prefetch = (): (() => void) | undefined => {
  if (Platform.OS !== 'web') return;
  let stopped = false;
  const attempt = (): void =>
    void fetchAll().catch(() => {
      if (!stopped) timer = setTimeout(attempt, RETRY_MS);
    });
  let timer = setTimeout(attempt, FIRST_DELAY_MS);

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
};
