import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useLiveSession } from '@/hooks/useLive';
import { messageOf } from '@/services/api/errors';
import type { Post } from '@outdoor/contract/feed';

import { Replay } from './Replay';
import { StageMessage } from './StageMessage';

/** The media of a post of type live. It fills its parent. */
export const ReplayPlayer = ({ post: { courseId, id } }: { post: Post }) => {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { data: session, error, refetch } = useLiveSession(courseId, id);
  const open = (fromMs?: number): void =>
    navigation.navigate('WatchLive', { courseId, sessionId: id, fromMs });

  return (
    <View className="flex-1 bg-black">
      {!session && !error && <StageMessage title="Loading…" />}
      {!session && !!error && (
        <StageMessage icon="cloud-offline-outline" title="No replay" message={messageOf(error)}>
          <Button title="Retry" size="small" onPress={refetch} />
        </StageMessage>
      )}
      {session?.status === 'live' && (
        <StageMessage icon="radio" title="Still live">
          <Button title="Watch" size="small" onPress={open} />
        </StageMessage>
      )}
      {session?.status === 'ended' && focused && (
        <Replay session={session} fullScreen={false} onToggleFullScreen={open} />
      )}
    </View>
  );
};
