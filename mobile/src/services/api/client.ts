import type { AxiosRequestConfig } from 'axios';

import { noteServerTime } from '@/store/connectionStore';
import { currentUser } from '@/store/sessionStore';
import { pathTo, type Endpoint, type ReplyOf, type RequestOf } from '@outdoor/contract/endpoint';

import { refreshAccessToken, signedOut, tokensOf } from './credentials';
import { ApiError } from './errors';
import { exchange } from './transport';

/** `data` carries a body that is not JSON, such as a form with a file. */
export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'data' | 'headers' | 'timeout' | 'signal' | 'onUploadProgress' | 'baseURL'
> {
  /** Who the request belongs to. It fails with a 401 rather than go out as anyone else. */
  ownerId?: string;
}

/** Calls an endpoint that needs no account. */
export const callPublic = async <E extends Endpoint>(
  route: E,
  { params, body, query }: RequestOf<E>,
  options: Omit<CallOptions, 'ownerId'> = {}
): Promise<ReplyOf<E>> => {
  const url = pathTo(route, params);
  const data = body ?? (route.method === 'GET' ? undefined : {});
  const reply = await exchange(
    { url, method: route.method, params: query, data, ...options },
    route.reply
  );
  if (typeof reply === 'object' && reply && 'serverTime' in reply) {
    noteServerTime(reply.serverTime as string);
  }
  return reply as ReplyOf<E>;
};

/** Runs `attempt` with the access token, and once more with a new one after a 401. */
export const withAccessToken = async <Result>(
  attempt: (accessToken: string) => Promise<Result>,
  ownerId = currentUser()?.id
): Promise<Result> => {
  const { accessToken } = await tokensOf(ownerId);
  try {
    return await attempt(accessToken);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) throw error;
    await refreshAccessToken(accessToken);
    return attempt((await tokensOf(ownerId)).accessToken);
  }
};

/** Calls an endpoint as the signed-in user, and checks the reply against the contract. */
export const call = <E extends Endpoint>(
  route: E,
  request: RequestOf<E>,
  { ownerId = currentUser()?.id, ...options }: CallOptions = {}
): Promise<ReplyOf<E>> =>
  withAccessToken(async accessToken => {
    const headers = { ...options.headers, Authorization: `Bearer ${accessToken}` };
    const reply = await callPublic(route, request, { ...options, headers });
    // What lands after a sign-out must not reach the next account's caches.
    if (route.reply && currentUser()?.id !== ownerId) throw signedOut();
    return reply;
  }, ownerId);
