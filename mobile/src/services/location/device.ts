import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { logger } from '@/utils/logger';
import { SECOND } from '@outdoor/contract/time';

import { toDevicePosition, type DevicePosition, type LocationAccess } from './types';

/** Whether this platform can track behind a locked screen and open the app's system settings. */
export const IS_PHONE: boolean = true;

// Android joins the interval and the distance with AND, and fills in 50 m for a missing distance.
export const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const readLocationAccess = async (): Promise<LocationAccess> => {
  const [foreground, background, servicesOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const servicesOff = !servicesOn;
  if (servicesOff || !foreground.granted) {
    const canAsk = servicesOn && foreground.canAskAgain;
    return { state: 'off', background: background.granted, canAsk, servicesOff };
  }
  // Only the foreground answer tells the accuracy.
  if (foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced') {
    return { state: 'approximate', background: background.granted, canAsk: false, servicesOff };
  }
  return {
    state: background.granted ? 'on' : 'foreground_only',
    background: background.granted,
    canAsk: !background.granted && background.canAskAgain,
    servicesOff,
  };
};

export const askForLocation = async (): Promise<void> =>
  void (await Location.requestForegroundPermissionsAsync());

export const askForBackgroundLocation = async (): Promise<void> =>
  void (await Location.requestBackgroundPermissionsAsync());

export const openSystemSettings = (): Promise<void> => Linking.openSettings();

export const readPosition = async (): Promise<DevicePosition> =>
  toDevicePosition(await Location.getCurrentPositionAsync(FIX_OPTIONS));

/** Fixes while the app is open. Returns a function that stops them. */
export const watchPosition = (handler: (position: DevicePosition) => void): (() => void) => {
  const watch = Location.watchPositionAsync(FIX_OPTIONS, fix => handler(toDevicePosition(fix)));
  watch.catch(error => logger.warn('The position cannot be watched', error));
  return () => void watch.then(subscription => subscription.remove()).catch(() => undefined);
};

/** From 0 to 1, or null where the device does not tell. */
export const readBattery = async (): Promise<number | null> => {
  const level = await Battery.getBatteryLevelAsync();
  return level < 0 ? null : level;
};
