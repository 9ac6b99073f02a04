import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { FIX_OPTIONS } from './device';
import { toDevicePosition, type BackgroundRequest, type DevicePosition } from './types';

const TASK = 'outing-location';

/** Must run while the bundle loads: the system unregisters a task that it finds undefined. */
export const defineBackgroundTask = (run: (positions: DevicePosition[]) => Promise<void>): void =>
  // A delivery with an error has no data, but is still a chance to check in.
  TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    run(data?.locations.map(toDevicePosition) ?? [])
  );

/** Android refuses this unless the app is open. Calling it again restarts a task that has died. */
export const startBackgroundTask = ({ title, body, everyMs }: BackgroundRequest): Promise<void> =>
  Location.startLocationUpdatesAsync(
    TASK,
    Platform.OS === 'android'
      ? {
          ...FIX_OPTIONS,
          timeInterval: everyMs,
          foregroundService: { notificationTitle: title, notificationBody: body },
        }
      : // iOS may suspend an app that sets a distance filter, pauses or hides the indicator.
        {
          accuracy: FIX_OPTIONS.accuracy,
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
        }
  );

export const stopBackgroundTask = async (): Promise<void> => {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
};
