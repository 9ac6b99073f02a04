import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type Env = Record<string, string | undefined>;

export const CHECKOUT = path.resolve(import.meta.dirname, '../../..');
const BUILT = path.join(CHECKOUT, 'dist/cli.js');

/** Starts `outdoor-learning` as a shell would, away from the checkout. */
export const startCommand = (args: string[], env: Env = {}, command = BUILT) => {
  const child = spawn(command, args, {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', MAP_STYLE_URL: 'none', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number, ...output }));

  return {
    pid: child.pid!,
    ended,
    printed: (pattern: RegExp) =>
      new Promise<RegExpExecArray>((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(output.stdout + output.stderr);
          if (match) resolve(match);
        };
        look();
        for (const stream of [child.stdout, child.stderr]) stream.on('data', look);
        ended.then(() => reject(new Error(`The command ended: ${output.stderr}`)), reject);
      }),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    },
  };
};

export const runCommand = (...how: Parameters<typeof startCommand>) => startCommand(...how).ended;

export const serve = async (env: Env, command?: string) => {
  const server = startCommand(['serve'], env, command);
  const [, url] = await server.printed(/is at (\S+)\/app\//);
  return { ...server, url: url! };
};
