// A browser draws these itself, which keeps react-native-svg out of the first screen.
export const Svg = 'svg';
export const Circle = 'circle';
