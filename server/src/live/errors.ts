import { conflict, HttpError } from '../infra/errors';

/** An upload that cannot go into the stream. The stream itself carries on. */
export class UnusableUpload extends HttpError {
  constructor(problem: string) {
    super(400, 'unusable_upload', problem);
  }
}

export const streamEnded = (): HttpError => conflict('stream_ended', 'This stream has ended.');
