import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { officeOf, STAFF_CODE, type Person } from '../support/people';
import { databaseForTest } from '../support/postgres';

/** `outdoor-learning serve` for the length of a test, with all that it prints. */
export const serve = async (env: Record<string, string> = {}, logTo: number | 'pipe' = 'pipe') => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'school-'));
  const database = await databaseForTest();
  const settings = { PORT: '0', DATA_DIR: dataDir, MAP_STYLE_URL: 'none', STAFF_CODE };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'serve'], {
    env: { ...settings, DATABASE_URL: database?.url, ...env },
    stdio: ['pipe', 'pipe', logTo],
  });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', text => (printed.stdout += text));
  child.stderr?.on('data', text => (printed.stderr += text));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
    await database?.drop();
    await rm(dataDir, { recursive: true, force: true });
  });

  await expect
    .poll(() => printed, { timeout: 50_000 })
    .toHaveProperty('stdout', expect.stringContaining('/app/'));
  return {
    ...officeOf(/http:\/\/[\d.:]+/.exec(printed.stdout)![0]),
    dataDir,
    database: database?.url ?? path.join(dataDir, 'school.db'),
    printed,
    log: () =>
      printed.stderr
        .split('\n')
        .slice(0, -1)
        .map(line => JSON.parse(line)),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return exitCode;
    },
  };
};

/** Resolves once the server has begun on a request whose body the caller has yet to send. */
export const beginRequest = async (url: string, person: Person, type = 'application/json') => {
  const headers = {
    authorization: `Bearer ${person.session.accessToken}`,
    'content-type': type,
    expect: '100-continue',
  };
  const body = request(url, { method: 'POST', headers });
  const outcome = new Promise(resolve =>
    body
      .on('response', reply => resolve(reply.resume().statusCode))
      .on('error', () => resolve('cut'))
  );
  await once(body, 'continue');
  return { body, outcome };
};
