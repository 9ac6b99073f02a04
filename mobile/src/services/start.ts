import { logger } from '@/utils/logger';

import { startActivities } from './activities/start';
import { restoreSession } from './api/credentials';
import { startSessionServices } from './api/start';
import { startAvatar } from './avatar/start';
import { startBeacons } from './beacons/start';
import { startCourseUpdates } from './courses/start';
import { startFeed } from './feed/start';
import { startHelp } from './help/start';
import { startLiveUpdates } from './live/start';
import { startPictureCleanup } from './mediaPicker/start';
import { startSafetyUpdates } from './safety/start';
import { startTracking } from './tracking/start';

/** The entry file calls this, since a launch for a background fix mounts no screen. */
export const startServices = (): void => {
  startSessionServices();
  startHelp();
  startTracking();
  startCourseUpdates();
  startSafetyUpdates();
  startPictureCleanup();
  startAvatar();
  startFeed();
  startLiveUpdates();
  startActivities();
  startBeacons();
  restoreSession().catch(error => logger.warn('Session not restored', error));
};
