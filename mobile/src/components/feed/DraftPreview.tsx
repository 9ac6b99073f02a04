import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { DraftMedia } from '@/services/feed/drafts';
import { localFileUri } from '@/services/localFiles';

import { VideoPlayer } from './VideoPlayer';

export const DraftPreview = ({ media }: { media: DraftMedia }) => {
  const [uri, setUri] = useState<string | null>(null);
  const [unreadable, setUnreadable] = useState(false);
  useEffect(() => void localFileUri(media.name).then(setUri), [media.name]);

  return (
    <View className="aspect-video w-full overflow-hidden rounded-2xl bg-black">
      {uri && media.kind === 'video' && <VideoPlayer key={uri} uri={uri} />}
      {uri && media.kind === 'photo' && !unreadable && (
        <Image
          source={{ uri }}
          accessibilityLabel="Your photo"
          contentFit="contain"
          onError={() => setUnreadable(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {unreadable && (
        <Text color="white" className="m-auto px-6 text-center">
          This device cannot preview this photo. You can still post it.
        </Text>
      )}
    </View>
  );
};
