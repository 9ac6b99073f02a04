import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the built web app under /app/, and its page for every address within it. */
export const serveWebApp = async (app: FastifyInstance, directory: string): Promise<void> => {
  await app.register(async scope => {
    await scope.register(fastifyStatic, { root: directory, serve: false, preCompressed: true });

    scope.get('/', (_request, reply) => reply.redirect('/app/'));
    scope.get('/app', (_request, reply) => reply.redirect('/app/'));
    scope.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
      const file = path.extname(request.params['*']) ? request.params['*'] : 'index.html';
      const hasHashInName = /[-.][0-9a-f]{32}[.@]/.test(file);
      return reply.sendFile(file, hasHashInName ? { maxAge: '1y', immutable: true } : {});
    });
  });
};
