import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { hashSource, inlineSources, pageHeaders, SELF } from './headers';
import type { Settings } from './settings';

const LIBRARY_STYLES = [
  // React Native Web and Reanimated add an empty <style>, and then insert their rules by script.
  hashSource(''),
  // expo-image's transitions, and React Navigation's hover on the tab rail. The browser tests fail
  // when a new version changes them.
  "'sha256-Rpmxwltlfme8WzVMuwiKY7VgrlVoM5dc8GMiTqaLo3M='",
  "'sha256-uvb21NzwV1y6pFLXjsjoIurVpftchdt/uVanOagNv8Y='",
];

const policyOf = (page: string, { mapStyleUrl, mapHosts }: Settings): Record<string, string[]> => {
  const map = mapStyleUrl ? [new URL(mapStyleUrl).origin, ...mapHosts] : [];
  // A picked or recorded file is read through a blob or data address.
  const local = [SELF, 'blob:', 'data:'];
  return {
    scriptSrc: [SELF, ...inlineSources(page, 'script')],
    styleSrc: [SELF, ...inlineSources(page, 'style'), ...LIBRARY_STYLES],
    fontSrc: [SELF, 'data:'],
    workerSrc: [SELF],
    frameSrc: [SELF],
    mediaSrc: [SELF, 'blob:'],
    imgSrc: [...local, ...map],
    connectSrc: [...local, ...map],
  };
};

/** Serves the built web app under /app/, and its page for every address within it. */
export const serveWebApp = async (
  app: FastifyInstance,
  directory: string,
  settings: Settings
): Promise<void> => {
  // The API does not depend on the web app having been built.
  const page = await readFile(path.join(directory, 'index.html'), 'utf8').catch(() => '');
  if (!page) return;
  const onRequest = pageHeaders(policyOf(page, settings));

  await app.register(async scope => {
    await scope.register(fastifyStatic, { root: directory, serve: false, preCompressed: true });

    const unlisted = { onRequest, schema: { hide: true } };
    scope.get('/', unlisted, (_request, reply) => reply.redirect('/app/'));
    scope.get('/app', unlisted, (_request, reply) => reply.redirect('/app/'));
    scope.get<{ Params: { '*': string } }>('/app/*', unlisted, (request, reply) => {
      const file = path.extname(request.params['*']) ? request.params['*'] : 'index.html';
      const hasHashInName = /[-.][0-9a-f]{32}[.@]/.test(file);
      return reply.sendFile(file, hasHashInName ? { maxAge: '1y', immutable: true } : {});
    });
  });
};
