import { randomUUID } from 'node:crypto';

import {
  heartbeatSchema,
  isRunning,
  liveEvents,
  type CourseStreams,
  type EndReason,
  type LiveSession,
} from '@outdoor/contract/live';
import { THUMB_FILE } from '@outdoor/contract/media';
import { SECOND } from '@outdoor/contract/time';

import { streamEnded } from './errors';
import type { Lifecycle } from './lifecycle';
import type { LiveParts } from './parts';
import { PLAYLIST_FILE } from './playlist';
import { findSession, pupilsMayStream, reviseRunning, selectSessions } from './queries';
import { presenterOf } from './views';
import type { Grant } from '../access/access';
import { isTeacher, isTracked } from '../access/visibility';
import { findPost } from '../feed/queries';
import type { Actor } from '../infra/actor';
import type { LiveRow } from '../infra/database/tables/live';
import { conflict, Fault, HttpError, idInUse, noAccess } from '../infra/errors';
import { plainThumb } from '../media/pictures';

/** A host that has missed this many seconds of heartbeats has probably crashed. */
const ABANDONED_MS = 5 * SECOND;
/** Each stream holds a worker thread and its share of the processor. */
const MOST_STREAMS = 40;
/** An hour at the best quality. */
const STREAM_BYTES = 400 * 1024 * 1024;

/** Starting, stopping and listing streams. */
export class Live {
  constructor(
    private readonly parts: LiveParts,
    private readonly lifecycle: Lifecycle
  ) {}

  async start(actor: Actor, courseId: string, wantedId?: string): Promise<LiveSession> {
    const { db, access, clock } = this.parts;
    const grant = await access.require(actor, courseId, 'takePart');
    const isPupil = grant.viewer.role === 'pupil';
    if (isPupil && !(await pupilsMayStream(db, courseId))) {
      throw new HttpError(403, 'streaming_off', 'Your teacher has switched off going live.');
    }
    const id = wantedId ?? randomUUID();
    const hostId = actor.userId;
    await this.freeAbandonedSlot(hostId, id);

    const now = clock.now();
    const onOuting = grant.roster.course.status === 'active' && isTracked(grant.viewer);
    const { hostState, clipMs } = heartbeatSchema.parse({});
    const created = await db
      .insertInto('liveSessions')
      .values({
        ...{ id, courseId, hostId, slot: hostId, status: 'starting', hostState, clipMs },
        ...{ startedAt: now, contactAt: now, turns: '[]' },
        // Outside an outing, a pupil is probably at home.
        replayStartsHidden: Number(isPupil && !onOuting),
      })
      .onConflict(clash => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) await this.prepare(id, hostId);

    const row = await findSession(db, id);
    if (row && (row.hostId !== hostId || row.courseId !== courseId)) throw idInUse();
    if (row) return this.present(row, grant);
    // With no id to tell them apart, a second request is taken for a double tap.
    const running = await this.lifecycle.open().where('slot', '=', hostId).executeTakeFirst();
    if (!wantedId && running?.courseId === courseId) return this.present(running, grant);
    throw conflict('already_live', 'You are already live, perhaps on another device.');
  }

  /** Once its post is hidden or deleted, others learn only that the stream is over. */
  async get(actor: Actor, id: string): Promise<LiveSession> {
    const { row, grant } = await this.require(actor, id);
    if (!isRunning(row) && row.hostId !== actor.userId && !isTeacher(grant.viewer)) {
      const post = await findPost(this.parts.db, id);
      if (!post || post.hidden) throw streamEnded();
    }
    return this.present(row, grant);
  }

  async stop(actor: Actor, id: string, hostsReason: EndReason): Promise<LiveSession> {
    const { row, grant } = await this.require(actor, id);
    const isHost = row.hostId === actor.userId;
    if (!isHost && !isTeacher(grant.viewer)) throw noAccess();
    if (isRunning(row)) await this.lifecycle.end(id, isHost ? hostsReason : 'stopped_by_teacher');
    return this.get(actor, id);
  }

  async list(actor: Actor, courseId: string): Promise<CourseStreams> {
    const { db, access } = this.parts;
    const grant = await access.require(actor, courseId, 'view');
    const rows = await selectSessions(db)
      .where('courseId', '=', courseId)
      .where('status', '=', 'live')
      .orderBy('startedAt', 'desc')
      .execute();
    return {
      items: await Promise.all(rows.map(row => this.present(row, grant))),
      pupilsMayStream: await pupilsMayStream(db, courseId),
    };
  }

  async setPupilsMayStream(actor: Actor, courseId: string, may: boolean): Promise<CourseStreams> {
    const { db, access, realtime } = this.parts;
    const { roster } = await access.require(actor, courseId, 'teach');
    await (may
      ? db.deleteFrom('liveBans').where('courseId', '=', courseId).execute()
      : db
          .insertInto('liveBans')
          .values({ courseId })
          .onConflict(clash => clash.doNothing())
          .execute());
    await this.stopForbidden(courseId);
    const settings = { courseId, pupilsMayStream: may };
    realtime.publish(liveEvents.settings, [...roster.people.keys()], settings);
    return this.list(actor, courseId);
  }

  /** Stops the streams of hosts who have been removed, or may no longer stream. */
  async stopForbidden(courseId: string): Promise<void> {
    const { db, access } = this.parts;
    const rows = await this.lifecycle.open().where('courseId', '=', courseId).execute();
    for (const { id, hostId } of rows) {
      const host = (await access.find({ userId: hostId }, courseId, 'takePart'))?.viewer;
      const allowed = host && (isTeacher(host) || (await pupilsMayStream(db, courseId)));
      if (!allowed) await this.lifecycle.end(id, 'stopped_by_teacher');
    }
  }

  async require(actor: Actor, id: string): Promise<{ row: LiveRow; grant: Grant }> {
    const row = await findSession(this.parts.db, id);
    const grant = await this.parts.access.require(actor, row?.courseId, 'view');
    if (!row) throw noAccess();
    return { row, grant };
  }

  async present(row: LiveRow, { roster, viewer }: Grant): Promise<LiveSession> {
    return (await presenterOf(this.parts, row, roster))(viewer);
  }

  private async freeAbandonedSlot(hostId: string, newId: string): Promise<void> {
    const old = await this.lifecycle.open().where('slot', '=', hostId).executeTakeFirst();
    if (!old || old.id === newId) return;
    const silent = this.parts.clock.now() - old.contactAt >= ABANDONED_MS;
    if (silent || old.hostState === 'paused') await this.lifecycle.end(old.id, 'lost_contact');
  }

  /** Gives a new session somewhere to store its segments, or marks it as failed. */
  private async prepare(id: string, hostId: string): Promise<void> {
    const { db, media, log } = this.parts;
    try {
      const streams = (await this.lifecycle.open().execute()).length;
      if (streams > MOST_STREAMS) throw new Fault(`${MOST_STREAMS} streams are running`);
      await media.store.requireRoomFor(STREAM_BYTES);
      const record = await media.create(
        { ownerId: hostId, type: 'stream', fileName: PLAYLIST_FILE },
        { [THUMB_FILE]: await plainThumb(640, 480) }
      );
      await reviseRunning(db, id).set('mediaId', record.id).execute();
    } catch (error) {
      log.warn({ err: error }, 'Could not start a stream');
      await this.lifecycle.end(id, 'capture_failed');
    }
  }
}
