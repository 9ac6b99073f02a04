import { Asset } from 'expo-asset';

import type { Sound } from './types';

/** A browser refuses sound until the page has been touched, so a refused loop tries again then. */
export const openSound = (asset: number, loop: boolean): Sound => {
  const audio = new Audio(Asset.fromModule(asset).uri);
  const stopped = new AbortController();
  audio.loop = loop;
  const play = (): void =>
    void audio.play().catch(() => {
      if (loop) window.addEventListener('click', play, { once: true, signal: stopped.signal });
    });
  const stop = (): void => {
    stopped.abort();
    audio.pause();
  };
  return { play, stop };
};
