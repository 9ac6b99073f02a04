import { createHash } from 'node:crypto';

import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

declare module 'fastify' {
  interface RouteShorthandOptions {
    /** Page headers mean nothing on JSON, and would double the data that a check-in costs. */
    helmet?: false;
  }
}

export const SELF = "'self'";
const NONE = "'none'";

/** Lets a `<style>` or `<script>` run that holds exactly this text. */
export const hashSource = (text: string): string =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

export const inlineSources = (html: string, tag: 'style' | 'script'): string[] =>
  [...html.matchAll(new RegExp(`<${tag}\\b[^>]*>([^]*?)</${tag}>`, 'g'))].flatMap(([, text]) =>
    text ? [hashSource(text)] : []
  );

/** Security headers, with a content security policy that forbids all but what is `allowed`. */
export const pageHeaders = (allowed: Record<string, string[]> = {}): onRequestHookHandler => {
  const closed = {
    defaultSrc: [NONE],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  };
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: { ...closed, ...allowed } },
    // A school's other sites under the same name are not ours to force onto HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
};

/** Every later route gets the closed policy, unless it opts out or its own hook replaces it. */
export const installHeaders = (app: FastifyInstance): void => {
  // Positions must not linger in a browser or proxy. Routes that may be cached say so themselves.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  const closedPage = pageHeaders();
  app.addHook('onRoute', route => {
    if (route.helmet !== false) route.onRequest = [closedPage, route.onRequest ?? []].flat();
  });
};
