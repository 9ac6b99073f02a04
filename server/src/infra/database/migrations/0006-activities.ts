import type { Kysely } from 'kysely';

export const createActivitiesTables = async (_db: Kysely<unknown>): Promise<void> => {};
