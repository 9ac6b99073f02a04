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
