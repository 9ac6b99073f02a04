import { laterScreen } from '../lazyScreen';
import type { ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      GoLive: { courseId: string };
      /** With `fromMs`, it plays the replay from there on the full screen. */
      WatchLive: { courseId: string; sessionId: string; fromMs?: number };
    }
  }
}

export const liveRoutes: ScreenRoute[] = [
  {
    name: 'GoLive',
    path: 'go-live/:courseId',
    title: 'Go Live',
    component: laterScreen('GoLiveScreen'),
  },
  {
    name: 'WatchLive',
    path: 'live/:courseId/:sessionId',
    title: 'Live stream',
    component: laterScreen('WatchLiveScreen'),
  },
];
