import { Linking, Platform } from 'react-native';

import { toast } from '@/store/overlayStore';
import type { Point } from '@outdoor/contract/geo';

/** Walking directions in the device's maps app. The link holds no name. */
export const navigateTo = ({ lat, lng }: Point): void =>
  void Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${lat},${lng}&dirflg=w`,
      android: `geo:${lat},${lng}?q=${lat},${lng}`,
      default: `https://www.openstreetmap.org/directions?route=;${lat},${lng}`,
    })
  ).catch(() => toast('This device has no maps app. Use the coordinates shown.', 'danger'));

/** In "+44 (0)20…", the zero is for callers who leave the country code out. */
const diallable = (number: string): string =>
  number.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '');

export const dial = (number = ''): void =>
  void Linking.openURL(`tel:${diallable(number)}`).catch(() =>
    toast('This device cannot make calls.', 'danger')
  );
