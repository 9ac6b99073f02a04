import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { OneFieldForm } from '@/components/common/OneFieldForm';
import { JoinCodePanel } from '@/components/courses/JoinCodePanel';
import { SettingsGroup, SettingsRow, Sheet, toast } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { addMember } from '@/services/courses/members';
import type { Course } from '@outdoor/contract/courses';
import { addMemberSchema } from '@outdoor/contract/members';

export const AddPeople = ({ course }: { course: Course }) => {
  const navigation = useNavigation();
  const isOwner = useUser().id === course.ownerId;
  const [sheet, setSheet] = useState<'invite' | 'teacher'>();
  const close = () => setSheet(undefined);
  const add = async (login: string): Promise<void> => {
    toast(`${(await addMember(course.id, login)).displayName} was added`);
    close();
  };
  const joinable = course.status !== 'ended';
  if (!joinable && !isOwner) return null;

  return (
    <>
      <SettingsGroup title="Add people">
        {joinable && (
          <SettingsRow
            icon="key-outline"
            label="Invite pupils"
            description={course.joiningOpen ? `Join code ${course.joinCode}` : 'Joining is closed'}
            onPress={() => setSheet('invite')}
          />
        )}
        {joinable && (
          <SettingsRow
            icon="id-card-outline"
            label="School accounts"
            description="For pupils with no e-mail"
            onPress={() => navigation.navigate('SchoolAccounts', { courseId: course.id })}
          />
        )}
        {isOwner && (
          <SettingsRow
            icon="school-outline"
            label="Add a teacher"
            description="Or take back a removed pupil"
            onPress={() => setSheet('teacher')}
          />
        )}
      </SettingsGroup>
      <Sheet visible={sheet === 'invite'} title="Invite pupils" onClose={close}>
        <JoinCodePanel course={course} />
      </Sheet>
      <Sheet visible={sheet === 'teacher'} title="Add a teacher" onClose={close}>
        <OneFieldForm
          label="E-mail or username"
          kind="login"
          icon="mail-outline"
          hint="They need an account first. A teacher sees every position and gets every call for help."
          rule={addMemberSchema.shape.login}
          action="Add to course"
          send={add}
        />
      </Sheet>
    </>
  );
};
