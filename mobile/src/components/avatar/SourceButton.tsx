import { ActivityIndicator, Pressable, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface SourceButtonProps {
  title: string;
  icon: IconName;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export const SourceButton = ({ title, icon, busy, disabled, onPress }: SourceButtonProps) => {
  const { brand } = useColors();
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      className="flex-1 items-center gap-2 px-2 py-4 active:bg-sunken"
    >
      <View className="h-14 justify-center">
        {busy ? (
          <ActivityIndicator aria-hidden color={brand} />
        ) : (
          <IconTile icon={icon} size={56} />
        )}
      </View>
      <Text variant="small" bold maxFontSizeMultiplier={BAR_TEXT_GROWTH} className="text-center">
        {title}
      </Text>
    </Pressable>
  );
};
