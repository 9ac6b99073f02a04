import Papa from 'papaparse';

// Papa Parse's own pattern misses a formula with a line break in it.
const FORMULA = /^[=+\-@\t\r]/;

/** CSV in which no cell can run as a formula. */
export const toCsv = (rows: unknown[][]): string => Papa.unparse(rows, { escapeFormulae: FORMULA });
