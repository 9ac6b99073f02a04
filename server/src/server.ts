import { SECOND } from '@outdoor/contract/time';

import { installAccounts } from './accounts/routes';
import { staffCodeOf } from './accounts/staff-code';
import { installActivities } from './activities/routes';
import { installAnnouncements } from './announcements/routes';
import { installBeacons } from './beacons/routes';
import { createCore, type Core, type Environment } from './core';
import { installCourses } from './courses/routes';
import { installFeed } from './feed/routes';
import { installHelp } from './help/routes';
import { Connections } from './infra/connections';
import { installServerInfo } from './infra/server-info';
import { serveWebApp } from './infra/web-app';
import { installLive } from './live/routes';
import { installMedia } from './media/routes';
import { installMembers } from './members/routes';
import { installNotices } from './notices/routes';
import { installParents } from './parents/routes';
import { installSafety } from './safety/routes';
import { installSchoolAccounts } from './school-accounts/routes';
import { installTracking } from './tracking/routes';

const REQUESTS_LIMIT_MS = 5 * SECOND;
const SOCKETS_LIMIT_MS = 0.5 * SECOND;

export interface RunningServer {
  url: string;
  staffCode: string;
  core: Core;
  /** Leaves the database open: it belongs to the caller. */
  close(): Promise<void>;
}

const installSubjects = async (core: Core, staffCode: string): Promise<void> => {
  const parentLinks = installParents(core);
  installServerInfo(core);
  installAccounts(core, parentLinks, staffCode);
  installCourses(core);
  installMembers(core, parentLinks);
  installSchoolAccounts(core);
  installNotices(core);
  installTracking(core, installHelp(core), installAnnouncements(core));
  installSafety(core);

  const media = await installMedia(core);
  const feed = await installFeed(core, media);
  await installLive(core, media, feed);
  installActivities(core, feed);
  installBeacons(core);
};

const stop = async (
  { app, cluster, realtime, scheduler }: Core,
  connections: Connections
): Promise<void> => {
  const drain = async (): Promise<void> => {
    const cut = await connections.finishRequests(REQUESTS_LIMIT_MS);
    if (cut > 0) {
      app.log.warn({ cut }, 'Some requests did not finish in time');
      // One of them may yet store a change that it can no longer tell the other nodes.
      cluster.skipGoodbye();
    }
    // Sockets go last, so that a help press that was in flight still reaches its teachers.
    realtime.close();
    await connections.cutAfter(SOCKETS_LIMIT_MS);
  };
  await Promise.all([app.close(), scheduler.stop(), drain()]);
};

export const startServer = async (
  environment: Environment,
  webRoot?: string
): Promise<RunningServer> => {
  const core = await createCore(environment);
  const { app, db, scheduler, settings } = core;
  try {
    const staffCode = await staffCodeOf(db, settings);
    await installSubjects(core, staffCode);
    if (webRoot) await serveWebApp(app, webRoot, settings);
    const connections = new Connections(app.server);

    const url = await app.listen({ port: settings.port, host: settings.host });
    scheduler.start();
    return { url, staffCode, core, close: () => stop(core, connections) };
  } catch (error) {
    await app.close();
    throw error;
  }
};
