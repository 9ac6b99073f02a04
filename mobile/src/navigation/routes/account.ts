import { logger } from '@/utils/logger';

import { laterScreen, lazyScreen, loadLaterScreens } from '../lazyScreen';
import type { ScreenRoute } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
      AvatarCrop: undefined;
      EditProfile: undefined;
      ChangePassword: undefined;
    }
  }
}

/** A download of its own: it brings gesture and animation code that an outing never needs. */
const loadCropScreen = async () => (await import('@/screens/AvatarCropScreen')).AvatarCropScreen;

export const accountRoutes: ScreenRoute[] = [
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    component: lazyScreen(async () => {
      // A browser that then loses its connection can still crop a photo, and send it later.
      loadCropScreen().catch(error => logger.warn('The crop screen was not fetched', error));
      return (await loadLaterScreens()).AccountScreen;
    }),
  },
  {
    name: 'AvatarCrop',
    path: 'account/photo',
    title: 'Move and zoom',
    component: lazyScreen(loadCropScreen),
    // A drag to the right moves the photo, and must not leave the screen.
    options: { gestureEnabled: false },
  },
  {
    name: 'EditProfile',
    path: 'account/profile',
    title: 'Name and school',
    component: laterScreen('EditProfileScreen'),
  },
  {
    name: 'ChangePassword',
    path: 'account/password',
    title: 'Change password',
    component: laterScreen('ChangePasswordScreen'),
  },
];
