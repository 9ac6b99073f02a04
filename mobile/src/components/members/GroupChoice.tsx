import { Choice } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { updateMember } from '@/services/courses/members';
import type { Group } from '@outdoor/contract/courses';
import type { Member } from '@outdoor/contract/members';

interface GroupChoiceProps {
  label: string;
  member: Member;
  groups: Group[];
}

/** Moves the member at once. */
export const GroupChoice = ({ label, member, groups }: GroupChoiceProps) => {
  const move = useAction((groupId: string | null) => updateMember(member, { groupId }));
  const options = [
    ...groups.map(({ id, name, color }) => ({ value: id, label: name, dot: color })),
    { value: null, label: 'No group' },
  ];
  return <Choice label={label} options={options} value={member.groupId} onChange={move.run} />;
};
