import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReplayPlayer } from '@/components/live/ReplayPlayer';
import { serverUrlOf } from '@/store/sessionStore';
import { mediaSource } from '@/utils/mediaSource';
import type { Post } from '@outdoor/contract/feed';

import { VideoPlayer } from './VideoPlayer';

const USUAL_SHAPE = 4 / 3;
const SHARE_OF_WINDOW = 0.62;

/** The whole photo or the player, in the shape of the picture, on a black stage. */
export const PostMedia = ({ post }: { post: Post }) => {
  const { height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(USUAL_SHAPE);
  const isPhoto = post.type === 'photo';
  return (
    <View className="w-full bg-black" style={{ aspectRatio, maxHeight: height * SHARE_OF_WINDOW }}>
      <Image
        source={mediaSource(isPhoto ? post.mediaUrl : post.thumbUrl)}
        alt={isPhoto ? post.caption || `Photo by ${post.authorName}` : ''}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height || USUAL_SHAPE)}
        // Behind a player, the thumbnail only tells the shape.
        style={[StyleSheet.absoluteFill, !isPhoto && { opacity: 0 }]}
      />
      {post.type === 'video' && <VideoPlayer uri={serverUrlOf(post.mediaUrl)} autoPlay />}
      {post.type === 'live' && <ReplayPlayer post={post} />}
    </View>
  );
};
