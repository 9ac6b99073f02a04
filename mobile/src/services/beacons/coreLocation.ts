import { requireNativeModule, type NativeModule } from 'expo';

import type { BeaconIdentity } from '@outdoor/contract/beacons';

type RangingEvents = {
  onSighting: (beacon: BeaconIdentity) => void;
  onFailure: (failure: { message: string }) => void;
};

interface BeaconRanging extends InstanceType<typeof NativeModule<RangingEvents>> {
  /** Ranges these UUIDs and no others. An empty list stops. */
  range(uuids: string[]): Promise<void>;
}

/** The Swift module in mobile/modules/beacon-ranging, which exists on iOS only. */
export const beaconRanging = (): BeaconRanging => requireNativeModule('BeaconRanging');
