import type { CourseTab, CourseTabName, ScreenRoute } from '../types';
import { accountRoutes } from './account';
import { activityRoutes } from './activity';
import { beaconRoutes } from './beacon';
import { courseRoutes, courseTabs } from './course';
import { feedRoutes, feedTabs } from './feed';
import { helpRoutes } from './help';
import { liveRoutes } from './live';
import { safetyRoutes, safetyTabs } from './safety';

const TAB_ORDER: CourseTabName[] = ['Feed', 'Map', 'Announcements', 'Files', 'Members'];

export const SCREEN_ROUTES: ScreenRoute[] = [
  ...courseRoutes,
  ...helpRoutes,
  ...safetyRoutes,
  ...accountRoutes,
  ...feedRoutes,
  ...liveRoutes,
  ...activityRoutes,
  ...beaconRoutes,
];

export const COURSE_TABS: CourseTab[] = [...courseTabs, ...safetyTabs, ...feedTabs].sort(
  (a, b) => TAB_ORDER.indexOf(a.name) - TAB_ORDER.indexOf(b.name)
);
