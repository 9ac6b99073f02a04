import type { ClassListPreview, Credentials } from '@outdoor/contract/school-accounts';

import { issuePassword, type IssuedPassword } from '../accounts/passwords';
import { findUser, insertUser, updateUser } from '../accounts/queries';
import { usernameOf } from '../accounts/views';
import type { Core } from '../core';
import { readClassList } from './class-list';
import { planImport, sameName } from './plan';
import { replaceGroups } from '../courses/queries';
import type { Actor } from '../infra/actor';
import { randomCode } from '../infra/codes';
import type { Db } from '../infra/database/tables';
import type { UserRow } from '../infra/database/tables/core';
import { conflict } from '../infra/errors';
import { insertMember, updateMember } from '../members/queries';
import { memberOf, requireRoomFor } from '../members/service';

/** Short and plain, since a young child types it. */
const usernameFor = (displayName: string): string => {
  const [firstName = ''] = displayName.normalize('NFKD').toLowerCase().split(' ');
  const letters = firstName.replace(/[^a-z]/g, '').slice(0, 12);
  return `${letters.length > 1 ? letters : 'pupil'}.${randomCode(4).toLowerCase()}`;
};

const insertPupil = async (
  trx: Db,
  pupil: Pick<UserRow, 'displayName' | 'passwordHash' | 'schoolName' | 'createdAt'>
): Promise<UserRow> =>
  (await insertUser(trx, { ...pupil, role: 'pupil', login: usernameFor(pupil.displayName) })) ??
  insertPupil(trx, pupil);

const credentialsOf = (user: UserRow, password: string, groupName?: string): Credentials => ({
  userId: user.id,
  displayName: user.displayName,
  groupName: groupName ?? null,
  username: user.login,
  password,
  linkCode: user.linkCode ?? '',
});

export class SchoolAccounts {
  constructor(private readonly core: Core) {}

  async preview(actor: Actor, courseId: string, text: string): Promise<ClassListPreview> {
    const { roster } = await this.core.access.require(actor, courseId, 'teach');
    const { pupils, newGroups } = await planImport(this.core.db, courseId, readClassList(text));
    requireRoomFor(roster, pupils.filter(pupil => !pupil.known).length);
    return {
      pupils: pupils.map(({ known, ...pupil }) => ({
        ...pupil,
        alreadyInCourse: known !== undefined,
      })),
      newGroups: newGroups.map(group => group.name),
    };
  }

  async create(actor: Actor, courseId: string, text: string): Promise<Credentials[]> {
    const { access, clock, db, rosterChanges } = this.core;
    const secrets: IssuedPassword[] = [];
    // One at a time, so that sign-ins do not queue behind a whole year group.
    for (const pupil of (await this.preview(actor, courseId, text)).pupils) {
      if (!pupil.alreadyInCourse) secrets.push(await issuePassword());
    }
    await access.require(actor, courseId, 'teach');
    const schoolName = (await findUser(db, 'id', actor.userId))?.schoolName ?? null;
    const createdAt = clock.now();

    return rosterChanges.forCourse(courseId, async (trx, roster) => {
      // Planned again, since the same list may have been imported while we were hashing.
      const plan = await planImport(trx, courseId, readClassList(text));
      requireRoomFor(roster, plan.pupils.filter(pupil => !pupil.known).length);
      const groups = await replaceGroups(trx, courseId, plan.groups, [
        ...plan.groups,
        ...plan.newGroups,
      ]);
      const issued: Credentials[] = [];

      for (const { displayName, groupName, known } of plan.pupils) {
        const group = groups.find(({ name }) => sameName(name, groupName));
        if (known) {
          const key = { courseId, userId: known.userId };
          if (group && !known.groupName) await updateMember(trx, key, { groupId: group.id });
          continue;
        }
        const secret = secrets.pop();
        if (!secret) throw conflict('course_changed', 'The members changed meanwhile. Try again.');
        const { password, passwordHash } = secret;
        const user = await insertPupil(trx, { displayName, passwordHash, schoolName, createdAt });
        await insertMember(trx, {
          courseId,
          userId: user.id,
          groupId: group?.id,
          listedName: displayName,
          joinedAt: createdAt,
        });
        issued.push(credentialsOf(user, password, group?.name));
      }
      return issued;
    });
  }

  async resetPassword(actor: Actor, courseId: string, userId: string): Promise<Credentials> {
    const { access, db, sessions } = this.core;
    const grant = await access.require(actor, courseId, 'teach');
    const member = memberOf(grant, userId);
    if (!usernameOf(member))
      throw conflict('not_school_account', 'This person signs in with their own e-mail.');
    const { password, passwordHash } = await issuePassword();
    const user = await updateUser(db, userId, { passwordHash });
    await sessions.endAllOf(userId);
    return credentialsOf(
      user,
      password,
      grant.roster.groups.find(({ id }) => id === member.groupId)?.name
    );
  }
}
