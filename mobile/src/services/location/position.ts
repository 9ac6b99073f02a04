import { create } from 'zustand';

import { logger } from '@/utils/logger';
import { SECOND } from '@outdoor/contract/time';

import {
  askForBackgroundLocation,
  askForLocation,
  openSystemSettings,
  readLocationAccess,
  readPosition,
} from './device';
import type { DevicePosition, LocationAccess } from './types';

const FRESH_MS = 15 * SECOND;
const FIX_TIMEOUT_MS = 10 * SECOND;

interface LocationStore {
  /** Null until it has been read. */
  access: LocationAccess | null;
  /** The latest fix that this device took. */
  position: DevicePosition | null;
}

export const useLocationStore = create<LocationStore>(() => ({ access: null, position: null }));

export const refreshLocationAccess = async (): Promise<LocationAccess> => {
  const access = await readLocationAccess().catch((error: unknown): LocationAccess => {
    logger.warn('The location permission is unreadable', error);
    return { state: 'off', background: false, canAsk: false, servicesOff: false };
  });
  if (JSON.stringify(access) !== JSON.stringify(useLocationStore.getState().access)) {
    useLocationStore.setState(access.state === 'off' ? { access, position: null } : { access });
  }
  return access;
};

/** Asks for the next missing permission, or opens Settings. Explain why before calling it. */
export const improveLocationAccess = async (): Promise<LocationAccess> => {
  const { state, canAsk } = await refreshLocationAccess();
  if (!canAsk) await openSystemSettings();
  else await (state === 'off' ? askForLocation() : askForBackgroundLocation());
  return refreshLocationAccess();
};

/** A fresh position within 10 seconds, or null. It never asks for permission. */
export const currentPosition = async (): Promise<DevicePosition | null> => {
  if ((await refreshLocationAccess()).state === 'off') return null;
  const known = useLocationStore.getState().position;
  if (known && Math.abs(Date.now() - known.at) < FRESH_MS) return known;

  let timer: ReturnType<typeof setTimeout> | undefined;
  const position = await Promise.race([
    readPosition().catch(() => null),
    new Promise<null>(resolve => (timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
  if (position) useLocationStore.setState({ position });
  return position;
};
