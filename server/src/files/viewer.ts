import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { FILE_VIEWER_PATH } from '@outdoor/contract/files';

import { VIEWER_HTML, VIEWER_SCRIPT } from './viewer-page';
import { inlineSources, pageHeaders, SELF } from '../infra/headers';

const LIBRARY_PARTS = /^\/(legacy|cmaps|standard_fonts|wasm|iccs)\//;

/** The viewer opens files that people bring, so it may reach no other host, not even the map's. */
const POLICY = {
  // pdf.js decodes scanned pages with WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  styleSrc: [SELF, ...inlineSources(VIEWER_HTML, 'style')],
  imgSrc: [SELF, 'data:'],
  fontSrc: [SELF],
  workerSrc: [SELF],
  connectSrc: [SELF],
  frameAncestors: [SELF],
};

/** Serves pdf.js and a page around it, so that no file is handed to a viewer on another host. */
export const serveFileViewer = (app: FastifyInstance): void => {
  void app.register(async scope => {
    scope.addHook('preHandler', pageHeaders(POLICY));
    const unlisted = { schema: { hide: true } };
    scope.get(FILE_VIEWER_PATH, unlisted, (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(VIEWER_HTML)
    );
    scope.get(`${FILE_VIEWER_PATH}viewer.js`, unlisted, (_request, reply) =>
      reply.type('text/javascript; charset=utf-8').send(VIEWER_SCRIPT)
    );
    await scope.register(staticFiles, {
      root: dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')),
      prefix: `${FILE_VIEWER_PATH}pdfjs/`,
      allowedPath: path => LIBRARY_PARTS.test(path),
      decorateReply: false,
    });
  });
};
