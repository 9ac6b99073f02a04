import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { CHECKOUT } from './command';
import { checkInstalled } from './installed';

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd });

const SQLITE = 'node_modules/better-sqlite3';

// `npm run check:install` also runs the install scripts, and installs from git.
test(
  'the tarball, installed outside the checkout, runs an outing',
  { timeout: 300_000 },
  async ({ onTestFinished }) => {
    const prefix = await mkdtemp(path.join(tmpdir(), 'installed-'));
    onTestFinished(() => rm(prefix, { recursive: true }));
    await npm(CHECKOUT, 'pack', '--ignore-scripts', '--pack-destination', prefix);
    const [tarball] = await readdir(prefix);

    const quickly = ['--ignore-scripts', '--prefer-offline', '--no-audit'];
    await npm(prefix, 'install', '--prefix', prefix, ...quickly, `./${tarball}`);
    // Compiling SQLite once more would take minutes.
    const binding = `${SQLITE}/build/Release/better_sqlite3.node`;
    await cp(path.join(CHECKOUT, binding), path.join(prefix, binding));

    expect(await checkInstalled(prefix, false)).toMatchObject({ code: 0 });
  }
);
