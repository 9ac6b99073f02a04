import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { fastify, type FastifyError, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import type { ErrorReply } from '@outdoor/contract/endpoint';
import { LIMITS } from '@outdoor/contract/limits';

import { HttpError } from './errors';
import type { Settings } from './settings';

const describeError = (error: FastifyError | HttpError): [status: number, reply: ErrorReply] => {
  if (error instanceof HttpError) {
    return [error.status, { code: error.code, message: error.message, field: error.field }];
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    const message = issue.message ?? 'Invalid input';
    // Zod's stock messages do not say which field they mean.
    const named = field && /^(Invalid|Too|Not a)/.test(message) ? `${field}: ${message}` : message;
    return [400, { code: 'invalid_input', message: named, field }];
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) {
    return [500, { code: 'server_error', message: 'The server had a problem. Please try again.' }];
  }
  return [status, { code: status === 413 ? 'too_large' : 'bad_request', message: error.message }];
};

const contentSecurityPolicy = ({ mapStyleUrl }: Settings): Record<string, string[] | null> => {
  // A style names its own hosts for tiles, fonts and sprites.
  const mapSources = mapStyleUrl ? [new URL(mapStyleUrl).origin, 'https:'] : [];
  const local = ["'self'", 'blob:', 'data:'];
  return {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: local,
    workerSrc: ["'self'", 'blob:'],
    mediaSrc: local,
    imgSrc: [...local, ...mapSources],
    connectSrc: [...local, ...mapSources],
    upgradeInsecureRequests: null,
  };
};

/** Fastify with our validation, error format, security headers and OpenAPI page. */
export const createHttpApp = async (settings: Settings): Promise<FastifyInstance> => {
  const app = fastify({
    // Request lines are not logged: media URLs carry signatures.
    logger: { level: 'warn' },
    bodyLimit: LIMITS.jsonBodyBytes,
    forceCloseConnections: true,
    frameworkErrors: (error, _request, reply) => {
      const [status, body] = describeError(error);
      reply.raw.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const [status, body] = describeError(error);
    if (status === 500) request.log.error({ err: error, route: request.routeOptions.url });
    return reply.code(status).send(body);
  });
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ code: 'not_found', message: 'There is no such route.' })
  );
  // Positions must not linger in a browser or proxy. Routes that may be cached say so themselves.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  });

  await app.register(helmet, {
    contentSecurityPolicy: { directives: contentSecurityPolicy(settings) },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Outdoor Learning Social', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', async () => app.swagger());
  return app;
};
