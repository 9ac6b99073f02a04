import { useState } from 'react';

import { ClearAvatarRow } from '@/components/avatar/ClearAvatarRow';
import { LinkCodePanel } from '@/components/family/LinkCodePanel';
import { RevokeButton } from '@/components/family/RevokeButton';
import { confirm, SettingsGroup, SettingsRow, Sheet, toast } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useCourseParentLinks } from '@/hooks/useParentLinks';
import { useUser } from '@/hooks/useUser';
import { handOverCourse } from '@/services/courses/actions';
import { removeMember, resetPassword } from '@/services/courses/members';
import type { Course } from '@outdoor/contract/courses';
import type { Member } from '@outdoor/contract/members';
import type { Credentials } from '@outdoor/contract/school-accounts';

import { CredentialsList } from './CredentialsList';
import { GroupChoice } from './GroupChoice';

const REMOVAL = {
  pupil: 'They and their parents lose access at once, and the join code will not let them back in.',
  teacher: 'They lose access at once, and get no more of this course’s calls for help.',
};

interface MemberSheetProps {
  course: Course;
  member: Member;
  onClose: () => void;
}

/** What a teacher can do about one member. */
export const MemberSheet = ({ course, member, onClose }: MemberSheetProps) => {
  const { userId, displayName: name, role } = member;
  const ownerActsOnColleague =
    useUser().id === course.ownerId && role === 'teacher' && userId !== course.ownerId;
  const [credentials, setCredentials] = useState<Credentials>();
  const links = (useCourseParentLinks(course.id).data ?? []).filter(
    ({ status, childId, parentId }) =>
      status === 'confirmed' && [childId, parentId].includes(userId)
  );

  const reset = useAction(async () => {
    const agreed = await confirm({
      title: `Reset the password of ${name}?`,
      message:
        'They are signed out everywhere. Until they sign in again, they share no location and cannot call for help.',
      action: 'Reset',
      destructive: true,
    });
    if (agreed) setCredentials(await resetPassword(member));
  });
  const handOver = useAction(async () => {
    const agreed = await confirm({
      title: `Hand the course over to ${name}?`,
      message: 'You stay on as a teacher. Only the owner adds teachers or deletes the course.',
      action: 'Hand over',
    });
    if (!agreed) return;
    await handOverCourse(course.id, userId);
    onClose();
  });
  const remove = useAction(async () => {
    const message = REMOVAL[role === 'teacher' ? role : 'pupil'];
    if (
      !(await confirm({ title: `Remove ${name}?`, message, action: 'Remove', destructive: true }))
    )
      return;
    await removeMember(member);
    onClose();
    toast(`${name} was removed`);
  });

  if (credentials) {
    return (
      <Sheet visible title="New password" onClose={onClose}>
        <CredentialsList accounts={[credentials]} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={name} onClose={onClose}>
      {role !== 'parent' && course.groups.length > 0 && (
        <GroupChoice label="Group" member={member} groups={course.groups} />
      )}
      {!!member.linkCode && <LinkCodePanel pupilId={userId} name={name} code={member.linkCode} />}
      {links.length > 0 && (
        <SettingsGroup title={role === 'parent' ? 'Children' : 'Parents'}>
          {links.map(link => (
            <SettingsRow
              key={link.id}
              label={role === 'parent' ? (link.childName ?? '') : link.parentName}
              description={role === 'parent' ? undefined : (link.parentEmail ?? undefined)}
              trailing={<RevokeButton link={link} />}
            />
          ))}
        </SettingsGroup>
      )}
      {(role === 'pupil' || ownerActsOnColleague) && (
        <SettingsGroup>
          {!!member.username && (
            <SettingsRow
              icon="key-outline"
              label="Reset password"
              description={`Username: ${member.username}`}
              onPress={reset.run}
            />
          )}
          {ownerActsOnColleague && (
            <SettingsRow icon="swap-horizontal" label="Make owner" onPress={handOver.run} />
          )}
          {role === 'pupil' && !!member.avatarUrl && <ClearAvatarRow member={member} />}
          <SettingsRow
            icon="person-remove-outline"
            label="Remove from course"
            destructive
            onPress={remove.run}
          />
        </SettingsGroup>
      )}
    </Sheet>
  );
};
