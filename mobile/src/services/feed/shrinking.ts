import type { Size } from '@/services/avatar/crop';

/** 720p: the short edge of what is posted. */
export const SHORT_EDGE = 720;

export const JPEG_QUALITY = 0.85;

export interface VideoFacts extends Size {
  durationMs: number;
}

/** A temporary file. */
export interface ShrunkFile {
  uri: string;
  mime: string;
}

export interface ShrunkVideo {
  /** Missing where the original is small already, or the device cannot encode. */
  video?: ShrunkFile;
  poster?: ShrunkFile;
}

/** Never larger than the original, and even, as video encoders need. */
export const sizeAt720p = ({ width, height }: Size): Size => {
  const scale = Math.min(1, SHORT_EDGE / Math.min(width, height));
  const even = (pixels: number): number => Math.max(2, 2 * Math.round((pixels * scale) / 2));
  return { width: even(width), height: even(height) };
};
