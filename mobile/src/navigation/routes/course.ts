import type { CourseTab, ScreenRoute } from '../types';

export const courseRoutes: ScreenRoute[] = [];

export const courseTabs: CourseTab[] = [];
