import type { MemberChange } from '@outdoor/contract/members';

import type { Db } from '../infra/database/tables';

export interface MemberKey {
  courseId: string;
  userId: string;
}

export type NewMember = MemberKey & { joinedAt: number; groupId?: string; listedName?: string };

export const insertMember = async (db: Db, ...members: NewMember[]): Promise<void> => {
  await db
    .insertInto('memberships')
    .values(members.map(member => ({ ...member, attendance: 'expected' })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
};

export const updateMember = async (
  db: Db,
  key: MemberKey,
  change: MemberChange & { markedAt?: number }
): Promise<void> => {
  await db
    .updateTable('memberships')
    .set(change)
    .where(eb => eb.and(key))
    .execute();
};

export const removeMember = async (trx: Db, key: MemberKey): Promise<void> => {
  await trx
    .deleteFrom('memberships')
    .where(eb => eb.and(key))
    .execute();
  await trx
    .insertInto('removals')
    .values(key)
    .onConflict(conflict => conflict.doNothing())
    .execute();
};

export const wasRemoved = async (db: Db, key: MemberKey): Promise<boolean> =>
  (
    await db
      .selectFrom('removals')
      .select('userId')
      .where(eb => eb.and(key))
      .execute()
  ).length > 0;
