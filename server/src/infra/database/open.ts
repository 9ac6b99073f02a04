import { connectPostgres, openPostgres } from './postgres';
import { connectSqlite, openSqlite } from './sqlite';
import type { Db } from './tables';

const isPostgresUrl = (target: string): boolean => /^postgres(ql)?:\/\//i.test(target);

/**
 * Opens a postgres:// address, a SQLite file or `:memory:`, and brings it up to date. Inside a
 * transaction, use only that transaction: any other query may wait for its connection.
 */
export const openDatabase = (target: string): Promise<Db> =>
  isPostgresUrl(target) ? openPostgres(target) : openSqlite(target);

/** For long work beside the server: it migrates nothing, and sets no time limit on a query. */
export const connectDatabase = async (target: string): Promise<Db> =>
  isPostgresUrl(target) ? connectPostgres(target) : connectSqlite(target);
