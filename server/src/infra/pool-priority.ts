import { readlink } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { basename } from 'node:path';

/** Any free thread may take a job, so it takes many jobs to meet them all. */
const PROBES = 64;
const MOST_ROUNDS = 50;

/**
 * Lets the main thread, which carries help requests, go before the threads on which Node does files,
 * pictures and passwords. Only Linux gives each thread a priority of its own.
 */
export const lowerPoolPriority = async (): Promise<void> => {
  if (process.platform !== 'linux') return;
  const poolSize = Number(process.env.UV_THREADPOOL_SIZE) || 4;
  const threadIds = new Set<number>();
  for (let round = 0; round < MOST_ROUNDS && threadIds.size < poolSize; round++) {
    // The link names whichever thread reads it.
    const probes = Array.from({ length: PROBES }, () => readlink('/proc/thread-self'));
    for (const link of await Promise.all(probes)) threadIds.add(Number(basename(link)));
  }
  for (const id of threadIds) setPriority(id, constants.priority.PRIORITY_LOW);
};
