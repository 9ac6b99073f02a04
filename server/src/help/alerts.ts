import type { ServerEvent } from '@outdoor/contract/endpoint';
import {
  HELP_REMINDER_MS,
  HELP_REPEAT_MS,
  helpEvents,
  type HelpRequest,
} from '@outdoor/contract/help';
import { MINUTE } from '@outdoor/contract/time';

import type { Roster } from '../access/rosters';
import { looksAfter, peopleIn } from '../access/visibility';
import type { Core } from '../core';
import {
  addSteps,
  helpLock,
  readRequest,
  reviseRequest,
  stepOf,
  type NamedRequest,
} from './queries';
import { helpView, respondersTo } from './views';
import { exclusively } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';
import type { NoticeRow } from '../infra/database/tables/core';
import type { Draft, NewNotice } from '../notices/service';

const wording = (roster: Roster, request: NamedRequest, now: number) => {
  const name = request.displayName ?? 'Someone';
  if (request.status === 'acknowledged') {
    const body = `${roster.course.title}. Resolve it once they are safe.`;
    const title = `${name}'s call for help is not resolved`;
    return { kind: 'help_reminder', priority: 'urgent', title, body } as const;
  }
  const waited = Math.floor((now - request.waitingSince) / MINUTE);
  const facts = [
    roster.course.title,
    waited > 0 && `No answer for ${waited} min`,
    request.late && 'Arrived after the outing ended',
    request.lat === null && 'Position unknown',
  ];
  const body = `${facts.filter(Boolean).join('. ')}.`;
  return { kind: 'help', priority: 'high', title: `${name} needs help`, body } as const;
};

const alertOf = (roster: Roster, request: NamedRequest, now: number): NewNotice => ({
  ...wording(roster, request, now),
  courseId: request.courseId,
  subjectId: request.id,
  aboutUserId: request.userId,
  expiresAt: null,
});

/** Tells people of help requests: pushes to the teachers, and events to all who may see them. */
export class HelpAlerts {
  constructor(private readonly core: Core) {}

  first(db: Db, roster: Roster, request: NamedRequest): Draft {
    const alert = alertOf(roster, request, request.createdAt);
    return this.core.notices.draft(db, respondersTo(roster, request.userId), alert);
  }

  /** Replaces the request's earlier alert. Call the result once the transaction has committed. */
  async renew(trx: Db, roster: Roster, request: NamedRequest): Promise<() => void> {
    const alert = alertOf(roster, request, this.core.clock.now());
    await this.withdraw(trx, request.id);
    return this.core.notices.store(trx, respondersTo(roster, request.userId), alert);
  }

  withdraw(trx: Db, requestId: string): Promise<void> {
    return this.core.notices.withdraw(trx, requestId, ['help', 'help_reminder']);
  }

  async publish(
    request: NamedRequest,
    event: ServerEvent<HelpRequest> = helpEvents.update
  ): Promise<void> {
    const { avatarUrlOf, realtime, urgent } = this.core;
    const roster = await urgent.rosters.get(request.courseId);
    if (!roster) return;
    const viewers = peopleIn(roster, viewer => looksAfter(viewer, request.userId));
    realtime.publishEach(event, viewers, viewer =>
      helpView({ roster, viewer }, request, avatarUrlOf)
    );
  }

  /** Never fails: the alert is stored, and goes out again until a teacher's device confirms it. */
  async sound(request: NamedRequest, deliver: () => void): Promise<void> {
    await this.publish(request, helpEvents.new)
      .then(deliver)
      .catch((err: unknown) => this.core.app.log.warn({ err }, 'A help alert waits for its retry'));
  }

  async repeatDue(now: number): Promise<void> {
    const due = await this.core.urgent.db
      .selectFrom('helpRequests')
      .select(['id', 'courseId', 'userId', 'status'])
      .where('nextAlertAt', '<=', now)
      .execute();
    for (const request of due) await this.repeat(request, now);
  }

  /** Feeds the pupil's "reached a teacher's phone". */
  async noteReceipt({ kind, subjectId, userId }: NoticeRow): Promise<void> {
    if (kind !== 'help') return;
    const now = this.core.clock.now();
    const reached = await this.core.db.transaction().execute(async trx => {
      const first = reviseRequest(trx, subjectId, { reachedAt: now }).where(
        'reachedAt',
        'is',
        null
      );
      if (!(await first.executeTakeFirst())) return undefined;
      await addSteps(trx, stepOf(subjectId, 'reached', now, userId));
      return readRequest(trx, subjectId);
    });
    if (reached) await this.publish(reached);
  }

  private async repeat(
    { id, courseId, userId, status }: Pick<NamedRequest, 'id' | 'courseId' | 'userId' | 'status'>,
    now: number
  ): Promise<void> {
    const { db, rosters } = this.core.urgent;
    const roster = await rosters.get(courseId);
    if (!roster) return;
    const isOpen = status === 'open';
    const repeated = await exclusively(db, helpLock(userId), async trx => {
      const claimed = await reviseRequest(trx, id, {
        nextAlertAt: now + (isOpen ? HELP_REPEAT_MS : HELP_REMINDER_MS),
        alertCount: eb => eb('alertCount', '+', 1),
      })
        .where('nextAlertAt', '<=', now)
        .where('status', '=', status)
        .executeTakeFirst();
      if (!claimed) return undefined;
      await addSteps(trx, stepOf(id, isOpen ? 'repeated' : 'reminded', now));
      const request = await readRequest(trx, id);
      return { request, deliver: await this.renew(trx, roster, request) };
    });
    if (!repeated) return;
    await this.publish(repeated.request);
    repeated.deliver();
  }
}
