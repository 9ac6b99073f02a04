import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { officeOf, STAFF_CODE } from './people';

export type LaunchedSchool = Awaited<ReturnType<typeof launchSchool>>;

// Jest loads this file as CommonJS and Playwright as a module, so neither `__dirname` nor
// `import.meta` serves both.
const findRoot = (dir: string): string =>
  existsSync(path.join(dir, 'package-lock.json')) ? dir : findRoot(path.dirname(dir));
const ROOT = findRoot(process.cwd());

const nextMessage = (child: ChildProcess) =>
  new Promise<string>((resolve, reject) => {
    const fail = () => reject(new Error('The server exited'));
    child.once('exit', fail).once('message', message => {
      child.off('exit', fail);
      resolve(message as string);
    });
  });

/** The real server in its own process, on a SQLite file, serving the built web app. */
export const launchSchool = async (env: Record<string, string> = {}) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'school-'));
  let child: ChildProcess;
  let port = '0';
  let skippedMs = 0;

  const start = async () => {
    child = fork(path.join(ROOT, 'server/tests/support/child-server.ts'), {
      cwd: ROOT,
      execArgv: ['--import', 'tsx'],
      env: {
        PATH: process.env.PATH,
        PORT: port,
        DATA_DIR: dataDir,
        MAP_STYLE_URL: 'none',
        STAFF_CODE,
        SKIPPED_MS: String(skippedMs),
        WEB_ROOT: path.join(ROOT, 'dist/web'),
        ...env,
      },
    });
    const url = await nextMessage(child);
    port = url.split(':').at(-1)!;
    return url;
  };

  /** As `kill -9` does. `start` brings it back at the same address. */
  const stop = async () => {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  };

  return {
    ...officeOf(await start()),
    dataDir,
    start,
    stop,
    pid: () => child.pid!,
    /** The server's time. */
    now: () => Date.now() + skippedMs,
    /** Moves the server's clock and runs the work that has come due. */
    advanceClock: async (ms: number) => {
      skippedMs += ms;
      if (child.killed) return;
      child.send(skippedMs);
      await nextMessage(child);
    },
    close: async () => {
      await stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
};
