import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useUser } from '@/hooks/useUser';
import { call } from '@/services/api/client';
import { removePost, updatePost } from '@/services/feed/cache';
import { confirm, toast } from '@/store/overlayStore';
import { postsApi, type Post } from '@outdoor/contract/feed';

interface PostActionsProps {
  post: Post;
  onDeleted: () => void;
}

/** A teacher hides a post; a teacher or its author deletes it. */
export const PostActions = ({ post, onDeleted }: PostActionsProps) => {
  const user = useUser();
  const isTeacher = user.role === 'teacher';
  const params = { id: post.id };

  const toggleHidden = useAction(async () => {
    updatePost(await call(postsApi.setHidden, { params, body: { hidden: !post.hidden } }));
    toast(post.hidden ? 'Everyone can see this post again' : 'Only teachers can see this post now');
  });
  const remove = useAction(async () => {
    const agreed = await confirm({
      title: 'Delete this post?',
      message: 'Its photo or video, likes and comments are deleted for everyone.',
      action: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    await call(postsApi.remove, { params });
    onDeleted();
    removePost(post.courseId, post.id);
    toast('Post deleted');
  });

  return (
    <View className="flex-row">
      {isTeacher && (
        <IconButton
          icon={post.hidden ? 'eye-outline' : 'eye-off-outline'}
          label={post.hidden ? 'Unhide post' : 'Hide post'}
          color="muted"
          disabled={toggleHidden.busy}
          onPress={toggleHidden.run}
        />
      )}
      {(isTeacher || user.id === post.authorId) && (
        <IconButton
          icon="trash-outline"
          label="Delete post"
          color="danger"
          disabled={remove.busy}
          onPress={remove.run}
        />
      )}
    </View>
  );
};
