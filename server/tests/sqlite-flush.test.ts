import fs from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { flusherOf } from '../src/infra/database/flusher';
import { FlushingDriver } from '../src/infra/database/sqlite-driver';

/** A database whose disk finishes each flush only when the test says so. */
const onSlowDisk = () => {
  const sqlite = new Sqlite(':memory:').exec('create table calls (id integer primary key)');
  const flushes: (() => void)[] = [];
  const disk = {
    flush: () => new Promise<void>(done => flushes.push(done)),
    close: async () => {},
  };
  const dialect = new SqliteDialect({ database: sqlite });
  dialect.createDriver = () => new FlushingDriver(sqlite, disk);
  return { db: new Kysely({ dialect }), flushes };
};

const isSettled = (work: Promise<unknown>) =>
  Promise.race([work.then(() => true), setImmediate(false)]);

test.for([
  ['a statement', db => sql`insert into calls values (1)`.execute(db)],
  [
    'a statement that returns rows',
    db => sql`insert into calls values (1) returning id`.execute(db),
  ],
  [
    'a transaction',
    db => db.transaction().execute(trx => sql`insert into calls values (1)`.execute(trx)),
  ],
  [
    'a transaction on a held connection',
    db =>
      db
        .connection()
        .execute(held =>
          held.transaction().execute(trx => sql`insert into calls values (1)`.execute(trx))
        ),
  ],
] as const)('%s is confirmed only once flushed, and reads go on meanwhile', async ([, write]) => {
  const { db, flushes } = onSlowDisk();
  const writing = write(db);
  expect(await isSettled(writing)).toBe(false);
  expect((await sql`select id from calls`.execute(db)).rows).toEqual([{ id: 1 }]);
  flushes[0]();
  expect(await isSettled(writing)).toBe(true);
});

test('a retry that changes nothing waits for the write that it repeats', async () => {
  const { db, flushes } = onSlowDisk();
  const press = () => sql`insert into calls values (1) on conflict do nothing`.execute(db);
  await isSettled(press());
  const retry = press();
  expect(await isSettled(retry)).toBe(false);
  expect(flushes).toHaveLength(1);
  flushes[0]();
  expect(await isSettled(retry)).toBe(true);
});

test('a flush that has begun does not count for a later write, and later ones share the next', async () => {
  const dir = await mkdtemp(path.join(tmpdir(), 'flush-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  fs.writeFileSync(path.join(dir, 'log'), 'a');
  const flusher = flusherOf(path.join(dir, 'log'));

  const first = flusher.flush();
  await Promise.resolve();
  const [second, third] = [flusher.flush(), flusher.flush()];
  expect(second).not.toBe(first);
  expect(third).toBe(second);
  await Promise.all([third, flusher.close()]);
});
