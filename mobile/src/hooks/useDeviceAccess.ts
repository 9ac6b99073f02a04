import { useEffect } from 'react';

import {
  currentPosition,
  refreshLocationAccess,
  useLocationStore,
} from '@/services/location/position';
import type { DevicePosition, LocationAccess } from '@/services/location/types';
import { refreshAlertAccess, useAlertStore } from '@/services/notifications/alertAccess';
import type { AlertAccess } from '@/services/notifications/types';

/** Null until it has been read. It follows changes made in the system's settings. */
export const useLocationAccess = (): LocationAccess | null => {
  useEffect(() => void refreshLocationAccess(), []);
  return useLocationStore(state => state.access);
};

export const useAlertAccess = (): AlertAccess | null => {
  useEffect(() => void refreshAlertAccess(), []);
  return useAlertStore(state => state.access);
};

/** This device's latest position, which moves during an outing. It never asks for permission. */
export const useDevicePosition = (): DevicePosition | null => {
  const state = useLocationStore(({ access }) => access?.state);
  useEffect(() => void currentPosition(), [state]);
  return useLocationStore(({ position }) => position);
};
