import { z } from 'zod';

import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant, latitude, longitude, requiredText } from './fields';

export const TASK_LIMITS = {
  perCourse: 200,
  instructions: 1000,
  answer: 200,
  points: 10_000,
  minRadiusM: 5,
  maxRadiusM: 5000,
} as const;

export const DEFAULT_RADIUS_M = 30;

export const taskKindSchema = z.enum(['place', 'question', 'photo']);
export type TaskKind = z.infer<typeof taskKindSchema>;

export const completionSchema = z.object({
  id,
  courseId: id,
  taskId: id,
  groupId: id,
  postId: id.nullable(),
  /** A rejected photo earns nothing, and the group may send another. */
  rejected: z.boolean(),
  completedAt: instant,
});
export type Completion = z.infer<typeof completionSchema>;

export const taskSchema = z.object({
  id,
  courseId: id,
  /** Its place in the order, from 1. */
  number: z.int(),
  kind: taskKindSchema,
  instructions: z.string(),
  points: z.int(),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  radiusM: z.number().nullable(),
  /** Sent to teachers only. */
  answer: z.string().optional(),
  /** Oldest first. A teacher gets every group's, and a pupil their own group's. */
  completions: z.array(completionSchema),
});
export type Task = z.infer<typeof taskSchema>;

export const answerSchema = requiredText('Answer', TASK_LIMITS.answer);

const wholeNumber = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};

const anyTask = z.object({
  id: id.optional(),
  instructions: requiredText('Instructions', TASK_LIMITS.instructions),
  points: wholeNumber(0, TASK_LIMITS.points),
});

export const taskInputSchema = z.discriminatedUnion('kind', [
  anyTask.extend({
    kind: z.literal('place'),
    lat: latitude,
    lng: longitude,
    radiusM: wholeNumber(TASK_LIMITS.minRadiusM, TASK_LIMITS.maxRadiusM).default(DEFAULT_RADIUS_M),
  }),
  anyTask.extend({ kind: z.literal('question'), answer: answerSchema }),
  anyTask.extend({ kind: z.literal('photo') }),
]);
export type TaskInput = z.infer<typeof taskInputSchema>;

export const attemptSchema = z.object({
  id: id.optional(),
  answer: answerSchema.nullish(),
  /** With no position, a place is checked against the pupil's last known one. */
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  accuracyM: z.number().min(0).nullish(),
  postId: id.nullish(),
  /** Both from the phone's clock: their difference is how long the attempt waited to be sent. */
  madeAt: instant.optional(),
  sentAt: instant.optional(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export const scoreSchema = z.object({
  groupId: id,
  name: z.string(),
  color: z.string(),
  points: z.int(),
  tasksDone: z.int(),
  /** Groups with equal points share a rank. */
  rank: z.int(),
});
export type Score = z.infer<typeof scoreSchema>;

export const tasksApi = {
  list: endpoint({
    method: 'GET',
    path: '/courses/:id/tasks',
    summary: 'List tasks in order: all for a teacher, and for a pupil those their group may see',
    reply: listOf(taskSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/courses/:id/tasks',
    summary: 'Add a task at the end of a treasure hunt or team contest',
    body: taskInputSchema,
    reply: taskSchema,
  }),
  reorder: endpoint({
    method: 'PUT',
    path: '/courses/:id/task-order',
    summary: 'Put all tasks of a course in a new order',
    body: z.object({ taskIds: z.array(id).max(TASK_LIMITS.perCourse) }),
  }),
  update: endpoint({
    method: 'PUT',
    path: '/tasks/:id',
    summary: 'Rewrite a task. Its kind stays.',
    body: taskInputSchema,
    reply: taskSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Delete a task and the points earned with it',
  }),
  complete: endpoint({
    method: 'POST',
    path: '/tasks/:id/complete',
    summary: 'Complete a task for your group. If it is done already, you get that completion.',
    body: attemptSchema,
    reply: completionSchema,
  }),
  reject: endpoint({
    method: 'POST',
    path: '/completions/:id/reject',
    summary: 'Reject the photo that a group sent for a task',
    reply: completionSchema,
  }),
  scoreboard: endpoint({
    method: 'GET',
    path: '/courses/:id/scoreboard',
    summary: 'Read the points of each group, highest first',
    reply: listOf(scoreSchema).extend({ taskCount: z.int() }),
  }),
};

export const activityEvents = {
  /** Tasks or points changed. It names no task, so it can go to everyone in the course. */
  update: serverEvent('activity.update', z.object({ courseId: id })),
};
