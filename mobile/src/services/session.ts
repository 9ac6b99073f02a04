import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { useConnectionStore } from '@/store/connectionStore';
import { currentUser, whileSignedIn } from '@/store/sessionStore';
import { logger } from '@/utils/logger';
import { accountEvents, accountsApi, type SignUp } from '@outdoor/contract/accounts';
import { serverInfoApi } from '@outdoor/contract/server-info';
import { SECOND } from '@outdoor/contract/time';

import { call, callPublic } from './api/client';
import { beginSession, forgetSession, tokensOf, updateAccount } from './api/credentials';
import { ApiError } from './api/errors';
import { persistQueries, queryClient } from './api/queryClient';
import { keepSocketConnected } from './socket/connection';
import { onServerEvent, onSocketConnected } from './socket/events';

const OFFLINE_PROBE_MS = 5 * SECOND;

export const signIn = async (login: string, password: string): Promise<void> =>
  beginSession(await callPublic(accountsApi.signIn, { body: { login, password } }));

/** An attempt whose reply was lost has made the account, so its own password then opens it. */
export const signUp = async (details: SignUp): Promise<void> => {
  const session = await callPublic(accountsApi.signUp, { body: details }).catch(async error => {
    if (!(error instanceof ApiError && error.code === 'email_taken')) throw error;
    const body = { login: details.email, password: details.password };
    const existing = await callPublic(accountsApi.signIn, { body }).catch(() => undefined);
    if (existing?.user.role !== details.role) throw error;
    return existing;
  });
  await beginSession(session);
};

/** Signs out on this device at once, also offline. */
export const signOut = async (): Promise<void> => {
  const tokens = await tokensOf(currentUser()?.id).catch(() => null);
  await forgetSession();
  if (!tokens) return;
  callPublic(accountsApi.signOut, { body: { refreshToken: tokens.refreshToken } }).catch(error =>
    logger.warn('The server was not told of the sign-out', error)
  );
};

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
