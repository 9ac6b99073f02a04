import type { Ionicons } from '@expo/vector-icons';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentProps, ComponentType } from 'react';

import type { Course } from '@outdoor/contract/courses';

/** Each file in `routes` adds its own screens' params to React Navigation's global list. */
export type ScreenParams = ReactNavigation.RootParamList;
export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}

/** A screen for signed-in users. Its code loads when it is first opened. */
export type ScreenRoute = {
  [Name in ScreenName]: {
    name: Name;
    /** Its address under /app/ in a browser. */
    path: string;
    title: string;
    load: () => Promise<ComponentType<ScreenProps<Name>>>;
    options?: NativeStackNavigationOptions;
  };
}[ScreenName];

export type CourseTabName = 'Feed' | 'Map' | 'Announcements' | 'Files' | 'Members';

export interface CourseTabProps {
  course: Course;
}

/** A bottom tab of Course detail. */
export interface CourseTab {
  name: CourseTabName;
  icon: ComponentProps<typeof Ionicons>['name'];
  load: () => Promise<ComponentType<CourseTabProps>>;
}
