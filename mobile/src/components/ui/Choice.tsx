import { View } from 'react-native';

import { Chip } from './Chip';
import { Field } from './Field';
import type { IconName } from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  dot?: string;
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

/** One of a few options, as chips that wrap. */
export const Choice = <Value,>({
  label,
  options,
  value,
  onChange,
  hint,
  error,
}: ChoiceProps<Value>) => (
  <Field label={label} hint={hint} error={error}>
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          dot={option.dot}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </Field>
);
