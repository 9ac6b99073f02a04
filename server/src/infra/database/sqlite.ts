import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';

import { MINUTE } from '@outdoor/contract/time';

import { migrate } from './migrate';
import type { Db, Tables } from './tables';

const EMPTY_LOG_EVERY_MS = 10 * MINUTE;

const connect = (file: string): SqliteDatabase => {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // Every commit reaches the disk before its reply is sent.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Purged positions must not stay readable in the file's free pages.
  sqlite.pragma('secure_delete = ON');
  // Nor in the write-ahead log, which a quiet server would not overwrite for weeks.
  const emptyLog = setInterval(() => {
    try {
      sqlite.pragma('wal_checkpoint(TRUNCATE)');
    } catch {
      // A transaction is open or the disk is full. Neither may stop the server, and we come back.
    }
  }, EMPTY_LOG_EVERY_MS).unref();

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: source => sqlite.prepare(source),
  });
  return {
    prepare: source => statements.memo(source),
    close: () => {
      clearInterval(emptyLog);
      sqlite.close();
    },
  };
};

export const connectSqlite = (file: string): Db =>
  new Kysely<Tables>({ dialect: new SqliteDialect({ database: connect(file) }) });

export const openSqlite = async (file: string): Promise<Db> => {
  const db = connectSqlite(file);
  try {
    // Kysely does not wrap SQLite migrations in a transaction, and a cut one must leave no trace.
    await sql`begin immediate`.execute(db);
    await migrate(db);
    await sql`commit`.execute(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};
