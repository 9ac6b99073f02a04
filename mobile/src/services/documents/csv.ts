import { unparse } from 'papaparse';

export type CsvRows = (string | number | null)[][];

const BYTE_ORDER_MARK = '\uFEFF';

/** Excel needs the mark to read UTF-8, and would run a cell that starts like a formula. */
export const toCsv = (rows: CsvRows): string =>
  BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ });

/** Letters and digits of any script, short enough for every file system. */
export const csvNameOf = (title: string): string =>
  `${[...title.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')].slice(0, 60).join('')}.csv`;
