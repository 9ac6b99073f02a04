import type { ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With a course, its closed requests are listed too. */
      HelpPanel: { requestId?: string; courseId?: string } | undefined;
    }
  }
}

export const helpRoutes: ScreenRoute[] = [
  {
    name: 'HelpPanel',
    path: 'help',
    title: 'Help requests',
    load: async () => (await import('@/screens/HelpPanelScreen')).HelpPanelScreen,
  },
];
