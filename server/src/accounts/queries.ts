import { randomUUID } from 'node:crypto';

import { randomCode, unusedCode } from '../infra/codes';
import type { Db } from '../infra/database/tables';
import type { UserRow } from '../infra/database/tables/core';

const LINK_CODE_LENGTH = 8;

export const findUser = (
  db: Db,
  column: 'id' | 'login' | 'linkCode',
  value: string
): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export const newLinkCode = (db: Db): Promise<string> =>
  unusedCode(LINK_CODE_LENGTH, code => findUser(db, 'linkCode', code));

type NewUser = Pick<
  UserRow,
  'role' | 'login' | 'passwordHash' | 'displayName' | 'schoolName' | 'createdAt'
>;

/** Gives undefined when the login is taken. */
export const insertUser = async (db: Db, user: NewUser): Promise<UserRow | undefined> =>
  db
    .insertInto('users')
    .values({
      ...user,
      id: randomUUID(),
      beaconNotify: 0,
      linkCode: user.role === 'pupil' ? await newLinkCode(db) : null,
    })
    .onConflict(conflict => conflict.column('login').doNothing())
    .returningAll()
    .executeTakeFirst();

/** Gives those stored. One whose login or random link code is taken is left out. */
export const insertPupils = (
  db: Db,
  pupils: Omit<NewUser & { id: string }, 'role'>[]
): Promise<{ id: string }[]> =>
  db
    .insertInto('users')
    .values(
      pupils.map(pupil => ({
        ...pupil,
        role: 'pupil',
        beaconNotify: 0,
        linkCode: randomCode(LINK_CODE_LENGTH),
      }))
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();

export const updateUser = (db: Db, id: string, change: Partial<UserRow>): Promise<UserRow> =>
  db.updateTable('users').set(change).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export const ownedCourseTitles = async (db: Db, ownerId: string): Promise<string[]> => {
  const owned = await db
    .selectFrom('courses')
    .select('title')
    .where('ownerId', '=', ownerId)
    .execute();
  return owned.map(course => course.title);
};
