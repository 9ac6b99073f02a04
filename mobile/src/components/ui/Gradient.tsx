import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { GRADIENT } from '@/theme/tokens';

/** Fills its parent, behind the parent's other children. Rounded parents need `overflow-hidden`. */
export const Gradient = ({ diagonal = false }: { diagonal?: boolean }) => (
  <LinearGradient
    colors={GRADIENT}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: diagonal ? 1 : 0 }}
    style={StyleSheet.absoluteFill}
  />
);
