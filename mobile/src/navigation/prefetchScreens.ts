import { Platform } from 'react-native';

import { SECOND } from '@outdoor/contract/time';

import { COURSE_TABS } from './routes';
import { SIGNED_IN_ROUTES } from './signedInRoutes';

const FIRST_DELAY_MS = 2 * SECOND;
const RETRY_MS = 30 * SECOND;

/** The cropper brings a megabyte of gesture and animation code that an outing never needs. */
const ON_DEMAND = ['AvatarCrop'];

/** Downloads a browser's screens one by one, so that they open out of coverage. Returns a stop. */
export const prefetchScreens = (): (() => void) | undefined => {
  if (Platform.OS !== 'web') return;
  const waiting = [...COURSE_TABS, ...SIGNED_IN_ROUTES].filter(
    ({ name }) => !ON_DEMAND.includes(name)
  );

  const fetchRest = async (): Promise<void> => {
    try {
      for (; waiting[0]; waiting.shift()) await waiting[0].load();
    } catch {
      if (waiting.length > 0) timer = setTimeout(fetchRest, RETRY_MS);
    }
  };
  let timer = setTimeout(fetchRest, FIRST_DELAY_MS);

  return () => {
    waiting.length = 0;
    clearTimeout(timer);
  };
};
