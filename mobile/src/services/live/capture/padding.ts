import { boxesIn, viewOf, type Box } from '@outdoor/contract/live-boxes';

const PATH_TO_TABLES = ['moov', 'trak', 'mdia', 'minf', 'stbl'];
const OFFSET_BYTES: Record<string, number | undefined> = { stco: 4, co64: 8 };

const tablesIn = (bytes: Uint8Array, parent?: Box): Box[] =>
  boxesIn(bytes, parent).flatMap(box =>
    PATH_TO_TABLES.includes(box.type) ? tablesIn(bytes, box) : [box]
  );

/** Android reserves room for a long recording's index in every file: more than a clip's picture. */
export const withoutPadding = (file: Uint8Array): ArrayBuffer => {
  const padding = boxesIn(file).filter(box => box.type === 'free');
  const paddingBefore = (offset: number): number =>
    padding.reduce((sum, { start, end }) => sum + (end <= offset ? end - start : 0), 0);

  const lean = new Uint8Array(file.length - paddingBefore(file.length));
  let from = 0;
  for (const { start, end } of [...padding, { start: file.length, end: file.length }]) {
    lean.set(file.subarray(from, start), from - paddingBefore(from));
    from = end;
  }

  // The index points at frames by their place in the file.
  const view = viewOf(lean);
  for (const { type, bodyStart, end } of tablesIn(lean)) {
    const width = OFFSET_BYTES[type];
    if (!width) continue;
    for (let low = bodyStart + 4 + width; low + 4 <= end; low += width) {
      view.setUint32(low, view.getUint32(low) - paddingBefore(view.getUint32(low)));
    }
  }
  return lean.buffer;
};
