import type { CourseTab, ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SafetyBoard: { courseId: string };
      RollCall: { courseId: string };
    }
  }
}

export const safetyRoutes: ScreenRoute[] = [
  {
    name: 'SafetyBoard',
    path: 'courses/:courseId/safety',
    title: 'Safety board',
    load: async () => (await import('@/screens/SafetyBoardScreen')).SafetyBoardScreen,
  },
  {
    name: 'RollCall',
    path: 'courses/:courseId/roll-call',
    title: 'Roll call',
    load: async () => (await import('@/screens/RollCallScreen')).RollCallScreen,
  },
];

export const safetyTabs: CourseTab[] = [
  {
    name: 'Map',
    icon: 'map-outline',
    load: async () => (await import('@/screens/MapTab')).MapTab,
  },
  {
    name: 'Announcements',
    icon: 'megaphone-outline',
    load: async () => (await import('@/screens/AnnouncementsTab')).AnnouncementsTab,
  },
];
