import type { Actor } from '../infra/actor';
import type { Db } from '../infra/database/tables';
import type { NoticeRow } from '../infra/database/tables/core';

/**
 * What each signed-in device has yet to confirm. Receipts are kept for each device, or a browser
 * left open at school would swallow the alerts meant for the phone in the teacher's pocket.
 */
export const unconfirmedBySession = (
  db: Db,
  sessionIds: string[],
  now: number
): Promise<(NoticeRow & { sessionId: string })[]> =>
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
    .where('sessions.id', 'in', sessionIds)
    .where('receipt.noticeId', 'is', null)
    .where(eb => eb.or([eb('notices.expiresAt', 'is', null), eb('notices.expiresAt', '>', now)]))
    // A new sign-in is spared old news that another device has shown, but never a call for help.
    .where(eb =>
      eb.or([
        eb('receivedAt', 'is', null),
        eb('notices.createdAt', '>=', eb.ref('sessions.createdAt')),
        eb('priority', '=', 'high'),
      ])
    )
    .execute();

/** Returns the notices that had not reached any of this user's devices before. */
export const recordReceipts = (
  db: Db,
  { userId, sessionId }: Actor,
  ids: string[],
  now: number
): Promise<NoticeRow[]> =>
  db.transaction().execute(async trx => {
    await trx
      .insertInto('noticeReceipts')
      .columns(['userId', 'noticeId', 'sessionId'])
      .expression(
        trx
          .selectFrom('notices')
          .select(({ val }) => ['userId', 'id', val(sessionId).as('sessionId')])
          .where('userId', '=', userId)
          .where('id', 'in', ids)
      )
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
