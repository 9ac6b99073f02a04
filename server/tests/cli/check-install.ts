import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { CHECKOUT } from './command';
import { checkInstalled } from './installed';
import { name, version } from '../../../package.json';

// Installs the package as a school would, and runs an outing on it. Git gives the last commit.

const WAYS = ['tarball', 'tarball-global', 'git', 'git-global'];

const npm = (cwd: string, ...args: string[]): void =>
  void execFileSync('npm', args, { cwd, stdio: 'inherit' });

const packInto = (folder: string): string => {
  npm(CHECKOUT, 'pack', '--loglevel=warn', '--pack-destination', folder);
  return path.join(folder, `${name}-${version}.tgz`);
};

for (const way of process.argv.length > 2 ? process.argv.slice(2) : WAYS) {
  if (!WAYS.includes(way)) throw new Error(`No way "${way}". Choose from: ${WAYS.join(', ')}`);
  const prefix = mkdtempSync(path.join(tmpdir(), 'installed-'));
  try {
    const isGlobal = way.endsWith('global');
    const source = way.startsWith('git') ? `git+${pathToFileURL(CHECKOUT)}` : packInto(prefix);
    const flags = isGlobal ? ['--global', '--allow-scripts=better-sqlite3'] : [];
    npm(prefix, 'install', '--prefix', prefix, ...flags, source);
    await checkInstalled(prefix, isGlobal);
    process.stdout.write(`${way}: installed, and ran an outing.\n`);
  } finally {
    rmSync(prefix, { recursive: true });
  }
}
