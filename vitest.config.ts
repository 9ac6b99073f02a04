import { fileURLToPath } from 'node:url';

import { defineConfig, type TestProjectConfiguration } from 'vitest/config';
import type { ProjectConfig } from 'vitest/node';

import { findSeaweed } from './server/tests/support/buckets';
import { findPostgres } from './server/tests/support/postgres';

const NEEDS_POSTGRES = 'server/tests/cluster/**';
const NEEDS_S3 = 'server/tests/s3/**';
/** These open no database of the project's, but for the simulation, which is about the phone's code. */
const RUN_ONCE = [
  'cli/package',
  'live/timeline',
  'media/disk',
  'media/pictures',
  'outing-simulation',
  'straying',
].map(name => `server/tests/${name}.test.ts`);

const isInstalled = (name: string, program: string | undefined, what: string): boolean => {
  if (program) return true;
  if (process.env.CI) throw new Error(`${name} is not installed, and CI may not skip ${what}.`);
  process.stderr.write(`Skipped: ${what}, since ${name} is not installed.\n`);
  return false;
};

const hasPostgres = isInstalled(
  'PostgreSQL',
  findPostgres(),
  'the tests on PostgreSQL, S3 and several nodes'
);
const hasS3 = isInstalled('SeaweedFS', findSeaweed(), 'the tests on S3');

const project = (test: ProjectConfig): TestProjectConfiguration => ({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    ...test,
  },
});

const sqlite = project({
  name: 'sqlite',
  include: ['{contract,server}/tests/**/*.test.ts'],
  exclude: [NEEDS_POSTGRES, NEEDS_S3],
});

const postgres = project({
  name: 'postgres',
  include: ['server/tests/**/*.test.ts'],
  exclude: hasS3 ? RUN_ONCE : [...RUN_ONCE, NEEDS_S3],
  globalSetup: 'server/tests/support/start-services.ts',
  setupFiles: 'server/tests/support/use-services.ts',
});

export default defineConfig({ test: { projects: hasPostgres ? [sqlite, postgres] : [sqlite] } });
