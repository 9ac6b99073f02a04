/** Lanes send side by side, so nothing small or urgent ever waits behind an upload. */
export const LANES = ['help', 'small', 'upload'] as const;
export type Lane = (typeof LANES)[number];

export interface SendContext<Payload> {
  id: string;
  /** Pass this and `signal` to `call`. */
  ownerId: string;
  /** Fires on sign-out, and when an upload is discarded, replaced or must give way. */
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Stores a finished step, such as an uploaded file's address, for the next attempt. */
  save: (payload: Payload) => Promise<void>;
}

export interface KindDefinition<Payload> {
  /** Stored with each item, so it must stay the same between releases. */
  name: string;
  lane: Lane;
  /** Must be safe to repeat. A 4xx or an `UnsendableError` sets the item aside; all else retries. */
  send(payload: Payload, context: SendContext<Payload>): Promise<void>;
  /** Runs once the item has been sent, discarded or replaced: the place to delete its files. */
  release?(payload: Payload): Promise<void>;
}

export interface AddOptions {
  id: string;
  /** Replaces the queued item of this kind that has the same key. */
  key?: string;
  /** The id of an item that must be sent first. Discarding that one discards this one. */
  after?: string;
}

export interface StoredItem<Payload = unknown> extends AddOptions {
  kind: string;
  ownerId: string;
  /** Rises with each item, also when the clock is set back. */
  order: number;
  payload: Payload;
  refusal?: string;
}

export interface QueuedItem<Payload = unknown> extends StoredItem<Payload> {
  status: 'waiting' | 'sending' | 'refused';
  progress: number;
  /** Why it was refused, or why its last attempt failed. */
  message: string | null;
}

/** The part of AsyncStorage that the queue and the position reports use. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** No retry can mend this item, as when its file is gone. The message is shown to the user. */
export class UnsendableError extends Error {}
