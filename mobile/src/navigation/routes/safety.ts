import type { CourseTab, ScreenRoute } from '../types';

export const safetyRoutes: ScreenRoute[] = [];

export const safetyTabs: CourseTab[] = [];
