import type { ScreenRoute } from '../types';

export const liveRoutes: ScreenRoute[] = [];
