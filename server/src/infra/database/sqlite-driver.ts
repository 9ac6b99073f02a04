import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDriver,
  type DatabaseConnection,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Flusher } from './flusher';

/**
 * SQLite would flush each commit on the main thread, where a call for help would wait for them all.
 * Here a commit frees the connection at once, and its caller alone waits for the flush.
 */
export class FlushingDriver extends SqliteDriver {
  private readonly totalChanges: Sqlite.Statement;
  private readonly turn: { mayHaveWritten: boolean };
  private flushed = { changes: -1, done: Promise.resolve() };

  constructor(
    sqlite: Sqlite.Database,
    private readonly flusher?: Flusher
  ) {
    const turn = { mayHaveWritten: false };
    const statements = new LRUCache<string, Sqlite.Statement>({
      max: 1000,
      memoMethod: source => sqlite.prepare(source),
    });
    const prepare = (source: string): Sqlite.Statement => {
      const statement = statements.memo(source);
      turn.mayHaveWritten ||= !(statement.reader && statement.readonly);
      return statement;
    };
    const database = {
      prepare,
      close: () => sqlite.close(),
      // Tells Kysely when SQLite has rolled back by itself, as it does on a full disk.
      get inTransaction(): boolean {
        return sqlite.inTransaction;
      },
    };
    super({ database });
    this.turn = turn;
    this.totalChanges = sqlite.prepare('select total_changes()').pluck();
  }

  /** A transaction that reads first could not wait for a command that is writing beside the server. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings
  ): Promise<void> {
    const mode = settings?.accessMode === 'read only' ? 'deferred' : 'immediate';
    await connection.executeQuery(CompiledQuery.raw(`begin ${mode}`));
  }

  override async releaseConnection(): Promise<void> {
    const done = this.turn.mayHaveWritten && this.flush();
    this.turn.mayHaveWritten = false;
    await super.releaseConnection();
    await done;
  }

  override async destroy(): Promise<void> {
    await this.flusher?.close();
    await super.destroy();
  }

  /** One who changed nothing still waits: a retry may be about to confirm an earlier write. */
  private flush(): Promise<void> {
    const changes = this.totalChanges.get() as number;
    if (this.flusher && changes !== this.flushed.changes) {
      this.flushed = { changes, done: this.flusher.flush() };
    }
    return this.flushed.done;
  }
}
