import { AppState } from 'react-native';

/** Not so behind a locked screen, in the app switcher or in a launch for a background fix. */
export const isForeground = (): boolean => AppState.currentState === 'active';
