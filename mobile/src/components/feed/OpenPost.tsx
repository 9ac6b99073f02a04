import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { Post } from '@outdoor/contract/feed';

import { LikeButton } from './LikeButton';
import { PostActions } from './PostActions';
import { PostHeading } from './PostHeading';
import { PostMedia } from './PostMedia';

/** A post on its own screen: the whole picture or the player, and what can be done with it. */
export const OpenPost = ({ post, onDeleted }: { post: Post; onDeleted: () => void }) => (
  <Card flush>
    <PostHeading post={post} />
    <PostMedia post={post} />
    <View className="gap-1 pb-1 pl-3.5 pr-1.5 pt-1">
      {!!post.caption && (
        <Text selectable className="pr-2 pt-2">
          {post.caption}
        </Text>
      )}
      {post.lat !== null && (
        <Text selectable variant="caption" color="muted" className="pt-1">
          Made at {post.lat}, {post.lng}. Only teachers see this.
        </Text>
      )}
      {/* At the left, where the help button never is. */}
      <View className="flex-row flex-wrap">
        <LikeButton post={post} />
        <PostActions post={post} onDeleted={onDeleted} />
      </View>
    </View>
  </Card>
);
