import type { CourseTab, ScreenRoute } from '../types';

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
    load: async () => (await import('@/screens/CaptureScreen')).CaptureScreen,
  },
  {
    name: 'PostDetail',
    path: 'posts/:courseId/:postId',
    title: 'Post',
    load: async () => (await import('@/screens/PostDetailScreen')).PostDetailScreen,
  },
  {
    name: 'FileViewer',
    path: 'files/:courseId/:fileId',
    title: 'File',
    load: async () => (await import('@/screens/FileViewerScreen')).FileViewerScreen,
  },
  {
    name: 'SchoolPlaces',
    path: 'places',
    title: 'School places',
    load: async () => (await import('@/screens/SchoolPlacesScreen')).SchoolPlacesScreen,
  },
];

export const feedTabs: CourseTab[] = [
  {
    name: 'Feed',
    icon: 'images-outline',
    load: async () => (await import('@/screens/FeedTab')).FeedTab,
  },
  {
    name: 'Files',
    icon: 'folder-outline',
    load: async () => (await import('@/screens/FilesTab')).FilesTab,
  },
];
