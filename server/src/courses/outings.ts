import { AUTO_END_DELAY_MS, AUTO_END_WARNING_MS, EXTENSION_MS } from '@outdoor/contract/courses';
import { DAY, MINUTE } from '@outdoor/contract/time';

import { loadRoster } from '../access/rosters';
import { teacherIds } from '../access/visibility';
import type { Core } from '../core';
import { updateCourse } from './queries';
import { courseLock } from './roster-changes';
import { autoEndOf } from './views';
import type { Actor } from '../infra/actor';
import { exclusively } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';
import type { CourseRow } from '../infra/database/tables/core';
import { conflict } from '../infra/errors';

const KEEP_FIXES_MS = DAY;

/** Decides on the course as it is now. Undefined leaves it so. */
type Step = (course: CourseRow) => Partial<CourseRow> | undefined;

const ending = (endedAt: number): Partial<CourseRow> => ({
  status: 'ended',
  endedAt,
  nextWatchAt: null,
  purgeAt: endedAt + KEEP_FIXES_MS,
});

/** Moves a course from draft to active to ended. Repeating a step changes nothing. */
export class Outings {
  constructor(private readonly core: Core) {}

  async start(actor: Actor, courseId: string): Promise<void> {
    await this.core.access.require(actor, courseId, 'teach');
    const now = this.core.clock.now();
    await this.take(courseId, course => {
      if (course.status === 'ended') throw conflict('outing_ended', 'This outing has ended.');
      if (course.status === 'active') return undefined;
      if (autoEndOf(course) <= now) {
        const message = "This course's times have passed. Set new ones first.";
        throw conflict('times_passed', message, 'endAt');
      }
      return { status: 'active', startedAt: now, nextWatchAt: now };
    });
  }

  async end(actor: Actor, courseId: string): Promise<void> {
    await this.core.access.require(actor, courseId, 'teach');
    await this.take(courseId, ({ status }) => {
      if (status === 'draft') throw conflict('not_started', 'This outing has not started.');
      return status === 'active' ? ending(this.core.clock.now()) : undefined;
    });
  }

  async extend(actor: Actor, courseId: string, from?: string): Promise<void> {
    await this.core.access.require(actor, courseId, 'teach');
    await this.take(courseId, ({ status, endAt }) => {
      if (status !== 'active') throw conflict('not_active', 'This outing is not running.');
      if (from && Date.parse(from) !== endAt) return undefined;
      return { endAt: endAt + EXTENSION_MS };
    });
  }

  async endOverdue(now: number): Promise<void> {
    const overdue = await this.core.db
      .selectFrom('courses')
      .select('id')
      .where('status', '=', 'active')
      .where('endAt', '<=', now - AUTO_END_DELAY_MS)
      .execute();
    // A teacher may have extended it since.
    const endIfOverdue: Step = course =>
      course.status === 'active' && autoEndOf(course) <= now
        ? ending(autoEndOf(course))
        : undefined;
    for (const { id } of overdue) await this.take(id, endIfOverdue);
  }

  async warnOfAutoEnd(now: number): Promise<void> {
    const { db } = this.core;
    const unwarned = await db
      .selectFrom('courses')
      .select(['id', 'endAt'])
      .where('status', '=', 'active')
      .where('endAt', '<=', now - AUTO_END_DELAY_MS + AUTO_END_WARNING_MS)
      .where('endAt', '>', now - AUTO_END_DELAY_MS)
      .whereRef('warnedEndAt', 'is distinct from', 'endAt')
      .execute();
    for (const { id, endAt } of unwarned) {
      const deliver = await exclusively(db, courseLock(id), trx => this.warn(trx, id, endAt, now));
      deliver?.();
    }
  }

  private async warn(
    trx: Db,
    id: string,
    endAt: number,
    now: number
  ): Promise<(() => void) | undefined> {
    const roster = await loadRoster(trx, id);
    if (roster?.course.status !== 'active') return undefined;
    const { course } = roster;
    if (course.endAt !== endAt || course.warnedEndAt === endAt) return undefined;

    await updateCourse(trx, id, { warnedEndAt: endAt });
    const minutes = Math.ceil((autoEndOf(course) - now) / MINUTE);
    return this.core.notices.store(trx, teacherIds(roster), {
      kind: 'ending_soon',
      courseId: id,
      subjectId: id,
      title: `${course.title} ends by itself in ${minutes} min`,
      body: 'Tracking and the help button stop then. Extend the outing if you are still out.',
      priority: 'urgent',
      expiresAt: autoEndOf(course),
    });
  }

  private take(id: string, step: Step): Promise<void> {
    const { notices, rosterChanges } = this.core;
    return rosterChanges.forCourse(id, async (trx, { course }) => {
      const change = step(course);
      if (!change) return;
      await updateCourse(trx, id, change);
      await notices.withdraw(trx, id, ['ending_soon']);
    });
  }
}
