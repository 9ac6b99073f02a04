import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import { MoreButton } from '@/components/common/MoreButton';
import { QueryState } from '@/components/common/QueryState';
import { Outbox } from '@/components/feed/Outbox';
import { PostCard } from '@/components/feed/PostCard';
import { GoLiveButton } from '@/components/live/GoLiveButton';
import { LiveNow } from '@/components/live/LiveNow';
import { Button, ButtonRow, EmptyState } from '@/components/ui';
import { useStreams } from '@/hooks/useLive';
import { usePosts } from '@/hooks/usePosts';
import type { CourseTabProps } from '@/navigation/types';
import { isRefusal } from '@/services/api/errors';
import { HELP_CLEARANCE } from '@/theme/tokens';
import type { Post } from '@outdoor/contract/feed';

const COLUMN = 'w-full max-w-content self-center px-4 pb-4 md:px-6';

const TOP_OF_LIST = 200;

const renderPost = ({ item }: { item: Post }) => (
  <View className={COLUMN}>
    <PostCard post={item} />
  </View>
);

export const FeedTab = ({ course }: CourseTabProps) => {
  const navigation = useNavigation();
  const posts = usePosts(course.id);
  const [refreshing, setRefreshing] = useState(false);
  const list = useRef<FlashListRef<Post>>(null);
  const isAtTop = useRef(true);
  const mayPost = course.myRole !== 'parent';
  const pupilsMayStream = useStreams(course.id).data?.pupilsMayStream !== false;
  const mayStream = course.myRole === 'teacher' || pupilsMayStream;

  // The list holds its place when a post arrives above. A reader at the top is shown the new one.
  const newestId = posts.data?.[0]?.id;
  useEffect(() => {
    if (!isAtTop.current) return;
    const frame = requestAnimationFrame(() => list.current?.scrollToTop({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [newestId]);

  const refresh = (): void => {
    setRefreshing(true);
    void posts.refetch().finally(() => setRefreshing(false));
  };
  const loadOlder = (): void => {
    if (posts.hasNextPage) void posts.fetchNextPage({ cancelRefetch: false });
  };

  const header = (
    <View className={`${COLUMN} gap-4`}>
      {/* Makes the gap above the first item, and none where a parent has no items. */}
      <View />
      <LiveNow courseId={course.id} />
      {mayPost && (
        <ButtonRow>
          <Button
            title="New post"
            icon="camera"
            onPress={() => navigation.navigate('Capture', { courseId: course.id })}
          />
          {mayStream && <GoLiveButton courseId={course.id} />}
        </ButtonRow>
      )}
      <Outbox courseId={course.id} stored={posts.data} />
    </View>
  );
  const empty = (
    <View className={COLUMN}>
      <QueryState inline query={posts}>
        {() => (
          <EmptyState
            icon="images-outline"
            title="No posts yet"
            message={
              mayPost
                ? 'Post a photo or a video of what you find.'
                : 'Photos and videos from the class appear here as they are posted.'
            }
          />
        )}
      </QueryState>
    </View>
  );
  const footer = (
    <View className={COLUMN}>
      <MoreButton title="Show older posts" query={posts} />
    </View>
  );

  return (
    <View className="flex-1 bg-page">
      <FlashList
        ref={list}
        data={isRefusal(posts.error) ? undefined : posts.data}
        keyExtractor={post => post.id}
        renderItem={renderPost}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingBottom: HELP_CLEARANCE }}
        onScroll={({ nativeEvent }) =>
          (isAtTop.current = nativeEvent.contentOffset.y < TOP_OF_LIST)
        }
        onEndReached={loadOlder}
        onEndReachedThreshold={1}
        refreshing={refreshing}
        onRefresh={Platform.OS === 'web' ? undefined : refresh}
      />
    </View>
  );
};
