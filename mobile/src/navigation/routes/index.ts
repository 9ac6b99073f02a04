import type { ScreenRoute } from '../types';
import { accountRoutes } from './account';
import { activityRoutes } from './activity';
import { beaconRoutes } from './beacon';
import { courseRoutes } from './course';
import { feedRoutes } from './feed';
import { helpRoutes } from './help';
import { liveRoutes } from './live';
import { safetyRoutes } from './safety';

export const SIGNED_IN_ROUTES: ScreenRoute[] = [
  ...courseRoutes,
  ...helpRoutes,
  ...safetyRoutes,
  ...accountRoutes,
  ...feedRoutes,
  ...liveRoutes,
  ...activityRoutes,
  ...beaconRoutes,
];
