import type { LocationTaskOptions } from 'expo-location';
import { AppState, Platform } from 'react-native';

import { permission, system } from '../support/system';

export const Accuracy = { Balanced: 3, High: 4 };

const allowed = () => system.location === 'always' || system.location === 'whileOpen';

export const getForegroundPermissionsAsync = async () => ({
  ...permission(allowed(), system.location === 'unasked'),
  ...(Platform.OS === 'ios'
    ? { ios: { accuracy: system.precise ? 'full' : 'reduced' } }
    : { android: { accuracy: system.precise ? 'fine' : 'coarse' } }),
});

export const getBackgroundPermissionsAsync = async () =>
  permission(system.location === 'always', system.location !== 'denied');

export const requestForegroundPermissionsAsync = async () => {
  if (system.location === 'unasked') system.location = 'whileOpen';
  return getForegroundPermissionsAsync();
};

export const requestBackgroundPermissionsAsync = async () => {
  if (system.location === 'whileOpen') system.location = 'always';
  return getBackgroundPermissionsAsync();
};

export const hasServicesEnabledAsync = async () => system.locationServices;

export const getCurrentPositionAsync = async () => {
  if (!allowed() || !system.fix) throw new Error('Current location is unavailable');
  return { ...system.fix, timestamp: Date.now() };
};

export const watchPositionAsync = async (_options: object, watcher: (fix: unknown) => void) => {
  if (!allowed()) throw new Error('Not authorized to use location services');
  system.watchers.add(watcher);
  if (system.fix) watcher({ ...system.fix, timestamp: Date.now() });
  return { remove: () => system.watchers.delete(watcher) };
};

export const startLocationUpdatesAsync = async (name: string, options: LocationTaskOptions) => {
  if (!allowed()) throw new Error('Not authorized to use background location services');
  if (options.foregroundService && AppState.currentState !== 'active') {
    throw new Error('A foreground service cannot be started from the background');
  }
  system.locationTask = { name, ...options };
  system.taskStarts++;
};

export const stopLocationUpdatesAsync = async (name: string) => {
  if (system.locationTask?.name !== name) throw new Error(`Task '${name}' not found`);
  system.locationTask = null;
};
