import type { BackgroundRequest, DevicePosition } from './types';

/** A browser has no background task: a page reports for as long as it is open. */
export const defineBackgroundTask = (_run: (positions: DevicePosition[]) => Promise<void>): void =>
  undefined;

export const startBackgroundTask = async (_request: BackgroundRequest): Promise<void> => undefined;

export const stopBackgroundTask = async (): Promise<void> => undefined;
