import type { Readable } from 'node:stream';

import { SECOND } from '@outdoor/contract/time';

import { Fault } from '../errors';

/** A store that stays silent for this long counts as down. */
export const PATIENCE_MS = 15 * SECOND;

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** An object store must know the length first, and a second attempt opens the stream again. */
export interface StreamedContent {
  sizeBytes: number;
  open(): Promise<Readable>;
}

export type Content = Uint8Array | StreamedContent;

export interface StoredFile {
  key: string;
  sizeBytes: number;
}

/** Files by key, `<folder>/<name>`, on a disk or in a bucket. */
export interface Storage {
  /** The file appears whole or not at all, and survives a power cut once this resolves. */
  put(key: string, content: Content): Promise<void>;
  get(key: string, range?: ByteRange): Promise<Readable>;
  /** Null when there is no such file. */
  size(key: string): Promise<number | null>;
  /** Every file, in no set order. One that is added or removed meanwhile may be missed. */
  list(): AsyncIterable<StoredFile>;
  removeFolder(folder: string): Promise<void>;
  hasRoomFor(bytes: number): Promise<boolean>;
}

/** Its message is one line for whoever runs the server, with no secret in it. */
export class StorageError extends Fault {
  constructor(
    message: string,
    /** As on a file system error: `ENOSPC` for a full store, `ENOENT` for a missing file. */
    readonly code?: string
  ) {
    super(message);
  }
}
