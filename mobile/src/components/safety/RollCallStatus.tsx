import { View } from 'react-native';

import { Banner, Text } from '@/components/ui';
import { useQueued } from '@/hooks/useQueued';
import { sendQueue } from '@/services/queue/queue';
import { rollCalls } from '@/services/safety/safety';
import { formatTime } from '@/utils/format';
import type { Safety } from '@outdoor/contract/safety';

import { describeRollCall } from './summary';

interface RollCallStatusProps {
  courseId: string;
  last: Safety['lastRollCall'] | undefined;
}

/** The last roll call that the server has, and those that it has not got yet. */
export const RollCallStatus = ({ courseId, last }: RollCallStatusProps) => {
  const unsent = useQueued(rollCalls).filter(({ payload }) => payload.courseId === courseId);
  const waiting = unsent.findLast(({ status }) => status !== 'refused');
  return (
    <View className="gap-2">
      <Text variant="small" color="muted">
        {describeRollCall(last)}
      </Text>
      {waiting && (
        <Banner
          tone="neutral"
          icon="cloud-upload"
          message={`Your roll call of ${formatTime(waiting.payload.takenAt)} is saved on this device. Other teachers see it once it is sent.`}
        />
      )}
      {unsent
        .filter(({ status }) => status === 'refused')
        .map(({ id, payload, message }) => (
          <Banner
            key={id}
            tone="danger"
            title={`The roll call of ${formatTime(payload.takenAt)} was not accepted`}
            message={message ?? ''}
            action={{ title: 'Dismiss', onPress: () => void sendQueue.discard(id) }}
          />
        ))}
    </View>
  );
};
