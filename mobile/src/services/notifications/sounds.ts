import { Vibration } from 'react-native';

import { useMicrophoneStore } from './microphone';
import { play } from './player';
import CHIME from '../../../assets/chime.wav';
import ALARM from '../../../assets/help_alarm.wav';

const BUZZ_MS = 700;
const BUZZ_EVERY_MS = 1500;

const maySound = (): boolean => useMicrophoneStore.getState().holds === 0;

export const playChime = (): void => {
  Vibration.vibrate(BUZZ_MS);
  if (maySound()) play(CHIME, false);
};

/** Sounds and vibrates until the returned function is called. */
export const ringAlarm = (): (() => void) => {
  let stopSound: (() => void) | undefined;
  const ring = (): void => {
    Vibration.vibrate(BUZZ_MS);
    if (maySound()) stopSound ??= play(ALARM, true);
  };
  ring();
  const timer = setInterval(ring, BUZZ_EVERY_MS);
  return () => {
    clearInterval(timer);
    stopSound?.();
  };
};
