// The package's index would bundle every icon font that it has.
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = ({ name, size = 20, color = 'ink' }: IconProps) => (
  <View aria-hidden style={{ minWidth: size, minHeight: size }}>
    <Ionicons name={name} size={size} color={useColors()[color]} />
  </View>
);
