import { sql, type ExpressionBuilder } from 'kysely';

import type { Actor } from '../infra/actor';
import { heldRows, unheldRows } from '../infra/database/locks';
import { overRows } from '../infra/database/over-rows';
import type { Db, Tables } from '../infra/database/tables';
import type { NoticeRow } from '../infra/database/tables/core';

/**
 * What each signed-in device has yet to confirm. Receipts are kept for each device, or a browser
 * left open at school would swallow the alerts meant for the phone in the teacher's pocket.
 */
export const unconfirmedStatement = (db: Db) =>
  overRows<Pick<Actor, 'sessionId'>, NoticeRow & { sessionId: string }>(['sessionId'], devices =>
    db
      .selectFrom('sessions')
      .innerJoin('notices', 'notices.userId', 'sessions.userId')
      .leftJoin('noticeReceipts as receipt', join =>
        join
          .onRef('receipt.userId', '=', 'notices.userId')
          .onRef('receipt.noticeId', '=', 'notices.id')
          .onRef('receipt.sessionId', '=', 'sessions.id')
      )
      .selectAll('notices')
      .select('sessions.id as sessionId')
      .where(
        'sessions.id',
        'in',
        devices.map(device => device.sessionId)
      )
      .where('receipt.noticeId', 'is', null)

      // A new sign-in is spared old news that another device has shown, but never a call for help.
      .where(eb =>
        eb.or([
          eb('receivedAt', 'is', null),
          eb('notices.createdAt', '>=', eb.ref('sessions.createdAt')),
          eb('priority', '=', sql.lit('high')),
        ])
      )
  );

/** Returns the notices that had not reached any of this user's devices before. */
export const recordReceipts = (
  db: Db,
  { userId, sessionId }: Actor,
  ids: string[],
  now: number
): Promise<NoticeRow[]> =>
  db.transaction().execute(async trx => {
    // Held, so that none is withdrawn between this and its receipt.
    const mine = trx.selectFrom('notices').select('id').where('userId', '=', userId);
    const held = await heldRows(trx, mine.where('id', 'in', ids).orderBy('id')).execute();
    if (held.length === 0) return [];
    await trx
      .insertInto('noticeReceipts')
      .values(held.map(({ id }) => ({ userId, noticeId: id, sessionId })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return trx
      .updateTable('notices')
      .set({ receivedAt: now, nextTryAt: null })
      .where('userId', '=', userId)
      .where('id', 'in', ids)
      .where('receivedAt', 'is', null)
      .returningAll()
      .execute();
  });

/** Matches the notices whose time has come, but none that a help request is replacing just now. */
export const isDue =
  (db: Db, time: 'expiresAt' | 'nextTryAt', now: number) =>
  (eb: ExpressionBuilder<Tables, 'notices'>) => {
    const due = db.selectFrom('notices').select(['userId', 'id']).where(time, '<=', now);
    return eb(eb.refTuple('userId', 'id'), 'in', unheldRows(db, due).$asTuple('userId', 'id'));
  };
