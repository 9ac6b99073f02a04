import { Socket } from 'node:net';

import { Kysely, PostgresDialect, PostgresIntrospector, sql } from 'kysely';
import pg from 'pg';

import { SECOND } from '@outdoor/contract/time';

import { migrate } from './migrate';
import type { Db, Tables } from './tables';

const CONNECTIONS = 10;
const CONNECT_MS = 10 * SECOND;
const STATEMENT_MS = 15 * SECOND;
/** PostgreSQL cancels a slow statement itself, so silence this much longer means a dead link. */
const ANSWER_MS = 5 * SECOND;

// Times, counts and sums are all well inside the integers that a number holds.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const timeLimits = (statementMs: number): pg.PoolConfig => ({
  statement_timeout: statementMs,
  // A node that freezes in a transaction must not keep its locks.
  idle_in_transaction_session_timeout: statementMs,
  stream: () => {
    const socket = new Socket();
    return socket.setTimeout(statementMs + ANSWER_MS, () =>
      socket.destroy(Object.assign(new Error('PostgreSQL did not answer'), { code: 'ETIMEDOUT' }))
    );
  },
});

/** A broken connection fails its own query and is replaced. Unheard, it would end the process. */
const ignore = (): void => undefined;

export const createPool = (url: string, max: number, limits = timeLimits(STATEMENT_MS)): pg.Pool =>
  new pg.Pool({
    ...limits,
    connectionString: url,
    application_name: 'outdoor-learning',
    // Every commit reaches the disk before its reply is sent, whatever the server's default.
    // Our tables are read by key and sit in memory: at the default page cost, some are scanned.
    options: '-c synchronous_commit=on -c random_page_cost=1.1',
    connectionTimeoutMillis: CONNECT_MS,
    max,
    types,
  })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));

export const databaseOn = (pool: pg.Pool): Db =>
  new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

export const isPostgres = (db: Db): boolean => db.introspection instanceof PostgresIntrospector;

export const connectPostgres = async (url: string): Promise<Db> => {
  const pool = createPool(url, CONNECTIONS, {});
  const db = databaseOn(pool);
  await sql`select 1`.execute(db).catch(async (cause: NodeJS.ErrnoException) => {
    await pool.end();
    const reason = cause.message || cause.code;
    throw new Error(`Cannot use the PostgreSQL database in DATABASE_URL: ${reason}`, { cause });
  });
  return db;
};

export const openPostgres = async (url: string): Promise<Db> => {
  // A migration may take long, and so may waiting for the lock of another node that is migrating.
  const unhurried = await connectPostgres(url);
  await migrate(unhurried).finally(() => unhurried.destroy());
  return databaseOn(createPool(url, CONNECTIONS));
};
