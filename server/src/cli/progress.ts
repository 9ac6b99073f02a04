import { constants, getPriority, setPriority } from 'node:os';

import { MEGABYTE } from '@outdoor/contract/media';
import { SECOND } from '@outdoor/contract/time';

import type { Job, Progress, Totals } from '../backup/job';

const count = (amount: number): string => amount.toLocaleString('en');
const megabytes = (bytes: number): string => count(Math.ceil((10 * bytes) / MEGABYTE) / 10);

export const describeTotals = ({ records, files, bytes }: Totals): string =>
  `${count(records)} records and ${count(files)} files (${megabytes(bytes)} MB)`;

const describe = ({ stage, done, total }: Progress): string =>
  stage === 'records'
    ? `Records: ${count(done)} of ${count(total)}`
    : `Files: ${megabytes(done)} of ${megabytes(total)} MB`;

/** Gives way to a server on this machine, prints progress, and tidies up after Ctrl+C. */
export const jobInTerminal = (): Job => {
  // Any lower, and a busy machine would keep the snapshot open for many minutes.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const stopper = new AbortController();
  const stop = (): void => stopper.abort(new Error('Stopped before the end. Nothing was kept.'));
  process.on('SIGINT', stop).on('SIGTERM', stop);

  const { stdout } = process;
  // A terminal has its line rewritten, and a log is given a new one.
  const everyMs = stdout.isTTY ? SECOND / 5 : 10 * SECOND;
  let shownAt = -Infinity;
  const onProgress = (progress: Progress): void => {
    const isLast = progress.done === progress.total;
    if (!isLast && progress.done > 0 && performance.now() - shownAt < everyMs) return;
    shownAt = performance.now();
    stdout.write(describe(progress) + (stdout.isTTY && !isLast ? '\r' : '\n'));
  };
  return { signal: stopper.signal, onProgress };
};
