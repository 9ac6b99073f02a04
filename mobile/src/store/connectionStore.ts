import { create } from 'zustand';

interface ConnectionState {
  /** Whether the last attempt to reach our server failed, whatever the phone says of its network. */
  offline: boolean;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  offline: false,
  clockOffsetMs: 0,
}));

export const setOffline = (offline: boolean): void => {
  if (useConnectionStore.getState().offline !== offline) useConnectionStore.setState({ offline });
};

/** Ages of the server's records are measured from this, since a phone's clock may be wrong. */
export const serverNow = (): number => Date.now() + useConnectionStore.getState().clockOffsetMs;

export const noteServerTime = (serverTime: string): void =>
  useConnectionStore.setState({ clockOffsetMs: Date.parse(serverTime) - Date.now() });
