import { Platform } from 'react-native';

/** The `tabIndex` of a scrolling area, so that a browser's keys scroll it with no control inside. */
export const KEYBOARD_STOP = Platform.OS === 'web' ? 0 : undefined;
