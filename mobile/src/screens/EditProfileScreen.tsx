import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { FormError } from '@/components/common/FormError';
import { Button, FormField, Screen } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useUser } from '@/hooks/useUser';
import { changeProfile } from '@/services/account';
import { profileChangeSchema } from '@outdoor/contract/accounts';

export const EditProfileScreen = () => {
  const navigation = useNavigation();
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(profileChangeSchema),
    defaultValues: { displayName: user.displayName, schoolName: user.schoolName ?? '' },
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const { submit, busy } = useSubmit(form, async ({ displayName, schoolName }) => {
    await changeProfile({ displayName, schoolName: schoolName || null });
    release();
    navigation.goBack();
  });

  return (
    <Screen>
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        kind="name"
        icon="person-outline"
        hint="Everyone in your courses sees this name."
        onSubmit={submit}
      />
      <FormField
        control={form.control}
        name="schoolName"
        label="School (optional)"
        icon="school-outline"
        onSubmit={submit}
      />
      <FormError control={form.control} />
      <Button title="Save" busy={busy} onPress={submit} />
    </Screen>
  );
};
