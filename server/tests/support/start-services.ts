import type { TestProject } from 'vitest/node';

import { startPostgres } from './postgres';
import { openDatabase } from '../../src/infra/database/open';

declare module 'vitest' {
  interface ProvidedContext {
    services: Record<string, string>;
  }
}

/** Starts what the whole PostgreSQL project shares. Each school copies the migrated database. */
export const setup = async (project: TestProject) => {
  const postgres = await startPostgres({ fsync: false });
  await (await openDatabase(postgres.url)).destroy();
  project.provide('services', { TEST_DATABASE_TEMPLATE: postgres.url });
  return postgres.close;
};
