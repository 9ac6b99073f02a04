import { View } from 'react-native';

import { MoreButton } from '@/components/common/MoreButton';
import { QueryState } from '@/components/common/QueryState';
import { IconButton, Skeleton, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useComments } from '@/hooks/useComments';
import { useQueued } from '@/hooks/useQueued';
import { useUser } from '@/hooks/useUser';
import { call } from '@/services/api/client';
import { OfflineError } from '@/services/api/errors';
import { putComment } from '@/services/feed/cache';
import { queuedComments } from '@/services/feed/reactions';
import { formatCount } from '@/utils/format';
import { commentsApi, type Comment, type Post } from '@outdoor/contract/feed';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { UnsentCard } from './UnsentCard';

/** A post's comments, those that wait to be sent, and the field for a new one. */
export const CommentThread = ({ post }: { post: Post }) => {
  const user = useUser();
  const comments = useComments(post.courseId, post.id);
  const unsent = useQueued(queuedComments).filter(
    ({ id, payload }) =>
      payload.postId === post.id && !comments.data?.some(comment => comment.id === id)
  );
  const toggleHidden = useAction(async ({ id, hidden }: Comment) =>
    putComment(await call(commentsApi.setHidden, { params: { id }, body: { hidden: !hidden } }))
  );

  const rowOf = (comment: Comment) => (
    <CommentRow
      key={comment.id}
      comment={comment}
      action={
        user.role === 'teacher' && (
          <IconButton
            icon={comment.hidden ? 'eye-outline' : 'eye-off-outline'}
            label={`${comment.hidden ? 'Unhide' : 'Hide'} comment by ${comment.authorName}`}
            color="muted"
            onPress={() => toggleHidden.run(comment)}
          />
        )
      }
    />
  );

  return (
    <View className="gap-4">
      <Text variant="overline" color="muted" role="heading">
        {post.commentCount > 0 ? formatCount(post.commentCount, 'comment') : 'Comments'}
      </Text>
      {!comments.data && comments.error instanceof OfflineError ? (
        post.commentCount > 0 && <Text color="muted">They load when you are back online.</Text>
      ) : (
        <QueryState
          query={comments}
          skeleton={post.commentCount > 0 && <Skeleton className="h-10 rounded-xl" />}
        >
          {items => items.map(rowOf)}
        </QueryState>
      )}
      <MoreButton title="Show later comments" query={comments} />
      {unsent.map(item =>
        item.status === 'refused' ? (
          <UnsentCard
            key={item.id}
            item={item}
            noun="comment"
            title={item.payload.text}
            icon="chatbubble"
          />
        ) : (
          <CommentRow
            key={item.id}
            comment={{
              authorName: user.displayName,
              authorAvatarUrl: user.avatarUrl,
              text: item.payload.text,
            }}
          />
        )
      )}
      <CommentComposer post={post} />
    </View>
  );
};
