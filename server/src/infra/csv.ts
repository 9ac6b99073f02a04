import Papa from 'papaparse';

import { invalid } from './errors';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Table<Column extends string> {
  /** Where each heading that was found stands. */
  columns: Partial<Record<Column, number>>;
  /** The number of cells in the heading row. */
  width: number;
  /** What follows the heading row, without empty rows and repeats of the headings. */
  rows: TableRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];

/** Headings are looked for this far down, under titles and notes. */
const HEADING_ROWS = 30;

/** "Latitude (°N)", "LATITUDE:" and "latitude" are one heading. */
const plainHeading = (cell: string): string =>
  cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[([].*|[^\p{L}\p{N}]/gu, '');

/** The rows that hold anything, with each cell trimmed. Errors are about the field `text`. */
export const readRows = (text: string, delimiter: string, preview = 0): TableRow[] => {
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    preview,
  });
  const unclosed = errors.find(error => error.code === 'MissingQuotes');
  if (unclosed && !preview) {
    throw invalid('text', `Row ${(unclosed.row ?? 0) + 1}: a quotation mark is never closed.`);
  }
  return data
    .map((cells, index) => ({ row: index + 1, cells: cells.map(cell => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
};

/** Text that was read as UTF-8, but saved as something else, has lost its letters. */
export const requireUtf8 = (text: string): void => {
  if (/[\uFFFD\0]/.test(text)) {
    throw invalid('text', 'Some letters cannot be read. Save the file as "CSV UTF-8".');
  }
};

/**
 * Reads a table as people save it. `headings` gives each column's names, in lower case with no
 * spaces or punctuation, the best first. The separator is the one that reveals the most of them.
 * Null if no row has all the `required` ones.
 */
export const readTable = <Column extends string>(
  text: string,
  headings: Record<Column, string[]>,
  required: NoInfer<Column>[]
): Table<Column> | null => {
  requireUtf8(text);
  const columnsIn = ({ cells }: TableRow): Table<Column>['columns'] => {
    const plain = cells.map(plainHeading);
    const found = Object.entries<string[]>(headings).flatMap(([column, names]) => {
      const name = names.find(candidate => plain.includes(candidate));
      return name ? [[column, plain.indexOf(name)]] : [];
    });
    return Object.fromEntries(found) as Table<Column>['columns'];
  };

  const [best] = DELIMITERS.flatMap(delimiter =>
    readRows(text, delimiter, HEADING_ROWS).map(heading => ({
      delimiter,
      heading,
      columns: columnsIn(heading),
    }))
  )
    .filter(({ columns }) => required.every(column => column in columns))
    .sort((a, b) => Object.keys(b.columns).length - Object.keys(a.columns).length);
  if (!best) return null;

  const { delimiter, heading, columns } = best;
  const rows = readRows(text, delimiter).filter(
    ({ row, cells }) => row > heading.row && cells.join() !== heading.cells.join()
  );
  return { columns, width: heading.cells.length, rows };
};
