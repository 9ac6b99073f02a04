import { onServerEvent } from '@/services/socket/events';
import { useSessionStore, type SessionState } from '@/store/sessionStore';
import { beaconEvents } from '@outdoor/contract/beacons';

import { radio } from './radio';
import { refreshResources } from './resources';
import { keepScanning } from './scanner';

const listenerOf = ({ user }: SessionState): string | undefined =>
  user?.beaconNotify ? user.id : undefined;

export const startBeacons = (): void => {
  onServerEvent(beaconEvents.update, () => void refreshResources());

  let stop: (() => void) | undefined;
  useSessionStore.subscribe((session, previous) => {
    const userId = listenerOf(session);
    if (userId === listenerOf(previous)) return;
    stop?.();
    stop = radio && userId ? keepScanning(radio, userId) : undefined;
  });
};
