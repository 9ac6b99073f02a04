import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { useQueued } from '@/hooks/useQueued';
import { queuedComments } from '@/services/feed/reactions';
import { formatCount } from '@/utils/format';
import type { Post, PostType } from '@outdoor/contract/feed';

import { CountButton } from './CountButton';
import { LikeButton } from './LikeButton';
import { PostHeading } from './PostHeading';
import { PostPicture } from './PostPicture';

const NOUNS: Record<PostType, string> = { photo: 'photo', video: 'video', live: 'replay' };

export const PostCard = ({ post }: { post: Post }) => {
  const navigation = useNavigation();
  const commentWaits = useQueued(queuedComments).some(
    ({ payload, status }) => payload.postId === post.id && status !== 'refused'
  );
  const open = () =>
    navigation.navigate('PostDetail', { courseId: post.courseId, postId: post.id });

  return (
    <Card flush testID="post">
      <PostHeading post={post} />
      <Pressable
        role="button"
        aria-label={`Open ${NOUNS[post.type]} by ${post.authorName}`}
        onPress={open}
        className="aspect-[4/3] items-center justify-center bg-sunken active:opacity-80"
      >
        <PostPicture post={post} contentFit="cover" />
        {post.type !== 'photo' && (
          <View className="h-16 w-16 items-center justify-center rounded-full bg-black/60 pl-1">
            <Icon name="play" size={30} color="white" />
          </View>
        )}
      </Pressable>
      <View className="px-3.5 pb-1">
        {!!post.caption && <Text className="pt-3">{post.caption}</Text>}
        <View className="flex-row flex-wrap gap-x-3 pt-1">
          <LikeButton post={post} />
          <CountButton
            icon="chatbubble-outline"
            color="muted"
            count={post.commentCount}
            label={`Comment, ${formatCount(post.commentCount, 'comment')}`}
            waiting={commentWaits}
            onPress={open}
          />
        </View>
      </View>
    </Card>
  );
};
