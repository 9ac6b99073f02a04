import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteSecret, readSecret, writeSecret } from '@/services/secureStorage';
import { currentUser, useSessionStore, type SessionState } from '@/store/sessionStore';
import { logger } from '@/utils/logger';
import { accountsApi, type Session, type User } from '@outdoor/contract/accounts';

import { ApiError } from './errors';
import { exchange } from './transport';

// The account lies outside the keychain, so that a locked phone still knows who is signed in.
const ACCOUNT_KEY = 'account';
const TOKENS_KEY = 'tokens';

interface Tokens extends Omit<Session, 'user'> {
  userId: string;
}

let tokens: Tokens | null = null;
let restoring: Promise<void> | undefined;
let refreshing: Promise<void> | undefined;

export const signedOut = (): ApiError =>
  new ApiError(401, { code: 'signed_out', message: 'Please sign in again.' });

const saveAccount = (user: User | null): Promise<void> => {
  useSessionStore.setState({ user });
  const { serverUrl } = useSessionStore.getState();
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify({ user, serverUrl }));
};

/** Reads the stored account once. Code that runs with no screen awaits this first. */
export const restoreSession = (): Promise<void> =>
  (restoring ??= AsyncStorage.getItem(ACCOUNT_KEY).then(
    stored => {
      const account = JSON.parse(stored ?? '{}') as Partial<SessionState>;
      useSessionStore.setState({ ...account, restored: true });
    },
    (error: unknown) => {
      restoring = undefined;
      throw error;
    }
  ));

export const beginSession = async ({ user, ...pair }: Session): Promise<void> => {
  tokens = { ...pair, userId: user.id };
  await writeSecret(TOKENS_KEY, JSON.stringify(tokens));
  await saveAccount(user);
};

export const forgetSession = async (): Promise<void> => {
  tokens = null;
  await Promise.all([saveAccount(null), deleteSecret(TOKENS_KEY)]);
};

export const updateAccount = async (user: User): Promise<void> => {
  if (currentUser()?.id === user.id) await saveAccount(user);
};

/** A keychain that cannot be read makes this reject, and signs nobody out. */
export const tokensOf = async (userId: string | undefined): Promise<Tokens> => {
  if (!tokens && userId) {
    const stored = JSON.parse((await readSecret(TOKENS_KEY)) ?? 'null') as Tokens | null;
    tokens ??= stored;
  }
  if (!userId || currentUser()?.id !== userId) throw signedOut();
  if (tokens?.userId !== userId) {
    // A backup restored to a new phone brings the account without its tokens.
    await forgetSession();
    throw signedOut();
  }
  return tokens;
};

const renew = async (stale: Tokens): Promise<void> => {
  const { path, method, reply } = accountsApi.refresh;
  try {
    const data = { refreshToken: stale.refreshToken };
    const session = (await exchange({ url: path, method, data }, reply)) as Session;
    if (tokens !== stale) return;
    // The new token is already in memory, and the stored refresh token still works.
    await beginSession(session).catch(error => logger.warn('Tokens not saved', error));
  } catch (error) {
    if (error instanceof ApiError && error.status === 401 && tokens === stale) {
      await forgetSession();
    }
    throw error;
  }
};

/** However many requests were refused with this token, it is refreshed once. */
export const refreshAccessToken = async (refusedToken: string): Promise<void> => {
  if (tokens?.accessToken !== refusedToken) return;
  await (refreshing ??= renew(tokens).finally(() => {
    refreshing = undefined;
  }));
};
