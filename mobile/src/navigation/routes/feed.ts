import type { CourseTab, ScreenRoute } from '../types';

export const feedRoutes: ScreenRoute[] = [];

export const feedTabs: CourseTab[] = [];
