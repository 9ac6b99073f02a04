import { fileURLToPath } from 'node:url';

import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

import { findPostgres } from './server/tests/support/postgres';

const NEEDS_POSTGRES = 'server/tests/cluster/**';

const sqlite: TestProjectConfiguration = {
  extends: true,
  test: {
    name: 'sqlite',
    include: ['{contract,server}/tests/**/*.test.ts'],
    exclude: [NEEDS_POSTGRES],
  },
};

const postgres: TestProjectConfiguration = {
  extends: true,
  test: {
    name: 'postgres',
    include: ['server/tests/**/*.test.ts'],
    globalSetup: 'server/tests/support/start-services.ts',
    setupFiles: 'server/tests/support/use-services.ts',
  },
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    projects: findPostgres() ? [sqlite, postgres] : [sqlite],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
