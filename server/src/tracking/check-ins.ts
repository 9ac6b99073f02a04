import type { CheckIn, CheckInReply } from '@outdoor/contract/tracking';

import { Markers } from './markers';
import { moveRequest } from './move-request';
import { nextPosition, type Progress } from './next-position';
import type { Replies } from './replies';
import { checkInStatements } from './statements';
import type { Grant } from '../access/access';
import type { Core } from '../core';
import type { HelpAlerts } from '../help/alerts';
import type { NamedRequest } from '../help/queries';
import { takesHelp } from '../help/service';
import type { Actor } from '../infra/actor';
import { batched } from '../infra/batcher';
import { lock } from '../infra/database/locks';
import { isPostgres } from '../infra/database/postgres';
import type { Db } from '../infra/database/tables';
import { noAccess } from '../infra/errors';
import { groupBy } from '../infra/group-by';
import type { MemberKey } from '../members/queries';

/**
 * A commit costs as much as several check-ins, and a steady trickle of them would fill the main
 * thread. On SQLite, a help request waits for at most one batch.
 */
const PACE = { maxItems: 64, enoughItems: 16, gapMs: 25 };
/** Batches that run side by side. On SQLite they would only take turns, each with fewer in it. */
const POSTGRES_LANES = 3;

interface Arrival extends MemberKey {
  actor: Actor;
  checkIn: CheckIn;
  arrivedAt: number;
  grant?: Grant;
}

type Allowed = Required<Arrival>;

const keyOf = ({ courseId, userId }: MemberKey): string => courseId + userId;

const isAllowed = (arrival: Arrival): arrival is Allowed => arrival.grant !== undefined;

/** Stores uploads in shared commits, and answers each once it is on disk. */
export class CheckIns {
  private readonly statements: ReturnType<typeof checkInStatements>;
  private readonly markers: Markers;
  private readonly lanes: ((arrival: Arrival) => Promise<CheckInReply | undefined>)[];

  constructor(
    private readonly core: Core,
    private readonly alerts: HelpAlerts,
    private readonly replies: Replies
  ) {
    this.statements = checkInStatements(core.db);
    this.markers = new Markers(core);
    this.lanes = Array.from({ length: isPostgres(core.db) ? POSTGRES_LANES : 1 }, () =>
      batched((arrivals: Arrival[]) => this.handle(arrivals), PACE)
    );
  }

  async receive(actor: Actor, courseId: string, checkIn: CheckIn): Promise<CheckInReply> {
    const { userId } = actor;
    // One phone keeps to one lane, so its uploads are stored in order.
    const enqueue = this.lanes[parseInt(userId.slice(0, 4), 16) % this.lanes.length];
    const arrivedAt = this.core.clock.now();
    const reply = await enqueue?.({
      actor,
      userId,
      courseId,
      checkIn,
      arrivedAt,
      grant: undefined,
    });
    if (!reply) throw noAccess();
    return reply;
  }

  private async handle(arrivals: Arrival[]): Promise<(CheckInReply | undefined)[]> {
    const { access, db, notices } = this.core;
    // Access is judged as the write is stored, not as the upload joins the queue.
    for (const arrival of arrivals) {
      arrival.grant = await access.find(arrival, arrival.courseId, 'takePart');
    }
    const allowed = arrivals.filter(isAllowed);
    if (allowed.length === 0) return arrivals.map(() => undefined);

    const courses = new Map(allowed.map(arrival => [arrival.courseId, arrival]));
    const [progress, unresolved, unconfirmed] = await Promise.all([
      db.transaction().execute(trx => this.store(trx, allowed)),
      this.statements.readUnresolved(db, [...courses.values()]),
      notices.unconfirmed(allowed.map(({ actor }) => actor)),
    ]);
    const followed = await Promise.all(unresolved.map(request => this.follow(request, progress)));
    await this.markers.publish(progress);

    const requests = groupBy(followed, request => request.courseId);
    return Promise.all(
      arrivals.map(
        ({ actor, courseId, grant }) =>
          grant &&
          this.replies.to(
            grant,
            requests.get(courseId) ?? [],
            unconfirmed.get(actor.sessionId) ?? []
          )
      )
    );
  }

  private async store(trx: Db, arrivals: Allowed[]): Promise<Progress[]> {
    const { readPositions, savePositions, saveFixes } = this.statements;
    // A phone's retry may be on another node at this moment.
    await lock(
      trx,
      arrivals.map(({ userId }) => `position ${userId}`)
    );
    const positions = new Map((await readPositions(trx, arrivals)).map(row => [keyOf(row), row]));
    const stored: Progress[] = [];

    for (const arrival of arrivals) {
      const { checkIn, arrivedAt, grant } = arrival;
      const { course } = grant.roster;
      // Nothing is kept of a phone that checks in after the course's positions are erased.
      if (course.status === 'ended' && !takesHelp(course, arrivedAt)) continue;
      const key = keyOf(arrival);
      const progress = nextPosition(grant, positions.get(key), checkIn, arrivedAt);
      positions.set(key, progress.position);
      stored.push(progress);
    }
    await savePositions(trx, [...positions.values()]);
    await saveFixes(
      trx,
      stored.flatMap(({ history }) => history)
    );
    return stored;
  }

  /** A request follows its pupil, in a transaction of its own so that no press waits for a batch. */
  private async follow(request: NamedRequest, progress: Progress[]): Promise<NamedRequest> {
    const fixes = progress
      .filter(
        ({ position }) =>
          position.userId === request.userId && position.courseId === request.courseId
      )
      .flatMap(({ forHelp }) => forHelp);
    const moved = fixes.length > 0 && (await moveRequest(this.core.db, request, fixes));
    if (moved) await this.alerts.publish(moved);
    return moved || request;
  }
}
