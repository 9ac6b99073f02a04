import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bucketForTest } from './buckets';
import { officeOf, STAFF_CODE } from './people';
import { databaseForTest } from './postgres';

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

const launchNode = async (env: NodeJS.ProcessEnv, clock: { skippedMs: number }) => {
  let child: ChildProcess;
  let port = '0';

  const start = async () => {
    child = fork(path.join(ROOT, 'server/tests/support/child-server.ts'), {
      cwd: ROOT,
      execArgv: ['--import', 'tsx'],
      env: { PORT: port, SKIPPED_MS: String(clock.skippedMs), ...env },
    });
    const url = await nextMessage(child);
    port = url.split(':').at(-1)!;
    return url;
  };

  return {
    ...officeOf(await start()),
    start,
    /** As `kill -9` does. `start` brings it back at the same address. */
    stop: async () => {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
    pid: () => child.pid!,
    /** Tells the node the time, and waits while it runs the work that has come due. */
    runDueWork: async () => {
      if (child.killed) return;
      child.send(clock.skippedMs);
      await nextMessage(child);
    },
  };
};

/** The real server in its own process, on data of its own, serving the built web app. */
export const launchSchool = async (env: Record<string, string> = {}) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'school-'));
  const database = 'DATABASE_URL' in env ? undefined : await databaseForTest();
  const settings = {
    PATH: process.env.PATH,
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    ...(await bucketForTest()),
    MAP_STYLE_URL: 'none',
    LOG_LEVEL: 'error',
    STAFF_CODE,
    WEB_ROOT: path.join(ROOT, 'dist/web'),
    ...env,
  };
  const clock = { skippedMs: 0 };
  const first = await launchNode(settings, clock);
  const nodes = [first];

  return {
    ...first,
    dataDir,
    databaseUrl: settings.DATABASE_URL,
    /** The environment of its nodes. */
    settings,
    /** Another process on the same PostgreSQL database, media store and clock. */
    addNode: async (ownEnv: Record<string, string> = {}) => {
      const node = await launchNode({ ...settings, ...ownEnv }, clock);
      nodes.push(node);
      return node;
    },
    /** The server's time. */
    now: () => Date.now() + clock.skippedMs,
    /** Moves the clock, and runs the work that has come due on all nodes at once. */
    advanceClock: async (ms: number) => {
      clock.skippedMs += ms;
      await Promise.all(nodes.map(node => node.runDueWork()));
    },
    close: async () => {
      await Promise.all(nodes.map(node => node.stop()));
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
};
