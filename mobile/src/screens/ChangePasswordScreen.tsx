import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormError } from '@/components/common/FormError';
import { Button, Card, FormField, Screen } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { passwordChanger } from '@/services/account';
import { toast } from '@/store/overlayStore';
import { passwordChangeSchema } from '@outdoor/contract/accounts';
import { LIMITS } from '@outdoor/contract/limits';

export const ChangePasswordScreen = () => {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const [change] = useState(passwordChanger);
  const release = useLeaveGuard(form.formState.isDirty);
  const { submit, busy } = useSubmit(form, async body => {
    await change(body);
    toast('Password changed');
    release();
    navigation.goBack();
  });

  return (
    <Screen>
      <Card className="gap-4 md:p-6">
        <FormField
          control={form.control}
          name="currentPassword"
          label="Current password"
          kind="password"
          icon="lock-closed-outline"
          onSubmit={() => form.setFocus('newPassword')}
        />
        <FormField
          control={form.control}
          name="newPassword"
          label="New password"
          kind="newPassword"
          icon="key-outline"
          hint={`At least ${LIMITS.passwordMin} characters. Your other devices will be signed out.`}
          onSubmit={submit}
        />
        <FormError control={form.control} />
        <Button title="Change password" busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
};
