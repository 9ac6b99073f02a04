import type { ListedName } from './class-list';
import { planImport, sameName } from './plan';
import type { Roster } from '../access/rosters';
import { insertUser } from '../accounts/queries';
import { replaceGroups } from '../courses/queries';
import { randomCode } from '../infra/codes';
import type { Db } from '../infra/database/tables';
import type { UserRow } from '../infra/database/tables/core';
import { conflict } from '../infra/errors';
import { insertMember, updateMember } from '../members/queries';
import { requireRoomFor } from '../members/service';

/** By row, the account that a newcomer has, or the password hash for the one that they get. */
export type Arrivals = Map<number, { userId: string } | { passwordHash: string }>;

export interface Enrolled {
  row: number;
  userId: string;
  groupName?: string;
  isNew: boolean;
}

/** Short and plain, since a young child types it. */
const usernameFor = (displayName: string): string => {
  const [firstName = ''] = displayName.normalize('NFKD').toLowerCase().split(' ');
  const letters = firstName.replace(/[^a-z]/g, '').slice(0, 12);
  return `${letters.length > 1 ? letters : 'pupil'}.${randomCode(4).toLowerCase()}`;
};

const insertPupil = async (
  trx: Db,
  pupil: Pick<UserRow, 'displayName' | 'passwordHash' | 'schoolName' | 'createdAt'>
): Promise<UserRow> =>
  (await insertUser(trx, { ...pupil, role: 'pupil', login: usernameFor(pupil.displayName) })) ??
  insertPupil(trx, pupil);

/** Puts every listed pupil in the course and in their group. */
export const enrol = async (
  trx: Db,
  roster: Roster,
  list: ListedName[],
  { arrivals, schoolName, now }: { arrivals: Arrivals; schoolName: string | null; now: number }
): Promise<Enrolled[]> => {
  const courseId = roster.course.id;
  // Planned again, since the same list may have been imported while we were hashing.
  const plan = await planImport(trx, courseId, list);
  requireRoomFor(roster, plan.pupils.filter(pupil => !pupil.known).length);
  const groups = await replaceGroups(trx, courseId, plan.groups, [
    ...plan.groups,
    ...plan.newGroups,
  ]);
  const enrolled: Enrolled[] = [];

  for (const { row, displayName, groupName, known } of plan.pupils) {
    const group = groups.find(({ name }) => sameName(name, groupName));
    if (known) {
      const { userId } = known;
      if (group && !known.groupName)
        await updateMember(trx, { courseId, userId }, { groupId: group.id });
      enrolled.push({ row, userId, groupName: known.groupName ?? group?.name, isNew: false });
      continue;
    }
    const arrival = arrivals.get(row);
    if (!arrival) throw conflict('course_changed', 'The members changed meanwhile. Try again.');
    const isNew = 'passwordHash' in arrival;
    const userId = isNew
      ? (
          await insertPupil(trx, {
            displayName,
            passwordHash: arrival.passwordHash,
            schoolName,
            createdAt: now,
          })
        ).id
      : arrival.userId;
    // Joining in the list's order lets a repeat give children with one name the same rows.
    await insertMember(trx, {
      courseId,
      userId,
      groupId: group?.id,
      listedName: displayName,
      joinedAt: now - list.length + enrolled.length,
    });
    enrolled.push({ row, userId, groupName: group?.name, isNew });
  }
  return enrolled;
};
