import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { LIMITS } from '@outdoor/contract/limits';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export const cursorAfter = ({ createdAt, id }: { createdAt: number; id: string }): string =>
  `${createdAt}_${id}`;

/** One page of `table`, newest first. It seeks by key, so a late page costs what the first does. */
export const newestFirst = async <
  Schema,
  From extends keyof Schema,
  Row extends { id: string; createdAt: number },
>(
  query: SelectQueryBuilder<Schema, From, Row>,
  table: From & string,
  cursor: string | undefined,
  size: number = LIMITS.pageSize
): Promise<Page<Row>> => {
  const time = sql.ref(`${table}.createdAt`);
  const id = sql.ref(`${table}.id`);
  const [lastTime, lastId] = cursor?.split('_') ?? [];
  const rest = cursor
    ? query.where(sql<SqlBool>`(${time}, ${id}) < (${Number(lastTime)}, ${lastId})`)
    : query;

  const rows = (await rest
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(size + 1)
    .execute()) as Row[];
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last && cursorAfter(last) };
};
