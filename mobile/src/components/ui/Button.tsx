import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';

import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  gradient: { box: '', color: 'white' },
  solid: { box: 'bg-brand-fill', color: 'white' },
  danger: { box: 'bg-danger-fill', color: 'white' },
  outline: { box: 'border-[1.5px] border-brand bg-card', color: 'brand' },
  dangerOutline: { box: 'border-[1.5px] border-danger bg-card', color: 'danger' },
  plain: { box: '', color: 'brand' },
} as const;

const SIZES = {
  /** In a header or a strip, where its text grows only a little. */
  bar: { box: 'min-h-11 rounded-lg px-3', text: 'small' },
  small: { box: 'min-h-11 rounded-lg px-3', text: 'small' },
  medium: { box: 'min-h-[52px] rounded-xl px-4', text: 'body' },
  large: { box: 'min-h-[60px] rounded-xl px-6', text: 'heading' },
} as const;

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the title alone is not enough. */
  label?: string;
  hint?: string;
  className?: string;
}

export const Button = ({
  title,
  onPress,
  variant = 'gradient',
  size = 'medium',
  icon,
  busy = false,
  disabled = false,
  label = title,
  hint,
  className,
}: ButtonProps) => {
  const colors = useColors();
  const { box, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={hint}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 overflow-hidden py-2 active:opacity-70',
        box,
        SIZES[size].box,
        disabled && 'opacity-50',
        className
      )}
    >
      {variant === 'gradient' && <Gradient />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={SIZES[size].text === 'small' ? 18 : 20} />
      )}
      <Text
        variant={SIZES[size].text}
        color={color}
        bold
        maxFontSizeMultiplier={size === 'bar' || size === 'large' ? BAR_TEXT_GROWTH : undefined}
        className="shrink text-center"
      >
        {title}
      </Text>
    </Pressable>
  );
};
