import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { WARNING_LABELS, type WarningKind } from '@outdoor/contract/safety';
import { HOUR, MINUTE, SECOND } from '@outdoor/contract/time';
import { trackingEvents } from '@outdoor/contract/tracking';

import { activeWarnings } from './queries';
import type { SafetyService } from './service';
import type { Roster } from '../access/rosters';
import { isTrackedPupil, peopleIn, teacherIds } from '../access/visibility';
import { findUser } from '../accounts/queries';
import type { Core } from '../core';
import { reviewWarnings, type Cause } from './warning-rules';
import { courseLock, type RosterChange } from '../courses/roster-changes';
import { insertable } from '../infra/database/insertable';
import { exclusively, unheldRows } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';
import type { WarningRow } from '../infra/database/tables/outing';
import { groupBy } from '../infra/group-by';
import type { NewNotice } from '../notices/service';
import { groupCentresFor } from '../tracking/group-centres';
import { positionsIn, selectFixesSince } from '../tracking/queries';

const WATCH_EVERY_MS = 10 * SECOND;
/** Between courses, so that a district's round leaves most of the main thread to requests. */
const REST_MS = 10;
/** Enough for four fixes from a phone that stands still in a pocket. */
const TRACK_MS = 5 * MINUTE;

const warningOf = ({ course }: Roster, title: string, advice: string, now: number): NewNotice => ({
  kind: 'warning',
  courseId: course.id,
  subjectId: course.id,
  title,
  body: `${course.title}. ${advice}`,
  priority: 'urgent',
  expiresAt: now + HOUR,
});

const noticeOf = (roster: Roster, kind: WarningKind, causes: Cause[], now: number): NewNotice => {
  const only = causes.length === 1 && causes[0] ? roster.people.get(causes[0].userId) : undefined;
  const title = `${WARNING_LABELS[kind]}: ${only?.displayName ?? `${causes.length} pupils`}`;
  return {
    ...warningOf(roster, title, 'Open the safety board.', now),
    aboutUserId: only?.userId ?? null,
  };
};

/** The outing may have ended meanwhile, or another node's later look may have overtaken ours. */
const isAsReviewed = async (trx: Db, courseId: string, seen: WarningRow[]): Promise<boolean> => {
  const course = await trx
    .selectFrom('courses')
    .select('status')
    .where('id', '=', courseId)
    .executeTakeFirst();
  const active = await activeWarnings(trx, courseId);
  const seenIds = new Set(seen.map(warning => warning.id));
  return (
    course?.status === 'active' &&
    active.length === seen.length &&
    active.every(warning => seenIds.has(warning.id))
  );
};

/** Looks over every running outing: warnings for its teachers, and group centres for its parents. */
export class Watch {
  constructor(
    private readonly core: Core,
    private readonly safety: SafetyService
  ) {}

  async watchDue(now: number): Promise<void> {
    const { db } = this.core;
    const unwatched = db
      .selectFrom('courses')
      .select('id')
      .where('status', '=', 'active')
      .where('nextWatchAt', '<=', now);
    const due = await db
      .updateTable('courses')
      .set({ nextWatchAt: now + WATCH_EVERY_MS })
      .where('id', 'in', unheldRows(db, unwatched))
      .returning('id')
      .execute();
    for (const { id } of due) {
      await this.watch(id, now);
      await sleep(REST_MS);
    }
  }

  /** Nothing is watched after the end, so no warning is left standing. */
  async clearAll({ trx, after: { course }, afterwards }: RosterChange): Promise<void> {
    const { clock, notices } = this.core;
    await trx
      .updateTable('warnings')
      .set({ clearedAt: clock.now() })
      .where('courseId', '=', course.id)
      .where('clearedAt', 'is', null)
      .execute();
    await notices.withdraw(trx, course.id, ['warning']);
    afterwards(() => this.safety.publish(course.id));
  }

  /** Such a pupil drops off the map and the board. Their name goes with the account. */
  async noticeDeletedPupils({ trx, before, after, afterwards }: RosterChange): Promise<void> {
    const { clock, notices } = this.core;
    for (const pupil of peopleIn(before, isTrackedPupil)) {
      if (after.people.has(pupil.userId) || (await findUser(trx, 'id', pupil.userId))) continue;
      const group = after.groups.find(({ id }) => id === pupil.groupId);
      const deliver = await notices.store(
        trx,
        teacherIds(after),
        warningOf(
          after,
          `A pupil ${group ? `in ${group.name} ` : ''}deleted their account`,
          'They are no longer tracked. Count heads.',
          clock.now()
        )
      );
      afterwards(deliver);
    }
  }

  private async watch(courseId: string, now: number): Promise<void> {
    const { db, notices, realtime, rosters } = this.core;
    const rows = await positionsIn(db, courseId);
    const fixes = await selectFixesSince(db, courseId, now - TRACK_MS).execute();
    const active = await activeWarnings(db, courseId);
    const roster = await rosters.get(courseId);
    if (roster?.course.status !== 'active') return;

    const groupOf = (userId: string) => roster.people.get(userId)?.groupId;
    const byGroup = groupBy(rows, row => groupOf(row.userId));
    realtime.publishEach(
      trackingEvents.groupCentres,
      peopleIn(roster, person => person.role === 'parent'),
      viewer => {
        const groupIds = [...new Set(viewer.childIds.map(groupOf))];
        const near = groupIds.flatMap(id => (id && byGroup.get(id)) || []);
        return { courseId, items: groupCentresFor({ roster, viewer }, near, now) };
      }
    );

    const positions = new Map(rows.map(row => [row.userId, row]));
    const tracks = groupBy(fixes, fix => fix.userId);
    const { raised, cleared } = reviewWarnings({ roster, positions, tracks, now }, active);
    if (raised.length + cleared.length === 0) return;

    const deliveries = await exclusively(db, courseLock(courseId), async trx => {
      if (!(await isAsReviewed(trx, courseId, active))) return [];
      for (const { id } of cleared) {
        await trx.updateTable('warnings').set({ clearedAt: now }).where('id', '=', id).execute();
      }
      for (const causes of insertable(raised)) {
        const warnings = causes.map(cause => ({
          ...cause,
          id: randomUUID(),
          courseId,
          raisedAt: now,
        }));
        await trx.insertInto('warnings').values(warnings).execute();
      }
      const stored = [];
      for (const [kind, causes] of groupBy(raised, cause => cause.kind)) {
        stored.push(
          await notices.store(trx, teacherIds(roster), noticeOf(roster, kind, causes, now))
        );
      }
      return stored;
    });
    await this.safety.publish(courseId);
    for (const deliver of deliveries) deliver();
  }
}
