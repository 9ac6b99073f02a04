import type { TestProject } from 'vitest/node';

import { findSeaweed } from './buckets';
import { startPostgres } from './postgres';
import { startSeaweed } from './seaweed';
import { openDatabase } from '../../src/infra/database/open';

declare module 'vitest' {
  interface ProvidedContext {
    services: Record<string, string>;
  }
}

/** Starts what the whole PostgreSQL project shares. Each school copies the migrated database. */
export const setup = async (project: TestProject) => {
  const weed = findSeaweed();
  const [postgres, s3] = await Promise.all([
    startPostgres({ fsync: false }),
    weed ? startSeaweed(weed) : undefined,
  ]);
  await (await openDatabase(postgres.url)).destroy();
  project.provide('services', {
    TEST_DATABASE_TEMPLATE: postgres.url,
    ...(s3 && { TEST_S3_URL: s3.url }),
  });
  return async () => {
    await Promise.all([postgres.close(), s3?.close()]);
  };
};
