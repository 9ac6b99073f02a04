import { logger } from '@/utils/logger';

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

const loadCropScreen = async () => (await import('@/screens/AvatarCropScreen')).AvatarCropScreen;

export const accountRoutes: ScreenRoute[] = [
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    load: async () => {
      // A browser that then loses its connection can still crop a photo, and send it later.
      loadCropScreen().catch(error => logger.warn('The crop screen was not fetched', error));
      return (await import('@/screens/AccountScreen')).AccountScreen;
    },
  },
  {
    name: 'AvatarCrop',
    path: 'account/photo',
    title: 'Move and zoom',
    load: loadCropScreen,
    // A drag to the right moves the photo, and must not leave the screen.
    options: { gestureEnabled: false },
  },
  {
    name: 'EditProfile',
    path: 'account/profile',
    title: 'Name and school',
    load: async () => (await import('@/screens/EditProfileScreen')).EditProfileScreen,
  },
  {
    name: 'ChangePassword',
    path: 'account/password',
    title: 'Change password',
    load: async () => (await import('@/screens/ChangePasswordScreen')).ChangePasswordScreen,
  },
];
