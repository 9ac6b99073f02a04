import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormError } from '@/components/common/FormError';
import { Button, FormField, Text } from '@/components/ui';
import { useSubmit } from '@/hooks/useSubmit';
import { signIn } from '@/services/session';
import { signInSchema } from '@outdoor/contract/accounts';

export const SignInForm = () => {
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { login: '', password: '' },
  });
  const { submit, busy } = useSubmit(form, ({ login, password }) => signIn(login, password));
  return (
    <>
      <FormField
        control={form.control}
        name="login"
        label="E-mail or username"
        kind="login"
        icon="person-outline"
        onSubmit={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        icon="lock-closed-outline"
        onSubmit={submit}
      />
      <FormError control={form.control} />
      <Button title="Sign in" busy={busy} onPress={submit} />
      <Text variant="small" color="muted" className="text-center">
        Forgot your password? Your school can reset it.
      </Text>
    </>
  );
};
