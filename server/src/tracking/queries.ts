import type { TimedFix } from './fix-rules';
import { insertable } from '../infra/database/insertable';
import type { Db } from '../infra/database/tables';
import type { FixRow, PositionRow } from '../infra/database/tables/outing';

export const fixOf = (row: PositionRow | undefined): TimedFix | undefined => {
  if (!row) return undefined;
  const { lat, lng, accuracyM, at, deviceAt } = row;
  if (lat === null || lng === null || accuracyM === null || at === null) return undefined;
  return { lat, lng, accuracyM, at, deviceAt: deviceAt ?? undefined };
};

export const positionsIn = (db: Db, courseId: string): Promise<PositionRow[]> =>
  db.selectFrom('positions').selectAll().where('courseId', '=', courseId).execute();

export const positionsOf = (
  db: Db,
  members: Pick<PositionRow, 'courseId' | 'userId'>[]
): Promise<PositionRow[]> =>
  db
    .selectFrom('positions')
    .selectAll()
    .where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('courseId', 'userId'),
        'in',
        members.map(key => tuple(key.courseId, key.userId))
      )
    )
    .execute();

export const savePositions = async (db: Db, positions: PositionRow[]): Promise<void> => {
  for (const rows of insertable(positions)) {
    await db
      .insertInto('positions')
      .values(rows)
      .onConflict(conflict =>
        conflict.columns(['courseId', 'userId']).doUpdateSet(({ ref }) => ({
          lastContactAt: ref('excluded.lastContactAt'),
          locationState: ref('excluded.locationState'),
          alertsAllowed: ref('excluded.alertsAllowed'),
          battery: ref('excluded.battery'),
          heardEnd: ref('excluded.heardEnd'),
          lat: ref('excluded.lat'),
          lng: ref('excluded.lng'),
          accuracyM: ref('excluded.accuracyM'),
          at: ref('excluded.at'),
          deviceAt: ref('excluded.deviceAt'),
        }))
      )
      .execute();
  }
};

export const saveFixes = async (db: Db, fixes: FixRow[]): Promise<void> => {
  for (const rows of insertable(fixes)) {
    await db
      .insertInto('fixes')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
};

export const selectFixesSince = (db: Db, courseId: string, since: number) =>
  db
    .selectFrom('fixes')
    .selectAll()
    .where('courseId', '=', courseId)
    .where('at', '>=', since)
    .orderBy('at');

/** Erases the positions and fixes of a course, or only those of some of its members. */
export const erasePositions = async (
  db: Db,
  courseId: string,
  userIds?: string[]
): Promise<void> => {
  for (const table of ['positions', 'fixes'] as const) {
    const deletion = db.deleteFrom(table).where('courseId', '=', courseId);
    await (userIds ? deletion.where('userId', 'in', userIds) : deletion).execute();
  }
};
