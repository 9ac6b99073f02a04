import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Button, Screen, toast } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';

import { FormError } from './FormError';

interface EditorScreenProps<Values extends FieldValues, Parsed> {
  title: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  save: (values: Parsed) => Promise<unknown>;
  children: ReactNode;
}

/** A form with Save in its header. It goes back once saved, and asks before dropping changes. */
export const EditorScreen = <Values extends FieldValues, Parsed>({
  title,
  form,
  save,
  children,
}: EditorScreenProps<Values, Parsed>) => {
  const navigation = useNavigation();
  const release = useLeaveGuard(form.formState.isDirty);
  const { submit, busy } = useSubmit(form, async values => {
    await save(values);
    toast('Saved');
    release();
    if (navigation.isFocused()) navigation.goBack();
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <Button title="Save" size="bar" className="mr-2 min-w-20" busy={busy} onPress={submit} />
      ),
    });
  });

  return (
    <Screen>
      <FormError control={form.control} />
      {children}
    </Screen>
  );
};
