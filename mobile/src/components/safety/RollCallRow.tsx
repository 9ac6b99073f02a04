import { clsx } from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon, IconButton, Text } from '@/components/ui';
import type { Mark } from '@/services/safety/safety';

interface RollCallRowProps {
  id: string;
  name: string;
  avatarUrl: string | null;
  groupColor?: string;
  /** A pupil who has not been ticked is missing. */
  mark: Mark['attendance'];
  onMark: (id: string, mark: Mark['attendance']) => void;
}

const Row = ({ id, name, avatarUrl, groupColor, mark, onMark }: RollCallRowProps) => {
  const present = mark === 'present';
  const away = mark === 'not_attending';
  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="checkbox"
        aria-label={name}
        aria-checked={present}
        onPress={() => onMark(id, present ? 'missing' : 'present')}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <Icon
          name={present ? 'checkmark-circle' : away ? 'remove-circle-outline' : 'ellipse-outline'}
          size={30}
          color={present ? 'success' : 'edge'}
        />
        <Avatar name={name} avatarUrl={avatarUrl} size={36} ringColor={groupColor} />
        <View className="flex-1">
          <Text bold={mark === 'missing'} color={away ? 'muted' : 'ink'}>
            {name}
          </Text>
          {away && (
            <Text variant="caption" color="muted">
              Not attending
            </Text>
          )}
        </View>
      </Pressable>
      <IconButton
        icon={away ? 'home' : 'home-outline'}
        label={`Mark ${name} as ${away ? 'attending' : 'not attending'}`}
        color={away ? 'brand' : 'muted'}
        className={clsx(away && 'bg-brand-soft')}
        onPress={() => onMark(id, away ? 'missing' : 'not_attending')}
      />
    </View>
  );
};

export const RollCallRow = memo(Row);
