import { radio } from '../support/radio';

export const State = {
  PoweredOn: 'PoweredOn',
  PoweredOff: 'PoweredOff',
  Unauthorized: 'Unauthorized',
  Unsupported: 'Unsupported',
};
export const ScanMode = { Balanced: 1 };

export class BleManager {
  state = async () => radio.state;

  onStateChange(listener: (state: string) => void) {
    radio.stateListeners.add(listener);
    return { remove: () => radio.stateListeners.delete(listener) };
  }

  async startDeviceScan(_uuids: unknown, _options: unknown, listener: typeof radio.scan) {
    radio.scan = listener;
  }

  async stopDeviceScan() {
    radio.scan = null;
  }
}
