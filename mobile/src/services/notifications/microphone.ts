import { create } from 'zustand';

/** `holds` counts those who are using the microphone. */
export const useMicrophoneStore = create<{ holds: number }>(() => ({ holds: 0 }));

/**
 * Until the returned function is called, alerts use the screen and vibration alone: playing a
 * sound would reconfigure the audio session under a recording.
 */
export const holdAlertSounds = (): (() => void) => {
  useMicrophoneStore.setState(({ holds }) => ({ holds: holds + 1 }));
  return () => useMicrophoneStore.setState(({ holds }) => ({ holds: holds - 1 }));
};
