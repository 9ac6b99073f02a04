import { accountsApi, type Session } from '@outdoor/contract/accounts';
import {
  pathTo,
  type Endpoint,
  type ErrorReply,
  type ReplyOf,
  type RequestOf,
} from '@outdoor/contract/endpoint';

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorReply
  ) {
    super(`${status} ${body.code}: ${body.message}`);
  }
}

/** Calls the server over HTTP as any other program would. */
export const callServer = async <E extends Endpoint>(
  serverUrl: string,
  route: E,
  { params, body, query }: RequestOf<E>,
  accessToken?: string
): Promise<ReplyOf<E>> => {
  const url = new URL(pathTo(route, params), serverUrl);
  for (const [name, value] of Object.entries(query ?? {})) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const response = await fetch(url, {
    method: route.method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Refusal(response.status, (await response.json()) as ErrorReply);
  return (response.status === 204 ? undefined : await response.json()) as ReplyOf<E>;
};

export interface SignedInClient {
  session: Session;
  /** Runs `attempt` with the access token, and once more with a new one after a 401. */
  withToken<Result>(attempt: (accessToken: string) => Promise<Result>): Promise<Result>;
  call<E extends Endpoint>(route: E, request: RequestOf<E>): Promise<ReplyOf<E>>;
}

export const signedInClient = (serverUrl: string, session: Session): SignedInClient => {
  const client: SignedInClient = {
    session,
    withToken: async attempt => {
      try {
        return await attempt(client.session.accessToken);
      } catch (error) {
        if (!(error instanceof Refusal && error.status === 401)) throw error;
        const body = { refreshToken: session.refreshToken };
        client.session = await callServer(serverUrl, accountsApi.refresh, { body });
        return attempt(client.session.accessToken);
      }
    },
    call: (route, request) =>
      client.withToken(token => callServer(serverUrl, route, request, token)),
  };
  return client;
};
