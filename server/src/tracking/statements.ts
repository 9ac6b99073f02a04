import { selectPositions } from './queries';
import { selectUnresolved, type NamedRequest } from '../help/queries';
import { overRows } from '../infra/database/over-rows';
import type { Db } from '../infra/database/tables';
import type { FixRow, PositionRow } from '../infra/database/tables/outing';
import type { MemberKey } from '../members/queries';

const KEY = ['courseId', 'userId'] as const;
const FIX = ['lat', 'lng', 'accuracyM', 'at', 'deviceAt'] as const;
const STATE = [
  ...(['lastContactAt', 'locationState', 'alertsAllowed', 'battery', 'heardEnd'] as const),
  ...FIX,
];

/** What every batch of check-ins runs. */
export const checkInStatements = (db: Db) => ({
  readPositions: overRows<MemberKey, PositionRow>([...KEY], members =>
    selectPositions(db, members)
  ),

  readUnresolved: overRows<Pick<MemberKey, 'courseId'>, NamedRequest>(['courseId'], courses =>
    selectUnresolved(db).where(
      'courseId',
      'in',
      courses.map(course => course.courseId)
    )
  ),

  savePositions: overRows<PositionRow, unknown>([...KEY, ...STATE], positions =>
    db
      .insertInto('positions')
      .values(positions)
      .onConflict(conflict =>
        conflict
          .columns(KEY)
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(STATE.map(column => [column, ref(`excluded.${column}`)]))
          )
      )
  ),

  saveFixes: overRows<FixRow, unknown>([...KEY, ...FIX], fixes =>
    db.insertInto('fixes').values(fixes)
  ),
});
