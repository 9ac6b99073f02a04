import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A label above any control, and its hint or error beneath. */
export const Field = ({ label, hint, error, className, children }: FieldProps) => (
  <View className={clsx('gap-1.5', className)}>
    <Text variant="small" color="muted" bold>
      {label}
    </Text>
    {children}
    {!!(error ?? hint) && (
      <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? hint}
      </Text>
    )}
  </View>
);
