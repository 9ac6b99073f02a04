import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { logger } from '@/utils/logger';

import type { Sound } from './types';

/** A bundled sound that plays through an iPhone's mute switch. */
export const openSound = (asset: number, loop: boolean): Sound => {
  const player = createAudioPlayer(asset);
  player.loop = loop;
  let stopped = false;

  // A player that was only paused behind the lock screen would start again with the app.
  const stop = (): void => {
    if (stopped) return;
    stopped = true;
    player.pause();
    player.remove();
    player.release();
  };
  if (!loop) player.addListener('playbackStatusUpdate', status => status.didJustFinish && stop());

  const play = (): void =>
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
      .finally(() => stopped || player.play())
      // An iPhone refuses during a call.
      .catch(error => logger.warn('The sound was refused', error));

  return { play: () => void (stopped || player.playing || play()), stop };
};
