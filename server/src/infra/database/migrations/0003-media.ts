import type { Kysely } from 'kysely';

export const createMediaTables = async (_db: Kysely<unknown>): Promise<void> => {};
