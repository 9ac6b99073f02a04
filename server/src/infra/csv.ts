import Papa from 'papaparse';

import { invalid, type HttpError } from './errors';

export interface Row {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Table<Column extends string> {
  /** Undefined when no header was found, and `rows` then holds every row. */
  columns: Partial<Record<Column, number>> | undefined;
  rows: Row[];
}

/**
 * For each column, the headings that people give it. Case, accents, punctuation and a note in
 * brackets are ignored.
 */
export type Headings<Column extends string> = Record<Column, readonly string[]>;

const DELIMITERS = ['\t', ';', ',', '|'];
const TITLE_ROWS = 30;

/** Refuses the `text` field of a request. */
export const rowError = (row: number, cause: string): HttpError =>
  invalid('text', `Row ${row}: ${cause}`);

const headingKey = (cell: string): string =>
  cell
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[([].*|[^\p{L}]/gu, '');

const tidy = (cell: string): string =>
  cell
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();

const parse = (text: string, delimiter: string, preview = 0) => {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  const rows = data.map((cells, index) => ({ row: index + 1, cells: cells.map(tidy) }));
  return { rows: rows.filter(({ cells }) => cells.some(Boolean)), errors };
};

const widthOf = ({ cells }: Row): number => cells.findLastIndex(Boolean) + 1;

/**
 * Reads a table as people save or paste one: commas, semicolons or tabs, empty rows, and titles
 * above the header. The header is the row that names the most columns, and it tells the delimiter.
 */
export const readTable = <Column extends string>(
  source: string,
  headings: Headings<Column>,
  maxRows: number
): Table<Column> => {
  const text = source.replace(/\r\n?/g, '\n').trimEnd();
  const damaged = text.split('\n').findIndex(line => /[\uFFFD\0]/.test(line));
  if (damaged >= 0)
    throw rowError(damaged + 1, 'some letters cannot be read. Save the file as "CSV UTF-8".');

  const known = new Map(
    Object.entries<readonly string[]>(headings).flatMap(([column, names]) =>
      names.map(name => [headingKey(name), column as Column] as const)
    )
  );
  // A digit marks data, such as "Group 1", and never a heading.
  const columnOf = (cell: string): Column | undefined =>
    /\d/.test(cell) ? undefined : known.get(headingKey(cell));
  const candidates = DELIMITERS.flatMap(delimiter =>
    parse(text, delimiter, TITLE_ROWS).rows.map(row => ({
      ...row,
      delimiter,
      named: row.cells.filter(columnOf).length,
    }))
  );
  const [header] = candidates
    .filter(({ named }) => named > 0)
    .sort((a, b) => b.named - a.named || a.row - b.row || widthOf(b) - widthOf(a));

  const { rows: all, errors } = parse(
    text,
    header?.delimiter ?? DELIMITERS.find(mark => text.includes(mark)) ?? ','
  );
  if (errors[0])
    throw rowError((errors[0].row ?? 0) + 1, 'a quotation mark is not closed properly.');
  // A printed list repeats its header on each page.
  const rows = all.filter(
    ({ row, cells }) => row > (header?.row ?? 0) && cells.join() !== header?.cells.join()
  );
  if (rows.length > maxRows)
    throw invalid('text', `This list has ${rows.length} rows. The most is ${maxRows}.`);
  if (!header) return { columns: undefined, rows };

  const columns: Partial<Record<Column, number>> = {};
  for (const [index, cell] of header.cells.entries()) {
    const column = columnOf(cell);
    if (!column) continue;
    const earlier = header.cells[columns[column] ?? -1];
    if (earlier)
      throw rowError(header.row, `"${earlier}" and "${cell}" mean the same. Keep one of them.`);
    columns[column] = index;
  }
  const overfull = rows.find(row => widthOf(row) > header.cells.length);
  if (overfull) {
    throw rowError(
      overfull.row,
      'it has more cells than the header. Put quotation marks round a value that holds a comma.'
    );
  }
  return { columns, rows };
};
