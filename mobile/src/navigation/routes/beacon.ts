import type { ScreenRoute } from '../types';

export const beaconRoutes: ScreenRoute[] = [];
