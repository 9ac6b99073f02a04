import type { Attendance } from '@outdoor/contract/members';
import type { Safety } from '@outdoor/contract/safety';
import { toIso } from '@outdoor/contract/time';

import type { Db } from '../infra/database/tables';
import type { ListedPupilRow, RollCallRow, WarningRow } from '../infra/database/tables/outing';

export const activeWarnings = (db: Db, courseId: string): Promise<WarningRow[]> =>
  db
    .selectFrom('warnings')
    .selectAll()
    .where('courseId', '=', courseId)
    .where('clearedAt', 'is', null)
    .orderBy('raisedAt')
    .execute();

export const listedPupilsOf = (db: Db, courseId: string): Promise<ListedPupilRow[]> =>
  db
    .selectFrom('listedPupils')
    .selectAll()
    .where('courseId', '=', courseId)
    .orderBy('displayName')
    .execute();

const lastRollCall = (db: Db, courseId: string): Promise<RollCallRow | undefined> =>
  db
    .selectFrom('rollCalls')
    .selectAll()
    .where('courseId', '=', courseId)
    .orderBy('takenAt', 'desc')
    .limit(1)
    .executeTakeFirst();

const summarise = async (db: Db, { id, takenAt }: RollCallRow): Promise<Safety['lastRollCall']> => {
  const marks = await db
    .selectFrom('rollCallMarks')
    .select('attendance')
    .where('rollCallId', '=', id)
    .execute();
  const count = (attendance: Attendance): number =>
    marks.filter(mark => mark.attendance === attendance).length;
  return {
    id,
    takenAt: toIso(takenAt),
    present: count('present'),
    missing: count('missing'),
    notAttending: count('not_attending'),
  };
};

export const readSafety = async (db: Db, courseId: string): Promise<Safety> => {
  const [warnings, listed, rollCall] = await Promise.all([
    activeWarnings(db, courseId),
    listedPupilsOf(db, courseId),
    lastRollCall(db, courseId),
  ]);
  return {
    courseId,
    warnings: warnings.map(({ id, userId, kind, raisedAt }) => ({
      id,
      userId,
      kind,
      raisedAt: toIso(raisedAt),
    })),
    listedPupils: listed.map(({ id, displayName, attendance }) => ({
      id,
      displayName,
      attendance,
    })),
    lastRollCall: rollCall ? await summarise(db, rollCall) : null,
  };
};
