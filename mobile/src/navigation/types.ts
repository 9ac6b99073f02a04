import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Course } from '@outdoor/contract/courses';

/** Each file in `routes` adds its own screens' params to React Navigation's global list. */
export type ScreenParams = ReactNavigation.RootParamList;
export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}

/** A screen for signed-in users. */
export type ScreenRoute = {
  [Name in ScreenName]: {
    name: Name;
    /** Its address under /app/ in a browser. */
    path: string;
    title: string;
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[ScreenName];

export const COURSE_TAB_NAMES = ['Feed', 'Map', 'Announcements', 'Files', 'Members'] as const;
export type CourseTabName = (typeof COURSE_TAB_NAMES)[number];

export interface CourseTabProps {
  course: Course;
}
