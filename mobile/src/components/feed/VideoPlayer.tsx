import { useFocusEffect } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';

interface VideoPlayerProps {
  uri: string;
  autoPlay?: boolean;
}

const Playback = ({ uri, autoPlay, onRetry }: VideoPlayerProps & { onRetry: () => void }) => {
  // A post's address is signed anew from time to time, which must not restart the video.
  const [source] = useState(uri);
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const started = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (autoPlay && !started.current) player.play();
      started.current = true;
      return () => {
        try {
          player.pause();
        } catch {
          // On leaving the screen for good, the player has been released already.
        }
      };
    }, [autoPlay, player])
  );

  if (status === 'error') {
    return (
      <View className="flex-1 items-center justify-center gap-3 p-4">
        <Text color="white" className="text-center">
          This video cannot be played here. Check your connection.
        </Text>
        <Button title="Retry" variant="solid" size="small" onPress={onRetry} />
      </View>
    );
  }
  return <VideoView player={player} playsInline style={styles.fill} />;
};

/** Fills its parent, and pauses when another screen comes in front. */
export const VideoPlayer = ({ uri, autoPlay }: VideoPlayerProps) => {
  const [attempt, setAttempt] = useState(0);
  return (
    <Playback key={attempt} uri={uri} autoPlay={autoPlay} onRetry={() => setAttempt(attempt + 1)} />
  );
};

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
