export type PickSource = 'camera' | 'album';
export type PickPermission = 'camera' | 'microphone' | 'album';

export interface PickRequest {
  /** Says which screen gets the result if Android ends the app while the picker is open. */
  purpose: string;
  /** The camera takes `any` as a photo. */
  kind: 'photo' | 'video' | 'any';
  source: PickSource;
  facing?: 'front' | 'back';
}

export interface PickedMedia {
  kind: 'photo' | 'video';
  /** A temporary file. Pass it on to `keepFile` or `dropScratchFile`. */
  uri: string;
  mime: string;
  /** Null for a photo, and for a video of unknown length. */
  durationMs: number | null;
}

export type PickResult =
  | { status: 'picked'; media: PickedMedia }
  | { status: 'cancelled' }
  | { status: 'denied'; permission: PickPermission }
  | { status: 'failed'; message: string };
