import { View } from 'react-native';

import { IconTile, Text, type IconName, type Tone } from '@/components/ui';

import type { Summary } from './summary';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'shield-checkmark',
  warning: 'warning',
  danger: 'alert-circle',
};

/** A line never breaks between a count and its words. */
const unbroken = (text: string): string => text.replace(/(\d) /g, '$1\u00a0');

interface SummaryLineProps {
  summary: Summary;
  /** The most that large text may enlarge it. */
  growth?: number;
}

export const SummaryLine = ({
  summary: { lead, gaps, alerts, tone },
  growth,
}: SummaryLineProps) => (
  <View className="flex-1 flex-row items-center gap-3">
    <IconTile icon={ICONS[tone] ?? 'shield-outline'} tone={tone} size={40} />
    <View className="flex-1">
      <Text variant="small" color="muted" maxFontSizeMultiplier={growth}>
        <Text variant="small" bold>
          {lead}
        </Text>
        {gaps && unbroken(`, ${gaps}`)}
      </Text>
      {!!alerts && (
        <Text
          variant="small"
          color={tone === 'danger' ? 'danger' : 'warning'}
          maxFontSizeMultiplier={growth}
        >
          {unbroken(alerts)}
        </Text>
      )}
    </View>
  </View>
);
