import type { ScreenRoute } from '../types';

export const activityRoutes: ScreenRoute[] = [];
