import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { FILE_VIEWER_PATH } from '@outdoor/contract/files';

import { VIEWER_HTML, VIEWER_SCRIPT } from './viewer-page';

const LIBRARY_PARTS = /^\/(legacy|cmaps|standard_fonts|wasm|iccs)\//;

/** Serves pdf.js and a page around it, so that no file is handed to a viewer on another host. */
export const serveFileViewer = (app: FastifyInstance): void => {
  const unlisted = { schema: { hide: true } };
  app.get(FILE_VIEWER_PATH, unlisted, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(VIEWER_HTML)
  );
  app.get(`${FILE_VIEWER_PATH}viewer.js`, unlisted, (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').send(VIEWER_SCRIPT)
  );
  void app.register(staticFiles, {
    root: dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')),
    prefix: `${FILE_VIEWER_PATH}pdfjs/`,
    allowedPath: path => LIBRARY_PARTS.test(path),
    decorateReply: false,
  });
};
