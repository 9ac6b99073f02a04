import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

interface StageMessageProps {
  title: string;
  message?: string;
  /** With none, a spinner shows. */
  icon?: IconName;
  children?: ReactNode;
}

/** Covers a picture to say why it is not moving. */
export const StageMessage = ({ title, message, icon, children }: StageMessageProps) => {
  const { white } = useColors();
  return (
    <View
      role="status"
      className="absolute inset-0 items-center justify-center gap-2 bg-black/60 px-6"
    >
      {icon ? (
        <Icon name={icon} size={40} color="white" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={white} />
      )}
      <Text
        variant="heading"
        color="white"
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        className="text-center"
      >
        {title}
      </Text>
      {!!message && (
        <Text
          variant="small"
          color="white"
          maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          className="max-w-[300px] text-center"
        >
          {message}
        </Text>
      )}
      {children}
    </View>
  );
};
