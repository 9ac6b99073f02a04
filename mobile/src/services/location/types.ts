import type { Point } from '@outdoor/contract/geo';
import type { LocationState } from '@outdoor/contract/tracking';

export interface DevicePosition extends Point {
  accuracyM: number;
  /** When it was taken, on this device's clock. */
  at: number;
}

export interface LocationAccess {
  state: LocationState;
  /** Whether tracking may go on behind a locked screen. An approximate position can, too. */
  background: boolean;
  /** Whether the system would show its own question for what is missing. If not, open Settings. */
  canAsk: boolean;
  /** Location is switched off for the whole device. */
  servicesOff: boolean;
}

export interface BackgroundRequest {
  /** The words of Android's foreground notice. */
  title: string;
  body: string;
  /** How often Android delivers a fix. iOS delivers about one a second. */
  everyMs: number;
}

interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

/** Stands in for an accuracy that the receiver did not state: too rough to pass for precise. */
const UNSTATED_ACCURACY_M = 1000;

export const toDevicePosition = ({ coords, timestamp }: Reading): DevicePosition => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // iOS reports a negative accuracy for a position that it does not trust.
  accuracyM:
    coords.accuracy === null || coords.accuracy < 0 ? UNSTATED_ACCURACY_M : coords.accuracy,
  at: Math.round(timestamp),
});
