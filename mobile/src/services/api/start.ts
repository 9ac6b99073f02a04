import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { keepSocketConnected } from '@/services/socket/connection';
import { onServerEvent, onSocketConnected } from '@/services/socket/events';
import { useConnectionStore } from '@/store/connectionStore';
import { whileSignedIn } from '@/store/sessionStore';
import { logger } from '@/utils/logger';
import { accountEvents, accountsApi } from '@outdoor/contract/accounts';
import { serverInfoApi } from '@outdoor/contract/server-info';
import { SECOND } from '@outdoor/contract/time';

import { call, callPublic } from './client';
import { updateAccount } from './credentials';
import { persistQueries, queryClient } from './queryClient';

const OFFLINE_PROBE_MS = 5 * SECOND;

/** A reply clears the offline bar and sets the server's clock; a failure shows the bar. */
const probeServer = (): void => void callPublic(serverInfoApi.health, {}).catch(() => undefined);

const catchUp = (): void => {
  void queryClient.invalidateQueries();
  probeServer();
  call(accountsApi.me, {})
    .then(updateAccount)
    .catch(error => logger.warn('Account not refreshed', error));
};

/** One failed request must not leave the bar up while the socket has stayed open. */
const probeWhileOffline = (): (() => void) => {
  const timer = setInterval(() => {
    if (useConnectionStore.getState().offline) probeServer();
  }, OFFLINE_PROBE_MS);
  const stopWatching = useConnectionStore.subscribe(({ offline }, previous) => {
    if (offline || !previous.offline) return;
    void queryClient.invalidateQueries(
      { predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false }
    );
  });
  return () => {
    clearInterval(timer);
    stopWatching();
  };
};

/** Gives each signed-in account its cache and its socket. */
export const startSessionServices = (): void => {
  // By default NetInfo polls a Google address to test the internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
  onServerEvent(accountEvents.update, user => void updateAccount(user));
  onSocketConnected(catchUp);

  whileSignedIn(({ id }) => persistQueries(id));
  whileSignedIn(({ id }) => keepSocketConnected(id));
  whileSignedIn(probeWhileOffline);
};
