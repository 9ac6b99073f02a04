import type { FastifyBaseLogger } from 'fastify';

import { SECOND } from '@outdoor/contract/time';

import { doneWithin } from './deadline';

/** A hung database must not hold the process. What was confirmed is stored already. */
const STOP_LIMIT_MS = 9 * SECOND;

interface Service {
  core: { app: { log: FastifyBaseLogger } };
  close(): Promise<void>;
}

/** Gives the process to a started server: a signal stops it in good order, and a crash is logged. */
export const runUntilStopped = ({ core, close }: Service): void => {
  const { log } = core.app;
  let stopping = false;

  const stop = async (signal: string): Promise<void> => {
    // npm passes on a Ctrl-C that the terminal has sent us already.
    if (stopping) return;
    stopping = true;
    log.info({ signal }, 'Stopping');
    const closing = close().catch((err: unknown) => log.warn({ err }, 'Could not tidy up'));
    if (await doneWithin(STOP_LIMIT_MS, closing)) log.info('Stopped');
    else log.warn('Stopped with work unfinished');
    process.exit(0);
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);

  // Node would print every property of the error, a failing row among them.
  process.on('uncaughtException', err => {
    log.fatal({ err }, 'Crashed');
    process.exit(1);
  });
};
