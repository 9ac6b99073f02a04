import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldLook } from './TextField';

interface FormFieldProps<Values extends FieldValues, Parsed> extends TextFieldLook {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A text field bound to react-hook-form. */
export const FormField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...look
}: FormFieldProps<Values, Parsed>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      label={look.label}
      kind={look.kind}
      icon={look.icon}
      placeholder={look.placeholder}
      hint={look.hint}
      autoFocus={look.autoFocus}
      onSubmit={look.onSubmit}
      beside={look.beside}
      className={look.className}
    />
  );
};
