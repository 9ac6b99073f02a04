import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Side by side from tablet width up, and stacked in the same order on a phone. */
export const Columns = ({ children }: { children: ReactNode }) => (
  <View className="gap-4 md:flex-row md:items-start md:gap-6">{children}</View>
);

/** A `side` column keeps a phone's width. The others share what is left. */
export const Column = ({ children, side }: { children: ReactNode; side?: boolean }) => (
  <View className={clsx('gap-4', side ? 'md:w-[340px]' : 'md:flex-1')}>{children}</View>
);
