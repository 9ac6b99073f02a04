import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { EditorScreen } from '@/components/common/EditorScreen';
import { Card, FormField } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { changeProfile } from '@/services/account';
import { profileChangeSchema, type ProfileChange } from '@outdoor/contract/accounts';

const save = ({ displayName, schoolName }: ProfileChange): Promise<void> =>
  changeProfile({ displayName, schoolName: schoolName || null });

export const EditProfileScreen = () => {
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(profileChangeSchema),
    defaultValues: { displayName: user.displayName, schoolName: user.schoolName ?? '' },
  });
  return (
    <EditorScreen title="Name and school" form={form} save={save}>
      <Card className="gap-4 md:p-6">
        <FormField
          control={form.control}
          name="displayName"
          label="Display name"
          kind="name"
          icon="person-outline"
          hint="Everyone in your courses sees this name."
        />
        <FormField
          control={form.control}
          name="schoolName"
          label="School (optional)"
          icon="school-outline"
        />
      </Card>
    </EditorScreen>
  );
};
