import { selectionAsync } from 'expo-haptics';

import { useAction } from '@/hooks/useAction';
import { useQueued } from '@/hooks/useQueued';
import { queuedLikes, setLiked } from '@/services/feed/reactions';
import { useConnectionStore } from '@/store/connectionStore';
import { formatCount } from '@/utils/format';
import type { Post } from '@outdoor/contract/feed';

import { CountButton } from './CountButton';

/** Shows the wanted state at once, whether or not the server has it yet. */
export const LikeButton = ({ post }: { post: Post }) => {
  const queued = useQueued(queuedLikes).find(item => item.key === post.id);
  const offline = useConnectionStore(state => state.offline);
  const like = useAction((wanted: boolean) => setLiked(post.id, wanted));
  const liked = queued?.payload.liked ?? post.likedByMe;
  const count = post.likeCount + Number(liked) - Number(post.likedByMe);
  const waiting = !!queued && (offline || !!queued.message);

  const toggle = (): void => {
    selectionAsync().catch(() => undefined);
    like.run(!liked);
  };

  return (
    <CountButton
      icon={liked ? 'heart' : 'heart-outline'}
      color={liked ? 'danger' : 'muted'}
      count={count}
      label={`${liked ? 'Unlike' : 'Like'}, ${formatCount(count, 'like')}`}
      waiting={waiting}
      onPress={toggle}
    />
  );
};
