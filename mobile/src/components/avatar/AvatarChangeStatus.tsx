import { View } from 'react-native';

import { Banner, Button, ProgressBar, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import type { AvatarChange } from '@/services/avatar/pending';
import { sendQueue } from '@/services/queue/queue';
import type { QueuedItem } from '@/services/queue/types';
import { useConnectionStore } from '@/store/connectionStore';

/** Says how far a new picture has got, and offers to keep the old one instead. */
export const AvatarChangeStatus = ({ change }: { change: QueuedItem<AvatarChange> }) => {
  const { id, status, progress, message, payload } = change;
  const offline = useConnectionStore(state => state.offline);
  const discard = useAction(() => sendQueue.discard(id));

  if (status === 'refused') {
    return (
      <Banner
        tone="danger"
        title="Your photo was not changed"
        message={message ?? ''}
        action={{ title: 'Dismiss', onPress: discard.run }}
      />
    );
  }
  // After a failure, the queue tries every few seconds. That must not make the notice flicker.
  if (progress === 0 && (offline || message)) {
    const what = payload.picture ? 'Your new photo will be sent' : 'Your photo will be removed';
    return (
      <Banner
        tone="warning"
        icon="time"
        title="Waiting to send"
        message={
          !offline && message ? `${message} ${what} later.` : `${what} when you are back online.`
        }
        action={{ title: 'Undo change', onPress: discard.run }}
      />
    );
  }
  const work = payload.picture ? 'Sending your photo' : 'Removing your photo';
  const label = status === 'sending' ? work : 'Next in line';
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-brand-soft py-2 pl-3">
      <View className="flex-1 gap-1.5">
        <Text variant="small" color="brand" bold>
          {label}
        </Text>
        <ProgressBar value={progress} label={label} />
      </View>
      <Button title="Cancel" variant="plain" size="small" onPress={discard.run} />
    </View>
  );
};
