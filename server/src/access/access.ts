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

/** The courses that any of these users may view. */
export const courseIdsOf = async (db: Db, userIds: string[]): Promise<string[]> =>
  (await coursesOf(db, userIds).execute()).map(row => row.courseId);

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

  courseIdsOf(userId: string): Promise<string[]> {
    return courseIdsOf(this.db, [userId]);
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

  /** The teachers of any course that this pupil is in. Nobody else has teachers. */
  async teachersOf(pupilId: string): Promise<string[]> {
    const teachers = await this.db
      .selectFrom('users as pupil')
      .innerJoin('memberships as own', 'own.userId', 'pupil.id')
      .innerJoin('memberships as other', 'other.courseId', 'own.courseId')
      .innerJoin('users as teacher', 'teacher.id', 'other.userId')
      .select('teacher.id')
      .distinct()
      .where('pupil.id', '=', pupilId)
      .where('pupil.role', '=', 'pupil')
      .where('teacher.role', '=', 'teacher')
      .execute();
    return teachers.map(teacher => teacher.id);
  }

  async requireTeacherOf(asker: Asker, pupilId: string): Promise<void> {
    if (!(await this.teachersOf(pupilId)).includes(asker.userId)) throw noAccess();
  }
}
