import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Button, Sheet, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { AvatarPicker } from '@/hooks/useAvatarPicker';
import type { OwnAvatar } from '@/hooks/useOwnAvatar';
import { queueAvatarRemoval } from '@/services/avatar/pending';
import { useWebcamStore } from '@/services/mediaPicker/webcam';
import { confirm } from '@/store/overlayStore';

import { PickProblemNotice } from './PickProblemNotice';
import { SourceButton } from './SourceButton';

interface AvatarSheetProps {
  visible: boolean;
  name: string;
  avatar: OwnAvatar;
  picker: AvatarPicker;
  onClose: () => void;
}

export const AvatarSheet = ({ visible, name, avatar, picker, onClose }: AvatarSheetProps) => {
  const { pick, busyWith, problem } = picker;
  const webcamOpen = useWebcamStore(state => state.session !== null);
  const remove = useAction(async () => {
    const agreed = await confirm({
      title: 'Remove your photo?',
      message: 'People will see your initials instead.',
      action: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    await queueAvatarRemoval();
    onClose();
  });

  return (
    <Sheet visible={visible && !webcamOpen} title="Profile photo" onClose={onClose}>
      <View className="items-center">
        <Avatar name={name} avatarUrl={avatar.avatarUrl} localUri={avatar.localUri} size={120} />
      </View>
      {problem && <PickProblemNotice problem={problem} />}
      <View className="flex-row overflow-hidden rounded-2xl border border-line">
        <SourceButton
          title="Take photo"
          icon="camera"
          busy={busyWith === 'camera'}
          disabled={busyWith !== null}
          onPress={() => pick('camera')}
        />
        <View className="w-px bg-line" />
        <SourceButton
          title="Choose from album"
          icon="images"
          busy={busyWith === 'album'}
          disabled={busyWith !== null}
          onPress={() => pick('album')}
        />
      </View>
      <Text variant="small" color="muted" className="text-center">
        A clear face helps people find you outdoors.{'\n'}Only those in your courses can see it.
      </Text>
      {!!(avatar.localUri ?? avatar.avatarUrl) && (
        <Button title="Remove photo" icon="trash" variant="dangerOutline" onPress={remove.run} />
      )}
    </Sheet>
  );
};
