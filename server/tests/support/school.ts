import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Priority, PushPayload, PushSender } from '@outdoor/contract/notices';

import { bucketForTest } from './buckets';
import { officeOf, STAFF_CODE } from './people';
import { databaseForTest } from './postgres';
import { openDatabase } from '../../src/infra/database/open';
import { socketPush } from '../../src/infra/push';
import { readSettings } from '../../src/infra/settings';
import { storageOf, type Storage } from '../../src/infra/storage';
import { startServer } from '../../src/server';

export type School = Awaited<ReturnType<typeof openSchool>>;

/** Stores what it is asked to send, and passes it on unless it is `failing`. */
class PushRecorder implements PushSender {
  sent: { userIds: string[]; payload: PushPayload; priority: Priority }[] = [];
  failing = false;
  next?: PushSender;

  async send(userIds: string[], payload: PushPayload, priority: Priority) {
    if (this.failing) throw new Error('Push is down');
    this.sent.push({ userIds, payload, priority });
    await this.next?.send(userIds, payload, priority);
  }

  /** The distinct notices of a kind that a user was sent: a retry does not count twice. */
  to(userId: string, kind: PushPayload['kind']) {
    const mine = this.sent.filter(
      push => push.userIds.includes(userId) && push.payload.kind === kind
    );
    return [
      ...new Map(
        mine.map(push => [push.payload.id, { ...push.payload, priority: push.priority }])
      ).values(),
    ];
  }
}

interface Options {
  env?: Record<string, string>;
  /** The clock stands still between calls of `advanceClock`. Otherwise it also runs by itself. */
  frozenClock?: boolean;
  wrapStorage?: (storage: Storage) => Storage;
  webRoot?: string;
}

/** The real server in this process, on a database and a media store of its own. */
export const openSchool = async ({
  env,
  frozenClock,
  wrapStorage = same => same,
  webRoot,
}: Options = {}) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'school-'));
  const database = await databaseForTest();
  const settings = readSettings({
    DATABASE_URL: database?.url,
    ...(await bucketForTest()),
    PORT: '0',
    DATA_DIR: dataDir,
    MAP_STYLE_URL: 'none',
    LOG_LEVEL: 'error',
    STAFF_CODE,
    ...env,
  });
  const openedAt = Date.now();
  let skippedMs = 0;
  const clock = { now: () => (frozenClock ? openedAt : Date.now()) + skippedMs };
  const pushes = new PushRecorder();
  const db = await openDatabase(settings.databaseUrl ?? ':memory:');
  const storage = wrapStorage(storageOf(settings));

  const start = (port: number) =>
    startServer(
      {
        settings: { ...settings, port },
        db,
        clock,
        storage,
        createPush: realtime => Object.assign(pushes, { next: socketPush(realtime) }),
      },
      webRoot
    );
  let server = await start(0);

  return {
    ...officeOf(server.url),
    db,
    clock,
    dataDir,
    storage,
    pushes,
    get core() {
      return server.core;
    },
    /** Moves the server's clock and runs the work that has come due. */
    advanceClock: async (ms: number) => {
      skippedMs += ms;
      await server.core.scheduler.runAll();
    },
    /** A new server at the same address, on the same data. */
    restart: async () => {
      await server.close();
      server = await start(Number(new URL(server.url).port));
    },
    close: async () => {
      await server.close();
      await db.destroy();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
};
