import { sql, type SqlBool } from 'kysely';

import type { Person, Roster, RosterSource } from './rosters';
import { isTeacher } from './visibility';
import type { Actor } from '../infra/actor';
import type { Db } from '../infra/database/tables';
import { noAccess } from '../infra/errors';

const PERMISSIONS = {
  view: () => true,
  takePart: viewer => viewer.role !== 'parent',
  teach: isTeacher,
  own: (viewer, roster) => roster.course.ownerId === viewer.userId,
} satisfies Record<string, (viewer: Person, roster: Roster) => boolean>;

export type Permission = keyof typeof PERMISSIONS;

export interface Grant {
  roster: Roster;
  viewer: Person;
}

interface Asker {
  userId: string;
}

/** For what belongs to no course. */
export const requireTeacher = ({ role }: Actor): void => {
  if (role !== 'teacher') throw noAccess();
};

const coursesOf = (db: Db, userIds: string[]) =>
  db
    .selectFrom('memberships')
    .select('courseId')
    .where('userId', 'in', userIds)
    .union(
      db
        .selectFrom('parentLinks')
        .innerJoin('memberships', 'memberships.userId', 'parentLinks.childId')
        .select('courseId')
        .where('parentId', 'in', userIds)
        .where('confirmedAt', 'is not', null)
    );

/** Yet to come, running, or ended so lately that it still has its fixes and takes calls for help. */
const IS_CURRENT = sql<SqlBool>`(courses.status != 'ended' or courses."purgeAt" is not null)`;

/**
 * The courses that any of these users may view. Past ones pile up over the years, so a change to a
 * person is shown at once only in the current ones.
 */
export const courseIdsOf = async (
  db: Db,
  userIds: string[]
): Promise<{ current: string[]; past: string[] }> => {
  const courses = await db
    .selectFrom('courses')
    .select(['id', IS_CURRENT.as('isCurrent')])
    .where('id', 'in', coursesOf(db, userIds))
    .execute();
  const idsWhere = (current: boolean): string[] =>
    courses.filter(({ isCurrent }) => Boolean(isCurrent) === current).map(({ id }) => id);
  return { current: idsWhere(true), past: idsWhere(false) };
};

/** Answers "may this user do that". Every service method opens with one of these checks. */
export class Access {
  constructor(
    private readonly db: Db,
    private readonly rosters: RosterSource
  ) {}

  async find(asker: Asker, courseId: string, permission: Permission): Promise<Grant | undefined> {
    const roster = await this.rosters.get(courseId);
    const viewer = roster?.people.get(asker.userId);
    return roster && viewer && PERMISSIONS[permission](viewer, roster)
      ? { roster, viewer }
      : undefined;
  }

  /** Denies by default: a record that was not found has no course, and gets the same 403. */
  async require(
    asker: Asker,
    courseId: string | undefined,
    permission: Permission
  ): Promise<Grant> {
    const grant = courseId && (await this.find(asker, courseId, permission));
    if (!grant) throw noAccess();
    return grant;
  }

  /** A subquery for the ids of the courses that a user may view. */
  coursesOf(userId: string) {
    return coursesOf(this.db, [userId]);
  }

  async currentCourseIdsOf(userId: string): Promise<string[]> {
    return (await courseIdsOf(this.db, [userId])).current;
  }

  async shareACourse(userId: string, otherId: string): Promise<boolean> {
    const shared = await this.db
      .selectFrom('courses')
      .select('id')
      .where('id', 'in', this.coursesOf(userId))
      .where('id', 'in', this.coursesOf(otherId))
      .limit(1)
      .executeTakeFirst();
    return shared !== undefined;
  }

  async currentTeachersOf(pupilId: string): Promise<string[]> {
    const teachers = await this.db
      .selectFrom('memberships')
      .select('userId')
      .distinct()
      .where('courseId', 'in', this.coursesOfPupil(pupilId).where(IS_CURRENT))
      .where(({ selectFrom, eb }) =>
        eb(selectFrom('users').select('role').whereRef('id', '=', 'userId'), '=', 'teacher')
      )
      .execute();
    return teachers.map(teacher => teacher.userId);
  }

  /** For a teacher of any course, past or current, that this pupil is in. */
  async requireTeacherOf(asker: Actor, pupilId: string): Promise<void> {
    requireTeacher(asker);
    await this.coursesOfPupil(pupilId)
      .innerJoin('memberships as taught', 'taught.courseId', 'courses.id')
      .where('taught.userId', '=', asker.userId)
      .limit(1)
      .executeTakeFirstOrThrow(noAccess);
  }

  /** None for anyone else: only pupils have teachers. */
  private coursesOfPupil(pupilId: string) {
    return this.db
      .selectFrom('users as pupil')
      .innerJoin('memberships as own', 'own.userId', 'pupil.id')
      .innerJoin('courses', 'courses.id', 'own.courseId')
      .select('courses.id')
      .where('pupil.id', '=', pupilId)
      .where('pupil.role', '=', 'pupil');
  }
}
