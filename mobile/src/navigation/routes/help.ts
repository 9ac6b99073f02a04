import type { ScreenRoute } from '../types';

export const helpRoutes: ScreenRoute[] = [];
