import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View } from 'react-native';

import { useColors } from '@/theme/useColors';

import { Field } from './Field';
import { FIELD_KINDS, type FieldKind } from './fieldKinds';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldLook {
  label: string;
  kind?: FieldKind;
  icon?: IconName;
  placeholder?: string;
  hint?: string;
  autoFocus?: boolean;
  /** Runs on the keyboard's Go or Enter key. */
  onSubmit?: () => void;
  /** Buttons that stand level with the input. */
  beside?: ReactNode;
  className?: string;
}

interface TextFieldProps extends TextFieldLook {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  error?: string;
  ref?: Ref<TextInput>;
}

export const TextField = ({ kind = 'text', ref, onSubmit, error, ...props }: TextFieldProps) => {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const input = FIELD_KINDS[kind];
  const restingBorder = focused ? 'border-brand' : 'border-edge';
  return (
    <Field label={props.label} hint={props.hint} error={error} className={props.className}>
      <View className="flex-row items-center gap-1">
        <View
          className={clsx(
            'flex-1 flex-row items-center gap-2.5 rounded-xl border-[1.5px] bg-card pl-3.5 pr-1',
            error ? 'border-danger' : restingBorder
          )}
        >
          {props.icon && <Icon name={props.icon} color={focused ? 'brand' : 'muted'} />}
          <TextInput
            ref={ref}
            aria-label={props.label}
            accessibilityHint={error ?? props.hint}
            value={props.value}
            onChangeText={props.onChangeText}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              props.onBlur?.();
            }}
            onSubmitEditing={onSubmit && (() => onSubmit())}
            enterKeyHint={onSubmit && 'go'}
            placeholder={props.placeholder}
            placeholderTextColor={colors.muted}
            autoFocus={props.autoFocus}
            multiline={input.multiline}
            numberOfLines={input.numberOfLines}
            inputMode={input.inputMode}
            autoCapitalize={input.autoCapitalize}
            autoComplete={input.autoComplete}
            autoCorrect={input.autoCorrect}
            secureTextEntry={input.secureTextEntry && !revealed}
            textAlignVertical={input.multiline ? 'top' : 'center'}
            className={clsx(
              'min-w-0 flex-1 py-3 pr-2.5 font-regular text-[16px] text-ink web:outline-none',
              input.multiline ? 'max-h-60 min-h-[100px]' : 'min-h-[49px]'
            )}
          />
          {input.secureTextEntry && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide what is typed' : 'Show what is typed'}
              color="muted"
              onPress={() => setRevealed(!revealed)}
            />
          )}
        </View>
        {props.beside}
      </View>
    </Field>
  );
};
