import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';

import type {
  ClassListImport,
  ClassListPreview,
  Credentials,
} from '@outdoor/contract/school-accounts';

import { issuePassword, passwordMatches } from '../accounts/passwords';
import { findUser, updateUser } from '../accounts/queries';
import { usernameOf } from '../accounts/views';
import type { Core } from '../core';
import { readClassList } from './class-list';
import { enrol, type Arrivals, type Enrolled } from './enrol';
import { findNamesakes } from './namesakes';
import { passwordsOf } from './passwords';
import { planImport } from './plan';
import type { Actor } from '../infra/actor';
import type { UserRow } from '../infra/database/tables/core';
import { conflict } from '../infra/errors';
import { forgetWrongPasswords } from '../infra/throttle';
import { memberOf, requireRoomFor } from '../members/service';

/** No more than can run at once, so that a sign-in never queues behind a whole year group. */
const HASHES_AT_ONCE = 2;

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
    const { plan, namesakes } = await this.plan(actor, courseId, text);
    return {
      pupils: plan.pupils.map(({ known, ...pupil }) => ({
        ...pupil,
        alreadyInCourse: known !== undefined,
        namesake: namesakes.get(pupil.row) ?? null,
      })),
      newGroups: plan.newGroups.map(group => group.name),
    };
  }

  /** Gives the accounts that this import has made, also those of an earlier attempt with its id. */
  async create(
    actor: Actor,
    courseId: string,
    { text, id = randomUUID(), samePupils = [] }: ClassListImport
  ): Promise<Credentials[]> {
    const { access, clock, db, rosterChanges } = this.core;
    const { plan, namesakes } = await this.plan(actor, courseId, text);
    const passwordOf = passwordsOf(id, courseId, plan.pupils);
    const arrivals: Arrivals = new Map();
    const newcomers = plan.pupils.filter(({ known }) => !known);
    await pLimit(HASHES_AT_ONCE).map(newcomers, async ({ row }) => {
      const userId = namesakes.get(row)?.userId;
      const isSame = userId !== undefined && samePupils.includes(userId);
      arrivals.set(row, isSame ? { userId } : await issuePassword(passwordOf(row)));
    });
    await access.require(actor, courseId, 'teach');
    const schoolName = (await findUser(db, 'id', actor.userId))?.schoolName ?? null;

    const enrolled = await rosterChanges.forCourse(
      courseId,
      (trx, roster) => enrol(trx, roster, plan.pupils, { arrivals, schoolName, now: clock.now() }),
      ...[...arrivals.values()].flatMap(arrival => ('userId' in arrival ? [arrival.userId] : []))
    );
    return this.credentialsFor(enrolled, passwordOf);
  }

  async resetPassword(actor: Actor, courseId: string, userId: string): Promise<Credentials> {
    const { access, db, sessions } = this.core;
    const grant = await access.require(actor, courseId, 'teach');
    const member = memberOf(grant, userId);
    if (!usernameOf(member))
      throw conflict('not_school_account', 'This person signs in with their own e-mail.');
    const { password, passwordHash } = await issuePassword();
    const user = await updateUser(db, userId, { passwordHash });
    await forgetWrongPasswords(db, user.login);
    await sessions.endAllOf(userId);
    return credentialsOf(
      user,
      password,
      grant.roster.groups.find(({ id }) => id === member.groupId)?.name
    );
  }

  private async plan(actor: Actor, courseId: string, text: string) {
    const { access, clock, db } = this.core;
    const { roster } = await access.require(actor, courseId, 'teach');
    const plan = await planImport(db, courseId, readClassList(text));
    requireRoomFor(roster, plan.pupils.filter(pupil => !pupil.known).length);
    return { plan, namesakes: await findNamesakes(db, actor.userId, courseId, plan, clock.now()) };
  }

  private async credentialsFor(
    enrolled: Enrolled[],
    passwordOf: (row: number) => string
  ): Promise<Credentials[]> {
    const ids = enrolled.map(({ userId }) => userId);
    const rows = await this.core.db
      .selectFrom('users')
      .selectAll()
      .where('id', 'in', ids)
      .execute();
    const users = new Map(rows.map(user => [user.id, user]));
    const issued = await pLimit(HASHES_AT_ONCE).map(
      enrolled,
      async ({ row, userId, groupName, isNew }) => {
        const user = users.get(userId);
        if (!user || !usernameOf(user)) return [];
        const password = passwordOf(row);
        const isTheirs = isNew || (await passwordMatches(user.passwordHash, password));
        return isTheirs ? [credentialsOf(user, password, groupName)] : [];
      }
    );
    return issued.flat();
  }
}
