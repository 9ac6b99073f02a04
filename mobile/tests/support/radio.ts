import { outlivingModules } from './outlivingModules';

const fresh = () => ({
  state: 'PoweredOn',
  stateListeners: new Set<(state: string) => void>(),
  /** Android: the listener of the scan that is running. */
  scan: null as ((error: null, device: object) => void) | null,
  /** iOS: what CoreLocation is ranging, and for whom. */
  uuids: [] as string[],
  rangingListeners: new Map<string, (sighting: object) => void>(),
});

/** The phone's Bluetooth. It outlives the app's process. */
export const radio = outlivingModules('radio', fresh);

export const resetRadio = () => void Object.assign(radio, fresh());

export const switchBluetooth = (state: 'PoweredOn' | 'PoweredOff') => {
  radio.state = state;
  radio.stateListeners.forEach(listener => listener(state));
};

/** Stands in for our Swift module. */
export const beaconRanging = () => ({
  range: async (uuids: string[]) => void (radio.uuids = uuids),
  addListener: (event: string, listener: (sighting: object) => void) => {
    radio.rangingListeners.set(event, listener);
    return { remove: () => radio.rangingListeners.delete(event) };
  },
});

const base64 = (hex: string) => Buffer.from(hex, 'hex').toString('base64');

export const advertised = (data: string, record = '') => ({
  manufacturerData: base64(data),
  rawScanRecord: base64(record),
});

const isIphone = () => process.env.EXPO_OS === 'ios';

export const isSearching = () => (isIphone() ? radio.uuids.length > 0 : !!radio.scan);

/** The phone passes a beacon. An iPhone's Bluetooth scan would not see it. */
export const passBeacon = (beacon: { beaconUuid: string; major: number; minor: number }) => {
  const { beaconUuid, major, minor } = beacon;
  if (!isIphone()) {
    const numbers = [major, minor].map(number => number.toString(16).padStart(4, '0')).join('');
    radio.scan?.(null, advertised(`4c000215${beaconUuid.replaceAll('-', '')}${numbers}b8`));
  } else if (radio.uuids.includes(beaconUuid)) {
    radio.rangingListeners.get('onSighting')!({ beaconUuid, major, minor });
  }
};
