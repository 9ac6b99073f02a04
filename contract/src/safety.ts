import { z } from 'zod';

import { displayNameSchema } from './accounts';
import { endpoint, serverEvent } from './endpoint';
import { id, instant } from './fields';
import { LIMITS } from './limits';
import { attendanceSchema } from './members';

export const FAR_FROM_GROUP_M = 150;

export const warningKindSchema = z.enum([
  'silent',
  'low_battery',
  'far_from_group',
  'outside_boundary',
]);
export type WarningKind = z.infer<typeof warningKindSchema>;

export const WARNING_LABELS: Record<WarningKind, string> = {
  silent: 'No signal',
  low_battery: 'Low battery',
  far_from_group: 'Far from group',
  outside_boundary: 'Outside the area',
};

export const warningSchema = z.object({
  id,
  userId: id,
  kind: warningKindSchema,
  raisedAt: instant,
});
export type Warning = z.infer<typeof warningSchema>;

/** A pupil with no phone, listed by name so that roll calls count them. */
export const listedPupilSchema = z.object({
  id,
  displayName: z.string(),
  attendance: attendanceSchema,
});

export const rollCallSummarySchema = z.object({
  id,
  takenAt: instant,
  present: z.number(),
  missing: z.number(),
  notAttending: z.number(),
});

export const safetySchema = z.object({
  courseId: id,
  /** Those whose cause has not cleared. */
  warnings: z.array(warningSchema),
  listedPupils: z.array(listedPupilSchema),
  lastRollCall: rollCallSummarySchema.nullable(),
});
export type Safety = z.infer<typeof safetySchema>;

export const newListedPupilSchema = z.object({ id, displayName: displayNameSchema });

export const rollCallSchema = z.object({
  id,
  /** For a roll call sent later. Both come from the phone's clock. */
  takenAt: instant.optional(),
  sentAt: instant.optional(),
  /** `pupilId` is a member's user id or a listed pupil's id. Others keep their attendance. */
  marks: z
    .array(z.object({ pupilId: id, attendance: attendanceSchema.exclude(['expected']) }))
    .min(1, 'Mark at least one pupil')
    .max(2 * LIMITS.membersPerCourse),
});
export type RollCall = z.infer<typeof rollCallSchema>;

export const safetyApi = {
  get: endpoint({
    method: 'GET',
    path: '/courses/:id/safety',
    summary: 'As a teacher, read the warnings, the listed pupils and the last roll call',
    reply: safetySchema,
  }),
  takeRollCall: endpoint({
    method: 'POST',
    path: '/courses/:id/roll-calls',
    summary: 'As a teacher, record a roll call, which sets attendance',
    body: rollCallSchema,
    reply: safetySchema,
  }),
  listPupil: endpoint({
    method: 'POST',
    path: '/courses/:id/listed-pupils',
    summary: 'As a teacher, list a pupil who has no phone',
    body: newListedPupilSchema,
    reply: safetySchema,
  }),
  unlistPupil: endpoint({
    method: 'DELETE',
    path: '/courses/:id/listed-pupils/:pupilId',
    summary: 'As a teacher, take a listed pupil off the list',
    reply: safetySchema,
  }),
  report: endpoint({
    method: 'GET',
    path: '/courses/:id/report',
    summary: 'As a teacher, get the outing report as CSV text, with times in an IANA time zone',
    query: z.object({ timeZone: z.string().max(60).default('UTC') }),
    reply: z.object({ fileName: z.string(), csv: z.string() }),
  }),
};

export const safetyEvents = { update: serverEvent('safety.update', safetySchema) };
