import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  right?: ReactNode;
}

export const Header = ({ title, subtitle, onBack, right }: HeaderProps) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-b border-line bg-card"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        className={clsx(
          'min-h-14 flex-row items-center gap-1 py-1.5 pr-2 md:gap-2 md:pr-4',
          onBack ? 'pl-1 md:pl-3' : 'pl-4 md:pl-6'
        )}
      >
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <View className="flex-1">
          <Text
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="small"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {right}
      </View>
    </View>
  );
};
