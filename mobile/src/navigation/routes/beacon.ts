import type { ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Beacons: undefined;
      Beacon: { resourceId: string };
      BeaconEditor: { resourceId?: string } | undefined;
    }
  }
}

export const beaconRoutes: ScreenRoute[] = [
  {
    name: 'Beacons',
    path: 'beacons',
    title: 'Beacon resources',
    load: async () => (await import('@/screens/BeaconsScreen')).BeaconsScreen,
  },
  {
    name: 'Beacon',
    path: 'beacons/:resourceId',
    title: 'Nearby',
    load: async () => (await import('@/screens/BeaconScreen')).BeaconScreen,
  },
  {
    name: 'BeaconEditor',
    path: 'edit-beacon/:resourceId?',
    title: 'Beacon resource',
    load: async () => (await import('@/screens/BeaconEditorScreen')).BeaconEditorScreen,
  },
];
