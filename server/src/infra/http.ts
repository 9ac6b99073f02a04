import swagger from '@fastify/swagger';
import { fastify, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { LIMITS } from '@outdoor/contract/limits';
import { MINUTE, SECOND } from '@outdoor/contract/time';

import { HttpError } from './errors';
import { failureHandler, refuseUnreadable, routeOf } from './failures';
import { installHeaders } from './headers';
import { createLog } from './log';
import { serializerCompiler, validatorCompiler } from './schema-compilers';
import type { Settings } from './settings';

/** Only silence is limited: a video on a weak signal may take an hour. */
const SILENCE_LIMIT_MS = 2 * MINUTE;
const HEADERS_LIMIT_MS = 30 * SECOND;

/** Fastify with our validation, error format, log, security headers and OpenAPI page. */
export const createHttpApp = async (settings: Settings): Promise<FastifyInstance> => {
  const log = createLog(settings);
  const handleFailure = failureHandler(log);
  const app = fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    connectionTimeout: SILENCE_LIMIT_MS,
    http: { headersTimeout: HEADERS_LIMIT_MS },
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // What reaches a stopping server is still answered: it may be a call for help.
    forceCloseConnections: false,
    return503OnClosing: false,
    frameworkErrors: handleFailure,
    clientErrorHandler: refuseUnreadable,
  });
  // Fastify itself gets no logger: its own lines quote URLs, and it would make one for each request.
  app.log = log;
  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async (request, { statusCode: status, elapsedTime }) =>
      log.debug({ route: routeOf(request), status, ms: Math.round(elapsedTime) }, 'Answered')
    );
  }
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleFailure);
  app.setNotFoundHandler(async () => {
    throw new HttpError(404, 'not_found', 'There is no such route.');
  });
  installHeaders(app);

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
