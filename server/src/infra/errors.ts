/** A refusal that reaches the client as `{code, message, field?}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string
  ) {
    super(message);
  }
}

/** Also the answer for what does not exist, so that ids cannot be probed. */
export const noAccess = (): HttpError => new HttpError(403, 'no_access', 'No access');

export const unauthorized = (): HttpError =>
  new HttpError(401, 'unauthorized', 'Please sign in again.');

export const invalid = (field: string, message: string): HttpError =>
  new HttpError(400, 'invalid_input', message, field);

export const conflict = (code: string, message: string, field?: string): HttpError =>
  new HttpError(409, code, message, field);

export const idInUse = (): HttpError =>
  conflict('id_in_use', 'This id belongs to another record. Send a new one.', 'id');

export const unavailable = (): HttpError =>
  new HttpError(503, 'unavailable', 'The server cannot do this just now. Please try again.');

/** A failure whose message quotes no data, so that the log may show it. */
export class Fault extends Error {}
