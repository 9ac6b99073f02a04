import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { TeacherOnly } from '@/components/courses/TeacherOnly';
import { ClassListImport } from '@/components/members/ClassListImport';
import { CredentialsList } from '@/components/members/CredentialsList';
import { Button, EmptyState, Screen, Text } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '@/navigation/types';
import { formatCount } from '@/utils/format';
import type { Credentials } from '@outdoor/contract/school-accounts';

const LEAVE_PASSWORDS = {
  title: 'Have you printed or saved the passwords?',
  message: 'They cannot be shown again. You would have to reset each one in Members.',
  action: 'Yes, leave',
  cancel: 'Stay',
};

export const SchoolAccountsScreen = ({ route }: ScreenProps<'SchoolAccounts'>) => {
  const navigation = useNavigation();
  const [accounts, setAccounts] = useState<Credentials[]>();
  useLeaveGuard(!!accounts?.length, LEAVE_PASSWORDS);

  if (accounts?.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title="The class is in this course"
          message="Everyone signs in as before, so there is nothing to print."
        >
          <Button title="Back to Members" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (accounts) {
    return (
      <Screen>
        <Text variant="title" role="heading">
          {formatCount(accounts.length, 'account')} created
        </Text>
        <CredentialsList accounts={accounts} />
      </Screen>
    );
  }
  return (
    <TeacherOnly courseId={route.params.courseId}>
      {course => (
        <Screen>
          <ClassListImport courseId={course.id} onCreated={setAccounts} />
        </Screen>
      )}
    </TeacherOnly>
  );
};
