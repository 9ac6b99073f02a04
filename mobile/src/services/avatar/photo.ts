import type { Size } from './crop';

/** Large enough to stay sharp when zoomed in, small enough for a cheap phone to move smoothly. */
export const WORKING_EDGE = 2560;

/** An upright copy of a picked photo, whose size is known to the pixel. */
export interface WorkingPhoto extends Size {
  uri: string;
  /** PNG keeps transparency, which a JPEG would turn black. */
  format: 'jpeg' | 'png';
}
