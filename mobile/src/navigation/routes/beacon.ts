import { laterScreen } from '../lazyScreen';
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
    component: laterScreen('BeaconsScreen'),
  },
  {
    name: 'Beacon',
    path: 'beacons/:resourceId',
    title: 'Nearby',
    component: laterScreen('BeaconScreen'),
  },
  {
    name: 'BeaconEditor',
    path: 'edit-beacon/:resourceId?',
    title: 'Beacon resource',
    component: laterScreen('BeaconEditorScreen'),
  },
];
