import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { withAccessToken } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { setOffline, useConnectionStore } from '@/store/connectionStore';
import { currentUser, useSessionStore } from '@/store/sessionStore';
import { isForeground } from '@/utils/appState';
import { errorSchema } from '@outdoor/contract/endpoint';
import { SECOND } from '@outdoor/contract/time';
import { POCKETED } from '@outdoor/contract/tracking';

import { dispatchConnected, dispatchEvent } from './events';
import { openSocket, type SocketTransport } from './transport';

const FIRST_RETRY_MS = SECOND / 2;
const LONGEST_RETRY_MS = 10 * SECOND;

/** Holds a socket open for one account, through outages and expired tokens, until stopped. */
export const keepSocketConnected = (userId: string): (() => void) => {
  let socket: SocketTransport | undefined;
  let busy = false;
  let stopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const retryLater = (): void => {
    busy = false;
    if (stopped) return;
    // The jitter keeps a whole school from reconnecting in the same instant.
    const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    retry = setTimeout(connect, delay * (0.5 + Math.random() / 2));
  };

  // A teacher's phone keeps hearing fixes, so that its safety board is fresh if the signal goes.
  const tellIfPocketed = (): void => {
    if (currentUser()?.role === 'pupil') socket?.emit(POCKETED, !isForeground());
  };

  const handshake = (token: string): Promise<void> =>
    new Promise((resolve, reject) => {
      if (stopped) return resolve();
      socket = openSocket(useSessionStore.getState().serverUrl, token);
      socket.onAny(dispatchEvent);
      socket.on('disconnect', retryLater);
      socket.on('connect', () => {
        failures = 0;
        tellIfPocketed();
        setOffline(false);
        dispatchConnected();
        resolve();
      });
      socket.on('connect_error', (error: Error & { data?: unknown }) => {
        socket?.disconnect();
        const refusal = errorSchema.safeParse(error.data);
        if (!refusal.success && !stopped) setOffline(true);
        reject(refusal.success ? new ApiError(401, refusal.data) : error);
      });
    });

  const connect = (): void => {
    if (busy || stopped) return;
    busy = true;
    clearTimeout(retry);
    withAccessToken(handshake, userId).catch(retryLater);
  };

  // Timers freeze in the background, so every sign of a way through also starts an attempt.
  const appState = AppState.addEventListener('change', state => {
    tellIfPocketed();
    if (state === 'active') connect();
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) connect();
    else if (isConnected === false) setOffline(true);
  });
  const stopWatchingReplies = useConnectionStore.subscribe(({ offline }) => offline || connect());
  connect();

  return () => {
    stopped = true;
    clearTimeout(retry);
    appState.remove();
    stopNetInfo();
    stopWatchingReplies();
    socket?.disconnect();
  };
};
