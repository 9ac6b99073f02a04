import type { LocationTaskOptions } from 'expo-location';
import type { NotificationChannelInput, NotificationContentInput } from 'expo-notifications';

import { outlivingModules } from './outlivingModules';

export interface Fix {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
}

type Channel = Partial<NotificationChannelInput> & { id: string };
type Notification = NotificationContentInput & { identifier: string; channel?: Channel };

/** The operating system's side of location, notifications and sound. It outlives the app's process. */
const fresh = () => ({
  appState: 'active' as 'active' | 'background',
  location: 'always' as 'always' | 'whileOpen' | 'denied' | 'unasked',
  precise: true,
  locationServices: true,
  /** Where the phone is; with none, it never gets a fix. */
  fix: null as Fix | null,
  watchers: new Set<(fix: Fix) => void>(),
  /** The options of the registered location task. */
  locationTask: null as (LocationTaskOptions & { name: string }) | null,
  taskStarts: 0,
  battery: 0.8,
  notifications: 'granted' as 'granted' | 'denied' | 'unasked',
  /** Channel settings that the user changed. */
  channelChanges: {} as object,
  /** Every notification handed over for showing at once. */
  shown: [] as Notification[],
  /** The titles of those that are still on the lock screen, by identifier. */
  onShow: new Map<string, Notification['title']>(),
  scheduled: new Map<string, Notification & { seconds: number }>(),
  channels: new Map<string, Channel>(),
  launchTap: null as object | null,
  players: [] as { loop: boolean; playing: boolean; wasPlaying?: boolean }[],
  audioModes: [] as object[],
});

export const system = outlivingModules('system', fresh);

export const resetSystem = () => void Object.assign(system, fresh());

export const permission = (granted: boolean, canAskAgain: boolean) => ({
  granted,
  canAskAgain: granted || canAskAgain,
  status: granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied',
  expires: 'never',
});

/** Puts the phone somewhere, and tells the open app's watchers. */
export const placePhone = ({ lat, lng }: { lat: number; lng: number }, accuracy = 8) => {
  const fix = { coords: { latitude: lat, longitude: lng, accuracy }, timestamp: Date.now() };
  system.fix = fix;
  system.watchers.forEach(watcher => watcher(fix));
};

/** These belong to the app's process, and go with it. */
export const appStateListeners = new Set<(state: string) => void>();

export const setAppState = (state: typeof system.appState) => {
  system.appState = state;
  // expo-audio pauses its players with the app, and resumes them whatever it was told meanwhile.
  for (const player of system.players) {
    if (state === 'background')
      Object.assign(player, { wasPlaying: player.playing, playing: false });
    else if (player.wasPlaying) Object.assign(player, { wasPlaying: false, playing: true });
  }
  appStateListeners.forEach(listener => listener(state));
};
