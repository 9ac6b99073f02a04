import { z } from 'zod';

import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant, latitude, longitude, optionalText, pageQuery } from './fields';
import { LIMITS } from './limits';
import { DAY, MINUTE, SECOND } from './time';

export const HELP_HOLD_MS = 2 * SECOND;
export const HELP_RETRY_MS = 10 * SECOND;
export const HELP_REPEAT_MS = 2 * MINUTE;
export const HELP_REMINDER_MS = 15 * MINUTE;
/** How long after an outing's end a request is still accepted. */
export const LATE_HELP_MS = DAY;

export const helpStatusSchema = z.enum(['open', 'acknowledged', 'resolved', 'cancelled']);
export type HelpStatus = z.infer<typeof helpStatusSchema>;

export const UNRESOLVED_STATUSES: readonly HelpStatus[] = ['open', 'acknowledged'];

export const HELP_TRANSITIONS = {
  acknowledge: { from: 'open', to: 'acknowledged' },
  resolve: { from: 'acknowledged', to: 'resolved' },
  cancel: { from: 'open', to: 'cancelled' },
} as const satisfies Record<string, { from: HelpStatus; to: HelpStatus }>;
export type HelpAction = keyof typeof HELP_TRANSITIONS;

export const helpRequestSchema = z.object({
  id,
  courseId: id,
  /** Null once the requester has deleted their account. */
  userId: id.nullable(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** The position is null when it is unknown, or no longer shown after the outing. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  fixAt: instant.nullable(),
  status: helpStatusSchema,
  pressedAt: instant,
  /** When it arrived. */
  createdAt: instant,
  /** When it began to wait for an answer: its arrival, or a new press after Acknowledge. */
  waitingSince: instant,
  /** Goes up with each alert to the teachers, repeats included. */
  alertCount: z.number(),
  /** When a teacher's device confirmed the alert. */
  reachedAt: instant.nullable(),
  ackBy: id.nullable(),
  ackByName: z.string().nullable(),
  ackAt: instant.nullable(),
  /** When it was resolved or cancelled. */
  resolvedAt: instant.nullable(),
  /** For teachers only. */
  note: z.string().nullable(),
  /** It arrived after the outing's end. */
  late: z.boolean(),
  /** How many teachers it alerts: 0 when the only teacher is the requester. */
  responderCount: z.number(),
  /** Goes up with every change. Replies and events can cross: keep the higher. */
  revision: z.number(),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const isUnresolved = ({ status }: { status: HelpStatus }): boolean =>
  UNRESOLVED_STATUSES.includes(status);

const URGENCY: Record<HelpStatus, number> = { open: 0, acknowledged: 1, resolved: 2, cancelled: 2 };

/** Unanswered requests first, the oldest on top; closed ones last, the newest on top. */
export const byUrgency = (a: HelpRequest, b: HelpRequest): number =>
  URGENCY[a.status] - URGENCY[b.status] ||
  (Date.parse(a.pressedAt) - Date.parse(b.pressedAt)) * (isUnresolved(a) ? 1 : -1);

/** A bad value counts as none: nothing but the id can get a call for help refused. */
const ifValid = <Schema extends z.ZodType>(schema: Schema) => schema.nullish().catch(null);

export const helpPressSchema = z.object({
  id,
  lat: ifValid(latitude),
  lng: ifValid(longitude),
  accuracyM: ifValid(z.number().min(0)),
  pressedAt: ifValid(instant),
  fixAt: ifValid(instant),
  sentAt: ifValid(instant),
});
export type HelpPress = z.infer<typeof helpPressSchema>;

export const resolutionSchema = z.object({
  note: optionalText('Note', LIMITS.helpNote).nullish(),
});

export const helpApi = {
  raise: endpoint({
    method: 'POST',
    path: '/courses/:id/help-requests',
    summary: 'Call for help. A known press id changes nothing; a new one alerts again.',
    body: helpPressSchema,
    reply: helpRequestSchema,
  }),
  ofCourse: endpoint({
    method: 'GET',
    path: '/courses/:id/help-requests',
    summary: 'List the requests that you may see. The first page holds every unresolved one.',
    query: pageQuery,
    reply: listOf(helpRequestSchema),
  }),
  unresolved: endpoint({
    method: 'GET',
    path: '/help-requests',
    summary: 'List the unresolved requests that you may see, in all your courses',
    reply: listOf(helpRequestSchema),
  }),
  acknowledge: endpoint({
    method: 'POST',
    path: '/help-requests/:id/acknowledge',
    summary: 'As a teacher, say that you are on your way',
    reply: helpRequestSchema,
  }),
  resolve: endpoint({
    method: 'POST',
    path: '/help-requests/:id/resolve',
    summary: 'As a teacher, close an acknowledged request',
    body: resolutionSchema,
    reply: helpRequestSchema,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/help-requests/:id/cancel',
    summary: 'Cancel your own open request, by its id or the id of any of its presses',
    /** With `ifLastPress`, a cancellation that was held up cannot take a later call with it. */
    query: z.object({ ifLastPress: z.literal('true').optional() }),
    reply: helpRequestSchema,
  }),
};

export const helpEvents = {
  /** A press arrived: a new request, or one that was pressed again. */
  new: serverEvent('help.new', helpRequestSchema),
  /** Its status or position changed, or its alert repeated. */
  update: serverEvent('help.update', helpRequestSchema),
};
