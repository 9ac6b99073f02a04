import { laterScreen } from '../lazyScreen';
import type { ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Activity: { courseId: string };
      TaskEditor: { courseId: string; taskId?: string };
    }
  }
}

export const activityRoutes: ScreenRoute[] = [
  {
    name: 'Activity',
    path: 'activity/:courseId',
    title: 'Tasks and scores',
    component: laterScreen('ActivityScreen'),
  },
  {
    name: 'TaskEditor',
    path: 'edit-task/:courseId/:taskId?',
    title: 'Task',
    component: laterScreen('TaskEditorScreen'),
  },
];
