import { StackActions, useNavigation } from '@react-navigation/native';

import { QueryState } from '@/components/common/QueryState';
import { CommentThread } from '@/components/feed/CommentThread';
import { OpenPost } from '@/components/feed/OpenPost';
import { PictureAndWords } from '@/components/feed/PictureAndWords';
import { Screen } from '@/components/ui';
import { usePost } from '@/hooks/usePosts';
import type { ScreenProps } from '@/navigation/types';
import { refreshFeed } from '@/services/feed/cache';

export const PostDetailScreen = ({ route }: ScreenProps<'PostDetail'>) => {
  const { courseId, postId } = route.params;
  const navigation = useNavigation();
  const query = usePost(courseId, postId);
  const leave = () =>
    navigation.dispatch(StackActions.popTo('CourseDetail', { courseId, screen: 'Feed' }));

  return (
    <QueryState query={query}>
      {post => (
        <Screen key={post.id} wide onRefresh={() => refreshFeed(courseId)}>
          <PictureAndWords
            picture={<OpenPost post={post} onDeleted={leave} />}
            words={<CommentThread post={post} />}
          />
        </Screen>
      )}
    </QueryState>
  );
};
