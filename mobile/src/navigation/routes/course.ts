import { HomeScreen } from '@/screens/HomeScreen';

import { laterScreen } from '../lazyScreen';
import type { CourseTabName, ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      SignUp: undefined;
      Home: undefined;
      CourseDetail: { courseId: string; screen?: CourseTabName };
      CourseEditor: { courseId?: string } | undefined;
      SchoolAccounts: { courseId: string };
    }
  }
}

export const courseRoutes: ScreenRoute[] = [
  {
    name: 'Home',
    path: '',
    title: 'My courses',
    component: HomeScreen,
    options: { headerShown: false },
  },
  {
    name: 'CourseDetail',
    path: 'courses/:courseId',
    title: 'Course',
    component: laterScreen('CourseDetailScreen'),
    options: { headerShown: false },
  },
  {
    name: 'CourseEditor',
    path: 'edit-course/:courseId?',
    title: 'Edit course',
    component: laterScreen('CourseEditorScreen'),
  },
  {
    name: 'SchoolAccounts',
    path: 'courses/:courseId/school-accounts',
    title: 'School accounts',
    component: laterScreen('SchoolAccountsScreen'),
  },
];
