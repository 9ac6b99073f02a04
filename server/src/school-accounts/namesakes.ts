import { sql } from 'kysely';

import type { Namesake } from '@outdoor/contract/school-accounts';
import { DAY } from '@outdoor/contract/time';

import { nameKey, type ImportPlan } from './plan';
import type { Db } from '../infra/database/tables';
import { groupBy } from '../infra/group-by';

/** Fifteen months, so that last year's trip counts. */
const LOOK_BACK_MS = 456 * DAY;

interface Earlier extends Omit<Namesake, 'likely'> {
  courseId: string;
  name: string;
}

/** The school accounts in the teacher's recent courses that could join this one, newest first. */
const earlierPupils = (
  db: Db,
  teacherId: string,
  courseId: string,
  now: number
): Promise<Earlier[]> => {
  const idsIn = (table: 'memberships' | 'removals') =>
    db.selectFrom(table).select('userId').where('courseId', '=', courseId);
  // For a join, PostgreSQL would read every user that the school has ever had.
  const ofUser = (column: 'login' | 'displayName') =>
    sql<string>`(select ${sql.ref(column)} from users where users.id = memberships."userId")`;
  return db
    .selectFrom('memberships as taught')
    .innerJoin('courses', 'courses.id', 'taught.courseId')
    .innerJoin('memberships', 'memberships.courseId', 'courses.id')
    .select(({ fn }) => [
      'memberships.userId',
      ofUser('login').as('username'),
      'courses.id as courseId',
      'courses.title as courseTitle',
      fn.coalesce('memberships.listedName', ofUser('displayName')).as('name'),
    ])
    .where('taught.userId', '=', teacherId)
    .where('courses.endAt', '>', now - LOOK_BACK_MS)
    .where(ofUser('login'), 'not like', '%@%')
    .where('memberships.userId', 'not in', idsIn('memberships'))
    .where('memberships.userId', 'not in', idsIn('removals'))
    .orderBy('courses.createdAt', 'desc')
    .orderBy('username')
    .execute();
};

/**
 * By row, the account that a newcomer may have already. A name alone can be another child's, whose
 * parents would then see this course. So it is `likely` only when most of the list, and at least
 * two names, come from the same course, where nobody else has that name.
 */
export const findNamesakes = async (
  db: Db,
  teacherId: string,
  courseId: string,
  { pupils }: ImportPlan,
  now: number
): Promise<Map<number, Namesake>> => {
  const newcomers = pupils.filter(({ known }) => !known);
  const rowsByName = groupBy(newcomers, ({ displayName }) => nameKey(displayName));
  const matching = (await earlierPupils(db, teacherId, courseId, now)).filter(({ name }) =>
    rowsByName.has(nameKey(name))
  );
  const courses = [...groupBy(matching, pupil => pupil.courseId).values()].sort(
    (a, b) => b.length - a.length
  );

  const found = new Map<number, Namesake>();
  const taken = new Set<string>();
  for (const course of courses) {
    const byName = groupBy(course, ({ name }) => nameKey(name));
    const sameClass = byName.size >= 2 && byName.size * 2 > rowsByName.size;
    for (const [key, accounts] of byName) {
      const rows = rowsByName.get(key) ?? [];
      const likely = sameClass && accounts.length === rows.length;
      for (const { userId, username, courseTitle } of accounts) {
        const free = rows.find(({ row }) => !found.has(row));
        if (!free || taken.has(userId)) continue;
        found.set(free.row, { userId, username, courseTitle, likely });
        taken.add(userId);
      }
    }
  }
  return found;
};
