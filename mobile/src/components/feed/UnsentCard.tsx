import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, ProgressBar, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { sendQueue } from '@/services/queue/queue';
import type { QueuedItem } from '@/services/queue/types';
import { confirm } from '@/store/overlayStore';

interface UnsentCardProps {
  item: QueuedItem;
  noun: 'post' | 'comment';
  title: string;
  leading: ReactNode;
}

const statusOf = ({ status, progress, message }: QueuedItem): string => {
  if (status === 'sending') return `Uploading, ${Math.round(progress * 100)}%`;
  if (status === 'refused') return `Not sent. ${message}`;
  return message ? `Waiting. ${message}` : 'Waiting for its turn';
};

/** One item of the Outbox, with what became of it, and Retry and Discard. */
export const UnsentCard = ({ item, noun, title, leading }: UnsentCardProps) => {
  const retry = useAction(() => sendQueue.retry(item.id));
  const discard = useAction(async () => {
    const agreed = await confirm({
      title: `Discard this ${noun}?`,
      message: 'It has not been sent, and cannot be brought back.',
      action: 'Discard',
      destructive: true,
    });
    if (agreed) await sendQueue.discard(item.id);
  });

  return (
    <Card testID="unsent" className="gap-3">
      <View className="flex-row gap-3">
        {leading}
        <View className="flex-1 gap-0.5">
          <Text bold numberOfLines={noun === 'post' ? 2 : undefined} selectable>
            {title}
          </Text>
          <Text variant="small" color={item.status === 'refused' ? 'danger' : 'muted'}>
            {statusOf(item)}
          </Text>
        </View>
      </View>
      {item.status === 'sending' && <ProgressBar value={item.progress} label="Upload" />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          title="Retry"
          variant="outline"
          size="small"
          disabled={item.status === 'sending'}
          onPress={retry.run}
        />
        <Button title="Discard" variant="plain" size="small" onPress={discard.run} />
      </View>
    </Card>
  );
};
