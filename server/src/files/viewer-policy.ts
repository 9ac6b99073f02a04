import type { FastifyInstance } from 'fastify';

import { FILE_VIEWER_PATH } from '@outdoor/contract/files';

import { VIEWER_HTML } from './viewer-page';
import { inlineSources, pageHeaders, SELF } from '../infra/headers';

/** The viewer opens files that people bring, so it may reach no other host, not even the map's. */
export const installViewerPolicy = (app: FastifyInstance): void => {
  const setHeaders = pageHeaders({
    // pdf.js decodes scanned pages with WebAssembly.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    styleSrc: [SELF, ...inlineSources(VIEWER_HTML, 'style')],
    imgSrc: [SELF, 'data:'],
    fontSrc: [SELF],
    workerSrc: [SELF],
    connectSrc: [SELF],
    frameAncestors: [SELF],
  });
  app.addHook('onRoute', route => {
    if (route.url.startsWith(FILE_VIEWER_PATH))
      route.onRequest = [route.onRequest ?? [], setHeaders].flat();
  });
};
