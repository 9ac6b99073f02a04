import { SettingsRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { call } from '@/services/api/client';
import { replaceCachedAvatar } from '@/services/avatar/cachedAvatars';
import { confirm, toast } from '@/store/overlayStore';
import { avatarApi } from '@outdoor/contract/media';
import type { Member } from '@outdoor/contract/members';

/** For a teacher, about a pupil who has a picture. */
export const ClearAvatarRow = ({ member }: { member: Member }) => {
  const { courseId, userId, displayName } = member;
  const clear = useAction(async () => {
    const agreed = await confirm({
      title: `Remove the photo of ${displayName}?`,
      message: 'It is deleted for everyone. The pupil can set a new one.',
      action: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    await call(avatarApi.clear, { params: { id: courseId, userId } });
    replaceCachedAvatar(userId, null);
    toast('Photo removed');
  });
  return <SettingsRow icon="image" label="Remove photo" destructive onPress={clear.run} />;
};
