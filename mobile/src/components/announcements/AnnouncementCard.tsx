import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { IconTile, Pill, Text } from '@/components/ui';
import { formatDateTime } from '@/utils/format';
import type { Announcement } from '@outdoor/contract/announcements';

import { Receipts } from './Receipts';

const Card = ({ announcement }: { announcement: Announcement }) => {
  const { courseId, authorName, text, urgent, pinned, createdAt, awaitingUserIds } = announcement;
  return (
    <View
      role="article"
      testID="announcement"
      className={clsx(
        'gap-2.5 rounded-2xl bg-card p-3.5',
        pinned ? 'border-2 border-warning' : 'border border-line'
      )}
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <IconTile icon="megaphone" tone={urgent ? 'warning' : 'brand'} size={36} />
        <View className="shrink grow basis-28">
          <Text variant="small" bold>
            {authorName}
          </Text>
          <Text variant="caption" color="muted">
            {formatDateTime(createdAt)}
          </Text>
        </View>
        {urgent && <Pill label={pinned ? 'Urgent · Pinned' : 'Urgent'} tone="warning" />}
      </View>
      <Text selectable bold={pinned}>
        {text}
      </Text>
      {awaitingUserIds && <Receipts courseId={courseId} awaiting={awaitingUserIds} />}
    </View>
  );
};

export const AnnouncementCard = memo(Card);
