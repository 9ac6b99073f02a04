import { isRunning, LIVE_LIMITS, statusAtEnd, type EndReason } from '@outdoor/contract/live';

import type { LiveParts } from './parts';
import type { Playback } from './playback';
import { PLAYABLE_SEGMENTS } from './playlist';
import { findSession, reviseRunning, reviseSession, selectSessions } from './queries';
import { Recorders } from './recorders';
import type { Viewers } from './viewers';
import { announce } from './views';
import { findPost } from '../feed/queries';
import type { LiveRow } from '../infra/database/tables/live';

const dueReason = (row: LiveRow, now: number): EndReason | null => {
  if (now - row.startedAt >= LIVE_LIMITS.streamMs) return 'time_limit';
  if (now - row.contactAt >= LIVE_LIMITS.silenceMs) return 'lost_contact';
  const stuck = row.status === 'starting' && now - row.startedAt >= LIVE_LIMITS.startMs;
  return stuck ? 'capture_failed' : null;
};

/** Takes a stream from starting to live to ended, and its post along with it. */
export class Lifecycle {
  readonly recorders: Recorders;

  constructor(
    private readonly parts: LiveParts,
    private readonly playback: Playback,
    private readonly viewers: Viewers
  ) {
    this.recorders = new Recorders(parts, playback, (row, turned) => this.grown(row, turned));
  }

  /** The slots in use, which includes any stream whose end a crash interrupted. */
  open() {
    return selectSessions(this.parts.db).where('slot', 'is not', null);
  }

  /** Of several nodes that end a stream at once, one does, and its reason stands. */
  async end(id: string, endReason: EndReason): Promise<void> {
    const { db, clock } = this.parts;
    const row = await findSession(db, id);
    if (!row || !isRunning(row)) return;
    // What a teacher stops, nobody should hear more of. Otherwise the last words are kept.
    if (endReason !== 'stopped_by_teacher') await this.recorders.drain(row);
    const ended = await reviseRunning(db, id)
      .set(eb => ({
        status: eb
          .case('status')
          .when('starting')
          .then(statusAtEnd('starting', endReason))
          .else(statusAtEnd('live', endReason))
          .end(),
      }))
      .set({ endReason, endedAt: clock.now(), viewerCount: 0 })
      .executeTakeFirst();
    if (ended) await this.settle(ended);
  }

  async endWhatIsDue(now: number): Promise<void> {
    const ending = (await this.open().execute()).map(row => {
      const reason = dueReason(row, now);
      return isRunning(row) ? reason && this.end(row.id, reason) : this.settle(row);
    });
    await Promise.allSettled(ending);
    await Promise.all(ending);
  }

  private async grown(row: LiveRow, turned: boolean): Promise<void> {
    if (row.status === 'starting' && row.segmentCount >= PLAYABLE_SEGMENTS) await this.goLive(row);
    else if (turned) await announce(this.parts, row);
  }

  private async goLive({ id, courseId, hostId, mediaId }: LiveRow): Promise<void> {
    const { db, feed, rosters, notices } = this.parts;
    if (!mediaId) return;
    await feed.addStreamPost({ id, courseId, authorId: hostId, mediaId });
    const row = await reviseSession(db, id)
      .set('status', 'live')
      .where('status', '=', 'starting')
      .executeTakeFirst();
    const roster = await rosters.get(courseId);
    if (!row || !roster) return;
    this.playback.changed(row);
    await announce(this.parts, row);
    const others = [...roster.people.keys()].filter(userId => userId !== hostId);
    await notices.send(others, {
      kind: 'live',
      courseId,
      subjectId: id,
      aboutUserId: hostId,
      title: `${roster.people.get(hostId)?.displayName} is live`,
      body: `Watch now in ${roster.course.title}.`,
      priority: 'normal',
      expiresAt: row.startedAt + LIVE_LIMITS.streamMs,
    });
  }

  /** Safe to repeat. The host's slot is freed last, so due work finishes what a crash left. */
  private async settle({ id, mediaId, replayStartsHidden, endReason }: LiveRow): Promise<void> {
    const { db, feed, media, notices } = this.parts;
    await this.recorders.forget(id);
    // A teacher's stop would be no use if everyone could replay its cause a moment later.
    const hidden = !!replayStartsHidden || endReason === 'stopped_by_teacher';
    if (await findPost(db, id)) await feed.finishStreamPost(id, { hidden });
    else if (mediaId) await media.remove(mediaId);
    await this.viewers.forget(id);
    await notices.withdraw(db, id, ['live']);
    const row = await reviseSession(db, id)
      .set('slot', null)
      .where('slot', 'is not', null)
      .executeTakeFirst();
    if (!row) return;
    this.playback.changed(row);
    await announce(this.parts, row);
  }
}
