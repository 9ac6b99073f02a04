import { laterScreen } from '../lazyScreen';
import type { ScreenRoute } from '../types';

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
    component: laterScreen('SafetyBoardScreen'),
  },
  {
    name: 'RollCall',
    path: 'courses/:courseId/roll-call',
    title: 'Roll call',
    component: laterScreen('RollCallScreen'),
  },
];
