import { createNavigationContainerRef } from '@react-navigation/native';

/** For what lies outside any screen: the help alarm, and taps on notifications. */
export const navigationRef = createNavigationContainerRef();
