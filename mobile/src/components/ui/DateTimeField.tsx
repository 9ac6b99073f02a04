import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Platform, Pressable, View } from 'react-native';

import { useColors } from '@/theme/useColors';
import { formatDate } from '@/utils/format';

import type { DateTimeFieldProps } from './dateTimeProps';
import { Field } from './Field';
import { Text } from './Text';

export const DateTimeField = ({ label, mode, value, onChange, className }: DateTimeFieldProps) => {
  const { brand } = useColors();
  const moment = new Date(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`);
  const shown = mode === 'date' ? formatDate(moment) : value;
  const onValueChange = (_event: unknown, picked: Date): void =>
    onChange(format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  return (
    <Field label={label} className={className}>
      {Platform.OS === 'ios' ? (
        <View className="min-h-11 items-start justify-center">
          <DateTimePicker
            accessibilityLabel={label}
            mode={mode}
            display="compact"
            value={moment}
            accentColor={brand}
            onValueChange={onValueChange}
          />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={shown}
          onPress={() =>
            DateTimePickerAndroid.open({ mode, value: moment, is24Hour: true, onValueChange })
          }
          className="min-h-[52px] justify-center rounded-xl border-[1.5px] border-edge bg-card px-3.5 active:opacity-70"
        >
          <Text>{shown}</Text>
        </Pressable>
      )}
    </Field>
  );
};
