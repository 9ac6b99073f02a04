export interface Size {
  width: number;
  height: number;
}

export interface Offset {
  x: number;
  y: number;
}

/**
 * What lies under the mask. `x` and `y` are its centre, in the photo's own pixels from the photo's
 * centre, so that turning the photo keeps the face where it is.
 */
export interface Crop extends Offset {
  /** At 1, the mask spans the photo's shorter edge. */
  zoom: number;
  /** Quarter turns, clockwise. */
  turns: number;
}

export const MAX_ZOOM = 5;
export const WHOLE_PHOTO: Crop = { x: 0, y: 0, zoom: 1, turns: 0 };

// Gestures call these on the UI thread, so each is a worklet.

const clamp = (value: number, min: number, max: number): number => {
  'worklet';
  return Math.min(max, Math.max(min, value));
};

/** The width of the mask, in the photo's pixels. */
const sideOf = (photo: Size, zoom: number): number => {
  'worklet';
  return Math.min(photo.width, photo.height) / zoom;
};

/** Drags the photo by a distance on screen, in mask widths. The mask never leaves the photo. */
export const moved = (crop: Crop, photo: Size, by: Offset): Crop => {
  'worklet';
  const side = sideOf(photo, crop.zoom);
  const cos = Math.round(Math.cos((crop.turns * Math.PI) / 2));
  const sin = Math.round(Math.sin((crop.turns * Math.PI) / 2));
  const reachX = (photo.width - side) / 2;
  const reachY = (photo.height - side) / 2;
  return {
    ...crop,
    x: clamp(crop.x - (by.x * cos + by.y * sin) * side, -reachX, reachX),
    y: clamp(crop.y - (by.y * cos - by.x * sin) * side, -reachY, reachY),
  };
};

/** Zooms so that what is under `focus`, in mask widths from the mask's centre, stays there. */
export const zoomed = (crop: Crop, photo: Size, wanted: number, focus?: Offset): Crop => {
  'worklet';
  const zoom = clamp(wanted, 1, MAX_ZOOM);
  const drift = 1 - zoom / crop.zoom;
  return moved({ ...crop, zoom }, photo, {
    x: (focus?.x ?? 0) * drift,
    y: (focus?.y ?? 0) * drift,
  });
};

/** The square under the mask, in whole pixels of the unturned photo. */
export const squareOf = (crop: Crop, photo: Size): Size & { originX: number; originY: number } => {
  const side = Math.max(1, Math.round(sideOf(photo, crop.zoom)));
  const origin = (length: number, centre: number): number =>
    clamp(Math.round((length - side) / 2 + centre), 0, length - side);
  return {
    originX: origin(photo.width, crop.x),
    originY: origin(photo.height, crop.y),
    width: side,
    height: side,
  };
};
