/** The operating system's side of location, notifications and sound. It outlives the app's process. */
const fresh = () => ({
  appState: 'active' as 'active' | 'background',
  location: 'always' as 'always' | 'whileOpen' | 'denied' | 'unasked',
  precise: true,
  locationServices: true,
  /** Where the phone is; with none, it never gets a fix. */
  fix: null as any,
  watchers: new Set<(fix: any) => void>(),
  /** The options of the registered location task. */
  locationTask: null as any,
  taskStarts: 0,
  battery: 0.8,
  notifications: 'granted' as 'granted' | 'denied' | 'unasked',
  /** Channel settings that the user changed. */
  channelChanges: {} as object,
  /** Every notification handed over for showing at once. */
  shown: [] as any[],
  scheduled: new Map<string, any>(),
  channels: new Map<string, any>(),
  launchTap: null as any,
  players: [] as any[],
  audioModes: [] as object[],
});

export const system: ReturnType<typeof fresh> = ((globalThis as any).phoneSystem ??= fresh());

export const resetSystem = () => void Object.assign(system, fresh());

export const permission = (granted: boolean, canAskAgain: boolean) => ({
  granted,
  canAskAgain: granted || canAskAgain,
  status: granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied',
  expires: 'never',
});

/** Puts the phone somewhere, and tells the open app's watchers. */
export const placePhone = ({ lat, lng }: { lat: number; lng: number }, accuracy = 8) => {
  system.fix = { coords: { latitude: lat, longitude: lng, accuracy }, timestamp: Date.now() };
  system.watchers.forEach(watcher => watcher(system.fix));
};

/** These belong to the app's process, and go with it. */
export const appStateListeners = new Set<(state: string) => void>();

export const setAppState = (state: typeof system.appState) => {
  system.appState = state;
  appStateListeners.forEach(listener => listener(state));
};
