import type { ScreenName, ScreenParams } from '@/navigation/types';
import type { Priority } from '@outdoor/contract/notices';

/** The screen that a tap opens. */
export type Destination = {
  [Name in ScreenName]: { name: Name; params: ScreenParams[Name] };
}[ScreenName];

export interface LocalNotification {
  /** A notification with the same id replaces the one on show. */
  id: string;
  title: string;
  body: string;
  priority: Priority;
  opens?: Destination;
}

export interface AlertAccess {
  /** Notifications show, perhaps in silence. */
  shows: boolean;
  /** They show, and the help alarm may make a sound. */
  allowed: boolean;
  /** Whether the system would show its own question. If not, open Settings. */
  canAsk: boolean;
}

export interface Sound {
  /** Does nothing while it is playing. */
  play: () => void;
  /** For good. */
  stop: () => void;
}
