import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

const players = new Map<number, AudioPlayer>();

/** Plays a bundled sound, through an iPhone's mute switch. Returns a function that stops it. */
export const play = (asset: number, loop: boolean): (() => void) => {
  const player = players.get(asset) ?? createAudioPlayer(asset);
  players.set(asset, player);
  player.loop = loop;
  let stopped = false;
  void Promise.allSettled([
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
    player.seekTo(0),
  ]).then(() => stopped || player.play());
  return () => {
    stopped = true;
    player.pause();
  };
};
