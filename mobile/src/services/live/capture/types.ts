export type Facing = 'front' | 'back';
export type CaptureDevice = 'camera' | 'microphone';

export interface PictureQuality {
  bitrate: number;
  /** A browser scales its picture to this. A phone's camera has no size below 480. */
  height: number;
}

export interface CaptureSettings {
  facing: Facing;
  /** Null while only sound is sent: the preview stays, and nothing is recorded. */
  quality: PictureQuality | null;
  clipMs: number;
}

export interface CaptureSink {
  /** One H.264 file, and `performance.now()` at its last frame. */
  clip(bytes: ArrayBuffer, endedAt: number): void;
  /** Mono samples that were heard just now, following on from the last. */
  sound(samples: Float32Array, sampleRate: number): void;
  /** The next samples do not follow on from the last. */
  soundRestarted(): void;
  /** A JPEG of an early frame. */
  poster(bytes: ArrayBuffer): void;
  /** The camera cannot be used at all. */
  failed(): void;
}

/**
 * All that a stream needs from a device. A viewfinder and a microphone capture for as long as they
 * are mounted, so every way of ending a stream releases both.
 */
export interface ViewfinderProps {
  settings: CaptureSettings;
  sink: CaptureSink;
}

export interface MicrophoneProps {
  sink: CaptureSink;
}
