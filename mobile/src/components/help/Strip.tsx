import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { TINTS, type Tone } from '@/components/ui/tones';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';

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
      <View className="min-h-11 w-full max-w-content flex-row items-center justify-center gap-2 self-center px-4 py-1">
        <Icon name={icon} size={18} color={color} />
        <Text
          variant="small"
          color={color}
          bold

          className="flex-1 md:flex-initial"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        >
          {text}
        </Text>
        <Icon name="chevron-forward" size={16} color={color} />
      </View>
    </Pressable>
  );
};
