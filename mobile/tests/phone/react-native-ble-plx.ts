export const State = {
  PoweredOn: 'PoweredOn',
  PoweredOff: 'PoweredOff',
  Unauthorized: 'Unauthorized',
  Unsupported: 'Unsupported',
};
export const ScanMode = { Balanced: 1 };

/** The phone's Bluetooth. `scan` is the listener of the scan that is running. */
export const bluetooth = {
  state: State.PoweredOn,
  stateListeners: new Set<(state: string) => void>(),
  scan: null as null | ((error: unknown, device: unknown) => void),
};

export const switchBluetooth = (state: string) => {
  bluetooth.state = state;
  bluetooth.stateListeners.forEach(listener => listener(state));
};

export class BleManager {
  state = async () => bluetooth.state;

  onStateChange(listener: (state: string) => void) {
    bluetooth.stateListeners.add(listener);
    return { remove: () => bluetooth.stateListeners.delete(listener) };
  }

  async startDeviceScan(_uuids: unknown, _options: unknown, listener: typeof bluetooth.scan) {
    bluetooth.scan = listener;
  }

  async stopDeviceScan() {
    bluetooth.scan = null;
  }
}
