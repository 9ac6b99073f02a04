import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Chips in one line that scrolls sideways. */
export const ChipRow = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={{ flexGrow: 0 }}
    contentContainerStyle={{ gap: 8, paddingHorizontal: 12 }}
  >
    {children}
  </ScrollView>
);
