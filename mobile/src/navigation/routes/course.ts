import type { CourseTab, CourseTabName, ScreenRoute } from '../types';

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
    load: async () => (await import('@/screens/HomeScreen')).HomeScreen,
    options: { headerShown: false },
  },
  {
    name: 'CourseEditor',
    path: 'edit-course/:courseId?',
    title: 'Edit course',
    load: async () => (await import('@/screens/CourseEditorScreen')).CourseEditorScreen,
  },
  {
    name: 'SchoolAccounts',
    path: 'courses/:courseId/school-accounts',
    title: 'School accounts',
    load: async () => (await import('@/screens/SchoolAccountsScreen')).SchoolAccountsScreen,
  },
];

export const courseTabs: CourseTab[] = [
  {
    name: 'Members',
    icon: 'people-outline',
    load: async () => (await import('@/screens/MembersTab')).MembersTab,
  },
];
