import { IconTile } from '@/components/ui';
import type { OutgoingComment } from '@/services/feed/reactions';
import type { QueuedItem } from '@/services/queue/types';

import { UnsentCard } from './UnsentCard';

export const RefusedComment = ({ item }: { item: QueuedItem<OutgoingComment> }) => (
  <UnsentCard
    item={item}
    noun="comment"
    title={item.payload.text}
    leading={<IconTile icon="chatbubble" tone="danger" />}
  />
);
