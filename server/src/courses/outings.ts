import { AUTO_END_DELAY_MS, AUTO_END_WARNING_MS, EXTENSION_MS } from '@outdoor/contract/courses';
import { DAY, MINUTE } from '@outdoor/contract/time';

import { teacherIds } from '../access/visibility';
import type { Core } from '../core';
import { updateCourse } from './queries';
import { autoEndOf } from './views';
import type { Actor } from '../infra/actor';
import type { CourseRow } from '../infra/database/tables/core';
import { conflict } from '../infra/errors';

const KEEP_FIXES_MS = DAY;

/** Moves a course from draft to active to ended. Repeating a step changes nothing. */
export class Outings {
  constructor(private readonly core: Core) {}

  async start(actor: Actor, courseId: string): Promise<void> {
    const course = await this.taughtCourse(actor, courseId);
    const now = this.core.clock.now();
    if (course.status === 'ended') throw conflict('outing_ended', 'This outing has ended.');
    if (course.status === 'draft' && autoEndOf(course) <= now) {
      throw conflict(
        'times_passed',
        "This course's times have passed. Set new ones first.",
        'endAt'
      );
    }
    await this.change(courseId, 'draft', { status: 'active', startedAt: now, nextWatchAt: now });
  }

  async end(actor: Actor, courseId: string): Promise<void> {
    const course = await this.taughtCourse(actor, courseId);
    if (course.status === 'draft') throw conflict('not_started', 'This outing has not started.');
    await this.finish(courseId, this.core.clock.now());
  }

  async extend(actor: Actor, courseId: string): Promise<void> {
    const course = await this.taughtCourse(actor, courseId);
    if (course.status !== 'active') throw conflict('not_active', 'This outing is not running.');
    await this.change(courseId, 'active', { endAt: course.endAt + EXTENSION_MS });
  }

  async endOverdue(now: number): Promise<void> {
    const overdue = await this.core.db
      .selectFrom('courses')
      .select(['id', 'endAt'])
      .where('status', '=', 'active')
      .where('endAt', '<=', now - AUTO_END_DELAY_MS)
      .execute();
    for (const course of overdue) await this.finish(course.id, autoEndOf(course));
  }

  async warnOfAutoEnd(now: number): Promise<void> {
    const { db, notices, rosters } = this.core;
    const ending = await db
      .updateTable('courses')
      .set(({ ref }) => ({ warnedEndAt: ref('endAt') }))
      .where('status', '=', 'active')
      .where('endAt', '<=', now - AUTO_END_DELAY_MS + AUTO_END_WARNING_MS)
      .where('endAt', '>', now - AUTO_END_DELAY_MS)
      .whereRef('warnedEndAt', 'is distinct from', 'endAt')
      .returning(['id', 'title', 'endAt'])
      .execute();

    for (const course of ending) {
      const roster = await rosters.get(course.id);
      const minutes = Math.ceil((autoEndOf(course) - now) / MINUTE);
      await notices.send(roster ? teacherIds(roster) : [], {
        kind: 'ending_soon',
        courseId: course.id,
        subjectId: course.id,
        title: `${course.title} ends by itself in ${minutes} min`,
        body: 'Tracking and the help button stop then. Extend the outing if you are still out.',
        priority: 'urgent',
        expiresAt: autoEndOf(course),
      });
    }
  }

  private async taughtCourse(actor: Actor, courseId: string): Promise<CourseRow> {
    return (await this.core.access.require(actor, courseId, 'teach')).roster.course;
  }

  private finish(courseId: string, endedAt: number): Promise<void> {
    const purgeAt = endedAt + KEEP_FIXES_MS;
    return this.change(courseId, 'active', {
      status: 'ended',
      endedAt,
      nextWatchAt: null,
      purgeAt,
    });
  }

  private async change(
    id: string,
    from: CourseRow['status'],
    to: Partial<CourseRow>
  ): Promise<void> {
    const { db, notices, rosterChanges } = this.core;
    await rosterChanges.forCourse(id, () => updateCourse(db, id, to, from));
    await notices.withdraw(db, id, ['ending_soon']);
  }
}
