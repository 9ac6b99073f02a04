import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tone } from './tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Pill = ({ label, tone = 'neutral', icon }: PillProps) => (
  // The outer row keeps the pill at its own width in a column, and centred in a row.
  <View className="max-w-full flex-row">
    <View
      className={clsx(
        'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
        TINTS[tone].ground
      )}
    >
      {icon && <Icon name={icon} size={13} color={TINTS[tone].color} />}
      <Text variant="caption" bold color={TINTS[tone].color} className="shrink">
        {label}
      </Text>
    </View>
  </View>
);
