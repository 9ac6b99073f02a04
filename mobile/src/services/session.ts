import { currentUser } from '@/store/sessionStore';
import { logger } from '@/utils/logger';
import { accountsApi, type SignUp } from '@outdoor/contract/accounts';

import { callPublic } from './api/client';
import { beginSession, forgetSession, tokensOf } from './api/credentials';
import { ApiError } from './api/errors';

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
