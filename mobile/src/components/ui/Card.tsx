import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** No padding, and content clipped to the corners: for pictures and maps. */
  flush?: boolean;
  className?: string;
  testID?: string;
}

export const Card = ({ children, onPress, flush, className, testID }: CardProps) => {
  const box = clsx(
    'rounded-2xl border border-line bg-card',
    flush ? 'overflow-hidden' : 'p-3.5',
    className
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      onPress={() => onPress()}
      className={clsx(box, 'active:opacity-70')}
    >
      {children}
    </Pressable>
  ) : (
    <View testID={testID} className={box}>
      {children}
    </View>
  );
};
