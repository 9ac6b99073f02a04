import { SCREEN_ROUTES } from './routes';
import type { ScreenRoute } from './types';

/** Course detail reads its tabs from `routes`, so it cannot be listed there itself. */
export const SIGNED_IN_ROUTES: ScreenRoute[] = [
  ...SCREEN_ROUTES,
  {
    name: 'CourseDetail',
    path: 'courses/:courseId',
    title: 'Course',
    load: async () => (await import('@/screens/CourseDetailScreen')).CourseDetailScreen,
    options: { headerShown: false },
  },
];
