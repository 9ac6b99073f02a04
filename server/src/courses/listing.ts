import type { Course } from '@outdoor/contract/courses';
import { LIMITS } from '@outdoor/contract/limits';

import type { Core } from '../core';
import { courseView } from './views';
import type { Actor } from '../infra/actor';
import { cursorAfter, newestFirst, type Page } from '../infra/database/paging';
import type { Db } from '../infra/database/tables';
import type { CourseRow } from '../infra/database/tables/core';
import { groupBy } from '../infra/group-by';

type Listed = Pick<CourseRow, 'id' | 'createdAt' | 'status'>;

/** A phone reads the first page at every reconnection, so years of past outings wait on later ones. */
const withFewEnded = (page: Page<Listed>): Page<Listed> => {
  const ended = page.items.filter(({ status }) => status === 'ended');
  const lastEnded = ended[LIMITS.endedCoursesPerPage - 1];
  if (!lastEnded) return page;
  const last = page.items.findLast(one => one === lastEnded || one.status !== 'ended') ?? lastEnded;
  const items = page.items.slice(0, page.items.indexOf(last) + 1);
  return items.length < page.items.length ? { items, nextCursor: cursorAfter(last) } : page;
};

/** Reads only the user's own place in each course: whole rosters would take far longer. */
const viewsOf = async (db: Db, { userId, role }: Actor, ids: string[]): Promise<Course[]> => {
  if (ids.length === 0) return [];
  const members = db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['courseId', 'userId', 'groupId', 'displayName'])
    .where('courseId', 'in', ids);
  const own =
    role === 'parent'
      ? members
          .innerJoin('parentLinks', 'parentLinks.childId', 'memberships.userId')
          .where('parentId', '=', userId)
          .where('confirmedAt', 'is not', null)
          .orderBy('parentLinks.createdAt')
      : members.where('userId', '=', userId);
  const [courses, groups, places] = await Promise.all([
    db.selectFrom('courses').selectAll().where('id', 'in', ids).execute(),
    db.selectFrom('groups').selectAll().where('courseId', 'in', ids).orderBy('position').execute(),
    own.execute(),
  ]);
  const groupsOf = groupBy(groups, group => group.courseId);
  const placesIn = groupBy(places, place => place.courseId);

  return courses
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .flatMap(course => {
      const family = placesIn.get(course.id);
      if (!family) return [];
      const people = new Map(family.map(place => [place.userId, place]));
      const viewer = {
        role,
        groupId: people.get(userId)?.groupId ?? null,
        childIds: role === 'parent' ? [...people.keys()] : [],
      };
      return courseView({
        roster: { course, groups: groupsOf.get(course.id) ?? [], people },
        viewer,
      });
    });
};

/** Every running course, then the rest with the newest first. */
export const listCourses = async (
  { access, db }: Core,
  actor: Actor,
  cursor: string | undefined
): Promise<Page<Course>> => {
  const mine = db
    .selectFrom('courses')
    .select(['id', 'createdAt', 'status'])
    .where('id', 'in', access.coursesOf(actor.userId));
  const active = cursor
    ? []
    : await mine.where('status', '=', 'active').orderBy('createdAt', 'desc').execute();
  const rest = withFewEnded(
    await newestFirst(mine.where('status', '!=', 'active'), 'courses', cursor)
  );
  const ids = [...active, ...rest.items].map(({ id }) => id);
  return { ...rest, items: await viewsOf(db, actor, ids) };
};
