import {
  HELP_REMINDER_MS,
  HELP_TRANSITIONS,
  LATE_HELP_MS,
  type HelpAction,
  type HelpPress,
  type HelpRequest,
  type HelpStatus,
} from '@outdoor/contract/help';

import type { Grant } from '../access/access';
import { isTeacher, looksAfter } from '../access/visibility';
import type { Core } from '../core';
import type { HelpAlerts } from './alerts';
import { draftRequest, joinPress } from './presses';
import {
  addSteps,
  findByPress,
  helpLock,
  readRequest,
  reviseRequest,
  selectRequests,
  selectUnresolved,
  stepOf,
  type NamedRequest,
} from './queries';
import { helpView } from './views';
import type { Actor } from '../infra/actor';
import { insertNew, isKeyTaken } from '../infra/database/insert-new';
import { exclusively } from '../infra/database/locks';
import { newestFirst, type Page } from '../infra/database/paging';
import type { Db } from '../infra/database/tables';
import type { CourseRow } from '../infra/database/tables/core';
import type { HelpRequestRow } from '../infra/database/tables/outing';
import { conflict, idInUse, noAccess } from '../infra/errors';

const WHY_NOT: Record<HelpStatus, string> = {
  open: 'Acknowledge this request first.',
  acknowledged: 'A teacher is already on the way.',
  resolved: 'This request has been resolved.',
  cancelled: 'This request was cancelled.',
};

export const takesHelp = ({ status, endedAt }: CourseRow, now: number): boolean =>
  status === 'active' || (endedAt !== null && now <= endedAt + LATE_HELP_MS);

export class HelpService {
  constructor(
    private readonly core: Core,
    private readonly alerts: HelpAlerts
  ) {}

  async raise(actor: Actor, courseId: string, press: HelpPress): Promise<HelpRequest> {
    const { access, db } = this.core.urgent;
    const grant = await access.require(actor, courseId, 'takePart');

    // SQLite flushes as the connection is given back. The reply waits for that, but not the alarm:
    // a press that a power cut loses is sent again.
    const { request, alarm } = await db.connection().execute(async connection => {
      const { request, deliver } = await this.store(connection, grant, press);
      return { request, alarm: deliver && this.alerts.sound(request, deliver) };
    });
    await alarm;
    return helpView(grant, request, this.core.avatarUrlOf);
  }

  async ofCourse(actor: Actor, courseId: string, cursor?: string): Promise<Page<HelpRequest>> {
    const { access, db } = this.core;
    const grant = await access.require(actor, courseId, 'view');
    const { viewer } = grant;
    const all = selectRequests(db).where('courseId', '=', courseId);
    const visible = isTeacher(viewer)
      ? all
      : all.where('userId', 'in', [viewer.userId, ...viewer.childIds]);

    const unresolved = cursor
      ? []
      : await visible.where('resolvedAt', 'is', null).orderBy('pressedAt').execute();
    const closed = await newestFirst(
      visible.where('resolvedAt', 'is not', null),
      'helpRequests',
      cursor
    );
    const open = (request: NamedRequest): number => Number(request.status === 'open');
    unresolved.sort((a, b) => open(b) - open(a));
    return { ...closed, items: this.visibleTo(grant, [...unresolved, ...closed.items]) };
  }

  async unresolved(actor: Actor): Promise<HelpRequest[]> {
    const { access, db } = this.core.urgent;
    const requests = await selectUnresolved(db)
      .where('courseId', 'in', access.coursesOf(actor.userId))
      .execute();
    const views = requests.map(async request => {
      const grant = await access.find(actor, request.courseId, 'view');
      return grant ? this.visibleTo(grant, [request]) : [];
    });
    return (await Promise.all(views)).flat();
  }

  visibleTo(grant: Grant, requests: NamedRequest[]): HelpRequest[] {
    return requests
      .filter(request => looksAfter(grant.viewer, request.userId))
      .map(request => helpView(grant, request, this.core.avatarUrlOf));
  }

  /** Repeating an action returns the request as it is: the first teacher to answer stays named. */
  async act(
    actor: Actor,
    id: string,
    action: HelpAction,
    { note, ifLastPress }: { note?: string | null; ifLastPress?: string } = {}
  ): Promise<HelpRequest> {
    const { access, db } = this.core.urgent;
    const found = await findByPress(db, id);
    const grant = await access.require(
      actor,
      found?.courseId,
      action === 'cancel' ? 'takePart' : 'teach'
    );
    const isOwn = found?.userId === actor.userId;
    // Acknowledging your own request would silence the other teachers' alarms.
    if (!found || (action === 'cancel' && !isOwn) || (action === 'acknowledge' && isOwn)) {
      throw noAccess();
    }

    const { from, to } = HELP_TRANSITIONS[action];
    const now = this.core.clock.now();
    const columns: Partial<HelpRequestRow> =
      action === 'acknowledge'
        ? { ackBy: actor.userId, ackAt: now, nextAlertAt: now + HELP_REMINDER_MS }
        : { resolvedAt: now, nextAlertAt: null, note: note || null };

    const { request, changed } = await exclusively(db, helpLock(found.userId), async trx => {
      const claimed = await reviseRequest(trx, found.id, { ...columns, status: to })
        .where('status', '=', from)
        .$if(ifLastPress !== undefined, update => update.where('lastPressId', '=', id))
        .executeTakeFirst();
      if (claimed) {
        await addSteps(trx, stepOf(found.id, to, now, actor.userId));
        await this.alerts.withdraw(trx, found.id);
      }
      return { request: await readRequest(trx, found.id), changed: claimed !== undefined };
    });
    if (!changed && request.status === from)
      throw conflict('pressed_again', 'You have called again since.');
    if (request.status !== to) throw conflict(`help_${request.status}`, WHY_NOT[request.status]);
    if (changed) await this.alerts.publish(request);
    return helpView(grant, request, this.core.avatarUrlOf);
  }

  /** A press that is known already gives nothing to deliver. */
  private async store(
    db: Db,
    grant: Grant,
    press: HelpPress
  ): Promise<{ request: NamedRequest; deliver?: () => void }> {
    const { roster, viewer } = grant;
    const now = this.core.clock.now();
    const isInTime = takesHelp(roster.course, now);
    const draft = draftRequest(db, grant, press, now);
    const alert = this.alerts.first(db, roster, draft.request);
    const inserts = [...draft.inserts, ...alert.inserts];
    const opened = { request: draft.request, deliver: alert.deliver };
    // Nothing is read or locked first, so that a first call waits for the database only once.
    if (isInTime && (await insertNew(db, inserts))) return opened;

    const inTurn = () =>
      exclusively(db, helpLock(viewer.userId), async trx => {
        const known = await findByPress(trx, press.id);
        if (known && (known.userId !== viewer.userId || known.courseId !== roster.course.id)) {
          throw idInUse();
        }
        if (known) return { request: known };
        if (!isInTime) throw conflict('not_active', 'This outing is not running. Find an adult.');
        const request = await joinPress(trx, grant, press, now);
        if (request) return { request, deliver: await this.alerts.renew(trx, roster, request) };
        // The request that stood in the way has just been closed.
        for (const insert of inserts) await trx.executeQuery(insert);
        return opened;
      });
    // Another press, which took no lock, may have opened the next request meanwhile.
    return inTurn().catch((error: Error) => (isKeyTaken(error) ? inTurn() : Promise.reject(error)));
  }
}
