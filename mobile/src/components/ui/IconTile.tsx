import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TINTS, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconTile = ({ icon, tone = 'brand', size = 44 }: IconTileProps) => (
  <View
    className={clsx('items-center justify-center', TINTS[tone].ground)}
    style={{ width: size, height: size, borderRadius: size * 0.28 }}
  >
    <Icon name={icon} size={size / 2} color={TINTS[tone].color} />
  </View>
);
