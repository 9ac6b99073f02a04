/** One box of an MP4 or MOV file. Its content runs from `bodyStart` to `end`. */
export interface Box {
  type: string;
  start: number;
  bodyStart: number;
  end: number;
}

const HEADER_BYTES = 8;
const MOST_BOXES = 4096;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** The boxes of a file, or of a box in it, as far as they are whole. */
export const boxesIn = (bytes: Uint8Array, parent?: Box): Box[] => {
  const view = viewOf(bytes);
  const limit = parent?.end ?? bytes.length;
  const boxes: Box[] = [];
  let start = parent?.bodyStart ?? 0;
  while (start + HEADER_BYTES <= limit && boxes.length < MOST_BOXES) {
    // A size of 0 means "to the end", and 1 that a 64-bit size follows the type.
    const stated = view.getUint32(start);
    const bodyStart = start + (stated === 1 ? 2 : 1) * HEADER_BYTES;
    if (bodyStart > limit) break;
    const end = start + (stated === 1 ? view.getUint32(bodyStart - 4) : stated || limit - start);
    if (end < bodyStart || end > limit) break;
    const type = String.fromCharCode(...bytes.subarray(start + 4, start + HEADER_BYTES));
    boxes.push({ type, start, bodyStart, end });
    start = end;
  }
  return boxes;
};
