import { View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Pill, Text } from '@/components/ui';
import type { Post } from '@outdoor/contract/feed';

import { Age } from './Age';

/** Who posted, when and where. */
export const PostHeading = ({ post }: { post: Post }) => (
  <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 p-3.5">
    <Avatar name={post.authorName} avatarUrl={post.authorAvatarUrl} />
    <View className="shrink grow basis-36">
      <Text bold numberOfLines={2}>
        {post.authorName}
      </Text>
      <Text variant="small" color="muted" numberOfLines={2}>
        <Age at={post.createdAt} />
        {!!post.placeName && ` · ${post.placeName}`}
      </Text>
    </View>
    {post.hidden && <Pill label="Hidden" tone="warning" icon="eye-off" />}
    {post.type === 'live' && !post.streaming && !post.hidden && (
      <Pill label="Live ended" icon="radio-outline" />
    )}
  </View>
);
