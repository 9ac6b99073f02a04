import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { FormError } from '@/components/common/FormError';
import { Button, Card, Choice, FormField, Screen, type ChoiceOption } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { signUp } from '@/services/session';
import { signUpSchema, type Role, type SignUp } from '@outdoor/contract/accounts';
import { LIMITS } from '@outdoor/contract/limits';

const ROLES: ChoiceOption<Role>[] = [
  { value: 'pupil', label: 'Pupil', icon: 'walk-outline' },
  { value: 'parent', label: 'Parent', icon: 'people-outline' },
  { value: 'teacher', label: 'Teacher', icon: 'school-outline' },
];

const EMPTY = {
  displayName: '',
  email: '',
  password: '',
  schoolName: '',
  staffCode: '',
  childCode: '',
};

export const SignUpScreen = () => {
  const form = useForm<SignUp>({ resolver: zodResolver(signUpSchema), defaultValues: EMPTY });
  const { control } = form;
  const { field: role, fieldState } = useController({ control, name: 'role' });
  const { submit, busy } = useSubmit(form, ({ schoolName, staffCode, childCode, ...account }) =>
    signUp({
      ...account,
      schoolName: schoolName || undefined,
      staffCode: (account.role === 'teacher' && staffCode) || undefined,
      childCode: (account.role === 'parent' && childCode) || undefined,
    })
  );
  useLeaveGuard(Object.keys(EMPTY).some(name => name in form.formState.dirtyFields));

  return (
    <Screen>
      <Card className="gap-4 md:p-6">
        <Choice
          label="I am a"
          options={ROLES}
          value={role.value}
          onChange={role.onChange}
          error={fieldState.error?.message}
          hint="This cannot be changed later."
        />
        <FormField
          control={control}
          name="displayName"
          label="Name"
          kind="name"
          icon="person-outline"
        />
        <FormField
          control={control}
          name="email"
          label="E-mail"
          kind="email"
          icon="mail-outline"
          hint={
            role.value === 'pupil' ? 'No e-mail? Ask your teacher for a school account.' : undefined
          }
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          kind="newPassword"
          icon="lock-closed-outline"
          hint={`At least ${LIMITS.passwordMin} characters.`}
        />
        {role.value === 'teacher' && (
          <FormField
            control={control}
            name="staffCode"
            label="Staff code"
            kind="code"
            icon="key-outline"
            hint="From the person who runs your school's server."
          />
        )}
        {role.value === 'parent' && (
          <FormField
            control={control}
            name="childCode"
            label="Child's link code"
            kind="code"
            icon="link-outline"
            hint="From your child or their teacher. You can also enter it later."
          />
        )}
        <FormField
          control={control}
          name="schoolName"
          label="School (optional)"
          kind="name"
          icon="business-outline"
          onSubmit={submit}
        />
        <FormError control={control} />
        <Button title="Create account" busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
};
