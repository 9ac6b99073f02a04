import { View } from 'react-native';

import { IconTile, Section } from '@/components/ui';
import { useOutbox } from '@/hooks/useOutbox';
import { useQueued } from '@/hooks/useQueued';
import { queuedComments } from '@/services/feed/reactions';

import { RefusedComment } from './RefusedComment';
import { UnsentCard } from './UnsentCard';

/** Refused comments are listed here too, since the post that they were for may be gone. */
export const Outbox = ({ courseId }: { courseId: string }) => {
  const posts = useOutbox(courseId);
  const comments = useQueued(queuedComments).filter(
    ({ status, payload }) => status === 'refused' && payload.courseId === courseId
  );
  if (posts.length + comments.length === 0) return null;

  return (
    <Section title="Outbox">
      <View className="gap-3">
        {posts.map(item => {
          const { type, caption } = item.payload.details;
          return (
            <UnsentCard
              key={item.id}
              item={item}
              noun="post"
              title={caption || (type === 'video' ? 'Video' : 'Photo')}
              leading={
                <IconTile
                  icon={type === 'video' ? 'videocam' : 'image'}
                  tone={item.status === 'refused' ? 'danger' : 'brand'}
                />
              }
            />
          );
        })}
        {comments.map(item => (
          <RefusedComment key={item.id} item={item} />
        ))}
      </View>
    </Section>
  );
};
