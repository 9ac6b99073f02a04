import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { useConnectionStore } from '@/store/connectionStore';
import { mediaSource } from '@/utils/mediaSource';
import type { Post } from '@outdoor/contract/feed';

interface PostPictureProps {
  post: Post;
  contentFit: 'cover' | 'contain';
  label?: string;
  /** Gets the picture's width over its height. */
  onShape?: (aspectRatio: number) => void;
}

/** Fills its parent with a post's photo, or else its thumbnail. */
export const PostPicture = ({ post, contentFit, label = '', onShape }: PostPictureProps) => {
  const offline = useConnectionStore(state => state.offline);
  const [failure, setFailure] = useState<string>();
  const url = post.type === 'photo' ? post.mediaUrl : post.thumbUrl;
  // One that failed is tried again when the connection changes, or its address is signed anew.
  const attempt = `${url} ${offline}`;
  if (failure === attempt) {
    return (
      <View className="absolute inset-0 items-center justify-center bg-sunken">
        {post.type === 'photo' && <Icon name="image-outline" size={40} color="muted" />}
      </View>
    );
  }
  return (
    <Image
      source={mediaSource(url)}
      recyclingKey={post.id}
      accessibilityLabel={label}
      contentFit={contentFit}
      onLoad={({ source }) => source.height > 0 && onShape?.(source.width / source.height)}
      onError={() => setFailure(attempt)}
      style={StyleSheet.absoluteFill}
    />
  );
};
