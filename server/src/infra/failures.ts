import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorReply } from '@outdoor/contract/endpoint';
import { helpApi } from '@outdoor/contract/help';

import { HttpError, unavailable } from './errors';
import { isOutage } from './outage';

const RETRY_AFTER_SECONDS = 2;
/** A record went away under the request. A second try gets the right answer, be it yes or no. */
const DELETED_MEANWHILE = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];
const HELP_PRESS = `${helpApi.raise.method} ${helpApi.raise.path}`;

/** The pattern, since an address holds ids and signatures. */
export const routeOf = ({ method, routeOptions }: FastifyRequest): string =>
  routeOptions.url ? `${method} ${routeOptions.url}` : 'unknown';

const asHttpError = (error: FastifyError | HttpError): HttpError => {
  if (error instanceof HttpError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    const message = issue.message ?? 'Invalid input';
    // Zod's stock messages do not say which field they mean.
    const named = field && /^(Invalid|Too|Not a)/.test(message) ? `${field}: ${message}` : message;
    return new HttpError(400, 'invalid_input', named, field);
  }
  const status = error.statusCode ?? 500;
  if (status < 500)
    return new HttpError(status, status === 413 ? 'too_large' : 'bad_request', error.message);
  if (isOutage(error) || DELETED_MEANWHILE.includes(error.code)) return unavailable();
  return new HttpError(500, 'server_error', 'The server had a problem. Please try again.');
};

/** Answers in our error format, and tells the operator what is worth knowing. */
export const failureHandler =
  (log: FastifyBaseLogger) =>
  (error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
    const { status, code, message, field } = asHttpError(error);
    const route = routeOf(request);
    const facts = { route, status, code };

    if (status >= 500) {
      const err = error instanceof HttpError ? error.cause : error;
      log.error(err ? { ...facts, err } : facts, 'A request failed');
    } else if (status === 429) log.warn(facts, 'Too many wrong guesses');
    else if (route === HELP_PRESS && status !== 401) log.warn(facts, 'A help press was refused');
    else if (status === 413) log.info(facts, 'A request was too large');
    else log.debug(facts, 'A request was refused');

    if (status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
    return reply.code(status).send({ code, message, field } satisfies ErrorReply);
  };

const UNREADABLE: Record<string, HttpError> = {
  HPE_HEADER_OVERFLOW: new HttpError(431, 'too_large', 'The address or the headers are too long.'),
  ERR_HTTP_REQUEST_TIMEOUT: new HttpError(408, 'timeout', 'The request did not arrive in time.'),
};
const NOT_HTTP = new HttpError(400, 'bad_request', 'This is not a valid HTTP request.');

/** What Node cannot read as a request has no reply object, but gets the same error format. */
export const refuseUnreadable = (error: NodeJS.ErrnoException, socket: Socket): void => {
  const { status, code, message } = UNREADABLE[error.code ?? ''] ?? NOT_HTTP;
  const body = JSON.stringify({ code, message } satisfies ErrorReply);
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nconnection: close\r\ncontent-type: application/json\r\ncontent-length: ${body.length}`;
  if (socket.writable) socket.write(`${head}\r\n\r\n${body}`);
  socket.destroy();
};
