import { HelpPanelScreen } from '@/screens/HelpPanelScreen';

import type { ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With a course, its closed requests are listed too. */
      HelpPanel: { requestId?: string; courseId?: string } | undefined;
    }
  }
}

/** In the first bundle, so that a call can be answered when nothing more will download. */
export const helpRoutes: ScreenRoute[] = [
  {
    name: 'HelpPanel',
    path: 'help',
    title: 'Help requests',
    component: HelpPanelScreen,
  },
];
