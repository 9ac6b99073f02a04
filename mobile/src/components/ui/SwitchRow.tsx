import { selectionAsync } from 'expo-haptics';
import { Platform, Pressable, Switch, View } from 'react-native';

import { useColors } from '@/theme/useColors';

import { RowContent, type RowContentProps } from './RowContent';

declare module 'react-native' {
  interface SwitchProps {
    /** Browsers only, where the default is green. */
    activeThumbColor?: string;
  }
}

interface SwitchRowProps extends Omit<RowContentProps, 'destructive'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const SwitchRow = ({
  label,
  description,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps) => {
  const colors = useColors();
  const toggle = (): void => {
    if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
    onChange(!value);
  };
  return (
    // A browser's switch is drawn 20 points high, so the input over it is stretched for a thumb.
    <View className="min-h-14 flex-row items-center gap-3 web:[&_input]:!-inset-3 web:[&_input]:!h-11 web:[&_input]:!w-16">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={toggle}
        className="flex-1 flex-row items-center gap-3 py-2.5 active:opacity-70"
      >
        <RowContent label={label} description={description} icon={icon} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={toggle}
        trackColor={{ false: colors.edge, true: colors.brand }}
        activeThumbColor={colors.white}
        thumbColor={Platform.OS === 'android' ? colors.white : undefined}
      />
    </View>
  );
};
