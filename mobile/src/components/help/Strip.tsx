import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/components/ui/Icon';
import { TINTS, type Tone } from '@/components/ui/tones';

interface StripProps {
  tone: Tone;
  icon: IconName;
  text: string;
  onPress: () => void;
}

/** One line above every screen, which opens its details. */
export const Strip = ({ tone, icon, text, onPress }: StripProps) => {
  const { ground, color } = TINTS[tone];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ground, 'active:opacity-70')}
    >
      <View className="min-h-11 w-full max-w-content flex-row items-center gap-2 self-center px-4 py-1">
        <Icon name={icon} size={18} color={color} />
        <Text variant="small" color={color} bold className="flex-1" maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
        <Icon name="chevron-forward" size={16} color={color} />
      </View>
    </Pressable>
  );
};
