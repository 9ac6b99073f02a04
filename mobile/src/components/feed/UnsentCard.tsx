import { View } from 'react-native';

import { Button, Card, IconTile, ProgressBar, Text, type IconName } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { sendQueue } from '@/services/queue/queue';
import type { QueuedItem } from '@/services/queue/types';
import { useConnectionStore } from '@/store/connectionStore';
import { confirm } from '@/store/overlayStore';

interface UnsentCardProps {
  item: QueuedItem;
  noun: 'post' | 'comment' | 'file';
  title: string;
  icon: IconName;
}

/** After a failure the queue tries every few seconds, which must not make the card flicker. */
const isMoving = ({ status, progress, message }: QueuedItem): boolean =>
  status === 'sending' && (progress > 0 || !message);

const statusOf = (item: QueuedItem, offline: boolean): string => {
  const { status, progress, message } = item;
  if (isMoving(item)) return `Uploading, ${Math.round(progress * 100)}%`;
  if (status === 'refused') return `Not sent. ${message}`;
  if (offline) return 'Waiting for a connection. It will be sent by itself.';
  return message ? `${message} It is kept, and will be sent by itself.` : 'Waiting for its turn';
};

/** One item of the Outbox, with what became of it, and Retry and Discard. */
export const UnsentCard = ({ item, noun, title, icon }: UnsentCardProps) => {
  const offline = useConnectionStore(state => state.offline);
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
        <IconTile icon={icon} tone={item.status === 'refused' ? 'danger' : 'brand'} />
        <View className="flex-1 gap-0.5">
          <Text bold numberOfLines={noun === 'comment' ? undefined : 2} selectable>
            {title}
          </Text>
          <Text variant="small" color={item.status === 'refused' ? 'danger' : 'muted'}>
            {statusOf(item, offline)}
          </Text>
        </View>
      </View>
      {isMoving(item) && <ProgressBar value={item.progress} label="Upload" />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          title="Retry"
          variant="outline"
          size="small"
          disabled={isMoving(item)}
          onPress={retry.run}
        />
        <Button title="Discard" variant="plain" size="small" onPress={discard.run} />
      </View>
    </Card>
  );
};
