import { fork, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import pLimit from 'p-limit';

import { MINUTE } from '@outdoor/contract/time';

import { Fault } from '../infra/errors';

export interface CopyJob {
  source: string;
  target: string;
  maxMs: number;
}

export interface CopiedVideo {
  extension: 'mp4' | 'webm';
  /** As displayed, after any rotation. */
  width: number;
  height: number;
  durationMs: number;
}

export type CopyProblem = 'too_long' | 'no_picture' | 'unknown_format' | 'damaged';
export type CopyResult = CopiedVideo | { problem: CopyProblem };
export type CopyAnswer = CopyResult | { diskError: string };

const COPIER = fileURLToPath(new URL('./video-copier.js', import.meta.url));
const HEAP_MB = 256;
const TIME_LIMIT_MS = 2 * MINUTE;
const IDLE_MS = 5 * MINUTE;

const inTurn = pLimit(2);
/** Starting a process holds the main thread for several milliseconds, so a good one is used again. */
const idle = new Map<ChildProcess, NodeJS.Timeout>();

const dismiss = (copier: ChildProcess): void => {
  clearTimeout(idle.get(copier));
  idle.delete(copier);
};

const startCopier = (): ChildProcess => {
  const copier = fork(COPIER, {
    execArgv: [`--max-old-space-size=${HEAP_MB}`],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  copier.on('exit', () => dismiss(copier)).on('error', () => dismiss(copier));
  copier.unref();
  copier.channel?.unref();
  return copier;
};

const retire = (copier: ChildProcess): void => {
  dismiss(copier);
  copier.kill('SIGKILL');
};

const ask = (copier: ChildProcess, job: CopyJob): Promise<CopyAnswer> =>
  new Promise((resolve, reject) => {
    const settle = (answer: CopyAnswer | Error): void => {
      clearTimeout(timer);
      copier.off('message', settle).off('error', settle).off('exit', onExit);
      if (answer instanceof Error) reject(answer);
      else resolve(answer);
    };
    // V8 ends a process with one of these when it runs out of heap. Windows gives a code for them.
    const onExit = (code: number | null, signal: string | null): void =>
      settle(
        signal === 'SIGABRT' || signal === 'SIGTRAP' || code === 134
          ? { problem: 'damaged' }
          : new Fault(`The video copier ended with ${signal ?? code}`)
      );
    const timer = setTimeout(() => settle({ problem: 'damaged' }), TIME_LIMIT_MS);
    copier.on('message', settle).on('error', settle).on('exit', onExit).send(job);
  });

/**
 * A video's index says how much work and memory it takes to read, and a damaged one can ask for
 * any amount. In a process of its own, that never holds up or brings down a help request.
 */
export const copyVideo = (job: CopyJob): Promise<CopyResult> =>
  inTurn(async () => {
    const [copier = startCopier()] = idle.keys();
    dismiss(copier);
    const answer = await ask(copier, job);
    // After a failure it may still be working, or hold open files.
    if ('extension' in answer) idle.set(copier, setTimeout(retire, IDLE_MS, copier).unref());
    else retire(copier);
    if (!('diskError' in answer)) return answer;
    throw Object.assign(new Fault('Could not copy a video'), { code: answer.diskError });
  });
