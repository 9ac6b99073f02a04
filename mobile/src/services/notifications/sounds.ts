import { Vibration } from 'react-native';

import { useMicrophoneStore } from './microphone';
import { openSound } from './player';
import type { Sound } from './types';
import CHIME from '../../../assets/chime.wav';
import ALARM from '../../../assets/help_alarm.wav';

const BUZZ_MS = 700;
const BUZZ_EVERY_MS = 1500;

const maySound = (): boolean => useMicrophoneStore.getState().holds === 0;

export const playChime = (): void => {
  Vibration.vibrate(BUZZ_MS);
  if (maySound()) openSound(CHIME, false).play();
};

/** Sounds and vibrates until the returned function is called. */
export const ringAlarm = (): (() => void) => {
  let siren: Sound | undefined;
  const ring = (): void => {
    Vibration.vibrate(BUZZ_MS);
    // Each time, since the system pauses it when earbuds come out or another app starts to play.
    if (maySound()) (siren ??= openSound(ALARM, true)).play();
  };
  ring();
  const timer = setInterval(ring, BUZZ_EVERY_MS);
  return () => {
    clearInterval(timer);
    siren?.stop();
  };
};
