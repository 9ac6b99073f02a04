import { laterScreen } from '../lazyScreen';
import type { ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With a task, it takes a photo for that task. */
      Capture: { courseId: string; taskId?: string };
      PostDetail: { courseId: string; postId: string };
      FileViewer: { courseId: string; fileId: string };
      SchoolPlaces: undefined;
    }
  }
}

export const feedRoutes: ScreenRoute[] = [
  {
    name: 'Capture',
    path: 'capture/:courseId',
    title: 'New post',
    component: laterScreen('CaptureScreen'),
  },
  {
    name: 'PostDetail',
    path: 'posts/:courseId/:postId',
    title: 'Post',
    component: laterScreen('PostDetailScreen'),
  },
  {
    name: 'FileViewer',
    path: 'files/:courseId/:fileId',
    title: 'File',
    component: laterScreen('FileViewerScreen'),
  },
  {
    name: 'SchoolPlaces',
    path: 'places',
    title: 'School places',
    component: laterScreen('SchoolPlacesScreen'),
  },
];
