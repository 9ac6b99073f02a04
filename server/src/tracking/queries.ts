import type { TimedFix } from './fix-rules';
import type { Db } from '../infra/database/tables';
import type { PositionRow } from '../infra/database/tables/outing';
import type { MemberKey } from '../members/queries';

export const fixOf = (row: PositionRow | undefined): TimedFix | undefined => {
  if (!row) return undefined;
  const { lat, lng, accuracyM, at, deviceAt } = row;
  if (lat === null || lng === null || accuracyM === null || at === null) return undefined;
  return { lat, lng, accuracyM, at, deviceAt: deviceAt ?? undefined };
};

export const selectPositions = (db: Db, members: MemberKey[]) =>
  db
    .selectFrom('positions')
    .selectAll()
    .where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('courseId', 'userId'),
        'in',
        members.map(({ courseId, userId }) => tuple(courseId, userId))
      )
    );

export const positionsIn = (db: Db, courseId: string): Promise<PositionRow[]> =>
  db.selectFrom('positions').selectAll().where('courseId', '=', courseId).execute();

export const positionsOf = (db: Db, members: MemberKey[]): Promise<PositionRow[]> =>
  selectPositions(db, members).execute();

/** Oldest first. A fix that was sent again, because its reply was lost, counts once. */
export const selectFixesSince = (db: Db, courseId: string, since: number) =>
  db
    .selectFrom('fixes')
    .select(['userId', 'lat', 'lng', 'accuracyM', 'deviceAt'])
    .select(({ fn }) => fn.min('at').as('at'))
    .where('courseId', '=', courseId)
    .where('at', '>=', since)
    .groupBy(['userId', 'deviceAt', 'lat', 'lng', 'accuracyM'])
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
