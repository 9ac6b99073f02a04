import type { FastifyInstance } from 'fastify';

import type { PushSender } from '@outdoor/contract/notices';

import { Access } from './access/access';
import { Rosters, type RosterSource } from './access/rosters';
import { profileChanger, type ChangeProfile } from './accounts/profiles';
import { Sessions } from './accounts/sessions';
import type { AvatarUrlOf } from './accounts/views';
import { RosterChanges } from './courses/roster-changes';
import type { Authenticate } from './infra/actor';
import type { Clock } from './infra/clock';
import { singleNode, type Cluster } from './infra/cluster/cluster';
import { joinCluster } from './infra/cluster/postgres-cluster';
import { createPool, databaseOn } from './infra/database/postgres';
import type { Db } from './infra/database/tables';
import { Hook } from './infra/hook';
import { createHttpApp } from './infra/http';
import { socketPush } from './infra/push';
import { Realtime } from './infra/realtime';
import { createRouter, type Router } from './infra/router';
import { Scheduler } from './infra/scheduler';
import { keptSecret } from './infra/secrets';
import type { Settings } from './infra/settings';
import type { Storage } from './infra/storage';
import { Throttle } from './infra/throttle';
import { createAvatarUrls } from './media/avatar-urls';
import { Notices } from './notices/service';

/** What the server takes from outside, so that tests can move the clock and record pushes. */
export interface Environment {
  settings: Settings;
  db: Db;
  clock: Clock;
  storage: Storage;
  createPush?: (realtime: Realtime) => PushSender;
}

/** For help requests alone: on PostgreSQL, these have connections that nothing else can use up. */
export interface UrgentLane {
  db: Db;
  rosters: RosterSource;
  access: Access;
  authenticate: Authenticate;
}

/** What every subject is built on. */
export interface Core extends Router, Omit<Environment, 'createPush'> {
  app: FastifyInstance;
  urgent: UrgentLane;
  cluster: Cluster;
  access: Access;
  rosters: Rosters;
  rosterChanges: RosterChanges;
  sessions: Sessions;
  realtime: Realtime;
  notices: Notices;
  scheduler: Scheduler;
  throttle: Throttle;
  avatarUrlOf: AvatarUrlOf;
  changeProfile: ChangeProfile;
  hooks: {
    /** These two run in the deleting transaction, before the row goes. Throwing refuses it. */
    deletingUser: Hook<[trx: Db, userId: string]>;
    deletingCourse: Hook<[trx: Db, courseId: string]>;
    /** A user or a course is gone, and the reply has not been sent yet. */
    deleted: Hook<[]>;
  };
}

const URGENT_CONNECTIONS = 6;

/** What a node needs besides `db` when it may be one of several. It closes with the app. */
const connectNode = async (
  { db, settings: { databaseUrl } }: Pick<Environment, 'db' | 'settings'>,
  app: FastifyInstance,
  scheduler: Scheduler,
  secret: string
): Promise<{ cluster: Cluster; urgentDb: Db }> => {
  if (!databaseUrl) return { cluster: singleNode(), urgentDb: db };
  const cluster = await joinCluster({ url: databaseUrl, secret, db }, app.log);
  const urgentDb = databaseOn(createPool(databaseUrl, URGENT_CONNECTIONS));
  app.addHook('onClose', async () => {
    // Due work that is under way must still be able to tell the other nodes.
    await scheduler.stop();
    await Promise.all([cluster.close(), urgentDb.destroy()]);
  });
  return { cluster, urgentDb };
};

export const createCore = async ({
  createPush = socketPush,
  ...given
}: Environment): Promise<Core> => {
  const { clock, db, settings } = given;
  const app = await createHttpApp(settings);
  const scheduler = new Scheduler(clock, app.log);
  const secret = await keptSecret(db, 'access-tokens');
  const { cluster, urgentDb } = await connectNode(given, app, scheduler, secret);
  const sessions = new Sessions(db, clock, cluster, secret);
  const realtime = new Realtime(app.server, sessions.authenticate, cluster);
  sessions.revoked.add(sessionId => realtime.disconnectSession(sessionId));

  const rosters = new Rosters(db, cluster);
  const urgentRosters = rosters.through(urgentDb);
  const access = new Access(db, rosters);
  const avatarUrlOf = await createAvatarUrls(db, clock);
  const rosterChanges = new RosterChanges({ db, rosters, realtime, avatarUrlOf });

  return {
    ...given,
    ...createRouter(app, sessions.authenticate),
    app,
    urgent: {
      db: urgentDb,
      rosters: urgentRosters,
      access: new Access(urgentDb, urgentRosters),
      authenticate: token => sessions.actorOf(token, urgentDb),
    },
    cluster,
    access,
    rosters,
    rosterChanges,
    sessions,
    realtime,
    avatarUrlOf,
    notices: new Notices({ access, clock, db, log: app.log, push: createPush(realtime) }),
    scheduler,
    throttle: new Throttle(db, clock, settings.rateLimits),
    changeProfile: profileChanger({ realtime, rosterChanges, avatarUrlOf }),
    hooks: { deletingUser: new Hook(), deletingCourse: new Hook(), deleted: new Hook() },
  };
};
