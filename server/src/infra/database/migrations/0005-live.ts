import type { Kysely } from 'kysely';

export const createLiveTables = async (_db: Kysely<unknown>): Promise<void> => {};
