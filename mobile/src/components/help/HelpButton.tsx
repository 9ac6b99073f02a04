import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { callForHelp } from '@/services/help/actions';
import { confirm } from '@/store/overlayStore';
import { TAPS } from '@/theme/taps';
import { BAR_TEXT_GROWTH } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { logger } from '@/utils/logger';
import { HELP_HOLD_MS } from '@outdoor/contract/help';

import { Circle, Svg } from './drawing';

const SIZE = 72;
const RING = 6;
const RADIUS = (SIZE - RING) / 2 - 3;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FRAME_MS = 40;
const PULSE_MS = 400;
const HINT_MS = 3000;
/** A browser's click follows the release of a finger or key within this time. */
const CLICK_DELAY_MS = 500;
/** A frightened thumb wanders. */
const DRIFT = 80;

const send = (): void => {
  notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
  callForHelp().catch(error => logger.warn('The call for help failed', error));
};

/** Screen readers, switches and voice control cannot hold, so they are asked instead. */
const askThenSend = async (): Promise<void> => {
  const question = { title: 'Call for help?', action: 'Call for help', destructive: true };
  if (await confirm({ ...question, message: 'Your teachers are alerted and see where you are.' })) {
    send();
  }
};

export const HelpButton = () => {
  const colors = useColors();
  const [phase, setPhase] = useState<'idle' | 'holding' | 'sent' | 'tooShort'>('idle');
  const [progress, setProgress] = useState(0);
  const touchedAt = useRef(-Infinity);

  const complete = useEffectEvent(() => {
    setPhase('sent');
    send();
  });

  useEffect(() => {
    if (phase === 'tooShort') {
      const hint = setTimeout(() => setPhase('idle'), HINT_MS);
      return () => clearTimeout(hint);
    }
    if (phase !== 'holding') return;
    const startedAt = performance.now();
    const pulse = (): void => void impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
    pulse();
    const timers = [
      setInterval(() => setProgress((performance.now() - startedAt) / HELP_HOLD_MS), FRAME_MS),
      setInterval(pulse, PULSE_MS),
    ];
    const hold = setTimeout(complete, HELP_HOLD_MS);
    return () => {
      timers.forEach(timer => clearInterval(timer));
      clearTimeout(hold);
      setProgress(0);
    };
  }, [phase]);

  const filled = phase === 'sent' ? 1 : Math.min(1, progress);
  return (
    <View className="flex-row items-center gap-2" style={TAPS.onChildren}>
      {(phase === 'holding' || phase === 'tooShort') && (
        <View role="status" className="shrink rounded-full bg-danger-fill px-3.5 py-2">
          <Text variant="small" color="white" bold maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
            {phase === 'holding' ? 'Keep holding…' : 'Hold for 2 seconds'}
          </Text>
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Help"
        accessibilityHint="Hold for 2 seconds to call your teachers"
        testID="help-button"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={askThenSend}
        pressRetentionOffset={DRIFT}
        onPressIn={() => {
          touchedAt.current = Infinity;
          setPhase('holding');
        }}
        onPressOut={() => {
          touchedAt.current = performance.now();
          setPhase(now => (now === 'holding' ? 'tooShort' : 'idle'));
        }}
        // A press that no finger or key began comes from assistive technology.
        onPress={() => performance.now() - touchedAt.current > CLICK_DELAY_MS && askThenSend()}
        // With a handler here, a long touch opens no browser menu.
        onLongPress={() => undefined}
        className="select-none items-center justify-center rounded-full border-2 border-white bg-danger-fill shadow-lg"
        style={{ width: SIZE, height: SIZE }}
      >
        <View className="absolute -rotate-90" style={TAPS.passThrough}>
          <Svg width={SIZE} height={SIZE}>
            <Circle
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colors.white}
              strokeWidth={RING}
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              strokeDashoffset={CIRCUMFERENCE * (1 - filled)}
            />
          </Svg>
        </View>
        <Icon name="hand-left" size={22} color="white" />
        <Text variant="small" color="white" bold maxFontSizeMultiplier={1.1}>
          Help
        </Text>
      </Pressable>
    </View>
  );
};
