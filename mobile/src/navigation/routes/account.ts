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

export const accountRoutes: ScreenRoute[] = [
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    load: async () => (await import('@/screens/AccountScreen')).AccountScreen,
  },
  {
    name: 'AvatarCrop',
    path: 'account/photo',
    title: 'Move and zoom',
    load: async () => (await import('@/screens/AvatarCropScreen')).AvatarCropScreen,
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
