import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Banner, Button, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useShortfalls, type Shortfall } from '@/hooks/useReadiness';
import { useUser } from '@/hooks/useUser';
import { IS_PHONE } from '@/services/location/device';
import { showNotification } from '@/services/notifications/device';
import { ringAlarm } from '@/services/notifications/sounds';
import { SECOND } from '@outdoor/contract/time';

const RING_MS = 3 * SECOND;
const TIME_TO_LOCK_MS = 10 * SECOND;

const SoundTest = () => {
  const [step, setStep] = useState<'untried' | 'ringing' | 'tried'>('untried');
  const test = useAction(async () => {
    setStep('ringing');
    if (!IS_PHONE) return;
    const body = 'This is how a call for help sounds on a locked phone.';
    await showNotification(
      { id: 'sound-test', title: 'Sound test', body, priority: 'high' },
      TIME_TO_LOCK_MS
    );
  });

  useEffect(() => {
    if (step !== 'ringing') return;
    const stop = ringAlarm();
    const timer = setTimeout(() => setStep('tried'), RING_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [step]);

  return (
    <View className="gap-2">
      <Button
        title="Test the alarm"
        icon="volume-high"
        variant="outline"
        busy={step === 'ringing'}
        onPress={test.run}
      />
      {step !== 'untried' && (
        <Text variant="small" color="muted" aria-live="polite">
          {IS_PHONE
            ? 'Now lock your phone: the alarm rings again in 10 seconds. If you do not hear it, turn the volume up and switch off silent mode.'
            : 'If you heard nothing, turn the volume up and check that this tab is not muted.'}
        </Text>
      )}
    </View>
  );
};

/** What this device still lacks for an outing, each with its reason, and a teacher's sound test. */
export const PhoneReadiness = () => {
  const shortfalls = useShortfalls();
  const teacher = useUser().role === 'teacher';
  const mend = useAction((shortfall: Shortfall) => shortfall.mend());

  return (
    <View className="gap-3">
      {shortfalls?.map(shortfall => (
        <Banner
          key={shortfall.title}
          tone="warning"
          icon={shortfall.icon}
          title={shortfall.title}
          message={shortfall.reason}
          action={{ title: shortfall.action, onPress: () => mend.run(shortfall) }}
        />
      ))}
      {shortfalls?.length === 0 && (
        <Banner
          tone="success"
          title={IS_PHONE ? 'This phone is ready' : 'This browser is ready'}
          message={
            IS_PHONE
              ? 'Open the app once the outing has started. Then you can lock the phone.'
              : 'Keep this page open and the screen on during the outing.'
          }
        />
      )}
      {teacher && <SoundTest />}
    </View>
  );
};
