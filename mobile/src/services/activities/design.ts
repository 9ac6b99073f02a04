import { z } from 'zod';

import { call } from '@/services/api/client';
import { holdsAll } from '@/utils/holdsAll';
import { typedNumber } from '@/utils/typedNumber';
import {
  DEFAULT_RADIUS_M,
  taskInputSchema,
  taskKindSchema,
  tasksApi,
  type Completion,
  type Task,
  type TaskInput,
} from '@outdoor/contract/activities';
import type { Point } from '@outdoor/contract/geo';

import { refreshActivity } from './cache';

const USUAL_POINTS = 10;

/** The text that a teacher types, judged by the server's own rules. */
export const taskFormSchema = z
  .object({
    kind: taskKindSchema,
    instructions: z.string(),
    points: z.string(),
    answer: z.string(),
    point: z.custom<Point | null>(),
    radiusM: z.string(),
  })
  .refine(({ kind, point }) => kind !== 'place' || point, {
    path: ['point'],
    error: 'Choose the place to reach',
  })
  .transform(({ point, points, radiusM, ...text }): unknown => ({
    ...text,
    ...point,
    points: typedNumber(points),
    radiusM: typedNumber(radiusM),
  }))
  .pipe(taskInputSchema);

export const placeOf = ({ lat, lng }: Task): Point | null =>
  lat === null || lng === null ? null : { lat, lng };

export const taskFormOf = (task?: Task): z.input<typeof taskFormSchema> => ({
  kind: task?.kind ?? 'place',
  instructions: task?.instructions ?? '',
  points: String(task?.points ?? USUAL_POINTS),
  answer: task?.answer ?? '',
  point: task ? placeOf(task) : null,
  radiusM: String(task?.radiusM ?? DEFAULT_RADIUS_M),
});

export const addTask = async (courseId: string, body: TaskInput): Promise<void> => {
  const stored = await call(tasksApi.create, { params: { id: courseId }, body });
  const params = { id: stored.id };
  // An earlier Save whose reply was lost may have stored something else, and a task keeps its kind.
  if (stored.kind !== body.kind) {
    await call(tasksApi.remove, { params });
    return addTask(courseId, body);
  }
  if (!holdsAll(stored, body)) await call(tasksApi.update, { params, body });
  await refreshActivity(courseId);
};

export const rewriteTask = async ({ id, courseId }: Task, body: TaskInput): Promise<void> => {
  await call(tasksApi.update, { params: { id }, body });
  await refreshActivity(courseId);
};

export const deleteTask = async ({ id, courseId }: Task): Promise<void> => {
  await call(tasksApi.remove, { params: { id } });
  await refreshActivity(courseId);
};

export const moveTask = async (tasks: Task[], task: Task, steps: number): Promise<void> => {
  const taskIds = tasks.map(({ id }) => id).filter(id => id !== task.id);
  taskIds.splice(tasks.indexOf(task) + steps, 0, task.id);
  await call(tasksApi.reorder, { params: { id: task.courseId }, body: { taskIds } });
  await refreshActivity(task.courseId);
};

export const rejectPhoto = async ({ id, courseId }: Completion): Promise<void> => {
  await call(tasksApi.reject, { params: { id } });
  await refreshActivity(courseId);
};
