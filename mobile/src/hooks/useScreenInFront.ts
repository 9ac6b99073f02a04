import { useSyncExternalStore } from 'react';

import { navigationRef } from '@/navigation/navigationRef';

/** The name of the screen or tab on show, for what is drawn outside the navigator. */
export const useScreenInFront = (): string | undefined =>
  useSyncExternalStore(
    changed => navigationRef.addListener('state', changed),
    () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined)
  );
