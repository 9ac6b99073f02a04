import type { ScreenRoute } from '../types';

export const accountRoutes: ScreenRoute[] = [];
