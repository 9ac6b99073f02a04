import { createHmac } from 'node:crypto';

import type { ListedName } from './class-list';
import { nameKey } from './plan';
import { paperPassword } from '../accounts/passwords';

/**
 * Gives the password of each row. It follows from the import's random id, which the server does
 * not keep, so a request whose reply was lost can be answered again with only hashes stored.
 */
export const passwordsOf = (
  importId: string,
  courseId: string,
  list: ListedName[]
): ((row: number) => string) => {
  const counts = new Map<string, number>();
  const labels = new Map<number, string>();
  for (const { row, displayName } of list) {
    const name = nameKey(displayName);
    counts.set(name, (counts.get(name) ?? 0) + 1);
    labels.set(row, `${counts.get(name)} ${name}`);
  }
  return row => {
    const digest = createHmac('sha256', importId)
      .update(`${courseId} ${labels.get(row)}`)
      .digest();
    let drawn = 0;
    return paperPassword(below => digest.readUInt32BE(4 * drawn++) % below);
  };
};
