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
import { ApiError, isRefusal } from './errors';
import { persistQueries, queryClient } from './queryClient';

const RECOVER_EVERY_MS = 5 * SECOND;

/** A reply clears the offline bar and sets the server's clock; a failure shows the bar. */
const probeServer = (): void => void callPublic(serverInfoApi.health, {}).catch(() => undefined);

const catchUp = (): void => {
  void queryClient.invalidateQueries();
  probeServer();
  call(accountsApi.me, {})
    .then(updateAccount)
    .catch(error => logger.warn('Account not refreshed', error));
};

const isTryLater = (error: Error): boolean => error instanceof ApiError && !isRefusal(error);

const retryQueries = (failedWith: (error: Error) => boolean): void =>
  void queryClient.invalidateQueries(
    { predicate: ({ state }) => state.error !== null && failedWith(state.error) },
    { cancelRefetch: false }
  );

/** A failed request must not leave the bar up, or a list out of date, while the socket stays open. */
const recoverFromFailures = (): (() => void) => {
  const timer = setInterval(() => {
    if (useConnectionStore.getState().offline) probeServer();
    else retryQueries(isTryLater);
  }, RECOVER_EVERY_MS);
  const stopWatching = useConnectionStore.subscribe(({ offline }, previous) => {
    if (!offline && previous.offline) retryQueries(() => true);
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
  whileSignedIn(recoverFromFailures);
};
