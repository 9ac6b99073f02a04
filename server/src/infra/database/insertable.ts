const ROWS_PER_INSERT = 500;

/** Rows in pieces that one statement can take: never none, and under the limit on parameters. */
export function* insertable<Row>(rows: Row[]): Generator<Row[]> {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    yield rows.slice(from, from + ROWS_PER_INSERT);
  }
}
