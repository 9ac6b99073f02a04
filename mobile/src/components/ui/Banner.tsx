import { clsx } from 'clsx';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { title: string; onPress: () => void; busy?: boolean };
  className?: string;
}

export const Banner = ({
  message,
  title,
  tone = 'brand',
  icon,
  action,
  className,
}: BannerProps) => {
  const { ground, color } = TINTS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={clsx('flex-row gap-2.5 rounded-xl p-3', ground, className)}
    >
      <Icon name={icon ?? ICONS[tone]} color={color} />
      <View className="flex-1 items-start gap-0.5">
        {!!title && (
          <Text variant="small" color={color} bold>
            {title}
          </Text>
        )}
        <Text variant="small" color={title ? 'ink' : color}>
          {message}
        </Text>
        {action && (
          <Button
            title={action.title}
            onPress={action.onPress}
            busy={action.busy}
            variant={tone === 'danger' ? 'dangerOutline' : 'outline'}
            size="small"
            className="mt-2"
          />
        )}
      </View>
    </View>
  );
};
