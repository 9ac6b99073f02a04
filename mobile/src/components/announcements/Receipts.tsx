import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { listNames } from '@/components/safety/summary';
import { Icon, SettingsRow, Sheet, Text } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { formatCount } from '@/utils/format';
import type { Role } from '@outdoor/contract/accounts';
import type { Member } from '@outdoor/contract/members';

/** Those who are on the outing come first. */
const ROLES: Role[] = ['pupil', 'teacher', 'parent'];

const describe = ({ role, attendance }: Member): string =>
  attendance === 'not_attending'
    ? 'Pupil, not attending'
    : { pupil: 'Pupil', teacher: 'Teacher', parent: 'Parent' }[role];

/** For teachers: whose device has not confirmed an urgent announcement. */
export const Receipts = ({ courseId, awaiting }: { courseId: string; awaiting: string[] }) => {
  const members = useMembers(courseId).data;
  const [open, setOpen] = useState(false);
  if (!members) return null;
  const waiting = ROLES.flatMap(role =>
    members.filter(member => member.role === role && awaiting.includes(member.userId))
  );

  if (waiting.length === 0) {
    return (
      <View className="flex-row items-center gap-1.5 border-t border-line pt-2.5">
        <Icon name="checkmark-done" size={18} color="success" />
        <Text variant="small" color="success" bold className="shrink">
          Received by everyone
        </Text>
      </View>
    );
  }
  return (
    <View className="-mb-2 border-t border-line">
      <SettingsRow
        label={`Not received by ${formatCount(waiting.length, 'person', 'people')}`}
        description={listNames(waiting.map(({ displayName }) => displayName))}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Not received yet" onClose={() => setOpen(false)}>
        <View>
          {waiting.map(member => (
            <SettingsRow
              key={member.userId}
              label={member.displayName}
              description={describe(member)}
              leading={<Avatar name={member.displayName} avatarUrl={member.avatarUrl} />}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
};
