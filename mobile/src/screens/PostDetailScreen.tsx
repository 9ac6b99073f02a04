import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { QueryState } from '@/components/common/QueryState';
import { CommentThread } from '@/components/feed/CommentThread';
import { LikeButton } from '@/components/feed/LikeButton';
import { PostActions } from '@/components/feed/PostActions';
import { PostHeading } from '@/components/feed/PostHeading';
import { PostMedia } from '@/components/feed/PostMedia';
import { Card, Text } from '@/components/ui';
import { usePost } from '@/hooks/usePosts';
import type { ScreenProps } from '@/navigation/types';

export const PostDetailScreen = ({ route }: ScreenProps<'PostDetail'>) => {
  const { courseId, postId } = route.params;
  const navigation = useNavigation();
  const query = usePost(courseId, postId);
  const leave = () =>
    navigation.dispatch(StackActions.popTo('CourseDetail', { courseId, screen: 'Feed' }));

  return (
    <QueryState query={query}>
      {post => (
        <CommentThread
          key={post.id}
          post={post}
          header={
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
                <View className="flex-row flex-wrap justify-between">
                  <LikeButton post={post} />
                  <PostActions post={post} onDeleted={leave} />
                </View>
              </View>
            </Card>
          }
        />
      )}
    </QueryState>
  );
};
