import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { fileURLToPath } from 'node:url';

import fc from 'fast-check';

import { SECOND } from '@outdoor/contract/time';

import type { answers } from './capped-server';

type Answers = typeof answers;
export type Facts = ReturnType<Answers['facts']>;
export type Target = Awaited<ReturnType<typeof startTarget>>;

const SCALE = Number(process.env.FUZZ_SCALE ?? 1);
export const TIME_LIMIT = { timeout: 60 * SECOND * SCALE };

/** The same cases each time, unless FUZZ_SEED says otherwise. FUZZ_SCALE multiplies their number. */
export const runs = (count: number, subject: string) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1) + fc.hash(subject),
  numRuns: count * SCALE,
  endOnFailure: true,
  includeErrorInReport: true,
});

const HEAP_CAP_MB = 256;
/** The heap's cap does not see buffers, pictures or workers. */
export const MEMORY_CAP_MB = 1024;
const HANG_MS = 30 * SECOND;

export interface Wire {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer;
}

export const startTarget = async () => {
  const child = fork(fileURLToPath(new URL('capped-server.ts', import.meta.url)), {
    execArgv: ['--import', 'tsx', `--max-old-space-size=${HEAP_CAP_MB}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  let errors = '';
  child.stderr!.on('data', text => (errors += text));
  const exited = once(child, 'exit');
  const next = () =>
    new Promise<{ result }>((resolve, reject) => {
      const crashed = () => reject(new Error(`The server crashed:\n${errors}`));
      if (!child.connected) return crashed();
      child.once('close', crashed).once('message', message => {
        child.off('close', crashed);
        resolve(message as never);
      });
    });
  const ask = async <Name extends keyof Answers>(
    name: Name,
    ...args: Parameters<Answers[Name]>
  ): Promise<Awaited<ReturnType<Answers[Name]>>> => {
    if (child.connected) child.send({ name, args });
    return (await next()).result;
  };
  await next();
  const facts = await ask('facts');
  const agent = new Agent({ keepAlive: true });

  /** Status 0 is a connection that the server closed on an oversized request before we read why. */
  const send = ({ body, ...options }: Wire) =>
    new Promise<{ status: number; text: string }>((resolve, reject) => {
      const headers = { ...options.headers, ...(body && { 'content-length': body.length }) };
      const sending = request(
        facts.url,
        { ...options, headers, agent, timeout: HANG_MS },
        reply => {
          let text = '';
          reply.on('data', chunk => (text += chunk)).on('error', reject);
          reply.on('end', () => resolve({ status: reply.statusCode!, text }));
        }
      );
      sending.on('timeout', () => reject(new Error('The server did not answer')));
      sending.on('error', () => resolve({ status: 0, text: '' })).end(body);
    });

  return {
    facts,
    ask,
    send,
    /** What the server has logged since the last call. It logs only failures. */
    takeErrors: () => {
      const taken = errors;
      errors = '';
      return taken;
    },
    close: async () => {
      agent.destroy();
      if (child.connected) child.disconnect();
      await exited;
    },
  };
};
