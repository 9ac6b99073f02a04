import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftMedia } from '@/services/feed/drafts';
import { localFileUri } from '@/services/localFiles';

import { VideoPlayer } from './VideoPlayer';

export const DraftPreview = ({ media }: { media: DraftMedia }) => {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void localFileUri(media.name).then(setUri), [media.name]);

  return (
    <View className="aspect-video max-h-80 w-full overflow-hidden rounded-2xl bg-black">
      {uri && media.kind === 'video' && <VideoPlayer key={uri} uri={uri} />}
      {uri && media.kind === 'photo' && (
        <Image
          source={{ uri }}
          accessibilityLabel="Your photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
