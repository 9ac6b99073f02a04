import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import {
  errorSchema,
  type Endpoint,
  type ParamsOf,
  type ParsedOf,
  type ReplyOf,
} from '@outdoor/contract/endpoint';
import { id } from '@outdoor/contract/fields';

import type { Actor, Authenticate } from './actor';

interface PublicCall<E extends Endpoint> {
  params: ParamsOf<E>;
  body: ParsedOf<E['body']>;
  query: ParsedOf<E['query']>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Handler<E extends Endpoint, Extra = unknown> = (
  call: PublicCall<E> & Extra
) => Promise<ReplyOf<E>>;

interface RouteOptions {
  bodyLimit?: number;
  /** In place of the usual check. */
  authenticate?: Authenticate;
}

export interface Router {
  /** Serves an endpoint to signed-in users. The token is checked before the body is read. */
  route<E extends Endpoint>(
    endpoint: E,
    handler: Handler<E, { actor: Actor }>,
    options?: RouteOptions
  ): void;
  publicRoute<E extends Endpoint>(endpoint: E, handler: Handler<E>, options?: RouteOptions): void;
}

const paramsSchema = (path: string): z.ZodType => {
  const names = path.match(/(?<=:)\w+/g) ?? [];
  const plainName = z.string().regex(/^[\w.-]+$/);
  return z.object(
    Object.fromEntries(names.map(name => [name, /^id$|Id$/.test(name) ? id : plainName]))
  );
};

export const bearerToken = (request: FastifyRequest): string | undefined =>
  request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];

export const createRouter = (app: FastifyInstance, usualCheck: Authenticate): Router => {
  app.decorateRequest('actor', null);

  const serve =
    (signedIn: boolean): Router['route'] =>
    (endpoint, handler, { authenticate = usualCheck, ...options } = {}) => {
      const requireSignIn = async (request: FastifyRequest): Promise<void> =>
        request.setDecorator('actor', await authenticate(bearerToken(request)));
      app.route({
        ...options,
        method: endpoint.method,
        url: endpoint.path,
        helmet: false,

        schema: {
          summary: endpoint.summary,
          security: signedIn ? [{ bearer: [] }] : [],
          params: paramsSchema(endpoint.path),
          ...(endpoint.body && { body: endpoint.body }),
          ...(endpoint.query && { querystring: endpoint.query }),
          // The reply schema also strips any field that the contract does not name.
          response: { ...(endpoint.reply && { 200: endpoint.reply }), '4xx': errorSchema },
        },
        onRequest: signedIn ? requireSignIn : [],
        preValidation: (request, _reply, done) => {
          request.body ??= {};
          done();
        },
        handler: async (request, reply) => {
          const { params, body, query } = request;
          const actor = request.getDecorator<Actor>('actor');
          const call = { actor, params, body, query, request, reply };
          const result = await handler(call as Parameters<typeof handler>[0]);
          return endpoint.reply ? result : reply.code(204).send();
        },
      });
    };

  return { route: serve(true), publicRoute: serve(false) };
};
