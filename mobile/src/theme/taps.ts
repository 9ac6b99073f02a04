import { StyleSheet } from 'react-native';

/** For what floats over a screen. In a browser, `box-none` works only from a style sheet. */
export const TAPS = StyleSheet.create({
  onChildren: { pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'none' },
});
