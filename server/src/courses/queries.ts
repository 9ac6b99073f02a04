import { randomUUID } from 'node:crypto';

import type { GroupInput } from '@outdoor/contract/courses';

import { unusedCode } from '../infra/codes';
import type { Db } from '../infra/database/tables';
import type { CourseRow, GroupRow } from '../infra/database/tables/core';

const JOIN_CODE_LENGTH = 6;

export const findByJoinCode = (db: Db, code: string): Promise<CourseRow | undefined> =>
  db.selectFrom('courses').selectAll().where('joinCode', '=', code).executeTakeFirst();

export const newJoinCode = (db: Db): Promise<string> =>
  unusedCode(JOIN_CODE_LENGTH, code => findByJoinCode(db, code));

export const updateCourse = async (
  db: Db,
  id: string,
  change: Partial<CourseRow>
): Promise<void> => {
  await db.updateTable('courses').set(change).where('id', '=', id).execute();
};

/** Makes the course's groups those of the list. An id that is not one of its own is a new group. */
export const replaceGroups = async (
  db: Db,
  courseId: string,
  existing: GroupRow[],
  wanted: GroupInput[]
): Promise<GroupRow[]> => {
  const unclaimed = new Set(existing.map(group => group.id));
  const groups = wanted.map(({ id, name, color }, position) => ({
    id: id && unclaimed.delete(id) ? id : randomUUID(),
    courseId,
    name,
    color,
    position,
  }));

  if (unclaimed.size > 0)
    await db
      .deleteFrom('groups')
      .where('id', 'in', [...unclaimed])
      .execute();
  for (const group of groups) {
    await db
      .insertInto('groups')
      .values(group)
      .onConflict(conflict => conflict.column('id').doUpdateSet(group))
      .execute();
  }
  return groups;
};
