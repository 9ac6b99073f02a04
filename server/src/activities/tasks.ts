import { randomUUID } from 'node:crypto';

import { TASK_LIMITS, type Task, type TaskInput } from '@outdoor/contract/activities';
import { roundCoordinate } from '@outdoor/contract/geo';

import { announceChange, type ActivityParts } from './parts';
import { activityOf, findTask, tasksIn } from './queries';
import { tasksFor } from './views';
import type { Grant } from '../access/access';
import { courseLock } from '../courses/roster-changes';
import type { Actor } from '../infra/actor';
import { exclusively } from '../infra/database/locks';
import { conflict, idInUse, invalid, noAccess } from '../infra/errors';

const contentOf = (input: TaskInput) => ({
  kind: input.kind,
  instructions: input.instructions,
  points: input.points,
  answer: input.kind === 'question' ? input.answer : null,
  ...(input.kind === 'place' && {
    lat: roundCoordinate(input.lat),
    lng: roundCoordinate(input.lng),
    radiusM: input.radiusM,
  }),
});

/** The tasks of a course, as its teachers design them. */
export class Tasks {
  constructor(private readonly parts: ActivityParts) {}

  async list(actor: Actor, courseId: string): Promise<Task[]> {
    return this.read(await this.parts.access.require(actor, courseId, 'view'));
  }

  async create(actor: Actor, courseId: string, input: TaskInput): Promise<Task> {
    const grant = await this.requireDesigner(actor, courseId);
    const id = input.id ?? randomUUID();
    await exclusively(this.parts.db, courseLock(courseId), async trx => {
      const first = await findTask(trx, id);
      if (first && first.courseId !== courseId) throw idInUse();
      if (first) return;
      const tasks = await tasksIn(trx, courseId);
      if (tasks.length >= TASK_LIMITS.perCourse) {
        throw conflict('too_many_tasks', `A course has at most ${TASK_LIMITS.perCourse} tasks.`);
      }
      const position = (tasks.at(-1)?.position ?? 0) + 1;
      await trx
        .insertInto('tasks')
        .values({ id, courseId, position, ...contentOf(input) })
        .execute();
    });
    return this.publish(grant, id);
  }

  async update(actor: Actor, id: string, input: TaskInput): Promise<Task> {
    const { db } = this.parts;
    const task = await findTask(db, id);
    const grant = await this.requireDesigner(actor, task?.courseId);
    if (input.kind !== task?.kind) throw invalid('kind', 'A task keeps its kind. Add a new one.');
    await db.updateTable('tasks').set(contentOf(input)).where('id', '=', id).execute();
    return this.publish(grant, id);
  }

  async remove(actor: Actor, id: string): Promise<void> {
    const { db } = this.parts;
    const { roster } = await this.requireDesigner(actor, (await findTask(db, id))?.courseId);
    await db.deleteFrom('tasks').where('id', '=', id).execute();
    await announceChange(this.parts, roster.course.id);
  }

  async reorder(actor: Actor, courseId: string, taskIds: string[]): Promise<void> {
    await this.requireDesigner(actor, courseId);
    await exclusively(this.parts.db, courseLock(courseId), async trx => {
      const tasks = await tasksIn(trx, courseId);
      if (tasks.length !== taskIds.length || tasks.some(task => !taskIds.includes(task.id))) {
        throw conflict('tasks_changed', 'The tasks have changed meanwhile. Try again.');
      }
      for (const [position, id] of taskIds.entries()) {
        await trx.updateTable('tasks').set({ position }).where('id', '=', id).execute();
      }
    });
    await announceChange(this.parts, courseId);
  }

  private async requireDesigner(actor: Actor, courseId: string | undefined): Promise<Grant> {
    const grant = await this.parts.access.require(actor, courseId, 'teach');
    const { activityType, status } = grant.roster.course;
    if (activityType === 'free') {
      throw conflict('free_activity', 'Only a treasure hunt or a team contest has tasks.');
    }
    if (status === 'ended') {
      throw conflict('course_ended', 'The outing has ended, so its tasks stay as they are.');
    }
    return grant;
  }

  private async read(grant: Grant): Promise<Task[]> {
    return tasksFor(grant, await activityOf(this.parts.db, grant));
  }

  private async publish(grant: Grant, id: string): Promise<Task> {
    await announceChange(this.parts, grant.roster.course.id);
    const task = (await this.read(grant)).find(each => each.id === id);
    if (!task) throw noAccess();
    return task;
  }
}
