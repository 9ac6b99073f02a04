import { GROUP_COLORS, type GroupInput } from '@outdoor/contract/courses';
import { LIMITS } from '@outdoor/contract/limits';

import type { ListedName } from './class-list';
import type { Db } from '../infra/database/tables';
import type { GroupRow } from '../infra/database/tables/core';
import { invalid } from '../infra/errors';

interface KnownPupil {
  userId: string;
  name: string;
  groupName: string | null;
}

export interface ImportPlan {
  pupils: (ListedName & { known?: KnownPupil })[];
  groups: GroupRow[];
  newGroups: GroupInput[];
}

/** Letter case, letter width, spaces and punctuation make no difference. Accents do. */
export const nameKey = (name: string | null): string =>
  (name ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{P}\p{Z}]/gu, '');

const sameName = (a: string | null, b: string | null): boolean => nameKey(a) === nameKey(b);

const knownPupils = (db: Db, courseId: string): Promise<KnownPupil[]> =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('groups', 'groups.id', 'memberships.groupId')
    .select(({ fn }) => [
      'userId',
      fn.coalesce('listedName', 'displayName').as('name'),
      'groups.name as groupName',
    ])
    .where('memberships.courseId', '=', courseId)
    .where('role', '=', 'pupil')
    .orderBy('joinedAt')
    .execute();

/** Each pupil in the course accounts for one row, so two children with one name are both kept. */
export const planImport = async (
  db: Db,
  courseId: string,
  list: ListedName[]
): Promise<ImportPlan> => {
  const unmatched = (await knownPupils(db, courseId)).map(known => ({
    known,
    key: nameKey(known.name),
  }));
  const pupils: ImportPlan['pupils'] = list.map(({ row, displayName, groupName }) => ({
    row,
    displayName,
    groupName,
  }));
  for (const byGroupToo of [true, false]) {
    for (const pupil of pupils.filter(({ known }) => !known)) {
      const wanted = nameKey(pupil.displayName);
      const index = unmatched.findIndex(
        ({ known, key }) =>
          key === wanted && (!byGroupToo || sameName(known.groupName, pupil.groupName))
      );
      if (index >= 0) pupil.known = unmatched.splice(index, 1)[0]?.known;
    }
  }

  const groups = await db
    .selectFrom('groups')
    .selectAll()
    .where('courseId', '=', courseId)
    .orderBy('position')
    .execute();
  const newGroups: GroupInput[] = [];
  const taken = new Set(groups.map(group => nameKey(group.name)));
  for (const { groupName, known } of pupils) {
    // A pupil whom the teacher has already placed stays where they are.
    if (!groupName || known?.groupName || taken.has(nameKey(groupName))) continue;
    taken.add(nameKey(groupName));
    const all = [...groups, ...newGroups];
    if (all.length >= LIMITS.groupsPerCourse) {
      throw invalid('text', `A course has at most ${LIMITS.groupsPerCourse} groups.`);
    }
    const unused = GROUP_COLORS.find(color => all.every(group => group.color !== color));
    newGroups.push({
      name: groupName,
      color: unused ?? GROUP_COLORS[all.length % GROUP_COLORS.length] ?? GROUP_COLORS[0],
    });
  }
  return { pupils, groups, newGroups };
};
