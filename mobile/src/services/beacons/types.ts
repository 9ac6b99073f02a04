import type { BeaconIdentity } from '@outdoor/contract/beacons';

export type BluetoothState = 'on' | 'bluetooth_off' | 'bluetooth_denied' | 'bluetooth_missing';

export interface Search {
  /** An iPhone reports only beacons whose UUID it was given. */
  uuids: string[];
  onSighting: (beacon: BeaconIdentity) => void;
  onFailure: (error: unknown) => void;
}

/** Each function that starts something returns the one that stops it. */
export interface Radio {
  /** Undefined while the system is still finding out. It reports a change once it knows. */
  readState(): Promise<BluetoothState | undefined>;
  onStateChange(listener: () => void): () => void;
  /** False when the system no longer asks, so that only Settings can allow it. */
  askPermission(): Promise<boolean>;
  search(search: Search): () => void;
}
