import { closeSync, openSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

export interface Flusher {
  /** Resolves once all that was written to the file before this call is on the disk. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

/**
 * Flushes a file from a thread of its own, since Node's shared ones may all be busy with pictures
 * and passwords. Callers who arrive during one flush share the next.
 */
export const flusherOf = (file: string): Flusher => {
  const descriptor = openSync(file, 'r+');
  const thread = new Worker(new URL('./flush-thread.js', import.meta.url), {
    workerData: descriptor,
    execArgv: [],
  });
  thread.unref();
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | undefined;

  const start = (): Promise<void> =>
    new Promise(resolve => {
      next = undefined;
      // A listener also keeps the process alive until the answer comes.
      thread.once('message', resolve).postMessage(null);
    });

  return {
    flush: () => (next ??= last = last.then(start)),
    close: async () => {
      await last;
      await thread.terminate();
      closeSync(descriptor);
    },
  };
};
