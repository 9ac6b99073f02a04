import { z } from 'zod';

import { roleSchema } from './accounts';
import { endpoint, listOf, serverEvent } from './endpoint';
import {
  code,
  id,
  instant,
  latitude,
  longitude,
  optionalText,
  pageQuery,
  requiredText,
} from './fields';
import { LIMITS } from './limits';
import { HOUR, MINUTE } from './time';

export const DEFAULT_DURATION_MS = 3 * HOUR;
export const AUTO_END_DELAY_MS = 2 * HOUR;
export const AUTO_END_WARNING_MS = 15 * MINUTE;
export const EXTENSION_MS = HOUR;

/** Far apart in hue, none of them the red of help or the grey of a stale marker. */
export const GROUP_COLORS = [
  '#0f59a6',
  '#096547',
  '#7b4f05',
  '#6b21a8',
  '#0c6173',
  '#9d176f',
  '#4d6508',
  '#2942e3',
] as const;

export const courseStatusSchema = z.enum(['draft', 'active', 'ended']);
export type CourseStatus = z.infer<typeof courseStatusSchema>;

export const activityTypeSchema = z.enum(['free', 'treasure_hunt', 'team_contest']);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const groupSchema = z.object({ id, courseId: id, name: z.string(), color: z.string() });
export type Group = z.infer<typeof groupSchema>;

export const meetingPointSchema = z.object({
  lat: latitude,
  lng: longitude,
  label: optionalText('Meeting point', LIMITS.meetingPointLabel).default(''),
});

export const courseSchema = z.object({
  id,
  ownerId: id,
  title: z.string(),
  description: z.string(),
  date: z.iso.date(),
  startAt: instant,
  endAt: instant,
  meetingPoint: meetingPointSchema.nullable(),
  activityType: activityTypeSchema,
  status: courseStatusSchema,
  /** Null for everyone but teachers. */
  joinCode: z.string().nullable(),
  createdAt: instant,
  groups: z.array(groupSchema),
  joiningOpen: z.boolean(),
  /** The number that a pupil is offered when help cannot be sent. */
  contactPhone: z.string().nullable(),
  /** Teachers are warned of a pupil this far from the meeting point. */
  boundaryRadiusM: z.number().nullable(),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  autoEndAt: instant,
  myRole: roleSchema,
  myGroupId: id.nullable(),
  /** For a parent, their children in this course. */
  children: z.array(z.object({ id, displayName: z.string() })),
});
export type Course = z.infer<typeof courseSchema>;

export const groupInputSchema = z.object({
  /** The id of a group to keep. Groups left out of the list are deleted. */
  id: id.optional(),
  name: requiredText('Group name', LIMITS.groupName),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'A colour looks like #0f59a6'),
});
export type GroupInput = z.infer<typeof groupInputSchema>;

const contactPhone = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^$|^(?=.*\d{2})[+(\d][\d ().\-/]{2,29}$/, 'Enter a phone number, like +44 7700 900123');

export const courseChangeSchema = z
  .object({
    title: requiredText('Title', LIMITS.courseTitle),
    description: optionalText('Description', LIMITS.courseDescription),
    date: z.iso.date('A date looks like 2027-05-14'),
    startAt: instant,
    endAt: instant,
    meetingPoint: meetingPointSchema.nullable(),
    activityType: activityTypeSchema,
    groups: z
      .array(groupInputSchema)
      .max(LIMITS.groupsPerCourse, `A course has at most ${LIMITS.groupsPerCourse} groups`),
    joiningOpen: z.boolean(),
    contactPhone: contactPhone.nullable(),
    boundaryRadiusM: z
      .int('Enter whole metres')
      .min(50, 'Use at least 50 m')
      .max(100_000, 'Use at most 100,000 m')
      .nullable(),
  })
  .partial();
export type CourseChange = z.infer<typeof courseChangeSchema>;

export const newCourseSchema = courseChangeSchema.extend({
  id: id.optional(),
  title: requiredText('Title', LIMITS.courseTitle),
});
export type NewCourse = z.infer<typeof newCourseSchema>;

export const joinSchema = z.object({ code: code('Join code') });

const courseAction = <const Path extends string>(path: Path, summary: string) =>
  endpoint({ method: 'POST', path, summary, reply: courseSchema });

export const coursesApi = {
  list: endpoint({
    method: 'GET',
    path: '/courses',
    summary: 'List your courses, newest first. The first page holds every active one.',
    query: pageQuery,
    reply: listOf(courseSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/courses',
    summary: 'Create a course',
    body: newCourseSchema,
    reply: courseSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/courses/:id',
    summary: 'Read a course',
    reply: courseSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/courses/:id',
    summary: 'Change a course',
    body: courseChangeSchema,
    reply: courseSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/courses/:id',
    summary: 'Delete a course that is not running, with all that it holds',
  }),
  join: endpoint({
    method: 'POST',
    path: '/courses/join',
    summary: 'Join a course as a pupil',
    body: joinSchema,
    reply: courseSchema,
  }),
  handOver: endpoint({
    method: 'PUT',
    path: '/courses/:id/owner',
    summary: 'Make another teacher of the course its owner',
    body: z.object({ userId: id }),
    reply: courseSchema,
  }),
  start: courseAction('/courses/:id/start', 'Start the outing'),
  end: courseAction('/courses/:id/end', 'End the outing'),
  extend: endpoint({
    ...courseAction('/courses/:id/extend', 'Put off the automatic end by an hour'),
    query: z.object({
      /** The `endAt` to put off. Once the course has another, a repeat changes nothing. */
      from: instant.optional(),
    }),
  }),
  replaceJoinCode: courseAction('/courses/:id/join-code', 'Replace the join code'),
};

const courseEvent = courseSchema.extend({ courseId: id });

export const courseEvents = {
  /** The outing started or ended. */
  status: serverEvent('course.status', courseEvent),
  /** Anything else changed, or you were given access. */
  update: serverEvent('course.update', courseEvent),
  /** You lost access, or the course was deleted. */
  gone: serverEvent('course.gone', z.object({ courseId: id })),
};
