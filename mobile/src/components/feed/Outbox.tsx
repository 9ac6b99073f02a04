import { Section } from '@/components/ui';
import { useOutbox } from '@/hooks/useOutbox';
import { useQueued } from '@/hooks/useQueued';
import { queuedComments } from '@/services/feed/reactions';
import type { Post } from '@outdoor/contract/feed';

import { UnsentCard } from './UnsentCard';

interface OutboxProps {
  courseId: string;
  /** A post whose reply was lost is among these already, and is not shown twice. */
  stored: Post[] | undefined;
}

/** Refused comments are listed here too, since the post that they were for may be gone. */
export const Outbox = ({ courseId, stored }: OutboxProps) => {
  const posts = useOutbox(courseId).filter(({ id }) => !stored?.some(post => post.id === id));
  const comments = useQueued(queuedComments).filter(
    ({ status, payload }) => status === 'refused' && payload.courseId === courseId
  );
  if (posts.length + comments.length === 0) return null;

  return (
    <Section title="Outbox">
      {posts.map(item => {
        const { type, caption } = item.payload.details;
        return (
          <UnsentCard
            key={item.id}
            item={item}
            noun="post"
            title={caption || (type === 'video' ? 'Video' : 'Photo')}
            icon={type === 'video' ? 'videocam' : 'image'}
          />
        );
      })}
      {comments.map(item => (
        <UnsentCard
          key={item.id}
          item={item}
          noun="comment"
          title={item.payload.text}
          icon="chatbubble"
        />
      ))}
    </Section>
  );
};
