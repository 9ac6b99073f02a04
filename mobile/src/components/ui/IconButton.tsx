import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
  /** For a ground, such as `bg-card` over a map. */
  className?: string;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  disabled,
  className,
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={clsx(
      'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
      disabled && 'opacity-40',
      className
    )}
  >
    <Icon name={icon} size={24} color={color} />
  </Pressable>
);
