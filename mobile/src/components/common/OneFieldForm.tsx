import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormField } from '@/components/ui';
import type { TextFieldLook } from '@/components/ui/TextField';
import { useSubmit } from '@/hooks/useSubmit';
import { messageOf } from '@/services/api/errors';

interface OneFieldFormProps extends Pick<TextFieldLook, 'label' | 'kind' | 'icon' | 'hint'> {
  rule: z.ZodType<string, string>;
  action: string;
  send: (value: string) => Promise<unknown>;
}

/** A field and its button. Any failure shows at the field, and what was typed stays. */
export const OneFieldForm = ({
  rule,
  action,
  send,
  label,
  kind,
  icon,
  hint,
}: OneFieldFormProps) => {
  const form = useForm({
    resolver: zodResolver(z.object({ value: rule })),
    defaultValues: { value: '' },
  });
  const { submit, busy } = useSubmit(form, ({ value }) =>
    send(value).then(
      () => form.reset(),
      (error: unknown) => form.setError('value', { message: messageOf(error) })
    )
  );
  return (
    <>
      <FormField
        control={form.control}
        name="value"
        label={label}
        kind={kind}
        icon={icon}
        hint={hint}
        onSubmit={submit}
      />
      <Button title={action} busy={busy} onPress={submit} />
    </>
  );
};
