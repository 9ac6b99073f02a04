import { AppState } from 'react-native';

import { startBackgroundTask, stopBackgroundTask } from '@/services/location/backgroundTask';
import { IS_PHONE, watchPosition } from '@/services/location/device';
import { useLocationStore } from '@/services/location/position';
import type { BackgroundRequest, DevicePosition } from '@/services/location/types';
import { showNotification, withdrawNotification } from '@/services/notifications/device';
import { isForeground } from '@/utils/appState';
import { coalesced } from '@/utils/inTurn';
import { logger } from '@/utils/logger';
import { SECOND } from '@outdoor/contract/time';

import type { OutingStatus } from './outings';
import { useOutingStore } from './outingStore';
import { audienceOf } from './wording';

const OPEN_THE_APP = {
  id: 'open-the-app',
  title: 'Open the app',
  body: 'Your location is needed for the outing, and is not shared until you do.',
  priority: 'urgent',
} as const;

const backgroundRequest = (outings: OutingStatus[]): BackgroundRequest => {
  const sharing = outings.filter(outing => outing.sharing);
  return {
    title: sharing.length > 0 ? 'Sharing your location' : 'Listening for help requests',
    body:
      sharing.length > 0
        ? `${audienceOf(sharing)} can see where you are until the outing ends.`
        : 'Your location is not shared. This stops by itself.',
    // Each delivery is also the only clock that a pocketed phone has.
    everyMs: (outings.some(({ course }) => course.myRole === 'teacher') ? 5 : 10) * SECOND,
  };
};

/** Switches the open app's watch and the background task on and off, as the outings need them. */
export const createSources = (onPosition: (position: DevicePosition) => void) => {
  let stopWatching: (() => void) | undefined;
  /** The running task's request; null once stopped; undefined when it must be set anew. */
  let applied: string | null | undefined;
  /** Undefined at first, since the notice outlives the process. */
  let askedToOpen: boolean | undefined;

  /** Neither system lets a stopped task start in a pocket. */
  const askToOpen = async (isNeeded: boolean): Promise<void> => {
    if (isNeeded === askedToOpen) return;
    await (isNeeded ? showNotification(OPEN_THE_APP) : withdrawNotification(OPEN_THE_APP.id));
    askedToOpen = isNeeded;
  };

  const apply = coalesced(async () => {
    const { access } = useLocationStore.getState();
    if (!access) return;
    const wanted = useOutingStore.getState().outings.filter(outing => outing.needsBackground);
    const allowed = wanted.length > 0 && access.state !== 'off';

    if (allowed && (isForeground() || !IS_PHONE)) stopWatching ??= watchPosition(onPosition);
    else {
      stopWatching?.();
      stopWatching = undefined;
    }

    // Both systems would run the task with the foreground permission alone; the user said no.
    // With location switched off it stays registered, and resumes when that is switched on.
    const request = wanted.length > 0 && access.background ? backgroundRequest(wanted) : null;
    const next = request && JSON.stringify(request);
    const isStuck = request !== null && applied === null && AppState.currentState === 'background';
    await askToOpen(isStuck && wanted.some(outing => outing.sharing)).catch(error =>
      logger.warn('The user was not asked to open the app', error)
    );
    if (next === applied || (request && (!allowed || !isForeground()))) return;
    try {
      await (request ? startBackgroundTask(request) : stopBackgroundTask());
      applied = next;
    } catch (error) {
      logger.warn('Background location could not be switched', error);
    }
  });

  // "Registered" does not mean alive, and a restarted process loses the task's options.
  AppState.addEventListener('change', state => {
    if (state === 'active') applied = undefined;
  });

  return { apply };
};
