import type { Kysely } from 'kysely';

export const createFeedTables = async (_db: Kysely<unknown>): Promise<void> => {};
