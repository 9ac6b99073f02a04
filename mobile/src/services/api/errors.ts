import type { ErrorReply } from '@outdoor/contract/endpoint';

/** Our server answered, and said no. */
export class ApiError extends Error {
  readonly code: string;
  readonly field?: string;

  constructor(
    readonly status: number,
    reply: ErrorReply
  ) {
    super(reply.message);
    this.code = reply.code;
    this.field = reply.field;
  }
}

/** No answer from our server: no network, a timeout, or a page from a proxy or Wi-Fi portal. */
export class OfflineError extends Error {
  constructor() {
    super('The server cannot be reached. Check your connection and try again.');
  }
}

/** Sending the same request again would get the same answer. Anything else is worth a retry. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);

export const isNoAccess = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 403;

export const messageOf = (error: unknown): string =>
  error instanceof ApiError || error instanceof OfflineError
    ? error.message
    : 'Something went wrong. Please try again.';
