import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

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
    aria-selected={role === 'button' ? selected : undefined}
    onPress={() => onPress()}
    className={clsx(
      'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border-[1.5px] px-3.5 active:opacity-70',
      selected ? 'border-brand bg-brand-soft' : 'border-line bg-card'
    )}
  >
    {!!dot && (
      <View
        className="h-3.5 w-3.5 rounded-full border border-white"
        style={{ backgroundColor: dot }}
      />
    )}
    {icon && <Icon name={icon} size={18} color={selected ? 'brand' : 'muted'} />}
    <Text variant="small" bold={selected} color={selected ? 'brand' : 'ink'} className="shrink">
      {label}
    </Text>
  </Pressable>
);
