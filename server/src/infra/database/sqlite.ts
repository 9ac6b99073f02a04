import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';

import { MINUTE } from '@outdoor/contract/time';

import { flusherOf } from './flusher';
import { migrate } from './migrate';
import { FlushingDriver } from './sqlite-driver';
import type { Db, Tables } from './tables';

const EMPTY_LOG_EVERY_MS = 10 * MINUTE;
const WAIT_FOR_OTHERS_MS = 5000;

/** Purged positions must not stay in the log, which a quiet server would not overwrite for weeks. */
const keepLogEmpty = (sqlite: Sqlite.Database): void => {
  const timer = setInterval(() => {
    if (!sqlite.open) return clearInterval(timer);
    // A backup may be reading, and waiting for it would stop the server.
    sqlite.pragma('busy_timeout = 0');
    try {
      sqlite.pragma('wal_checkpoint(TRUNCATE)');
    } catch {
      // A transaction is open or the disk is full. Neither may stop the server, and we come back.
    }
    sqlite.pragma(`busy_timeout = ${WAIT_FOR_OTHERS_MS}`);
  }, EMPTY_LOG_EVERY_MS).unref();
};

const logFileOf = (sqlite: Sqlite.Database): string => {
  // The log appears with the first read, beside the file that any link points to.
  sqlite.pragma('schema_version');
  return `${sqlite.prepare('select file from pragma_database_list').pluck().get()}-wal`;
};

export const connectSqlite = (file: string): Db => {
  const sqlite = new Sqlite(file, { timeout: WAIT_FOR_OTHERS_MS });
  sqlite.pragma('journal_mode = WAL');
  // FULL only adds a flush of the log after each commit, and the driver does that.
  sqlite.pragma('synchronous = NORMAL');
  // A checkpoint holds the main thread, and one in 16 MB of log copies few more pages than one in 4.
  sqlite.pragma('wal_autocheckpoint = 4000');
  sqlite.pragma('foreign_keys = ON');
  // Positions must not stay readable in the file's free pages, or in temporary files.
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('temp_store = MEMORY');
  keepLogEmpty(sqlite);

  const flusher = sqlite.memory ? undefined : flusherOf(logFileOf(sqlite));
  const dialect = new SqliteDialect({ database: sqlite });
  dialect.createDriver = () => new FlushingDriver(sqlite, flusher);
  return new Kysely<Tables>({ dialect });
};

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
