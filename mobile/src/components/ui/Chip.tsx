import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { BAR_TEXT_GROWTH } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  selected?: boolean;
  onPress: () => void;
  icon?: IconName;
  /** A dot in a colour that comes from data, such as a group's. */
  dot?: string;
  role?: 'button' | 'radio';
}

export const Chip = ({ label, selected, onPress, icon, dot, role = 'button' }: ChipProps) => (
  <Pressable
    role={role}
    aria-label={label}
    aria-checked={role === 'radio' ? !!selected : undefined}
    // A browser's button is pressed, where a phone's is selected.
    aria-pressed={role === 'button' ? selected : undefined}
    accessibilityState={role === 'button' ? { selected } : undefined}
    onPress={() => onPress()}
    className={clsx(
      'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-[22px] border-[1.5px] px-3 py-1 active:opacity-70',
      selected ? 'border-brand bg-brand-soft' : 'border-line bg-card'
    )}
  >
    {!!dot && (
      <View
        className="h-[18px] w-[18px] items-center justify-center rounded-full border border-white"
        style={{ backgroundColor: dot }}
      >
        {selected && <Icon name="checkmark" size={14} color="white" />}
      </View>
    )}
    {icon && (
      <Icon name={selected ? 'checkmark' : icon} size={18} color={selected ? 'brand' : 'muted'} />
    )}
    <Text
      variant="small"
      bold={selected}
      color={selected ? 'brand' : 'ink'}
      maxFontSizeMultiplier={role === 'button' ? BAR_TEXT_GROWTH : undefined}
      className="shrink"
    >
      {label}
    </Text>
  </Pressable>
);
