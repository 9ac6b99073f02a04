import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export const EmptyState = ({ title, message, icon, tone, children }: EmptyStateProps) => (
  <View className="items-center gap-2 px-4 py-8">
    {icon && <IconTile icon={icon} tone={tone} size={64} />}
    <Text variant="heading" role="heading" className="mt-2 text-center">
      {title}
    </Text>
    {!!message && (
      <Text color="muted" className="max-w-[340px] text-center">
        {message}
      </Text>
    )}
    {children && <View className="mt-3 gap-3">{children}</View>}
  </View>
);
