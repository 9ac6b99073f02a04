import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import { COURSE_TABS } from './routes';
import { SIGNED_IN_ROUTES } from './signedInRoutes';
import type { ScreenName, ScreenParams } from './types';

const linksTo = (screens: object, initialRouteName: ScreenName): LinkingOptions<ScreenParams> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { path: 'app', initialRouteName, screens },
});

const TAB_PATHS = Object.fromEntries(COURSE_TABS.map(({ name }) => [name, name.toLowerCase()]));

export const SIGNED_IN_LINKS = linksTo(
  Object.fromEntries(
    SIGNED_IN_ROUTES.map(({ name, path }) => [
      name,
      name === 'CourseDetail' ? { path, screens: TAB_PATHS } : path,
    ])
  ),
  'Home'
);

export const SIGNED_OUT_LINKS = linksTo({ SignIn: 'sign-in', SignUp: 'sign-up' }, 'SignIn');
