import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import { SIGNED_IN_ROUTES } from './routes';
import { COURSE_TAB_NAMES, type ScreenName, type ScreenParams } from './types';

const linksTo = (screens: object, initialRouteName: ScreenName): LinkingOptions<ScreenParams> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { path: 'app', initialRouteName, screens },
});

const TAB_PATHS = Object.fromEntries(COURSE_TAB_NAMES.map(name => [name, name.toLowerCase()]));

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
