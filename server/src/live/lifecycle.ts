import { isRunning, LIVE_LIMITS, statusAtEnd, type EndReason } from '@outdoor/contract/live';

import type { LiveParts } from './parts';
import type { Playback } from './playback';
import { PLAYABLE_SEGMENTS } from './playlist';
import { findSession, reviseRunning, reviseSession, selectSessions } from './queries';
import { Recording } from './recording';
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
  private readonly recordings = new Map<string, Recording>();

  constructor(
    private readonly parts: LiveParts,
    private readonly playback: Playback,
    private readonly viewers: Viewers
  ) {}

  recordingOf(id: string): Recording {
    const recording =
      this.recordings.get(id) ??
      new Recording(this.parts, this.playback, id, (row, turned) => this.grown(row, turned));
    this.recordings.set(id, recording);
    return recording;
  }

  /** The slots in use, which includes any stream whose end a crash interrupted. */
  open() {
    return selectSessions(this.parts.db).where('slot', 'is not', null);
  }

  async end(id: string, endReason: EndReason): Promise<void> {
    const { db, clock } = this.parts;
    // What a teacher stops, nobody should hear more of. Otherwise the last words are kept.
    if (endReason !== 'stopped_by_teacher') await this.drain(id);
    await this.release(id);
    const row = await findSession(db, id);
    if (!row) return;
    const status = statusAtEnd(row.status, endReason);
    const ended = await reviseRunning(db, id)
      .set({ status, endReason, endedAt: clock.now(), viewerCount: 0 })
      .executeTakeFirst();
    if (ended) await this.settle(ended);
  }

  /** A failure loses a second or two, and must not keep a stream from pausing or ending. */
  async drain(id: string): Promise<void> {
    await this.recordings
      .get(id)
      ?.add(timeline => timeline.drain())
      .catch((error: unknown) => this.parts.log.warn({ err: error }, 'Could not finish a segment'));
  }

  async endWhatIsDue(now: number): Promise<void> {
    const recorded = [...this.recordings.keys()];
    const rows = await this.open().execute();
    for (const row of rows) {
      const reason = dueReason(row, now);
      if (!isRunning(row)) await this.settle(row);
      else if (reason) await this.end(row.id, reason);
    }
    // A session also goes with its course or its host's account.
    for (const id of recorded) if (!rows.some(row => row.id === id)) await this.release(id);
  }

  async close(): Promise<void> {
    for (const id of [...this.recordings.keys()]) {
      await this.drain(id);
      await this.release(id);
    }
  }

  private async release(id: string): Promise<void> {
    await this.recordings.get(id)?.close();
    this.recordings.delete(id);
  }

  private async grown(row: LiveRow, turned: boolean): Promise<void> {
    if (row.status === 'starting' && row.segmentCount >= PLAYABLE_SEGMENTS) await this.goLive(row);
    else if (turned) await announce(this.parts, row);
  }

  private async goLive({ id, courseId, hostId, mediaId }: LiveRow): Promise<void> {
    const { db, feed, rosters, notices } = this.parts;
    if (!mediaId) return;
    await feed.addStreamPost({ id, courseId, authorId: hostId, mediaId });
    const row = await reviseRunning(db, id).set('status', 'live').executeTakeFirst();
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
