import { Pressable } from 'react-native';

import { Icon, Pill, Text, type IconName } from '@/components/ui';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';

interface CountButtonProps {
  icon: IconName;
  color: 'muted' | 'danger';
  count: number;
  label: string;
  /** Something of this kind is queued and has not reached the server. */
  waiting: boolean;
  onPress: () => void;
}

export const CountButton = ({ icon, color, count, label, waiting, onPress }: CountButtonProps) => (
  <Pressable
    role="button"
    aria-label={waiting ? `${label}, waiting to be sent` : label}
    onPress={() => onPress()}
    className="min-h-11 min-w-11 flex-row items-center gap-1.5 pr-3 active:opacity-60"
  >
    <Icon name={icon} size={24} color={color} />
    <Text variant="small" bold color={color} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
      {count}
    </Text>
    {waiting && <Pill label="Waiting" tone="warning" icon="time-outline" />}
  </Pressable>
);
