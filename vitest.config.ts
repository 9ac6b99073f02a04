import { fileURLToPath } from 'node:url';

import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

import { findSeaweed } from './server/tests/support/buckets';
import { findPostgres } from './server/tests/support/postgres';

const NEEDS_POSTGRES = 'server/tests/cluster/**';
const NEEDS_NO_DATABASE =
  'server/tests/{cli/package,live/timeline,media/disk,media/pictures,straying}.test.ts';
const NEEDS_S3 = 'server/tests/s3/**';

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

const sqlite: TestProjectConfiguration = {
  extends: true,
  test: {
    name: 'sqlite',
    include: ['{contract,server}/tests/**/*.test.ts'],
    exclude: [NEEDS_POSTGRES, NEEDS_S3],
  },
};

const postgres: TestProjectConfiguration = {
  extends: true,
  test: {
    name: 'postgres',
    include: ['server/tests/**/*.test.ts'],
    exclude: hasS3 ? [NEEDS_NO_DATABASE] : [NEEDS_NO_DATABASE, NEEDS_S3],
    globalSetup: 'server/tests/support/start-services.ts',
    setupFiles: 'server/tests/support/use-services.ts',
  },
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    projects: hasPostgres ? [sqlite, postgres] : [sqlite],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
