import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';

import { beaconRanging } from './coreLocation';
import { readBeacon } from './frames';
import type { BluetoothState, Radio } from './types';

const STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unauthorized]: 'bluetooth_denied',
  [State.Unsupported]: 'bluetooth_missing',
};

/** Android 12 brought these. Without the second, an app is not told when Bluetooth is switched. */
const nearbyDevices = (): Permission[] =>
  Platform.OS === 'android' && Platform.Version >= 31
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : [];

/** Always the same manager. iOS asks for Bluetooth when it is first made, so that is put off. */
const manager = (): BleManager => new BleManager();

/** iBeacon frames name no service to filter by, so every advertisement is read. */
const searchAdvertisements: Radio['search'] = ({ onSighting, onFailure }) => {
  manager()
    .startDeviceScan(null, { scanMode: ScanMode.Balanced }, (error, device) => {
      const beacon = device && readBeacon(device);
      if (beacon) onSighting(beacon);
      if (error) onFailure(error);
    })
    .catch(onFailure);
  return () => void manager().stopDeviceScan().catch(onFailure);
};

/** iOS keeps iBeacon frames from CoreBluetooth, and shows them through CoreLocation alone. */
const searchByRanging: Radio['search'] = ({ uuids, onSighting, onFailure }) => {
  const ranging = beaconRanging();
  const listeners = [
    ranging.addListener('onSighting', onSighting),
    ranging.addListener('onFailure', onFailure),
  ];
  ranging.range(uuids).catch(onFailure);
  return () => {
    listeners.forEach(listener => listener.remove());
    ranging.range([]).catch(onFailure);
  };
};

export const radio: Radio | null = {
  readState: async () => {
    const granted = await Promise.all(nearbyDevices().map(name => PermissionsAndroid.check(name)));
    return granted.includes(false) ? 'bluetooth_denied' : STATES[await manager().state()];
  },
  onStateChange: listener => {
    const subscription = manager().onStateChange(listener);
    return () => subscription.remove();
  },
  askPermission: async () => {
    if (nearbyDevices().length === 0) return false;
    const answers = await PermissionsAndroid.requestMultiple(nearbyDevices());
    return !Object.values(answers).includes('never_ask_again');
  },
  search: Platform.OS === 'ios' ? searchByRanging : searchAdvertisements,
};
