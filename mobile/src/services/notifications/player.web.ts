import { Asset } from 'expo-asset';

/** A browser refuses sound until the page has been touched, so a refused loop tries again then. */
export const play = (asset: number, loop: boolean): (() => void) => {
  const audio = new Audio(Asset.fromModule(asset).uri);
  const stopped = new AbortController();
  audio.loop = loop;
  const start = (): void =>
    void audio.play().catch(() => {
      if (loop) window.addEventListener('click', start, { once: true, signal: stopped.signal });
    });
  start();
  return () => {
    stopped.abort();
    audio.pause();
  };
};
