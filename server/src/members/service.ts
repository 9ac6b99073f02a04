import type { Course } from '@outdoor/contract/courses';
import { LIMITS } from '@outdoor/contract/limits';
import type { Member, MemberChange } from '@outdoor/contract/members';
import { HOUR } from '@outdoor/contract/time';

import { insertMember, removeMember, updateMember, wasRemoved, type MemberKey } from './queries';
import type { Grant } from '../access/access';
import type { Person, Roster } from '../access/rosters';
import { isTeacher, peopleIn, seesMember, teacherIds } from '../access/visibility';
import { findUser } from '../accounts/queries';
import type { Core } from '../core';
import { memberView } from './views';
import { findByJoinCode } from '../courses/queries';
import { courseView } from '../courses/views';
import type { Actor } from '../infra/actor';
import type { Db } from '../infra/database/tables';
import { conflict, HttpError, invalid, noAccess, unauthorized } from '../infra/errors';
import type { ParentLinks } from '../parents/service';

export const requireRoomFor = (roster: Roster, newcomers: number): void => {
  const members = peopleIn(roster, person => person.role !== 'parent');
  if (members.length + newcomers > LIMITS.membersPerCourse) {
    throw conflict('course_full', `A course has at most ${LIMITS.membersPerCourse} members.`);
  }
};

export const memberOf = ({ roster }: Grant, userId: string): Person => {
  const member = roster.people.get(userId);
  if (!member) throw new HttpError(404, 'not_a_member', 'This person is not in the course.');
  return member;
};

export class MemberService {
  constructor(
    private readonly core: Core,
    private readonly parentLinks: ParentLinks
  ) {}

  async list(actor: Actor, courseId: string): Promise<Member[]> {
    const grant = await this.core.access.require(actor, courseId, 'view');
    return peopleIn(grant.roster, member => seesMember(grant.viewer, member)).map(member =>
      memberView(grant, member, this.core.avatarUrlOf)
    );
  }

  async join(actor: Actor, code: string, address: string): Promise<Course> {
    const { access, db, throttle } = this.core;
    if (actor.role !== 'pupil') {
      const message =
        'Join codes are for pupils. Teachers are added by the owner, and parents link to their child.';
      throw new HttpError(403, 'pupils_only', message, 'code');
    }
    const caller = { account: actor.userId, address };
    const course = await throttle.guess('code', caller, () => findByJoinCode(db, code));
    if (!course) throw new HttpError(404, 'unknown_code', 'No course has this code.', 'code');

    const key = { courseId: course.id, userId: actor.userId };
    const deliver = await this.admit(key, async (trx, roster) => {
      const { status, joiningOpen } = roster.course;
      if (await wasRemoved(trx, key)) {
        throw new HttpError(403, 'removed', 'A teacher removed you from this course.', 'code');
      }
      if (status === 'ended') throw conflict('outing_ended', 'This course has ended.', 'code');
      if (!joiningOpen) {
        throw conflict('joining_closed', 'Joining is closed. Ask your teacher.', 'code');
      }
      return this.storeJoinNotice(trx, roster, actor.userId);
    });
    deliver?.();
    return courseView(await access.require(actor, course.id, 'view'));
  }

  async add(actor: Actor, courseId: string, login: string): Promise<Member> {
    const { access, db } = this.core;
    await access.require(actor, courseId, 'own');
    const user = await findUser(db, 'login', login);
    // Any other pupil joins by code, so that nobody is tracked without knowing.
    if (
      !user ||
      !(user.role === 'teacher' || (await wasRemoved(db, { courseId, userId: user.id })))
    ) {
      throw invalid(
        'login',
        'No teacher, and no pupil removed from this course, signs in with this.'
      );
    }
    await this.admit({ courseId, userId: user.id });
    return this.read(actor, courseId, user.id);
  }

  async update(
    actor: Actor,
    courseId: string,
    userId: string,
    change: MemberChange
  ): Promise<Member> {
    const { access, clock, rosterChanges } = this.core;
    const member = memberOf(await access.require(actor, courseId, 'teach'), userId);
    if (change.groupId && member.role === 'parent') {
      throw invalid('groupId', 'A parent cannot be in a group.');
    }
    if (change.attendance && member.role !== 'pupil') {
      throw invalid('attendance', 'Only pupils have attendance.');
    }
    if (Object.keys(change).length > 0) {
      await rosterChanges.forCourse(courseId, (trx, { groups }) => {
        if (change.groupId && !groups.some(group => group.id === change.groupId)) {
          throw invalid('groupId', 'This group is not in the course.');
        }
        const markedAt = change.attendance && clock.now();
        return updateMember(trx, { courseId, userId }, { ...change, markedAt });
      });
    }
    return this.read(actor, courseId, userId);
  }

  async remove(actor: Actor, courseId: string, userId: string): Promise<void> {
    const { access, rosterChanges } = this.core;
    const member = memberOf(await access.require(actor, courseId, 'teach'), userId);
    if (member.role === 'parent') return this.parentLinks.unlink(userId, member.childIds);

    await rosterChanges.forCourse(courseId, (trx, { course: { ownerId } }) => {
      if (isTeacher(member) && ![ownerId, userId].includes(actor.userId)) throw noAccess();
      if (userId === ownerId) throw conflict('is_owner', 'Hand the course over before leaving it.');
      return removeMember(trx, { courseId, userId });
    });
  }

  private async read(actor: Actor, courseId: string, userId: string): Promise<Member> {
    const grant = await this.core.access.require(actor, courseId, 'view');
    return memberView(grant, memberOf(grant, userId), this.core.avatarUrlOf);
  }

  /** `greet` runs only for a newcomer, in the same transaction, and refuses them by throwing. */
  private admit<Result>(
    key: MemberKey,
    greet?: (trx: Db, roster: Roster) => Promise<Result>
  ): Promise<Result | undefined> {
    const { clock, rosterChanges } = this.core;
    const write = async (trx: Db, roster: Roster): Promise<Result | undefined> => {
      if (roster.people.has(key.userId)) return undefined;
      const result = await greet?.(trx, roster);
      requireRoomFor(roster, 1);
      await insertMember(trx, { ...key, joinedAt: clock.now() });
      return result;
    };
    return rosterChanges.forCourse(key.courseId, write, key.userId);
  }

  private async storeJoinNotice(trx: Db, roster: Roster, pupilId: string): Promise<() => void> {
    const pupil = await findUser(trx, 'id', pupilId);
    if (!pupil) throw unauthorized();
    return this.core.notices.store(trx, teacherIds(roster), {
      kind: 'member_joined',
      courseId: roster.course.id,
      subjectId: pupilId,
      aboutUserId: pupilId,
      title: roster.course.title,
      body: `${pupil.displayName} joined.`,
      priority: 'normal',
      expiresAt: this.core.clock.now() + 12 * HOUR,
    });
  }
}
