import { SECOND } from '@outdoor/contract/time';

/** `blocked`: a browser will not play sound until the user taps. */
export type PlaybackStatus = 'waiting' | 'playing' | 'finished' | 'blocked' | 'failed';

/** A player that has failed goes on reporting that it waits. Only a new one can recover. */
export const unlessFailed =
  (next: PlaybackStatus) =>
  (status: PlaybackStatus): PlaybackStatus =>
    status === 'failed' ? status : next;

/** A player further behind its place than this jumps forward. */
export const MOST_LAG_MS = 3 * SECOND;

export interface StreamVideoProps {
  /** This and `live` are read once. Mount another player to change them. */
  url: string;
  live: { startedAt: number; holdBackMs: number } | null;
  paused: boolean;
  /** Each new object moves the player. */
  seek?: { toMs: number };
  onStatus: (status: PlaybackStatus) => void;
  /** The time since the stream's first frame. */
  onPosition: (positionMs: number) => void;
}
