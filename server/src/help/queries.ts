import { randomUUID } from 'node:crypto';

import type { Insertable, UpdateObject } from 'kysely';

import type { Db, Tables } from '../infra/database/tables';
import type { HelpRequestRow, HelpStep } from '../infra/database/tables/outing';

export interface NamedRequest extends HelpRequestRow {
  displayName: string | null;
  avatarId: string | null;
  ackByName: string | null;
}

/** Held while one person's requests are read and then changed. */
export const helpLock = (userId: string | null): string => `help ${userId}`;

export const selectRequests = (db: Db) =>
  db
    .selectFrom('helpRequests')
    .leftJoin('users as requester', 'requester.id', 'helpRequests.userId')
    .leftJoin('users as teacher', 'teacher.id', 'helpRequests.ackBy')
    .selectAll('helpRequests')
    .select(['requester.displayName', 'requester.avatarId', 'teacher.displayName as ackByName']);

export const selectUnresolved = (db: Db) =>
  selectRequests(db).where('resolvedAt', 'is', null).orderBy('pressedAt');

export const readRequest = (db: Db, id: string): Promise<NamedRequest> =>
  selectRequests(db).where('helpRequests.id', '=', id).executeTakeFirstOrThrow();

/** A request has the id of its first press, so this also finds one by its own id. */
export const findByPress = (db: Db, pressId: string): Promise<NamedRequest | undefined> =>
  selectRequests(db)
    .innerJoin('helpSteps', 'helpSteps.requestId', 'helpRequests.id')
    .where('helpSteps.id', '=', pressId)
    .executeTakeFirst();

/** Every change counts up the revision. Add a condition, then execute. */
export const reviseRequest = (db: Db, id: string, change: UpdateObject<Tables, 'helpRequests'>) =>
  db
    .updateTable('helpRequests')
    .set(change)
    .set(eb => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .returning('id');

export const stepOf = (
  requestId: string,
  step: HelpStep,
  at: number,
  actorId: string | null = null,
  id: string = randomUUID()
): Insertable<Tables['helpSteps']> => ({ id, requestId, step, actorId, at });

export const addSteps = async (
  db: Db,
  ...steps: Insertable<Tables['helpSteps']>[]
): Promise<void> => {
  await db.insertInto('helpSteps').values(steps).execute();
};
