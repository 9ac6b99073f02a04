import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { Broadcast, type BroadcastState } from '@/services/live/broadcast';
import { takeGoLiveTap } from '@/services/live/intent';

const onAppState = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** Ties a broadcast to its screen: it pauses when that is out of sight, and stops when it goes. */
export const useBroadcast = (courseId: string): [BroadcastState, Broadcast] => {
  const [broadcast] = useState(() => new Broadcast(courseId));
  const focused = useIsFocused();
  const inBackground = useSyncExternalStore(
    onAppState,
    () => AppState.currentState === 'background'
  );

  useEffect(() => {
    if (takeGoLiveTap()) void broadcast.start();
    return broadcast.stop;
  }, [broadcast]);

  useEffect(() => broadcast.setAway(inBackground || !focused), [broadcast, inBackground, focused]);

  return [useStore(broadcast.store), broadcast];
};
