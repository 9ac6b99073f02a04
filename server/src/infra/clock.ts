export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/**
 * Moves a time from a phone's clock to ours, by how far `sentAt` was from `now`.
 * The result is never in the future.
 */
export const correctTime = (at: string, sentAt: string | null | undefined, now: number): number =>
  Math.min(now, Date.parse(at) + (sentAt ? now - Date.parse(sentAt) : 0));
