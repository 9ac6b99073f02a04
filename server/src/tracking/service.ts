import { AFTER_END_MS } from '@outdoor/contract/reporting';
import { MINUTE, toIso } from '@outdoor/contract/time';
import type { Positions, TrailPoint } from '@outdoor/contract/tracking';

import { groupCentresFor } from './group-centres';
import { erasePositions, positionsIn, selectFixesSince } from './queries';
import type { Roster } from '../access/rosters';
import { idsOf, peopleIn, seesPosition } from '../access/visibility';
import type { Core } from '../core';
import { contactView, positionView } from './views';
import type { Actor } from '../infra/actor';
import type { Db } from '../infra/database/tables';
import { conflict } from '../infra/errors';
import { memberOf } from '../members/service';

const TRAIL_MS = 30 * MINUTE;

export class TrackingService {
  constructor(private readonly core: Core) {}

  async positions(actor: Actor, courseId: string): Promise<Positions> {
    const { access, clock, db } = this.core;
    const grant = await access.require(actor, courseId, 'view');
    const { roster, viewer } = grant;
    const now = clock.now();
    const rows = roster.course.status === 'ended' ? [] : await positionsIn(db, courseId);
    const visible = rows.filter(row => {
      const subject = roster.people.get(row.userId);
      return subject && seesPosition(viewer, subject);
    });
    return {
      items: visible.flatMap(row => positionView(row) ?? []),
      contacts: visible.map(contactView),
      groupCentres: groupCentresFor(grant, rows, now),
      serverTime: toIso(now),
    };
  }

  async trail(actor: Actor, courseId: string, userId: string): Promise<TrailPoint[]> {
    const { access, clock, db } = this.core;
    const grant = await access.require(actor, courseId, 'teach');
    const shown =
      grant.roster.course.status === 'active' &&
      seesPosition(grant.viewer, memberOf(grant, userId));
    if (!shown) return [];
    const fixes = await selectFixesSince(db, courseId, clock.now() - TRAIL_MS)
      .where('userId', '=', userId)
      .execute();
    return fixes.map(({ lat, lng, accuracyM, at }) => ({ lat, lng, accuracyM, at: toIso(at) }));
  }

  async forgetDeparted(before: Roster, after: Roster): Promise<void> {
    const departed = idsOf(peopleIn(before, person => !after.people.has(person.userId)));
    if (departed.length > 0) await erasePositions(this.core.db, after.course.id, departed);
  }

  /** Deleting the course would refuse a call for help that is still on its way. */
  async refuseWhilePhonesAreOut(trx: Db, courseId: string): Promise<void> {
    const unaware = await trx
      .selectFrom('positions')
      .innerJoin('courses', 'courses.id', 'positions.courseId')
      .innerJoin('users', 'users.id', 'positions.userId')
      .select('userId')
      .where(eb => eb.and({ courseId, role: 'pupil', heardEnd: 0 }))
      .where('endedAt', '>', this.core.clock.now() - AFTER_END_MS)
      .executeTakeFirst();
    if (unaware) {
      const message = "A pupil's phone has not heard of the end yet. Try again in half an hour.";
      throw conflict('phones_still_out', message);
    }
  }

  async purgeDue(now: number): Promise<void> {
    await this.core.db.transaction().execute(async trx => {
      const due = await trx
        .updateTable('courses')
        .set({ purgeAt: null })
        .where('purgeAt', '<=', now)
        .returning('id')
        .execute();
      for (const { id } of due) await erasePositions(trx, id);
    });
  }
}
