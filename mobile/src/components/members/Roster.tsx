import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { SettingsGroup, SettingsRow } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import type { Course } from '@outdoor/contract/courses';
import type { Member } from '@outdoor/contract/members';

/** Enough to fill a screen. The rest follow in a pass that a tap or an alarm can interrupt. */
const FIRST_ROWS = 15;

interface RosterProps {
  course: Course;
  members: Member[];
  onOpen?: (member: Member) => void;
}

/** Teachers, then the pupils of each group, then parents. */
export const Roster = ({ course, members, onOpen }: RosterProps) => {
  const me = useUser();
  const rows = useDeferredValue(Infinity, FIRST_ROWS);
  const sorted = [...members].sort((a, b) => a.displayName.localeCompare(b.displayName));
  const groupOf = ({ groupId }: Member) => course.groups.find(({ id }) => id === groupId);
  const withRole = (role: Member['role']) => sorted.filter(member => member.role === role);
  const pupilsOf = (id?: string) => withRole('pupil').filter(pupil => groupOf(pupil)?.id === id);
  const namesOf = (people: Member[]) => people.map(({ displayName }) => displayName).join(', ');

  const describe = (member: Member): string => {
    const { userId, role, childIds } = member;
    const parents = withRole('parent').filter(parent => parent.childIds.includes(userId));
    const notes = {
      teacher: [userId === course.ownerId ? 'Owner' : 'Teacher', groupOf(member)?.name],
      pupil: [member.username, parents.length > 0 && `Family: ${namesOf(parents)}`],
      parent: [`Parent of ${namesOf(sorted.filter(child => childIds.includes(child.userId)))}`],
    }[role];
    return [userId === me.id && 'You', ...notes].filter(Boolean).join(' · ');
  };

  const sections = [
    { id: 'teachers', name: 'Teachers', people: withRole('teacher') },
    { id: 'pupils', name: course.groups.length > 0 ? 'No group' : 'Pupils', people: pupilsOf() },
    ...course.groups.map(({ id, name }) => ({ id, name, people: pupilsOf(id) })),
    { id: 'parents', name: 'Parents', people: withRole('parent') },
  ];
  const drawn = new Set(sections.flatMap(({ people }) => people).slice(0, rows));
  const isDrawn = (member: Member): boolean => drawn.has(member);
  return sections
    .filter(({ people }) => people.some(isDrawn))
    .map(({ id, name, people }) => (
      <View key={id} role="group" aria-label={name}>
        <SettingsGroup title={`${name} · ${people.length}`}>
          {people.filter(isDrawn).map(member => (
            <SettingsRow
              key={member.userId}
              leading={
                <Avatar
                  name={member.displayName}
                  avatarUrl={member.avatarUrl}
                  ringColor={groupOf(member)?.color}
                />
              }
              label={member.displayName}
              description={describe(member)}
              onPress={onOpen && (() => onOpen(member))}
            />
          ))}
        </SettingsGroup>
      </View>
    ));
};
