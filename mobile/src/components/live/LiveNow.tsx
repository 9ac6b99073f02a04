import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card, Icon, Text } from '@/components/ui';
import { useStreams } from '@/hooks/useLive';

import { LiveBadge } from './Badges';

/** The streams that are live in a course, pinned above its feed. */
export const LiveNow = ({ courseId }: { courseId: string }) => {
  const navigation = useNavigation();
  return useStreams(courseId).data?.items.map(session => (
    <Card
      key={session.id}
      testID="live-item"
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('WatchLive', { courseId, sessionId: session.id })}
    >
      <Avatar name={session.hostName} avatarUrl={session.hostAvatarUrl} size={48} />
      <View className="flex-1 gap-1">
        <Text bold numberOfLines={2}>
          {session.hostName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <LiveBadge />
          <Text variant="small" color="muted" className="shrink">
            {session.hostState === 'paused' && 'Paused · '}
            {session.viewerCount > 0 ? `${session.viewerCount} watching` : 'Tap to watch'}
          </Text>
        </View>
      </View>
      <Icon name="play-circle" size={32} color="brand" />
    </Card>
  ));
};
