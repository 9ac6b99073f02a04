import type { IconName } from '@/components/ui/Icon';
import { IS_PHONE } from '@/services/location/device';
import { improveLocationAccess } from '@/services/location/position';
import type { LocationAccess } from '@/services/location/types';
import { improveAlertAccess } from '@/services/notifications/alertAccess';
import type { AlertAccess } from '@/services/notifications/types';

import { useAlertAccess, useLocationAccess } from './useDeviceAccess';
import { useUser } from './useUser';

/** A setting that keeps this phone from doing its job, with the reason for asking. */
export interface Shortfall {
  icon: IconName;
  title: string;
  reason: string;
  action: string;
  mend: () => Promise<unknown>;
}

const locationShortfall = (access: LocationAccess, teacher: boolean): Shortfall | null => {
  const { state, canAsk, servicesOff } = access;
  const elsewhere = IS_PHONE ? 'Open Settings' : 'Check again';
  const asking = (title: string, reason: string, action: string): Shortfall => ({
    icon: 'location',
    title,
    reason,
    action: canAsk ? action : elsewhere,
    mend: improveLocationAccess,
  });

  if (state === 'off') {
    const why = teacher
      ? 'It shows how far away a pupil is, and keeps alerts coming while your phone is locked.'
      : 'It lets your teacher find you if you get lost or call for help.';
    const how = servicesOff
      ? 'Switch on Location for this phone.'
      : canAsk || IS_PHONE
        ? 'It is shared only during an outing.'
        : 'Allow it in this site’s settings in your browser.';
    return asking('Location is off', `${why} ${how}`, 'Allow location');
  }
  if (state === 'approximate') {
    const reason = 'It can be over a kilometre out. Turn on Precise Location to be found quickly.';
    return asking('Location is only approximate', reason, elsewhere);
  }
  if (state === 'on' || !IS_PHONE) return null;
  const loss = teacher ? 'Help requests cannot reach' : 'Your teacher cannot find';
  return asking(
    'Location works only while the app is open',
    `${loss} a locked phone. Choose “Always” or “Allow all the time”. Sharing still stops when the outing ends.`,
    'Allow in the background'
  );
};

const alertShortfall = (access: AlertAccess, teacher: boolean): Shortfall | null => {
  // Only a teacher needs the alarm, or to be reached behind another browser tab.
  if (teacher ? access.allowed && !access.canAsk : access.shows) return null;
  return {
    icon: 'notifications',
    title: access.shows && !access.allowed ? 'The help alarm is silenced' : 'Notifications are off',
    reason: teacher
      ? 'Without them you will not hear a call for help while this app is out of sight.'
      : 'They tell you at once when your teacher has something urgent to say.',
    action: access.canAsk ? 'Allow notifications' : 'Open Settings',
    mend: improveAlertAccess,
  };
};

/** What this phone still lacks for an outing, worst first. Null until the settings have been read. */
export const useShortfalls = (): Shortfall[] | null => {
  const teacher = useUser().role === 'teacher';
  const location = useLocationAccess();
  const alerts = useAlertAccess();
  if (!location || !alerts) return null;
  return [locationShortfall(location, teacher), alertShortfall(alerts, teacher)].filter(
    shortfall => shortfall !== null
  );
};
