import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { CommentThread } from '@/components/feed/CommentThread';
import { LikeButton } from '@/components/feed/LikeButton';
import { Button, Screen, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { usePost } from '@/hooks/usePosts';
import { useUser } from '@/hooks/useUser';
import { call } from '@/services/api/client';
import { storeLiveSession } from '@/services/live/cache';
import { confirm } from '@/store/overlayStore';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { formatTime } from '@/utils/format';
import { liveApi, type LiveSession } from '@outdoor/contract/live';

/** Under or beside the player: the host, likes, comments and, for a teacher, the way to stop the stream. */
export const WatchDetails = ({ session }: { session: LiveSession }) => {
  const { id, courseId, hostName } = session;
  const user = useUser();
  const { data: post, error } = usePost(courseId, id);
  const stop = useAction(async () => {
    const agreed = await confirm({
      title: `Stop the stream of ${hostName}?`,
      message:
        user.id === session.hostId
          ? 'It ends for everyone at once.'
          : 'It ends for everyone at once. Its replay stays hidden until a teacher shows it.',
      action: 'Stop now',
      destructive: true,
    });
    if (agreed) storeLiveSession(await call(liveApi.stop, { params: { id }, body: {} }));
  });
  const mayStop =
    session.status === 'live' && (user.role === 'teacher' || user.id === session.hostId);
  const shown = session.hidden && error ? undefined : post;

  return (
    <>
      <View className="border-b border-line bg-card">
        <View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 py-2">
          <Avatar name={hostName} avatarUrl={session.hostAvatarUrl} />
          <View className="flex-1">
            <Text bold numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
              {hostName}
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
              Started at {formatTime(session.startedAt)}
            </Text>
          </View>
          {shown && <LikeButton post={shown} />}
          {mayStop && (
            <Button
              title="Stop"
              label="Stop this stream"
              variant="dangerOutline"
              size="bar"
              onPress={stop.run}
            />
          )}
        </View>
      </View>
      {shown && (
        <Screen>
          <CommentThread post={shown} />
        </Screen>
      )}
    </>
  );
};
