import { randomUUID } from 'node:crypto';

import type { ListedName } from './class-list';
import { nameKey, planImport } from './plan';
import type { Roster } from '../access/rosters';
import { insertPupils } from '../accounts/queries';
import { replaceGroups } from '../courses/queries';
import { randomCode } from '../infra/codes';
import type { Db } from '../infra/database/tables';
import type { UserRow } from '../infra/database/tables/core';
import { conflict } from '../infra/errors';
import { insertMember, updateMember, type NewMember } from '../members/queries';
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

type NewPupil = Pick<UserRow, 'id' | 'displayName' | 'passwordHash' | 'schoolName' | 'createdAt'>;

const createAccounts = async (trx: Db, pupils: NewPupil[]): Promise<void> => {
  if (pupils.length === 0) return;
  const named = pupils.map(pupil => ({ ...pupil, login: usernameFor(pupil.displayName) }));
  const stored = new Set((await insertPupils(trx, named)).map(({ id }) => id));
  await createAccounts(
    trx,
    pupils.filter(({ id }) => !stored.has(id))
  );
};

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
  const groupsByName = new Map(groups.toReversed().map(group => [nameKey(group.name), group]));
  const enrolled: Enrolled[] = [];
  const accounts: NewPupil[] = [];
  const members: NewMember[] = [];

  for (const { row, displayName, groupName, known } of plan.pupils) {
    const group = groupsByName.get(nameKey(groupName));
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
    const userId = isNew ? randomUUID() : arrival.userId;
    if (isNew) {
      const { passwordHash } = arrival;
      accounts.push({ id: userId, displayName, passwordHash, schoolName, createdAt: now });
    }
    // Joining in the list's order lets a repeat give children with one name the same rows.
    members.push({
      courseId,
      userId,
      groupId: group?.id,
      listedName: displayName,
      joinedAt: now - list.length + enrolled.length,
    });
    enrolled.push({ row, userId, groupName: group?.name, isNew });
  }
  await createAccounts(trx, accounts);
  if (members.length > 0) await insertMember(trx, ...members);
  return enrolled;
};
