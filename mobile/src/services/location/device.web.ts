import { SECOND } from '@outdoor/contract/time';

import { toDevicePosition, type DevicePosition, type LocationAccess } from './types';

export const IS_PHONE: boolean = false;

// expo-location's web build accepts a cached position of any age, and cannot stop a second watch.
const OPTIONS: PositionOptions = {
  enableHighAccuracy: true,
  maximumAge: 5 * SECOND,
  timeout: 20 * SECOND,
};

// Safari and Firefox go on answering "prompt" after a permission given for this visit.
let allowedThisVisit = false;

export const readLocationAccess = async (): Promise<LocationAccess> => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  const allowed = state === 'granted' || (state === 'prompt' && allowedThisVisit);
  return {
    state: allowed ? 'foreground_only' : 'off',
    background: false,
    canAsk: !allowed && state === 'prompt',
    servicesOff: false,
  };
};

export const readPosition = async (): Promise<DevicePosition> =>
  toDevicePosition(
    await new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, OPTIONS)
    )
  );

export const askForLocation = async (): Promise<void> => {
  allowedThisVisit = await readPosition().then(
    () => true,
    (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED
  );
};

/** A page can neither track in the background nor open the browser's settings. */
export const askForBackgroundLocation = async (): Promise<void> => undefined;
export const openSystemSettings = async (): Promise<void> => undefined;

export const watchPosition = (handler: (position: DevicePosition) => void): (() => void) => {
  const report = (fix: GeolocationPosition): void => handler(toDevicePosition(fix));
  const watchId = navigator.geolocation.watchPosition(report, null, OPTIONS);
  // A watch is silent while the device stands still, which would turn its marker grey.
  const timer = setInterval(() => readPosition().then(handler, () => undefined), 10 * SECOND);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(timer);
  };
};

export const readBattery = async (): Promise<number | null> => {
  const browser = navigator as { getBattery?: () => Promise<{ level: number }> };
  return (await browser.getBattery?.())?.level ?? null;
};
