import type { ListedSegment } from './playlist';
import type { Db } from '../infra/database/tables';
import type { LiveRow } from '../infra/database/tables/live';

const RUNNING = ['starting', 'live'] as const;

export const selectSessions = (db: Db) => db.selectFrom('liveSessions').selectAll();

export const findSession = (db: Db, id: string): Promise<LiveRow | undefined> =>
  selectSessions(db).where('id', '=', id).executeTakeFirst();

export const reviseSession = (db: Db, id: string) =>
  db
    .updateTable('liveSessions')
    .set(eb => ({ version: eb('version', '+', 1) }))
    .where('id', '=', id)
    .returningAll();

/** Changes nothing once the stream has ended, whoever ended it. */
export const reviseRunning = (db: Db, id: string) =>
  reviseSession(db, id).where('status', 'in', RUNNING);

/** From number `first` up to, and without, `end`. */
export const selectSegments = (
  db: Db,
  mediaId: string,
  first: number,
  end: number
): Promise<ListedSegment[]> =>
  db
    .selectFrom('liveSegments')
    .select(['number', 'take', 'startMs', 'durationMs'])
    .where('mediaId', '=', mediaId)
    .where('number', '>=', first)
    .where('number', '<', end)
    .orderBy('number')
    .execute();

export const pupilsMayStream = async (db: Db, courseId: string): Promise<boolean> =>
  !(await db
    .selectFrom('liveBans')
    .selectAll()
    .where('courseId', '=', courseId)
    .executeTakeFirst());
