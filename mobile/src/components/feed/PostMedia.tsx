import { clsx } from 'clsx';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ReplayPlayer } from '@/components/live/ReplayPlayer';
import { serverUrlOf } from '@/store/sessionStore';
import type { Post } from '@outdoor/contract/feed';

import { PostPicture } from './PostPicture';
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
      {/* Behind a player, the thumbnail only tells the shape. */}
      <View aria-hidden={!isPhoto} className={clsx('absolute inset-0', !isPhoto && 'opacity-0')}>
        <PostPicture
          post={post}
          contentFit="contain"
          label={`Photo by ${post.authorName}`}
          onShape={setAspectRatio}
        />
      </View>
      {post.type === 'video' && <VideoPlayer uri={serverUrlOf(post.mediaUrl)} autoPlay />}
      {post.type === 'live' && <ReplayPlayer post={post} />}
    </View>
  );
};
