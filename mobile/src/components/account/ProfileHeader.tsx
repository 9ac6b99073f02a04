import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AvatarChangeStatus } from '@/components/avatar/AvatarChangeStatus';
import { AvatarSheet } from '@/components/avatar/AvatarSheet';
import { Avatar } from '@/components/common/Avatar';
import { WebcamSheet } from '@/components/media/WebcamSheet';
import { Gradient, Icon, Pill, Text } from '@/components/ui';
import { useAvatarPicker } from '@/hooks/useAvatarPicker';
import { useOwnAvatar } from '@/hooks/useOwnAvatar';
import type { Role, User } from '@outdoor/contract/accounts';

const ROLE_NAMES: Record<Role, string> = { teacher: 'Teacher', pupil: 'Pupil', parent: 'Parent' };

export const ProfileHeader = ({ user }: { user: User }) => {
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const avatar = useOwnAvatar();
  const picker = useAvatarPicker(() => {
    setChoosing(false);
    navigation.navigate('AvatarCrop');
  });
  const close = (): void => {
    setChoosing(false);
    picker.dismissProblem();
  };

  return (
    <View>
      <View className="h-[120px] overflow-hidden sm:rounded-b-2xl">
        <Gradient diagonal />
      </View>
      <View className="gap-3 px-4">
        <View className="-mt-12 flex-row items-end justify-between">
          <Pressable
            role="button"
            aria-label="Change profile photo"
            onPress={() => setChoosing(true)}
            className="rounded-full bg-page p-1 active:opacity-80"
          >
            <Avatar
              name={user.displayName}
              avatarUrl={avatar.avatarUrl}
              localUri={avatar.localUri}
              size={88}
            />
            <View className="absolute bottom-0 right-0 h-8 w-8 items-center justify-center rounded-full border-2 border-page bg-brand-fill">
              <Icon name={avatar.localUri ? 'time' : 'camera'} size={16} color="white" />
            </View>
          </Pressable>
          <View className="pb-2">
            <Pill tone="brand" label={ROLE_NAMES[user.role]} />
          </View>
        </View>
        <View>
          <Text variant="title" role="heading">
            {user.displayName}
          </Text>
          <Text variant="small" color="muted">
            {[user.email ?? user.username, user.schoolName].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {avatar.change && <AvatarChangeStatus change={avatar.change} />}
      </View>
      <AvatarSheet
        visible={choosing || picker.problem !== null}
        name={user.displayName}
        avatar={avatar}
        picker={picker}
        onClose={close}
      />
      <WebcamSheet />
    </View>
  );
};
