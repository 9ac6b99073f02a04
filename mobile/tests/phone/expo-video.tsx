import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

type Listener = (event: unknown) => void;

class Player {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(public source: unknown) {}

  play() {
    this.playing = true;
  }
  pause() {
    this.playing = false;
  }
  async replaceAsync(source: unknown) {
    this.source = source;
  }
  addListener(name: string, listener: Listener) {
    const named = this.listeners.get(name) ?? new Set();
    this.listeners.set(name, named.add(listener));
    return { remove: () => named.delete(listener) };
  }
  /** For tests: what the phone's player would report. */
  emit(name: string, event?: unknown) {
    this.listeners.get(name)?.forEach(listener => listener(event));
  }
}

/** The players that are mounted now. */
export const players = new Set<Player>();

export const useVideoPlayer = (source: unknown, setUp?: (player: Player) => void) => {
  const key = JSON.stringify(source ?? null);
  const player = useMemo(() => {
    const made = new Player(JSON.parse(key));
    setUp?.(made);
    return made;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- as in the package, only a new source counts
  }, [key]);
  useEffect(() => {
    players.add(player);
    return () => void players.delete(player);
  }, [player]);
  return player;
};

export const VideoView = () => <View testID="video" />;
