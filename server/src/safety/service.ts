import { sql, type SqlBool } from 'kysely';

import { LIMITS } from '@outdoor/contract/limits';
import { safetyEvents, type RollCall, type Safety } from '@outdoor/contract/safety';

import { teacherIds } from '../access/visibility';
import type { Core } from '../core';
import { listedPupilsOf, readSafety } from './queries';
import { courseLock } from '../courses/roster-changes';
import type { Actor } from '../infra/actor';
import { correctTime } from '../infra/clock';
import { insertable } from '../infra/database/insertable';
import { exclusively } from '../infra/database/locks';
import { conflict, invalid } from '../infra/errors';
import { groupBy } from '../infra/group-by';

const MARKED_TABLES = [
  ['memberships', 'userId'],
  ['listedPupils', 'id'],
] as const;

export class SafetyService {
  constructor(private readonly core: Core) {}

  async read(actor: Actor, courseId: string): Promise<Safety> {
    await this.core.access.require(actor, courseId, 'teach');
    return readSafety(this.core.db, courseId);
  }

  async takeRollCall(actor: Actor, courseId: string, rollCall: RollCall): Promise<Safety> {
    const { access, clock, db, rosterChanges } = this.core;
    const { roster } = await access.require(actor, courseId, 'teach');
    const listed = new Map((await listedPupilsOf(db, courseId)).map(pupil => [pupil.id, pupil]));
    // A roll call can wait in a queue, so a pupil who has left since is passed over.
    const marks = [...new Map(rollCall.marks.map(mark => [mark.pupilId, mark])).values()].filter(
      ({ pupilId }) => listed.has(pupilId) || roster.people.get(pupilId)?.role === 'pupil'
    );
    if (marks.length === 0) throw invalid('marks', 'None of these pupils is in the course.');
    const now = clock.now();
    const takenAt = rollCall.takenAt
      ? Math.max(0, correctTime(rollCall.takenAt, rollCall.sentAt, now))
      : now;

    await rosterChanges.forCourse(courseId, async trx => {
      const isNew = await trx
        .insertInto('rollCalls')
        .values({ id: rollCall.id, courseId, takenBy: actor.userId, takenAt })
        .onConflict(duplicate => duplicate.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!isNew) return;

      const rows = marks.map(({ pupilId, attendance }) => ({
        rollCallId: rollCall.id,
        userId: listed.has(pupilId) ? null : pupilId,
        listedName: listed.get(pupilId)?.displayName ?? null,
        attendance,
      }));
      for (const some of insertable(rows))
        await trx.insertInto('rollCallMarks').values(some).execute();

      // A roll call that waited for a signal must not undo a later word on the same pupil.
      const isLatest = sql<SqlBool>`coalesce("markedAt", 0) <= ${takenAt}`;
      for (const [attendance, alike] of groupBy(marks, mark => mark.attendance)) {
        const mark = { attendance, markedAt: takenAt };
        const ids = alike.map(({ pupilId }) => pupilId);
        for (const [table, key] of MARKED_TABLES) {
          await trx
            .updateTable(table)
            .set(mark)
            .where('courseId', '=', courseId)
            .where(key, 'in', ids)
            .where(isLatest)
            .execute();
        }
      }
    });
    return this.publish(courseId);
  }

  async listPupil(
    actor: Actor,
    courseId: string,
    id: string,
    displayName: string
  ): Promise<Safety> {
    const { access, db } = this.core;
    await access.require(actor, courseId, 'teach');
    await exclusively(db, courseLock(courseId), async trx => {
      if ((await listedPupilsOf(trx, courseId)).length >= LIMITS.membersPerCourse) {
        throw conflict('course_full', `A course lists at most ${LIMITS.membersPerCourse} pupils.`);
      }
      await trx
        .insertInto('listedPupils')
        .values({ id, courseId, displayName, attendance: 'expected' })
        .onConflict(duplicate => duplicate.doNothing())
        .execute();
    });
    return this.publish(courseId);
  }

  async unlistPupil(actor: Actor, courseId: string, id: string): Promise<Safety> {
    await this.core.access.require(actor, courseId, 'teach');
    await this.core.db
      .deleteFrom('listedPupils')
      .where(eb => eb.and({ id, courseId }))
      .execute();
    return this.publish(courseId);
  }

  async publish(courseId: string): Promise<Safety> {
    const { db, realtime, rosters } = this.core;
    const safety = await readSafety(db, courseId);
    const roster = await rosters.get(courseId);
    if (roster) realtime.publish(safetyEvents.update, teacherIds(roster), safety);
    return safety;
  }
}
