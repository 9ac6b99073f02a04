import type { Notice } from '@outdoor/contract/notices';
import { AFTER_END_MS } from '@outdoor/contract/reporting';
import { toIso } from '@outdoor/contract/time';
import { trackingEvents, type CheckIn, type CheckInReply } from '@outdoor/contract/tracking';

import type { Grant } from '../access/access';
import { idsOf, isTeacher, isTrackedPupil, peopleIn, seesPosition } from '../access/visibility';
import type { Announcements } from '../announcements/service';
import type { Core } from '../core';
import { advance, type TimedFix } from './fix-rules';
import { isSharing, nextPosition, type Progress } from './next-position';
import { positionsIn, positionsOf, saveFixes, savePositions } from './queries';
import { contactView, positionView } from './views';
import { autoEndOf } from '../courses/views';
import { readRequest, reviseRequest, selectUnresolved, type NamedRequest } from '../help/queries';
import type { Help } from '../help/routes';
import { takesHelp } from '../help/service';
import type { Actor } from '../infra/actor';
import { batched } from '../infra/batcher';
import type { Db } from '../infra/database/tables';
import type { PositionRow } from '../infra/database/tables/outing';
import { noAccess } from '../infra/errors';
import { groupBy } from '../infra/group-by';

/** A help request waits for at most one batch. */
const CHECK_INS_PER_COMMIT = 64;

interface Arrival {
  actor: Actor;
  courseId: string;
  checkIn: CheckIn;
  arrivedAt: number;
}

type Allowed = Arrival & { grant: Grant };

const keyOf = (row: Pick<PositionRow, 'courseId' | 'userId'>): string => row.courseId + row.userId;

const moveRequest = async (
  trx: Db,
  request: NamedRequest,
  fixes: TimedFix[]
): Promise<NamedRequest> => {
  const { lat, lng, accuracyM, fixAt } = request;
  const known = lat !== null && lng !== null && fixAt !== null;
  const shown = known ? { lat, lng, accuracyM: accuracyM ?? Infinity, at: fixAt } : undefined;
  const next = advance(shown, fixes);
  if (!next || next === shown) return request;
  const place = { lat: next.lat, lng: next.lng, accuracyM: next.accuracyM, fixAt: next.at };
  await reviseRequest(trx, request.id, place).execute();
  return readRequest(trx, request.id);
};

/** Stores uploads in shared commits, and answers each with what its phone must know now. */
export class CheckIns {
  private readonly enqueue = batched(
    (arrivals: Arrival[]) => this.handle(arrivals),
    CHECK_INS_PER_COMMIT
  );

  constructor(
    private readonly core: Core,
    private readonly help: Help,
    private readonly announcements: Announcements
  ) {}

  async receive(actor: Actor, courseId: string, checkIn: CheckIn): Promise<CheckInReply> {
    const reply = await this.enqueue({
      actor,
      courseId,
      checkIn,
      arrivedAt: this.core.clock.now(),
    });
    if (!reply) throw noAccess();
    return reply;
  }

  private async handle(arrivals: Arrival[]): Promise<(CheckInReply | undefined)[]> {
    const { access, notices } = this.core;
    // Access is judged as the write is stored, not as the upload joins the queue.
    const judged = await Promise.all(
      arrivals.map(async arrival => {
        const grant = await access.find(arrival.actor, arrival.courseId, 'takePart');
        return grant && { ...arrival, grant };
      })
    );
    const allowed = judged.filter(arrival => arrival !== undefined);
    if (allowed.length === 0) return judged.map(() => undefined);

    const requests = groupBy(await this.store(allowed), request => request.courseId);
    const unconfirmed = await notices.unconfirmed(allowed.map(({ actor }) => actor.sessionId));
    return Promise.all(
      judged.map(
        arrival =>
          arrival &&
          this.reply(
            arrival.grant,
            requests.get(arrival.courseId) ?? [],
            unconfirmed.get(arrival.actor.sessionId) ?? []
          )
      )
    );
  }

  /** Returns the unresolved help requests of the courses concerned. */
  private async store(arrivals: Allowed[]): Promise<NamedRequest[]> {
    const members = arrivals.map(({ courseId, actor }) => ({ courseId, userId: actor.userId }));
    const courseIds = [...new Set(members.map(member => member.courseId))];
    const updates: [Grant, Progress][] = [];
    const movedRequests: NamedRequest[] = [];

    const requests = await this.core.db.transaction().execute(async trx => {
      const positions = new Map((await positionsOf(trx, members)).map(row => [keyOf(row), row]));
      const unresolved = await selectUnresolved(trx).where('courseId', 'in', courseIds).execute();

      for (const { actor, courseId, checkIn, arrivedAt, grant } of arrivals) {
        const { course } = grant.roster;
        // Nothing is kept of a phone that checks in after the course's positions are erased.
        if (course.status === 'ended' && !takesHelp(course, arrivedAt)) continue;
        const key = keyOf({ courseId, userId: actor.userId });
        const progress = nextPosition(grant, positions.get(key), checkIn, arrivedAt);
        positions.set(key, progress.position);
        updates.push([grant, progress]);

        for (const [index, request] of unresolved.entries()) {
          if (request.userId !== actor.userId || request.courseId !== courseId) continue;
          const moved = await moveRequest(trx, request, progress.forHelp);
          if (moved !== request) movedRequests.push((unresolved[index] = moved));
        }
      }
      await savePositions(trx, [...positions.values()]);
      await saveFixes(
        trx,
        updates.flatMap(([, progress]) => progress.history)
      );
      return unresolved;
    });

    for (const request of movedRequests) await this.help.alerts.publish(request);
    for (const [{ viewer }, progress] of updates) await this.publish(viewer.userId, progress);
    return requests;
  }

  private async publish(userId: string, { position, moved }: Progress): Promise<void> {
    const { realtime, rosters } = this.core;
    const roster = await rosters.get(position.courseId);
    const subject = roster?.people.get(userId);
    if (!roster || !subject || roster.course.status === 'ended') return;

    const viewers = idsOf(peopleIn(roster, viewer => seesPosition(viewer, subject)));
    const marker = moved ? positionView(position) : undefined;
    if (marker) realtime.publishToScreens(trackingEvents.fix, viewers, marker);
    else realtime.publishToScreens(trackingEvents.contact, viewers, contactView(position));
  }

  private async reply(
    grant: Grant,
    requests: NamedRequest[],
    notices: Notice[]
  ): Promise<CheckInReply> {
    const { course } = grant.roster;
    const now = this.core.clock.now();
    const helpRequests = this.help.service.visibleTo(grant, requests);
    const asksForHelp =
      takesHelp(course, now) && requests.some(({ userId }) => userId === grant.viewer.userId);
    const announced = notices.filter(
      ({ kind, courseId }) => kind === 'announcement' && courseId === course.id
    );

    return {
      status: course.status,
      serverTime: toIso(now),
      autoEndAt: toIso(autoEndOf(course)),
      shareLocation: isSharing(grant) || asksForHelp,
      keepCheckingIn:
        course.status === 'active' ||
        asksForHelp ||
        (isTeacher(grant.viewer) && (requests.length > 0 || (await this.awaitsPupils(grant, now)))),
      helpRequests,
      announcements: await this.announcements.byIds(
        grant,
        announced.map(notice => notice.subjectId)
      ),
      notices,
    };
  }

  /** A phone that has not heard of the end may still hold a call for help. */
  private async awaitsPupils({ roster }: Grant, now: number): Promise<boolean> {
    const { id, endedAt } = roster.course;
    if (endedAt === null || now >= endedAt + AFTER_END_MS) return false;
    const positions = await positionsIn(this.core.db, id);
    const heard = new Set(positions.filter(row => row.heardEnd).map(row => row.userId));
    return peopleIn(roster, isTrackedPupil).some(pupil => !heard.has(pupil.userId));
  }
}
