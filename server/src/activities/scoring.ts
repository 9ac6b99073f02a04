import { randomUUID } from 'node:crypto';

import type { Attempt, Completion, Score } from '@outdoor/contract/activities';
import { DAY } from '@outdoor/contract/time';

import { checkClaim } from './checks';
import { announceChange, type ActivityParts } from './parts';
import { activityOf, findTask, selectCompletions, totalsOf } from './queries';
import { completionView, scoresOf, tasksFor } from './views';
import type { Grant } from '../access/access';
import { isTracked } from '../access/visibility';
import type { Actor } from '../infra/actor';
import type { CompletionRow } from '../infra/database/tables/activities';
import { conflict, idInUse, noAccess } from '../infra/errors';

/** How long after the end an attempt that waited for signal is still taken. */
const LATE_DELIVERY_MS = DAY;

const waitedMs = ({ madeAt, sentAt }: Attempt): number =>
  madeAt && sentAt ? Math.max(0, Date.parse(sentAt) - Date.parse(madeAt)) : 0;

const requirePlayingGroup = ({ roster, viewer }: Grant, madeAt: number, now: number): string => {
  const { status, endedAt } = roster.course;
  if (status === 'draft') throw conflict('not_started', 'The outing has not started.');
  if (endedAt !== null && (madeAt >= endedAt || now > endedAt + LATE_DELIVERY_MS)) {
    throw conflict('not_active', 'The outing has ended.');
  }
  if (!isTracked(viewer)) throw conflict('not_attending', 'You are marked as not attending.');
  if (!viewer.groupId) throw conflict('no_group', 'Ask your teacher to put you in a group.');
  return viewer.groupId;
};

/** What groups complete, and the points that follow. Points are never stored, only summed. */
export class Scoring {
  constructor(private readonly parts: ActivityParts) {}

  async scoreboard(actor: Actor, courseId: string): Promise<{ items: Score[]; taskCount: number }> {
    const { roster } = await this.parts.access.require(actor, courseId, 'view');
    const { groups, taskCount } = await totalsOf(this.parts.db, roster);
    return { items: scoresOf(roster, groups), taskCount };
  }

  async complete(actor: Actor, taskId: string, attempt: Attempt): Promise<Completion> {
    const { db, access, clock } = this.parts;
    const task = await findTask(db, taskId);
    const grant = await access.require(actor, task?.courseId, 'takePart');
    if (!task || grant.viewer.role !== 'pupil') throw noAccess();

    const id = attempt.id ?? randomUUID();
    const first = await selectCompletions(db).where('completions.id', '=', id).executeTakeFirst();
    if (first && first.taskId !== taskId) throw idInUse();
    if (first?.groupId === grant.viewer.groupId) return completionView(first, task.courseId);
    if (first) throw idInUse();

    const madeAt = clock.now() - waitedMs(attempt);
    const groupId = requirePlayingGroup(grant, madeAt, clock.now());
    const revealed = tasksFor(grant, await activityOf(db, grant));
    if (!revealed.some(each => each.id === taskId)) {
      throw conflict('task_not_open', 'Your group has not reached this task.');
    }
    await checkClaim(db, { task, attempt, pupilId: actor.userId, madeAt });

    const postId = task.kind === 'photo' ? (attempt.postId ?? null) : null;
    const completedAt = Math.max(madeAt, grant.roster.course.startedAt ?? madeAt);
    const row = { id, taskId, groupId, postId, rejected: 0, completedAt };
    return completionView(await this.countOnce(row, task.courseId), task.courseId);
  }

  async reject(actor: Actor, id: string): Promise<Completion> {
    const { db, access } = this.parts;
    const row = await selectCompletions(db).where('completions.id', '=', id).executeTakeFirst();
    await access.require(actor, row?.courseId, 'teach');
    if (!row?.postId) throw conflict('not_a_photo', 'Only a photo can be rejected.');
    await this.rejectPhoto(row.postId, row.courseId);
    return completionView({ ...row, rejected: 1 }, row.courseId);
  }

  /** During the outing, a photo that nobody can look at earns nothing. Later, the score stands. */
  async followDeletedPost(postId: string, courseId: string): Promise<void> {
    const roster = await this.parts.rosters.get(courseId);
    if (roster?.course.status === 'active') await this.rejectPhoto(postId, courseId);
  }

  private async rejectPhoto(postId: string, courseId: string): Promise<void> {
    const { numUpdatedRows } = await this.parts.db
      .updateTable('completions')
      .set({ rejected: 1 })
      .where('postId', '=', postId)
      .executeTakeFirst();
    if (numUpdatedRows > 0) await announceChange(this.parts, courseId);
  }

  /** Unique indexes decide between pupils who finish together, and keep a photo to one use. */
  private async countOnce(row: CompletionRow, courseId: string): Promise<CompletionRow> {
    const { db } = this.parts;
    const { numInsertedOrUpdatedRows: inserted } = await db
      .insertInto('completions')
      .values(row)
      .onConflict(clash => clash.doNothing())
      .executeTakeFirst();
    if (inserted) await announceChange(this.parts, courseId);
    return selectCompletions(db)
      .where(eb => eb.and({ taskId: row.taskId, groupId: row.groupId, rejected: 0 }))
      .executeTakeFirstOrThrow(() =>
        conflict('photo_used', 'This photo was sent before. Take a new one.', 'postId')
      );
  }
}
