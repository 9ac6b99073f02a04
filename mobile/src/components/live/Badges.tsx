import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { formatCount } from '@/utils/format';

interface StageBadgeProps {
  text: string;
  icon?: IconName;
  /** What a screen reader says, where the text alone is not enough. */
  label?: string;
  ground?: string;
}

/** A label that reads over any picture. */
export const StageBadge = ({
  text,
  icon,
  label = text,
  ground = 'bg-black/60',
}: StageBadgeProps) => (
  <View
    accessible
    role="img"
    aria-label={label}
    className={clsx('flex-row items-center gap-1.5 rounded-lg px-2.5 py-1', ground)}
  >
    {icon && <Icon name={icon} size={14} color="white" />}
    <Text
      variant="small"
      color="white"
      bold
      maxFontSizeMultiplier={BAR_TEXT_GROWTH}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {text}
    </Text>
  </View>
);

export const LiveBadge = () => <StageBadge text="LIVE" ground="bg-danger-fill" />;

export const ViewerBadge = ({ count }: { count: number }) => (
  <StageBadge icon="eye" text={String(count)} label={formatCount(count, 'viewer')} />
);
