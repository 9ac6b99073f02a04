import { CommonActions } from '@react-navigation/native';

import { navigationRef } from '@/navigation/navigationRef';

import type { Destination } from './types';

/** Opens a screen from outside the navigator, waiting for it when a tap has just launched the app. */
export const openDestination = (destination: Destination): void => {
  const go = (): void =>
    navigationRef.dispatch(CommonActions.navigate(destination.name, destination.params));
  if (navigationRef.isReady()) return go();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    go();
  });
};
