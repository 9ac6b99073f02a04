import { Children, isValidElement } from 'react';
import { View } from 'react-native';

import { Section, type SectionProps } from './Section';

/** Rows in one card, with a rule between each two. */
export const SettingsGroup = ({ title, children }: SectionProps) => (
  <Section title={title}>
    <View className="rounded-2xl border border-line bg-card px-3.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-line' : 'border-t-0'}>
            {row}
          </View>
        ))}
    </View>
  </Section>
);
