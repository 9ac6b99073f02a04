import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface SectionProps {
  title?: string;
  children: ReactNode;
}

export const Section = ({ title, children }: SectionProps) => (
  <View className="gap-2">
    {!!title && (
      <Text variant="overline" color="muted" role="heading" className="px-1 pt-2">
        {title}
      </Text>
    )}
    {children}
  </View>
);
