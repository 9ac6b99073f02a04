import { View } from 'react-native';

import { IconTile, Text, type IconName, type Tone } from '@/components/ui';

import type { Summary } from './summary';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'shield-checkmark',
  warning: 'warning',
  danger: 'alert-circle',
};

export const SummaryLine = ({ summary: { line, alerts, tone } }: { summary: Summary }) => (
  <View className="flex-1 flex-row items-center gap-3">
    <IconTile icon={ICONS[tone] ?? 'shield-outline'} tone={tone} size={40} />
    <View className="flex-1">
      <Text variant="small" bold>
        {line}
      </Text>
      {!!alerts && (
        <Text variant="small" color={tone === 'danger' ? 'danger' : 'warning'}>
          {alerts}
        </Text>
      )}
    </View>
  </View>
);
