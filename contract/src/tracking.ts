import { z } from 'zod';

import { announcementSchema } from './announcements';
import { courseStatusSchema } from './courses';
import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant, latitude, longitude } from './fields';
import { helpRequestSchema } from './help';
import { LIMITS } from './limits';
import { noticeSchema } from './notices';

/** What the phone's settings allow: all, only while the app is open, only roughly, or nothing. */
export const locationStateSchema = z.enum(['on', 'foreground_only', 'approximate', 'off']);
export type LocationState = z.infer<typeof locationStateSchema>;

export const fixSchema = z.object({
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0),
  /** From 0 to 1. */
  battery: z.number().min(0).max(1).nullish().catch(null),
  at: instant,
});
export type Fix = z.infer<typeof fixSchema>;

export const checkInSchema = z.object({
  /** Stamped anew on each attempt, from the clock that stamped the fixes. */
  sentAt: instant,
  locationState: locationStateSchema.optional(),
  /** Whether the phone lets alerts show and sound. */
  alertsAllowed: z.boolean().optional(),
  /** The phone knows that the outing has ended, and holds no call for help. */
  heardEnd: z.boolean().optional(),
  /** In any order. A bad fix becomes null, so that it does not fail its batch. */
  fixes: z
    .array(fixSchema.nullable().catch(null))
    .max(LIMITS.fixesPerUpload, `Send at most ${LIMITS.fixesPerUpload} fixes at a time`)
    .default([]),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInReplySchema = z.object({
  status: courseStatusSchema,
  serverTime: instant,
  autoEndAt: instant,
  /** Whether to send positions: while attending an active outing, or while asking for help. */
  shareLocation: z.boolean(),
  /** False once the phone may stop. Teachers go on after the end while alerts can still come. */
  keepCheckingIn: z.boolean(),
  /** The unresolved requests in this course that you may see. */
  helpRequests: z.array(helpRequestSchema),
  /** The announcements of this course that you have not confirmed. */
  announcements: z.array(announcementSchema),
  /** The notices that you have not confirmed, from all your courses, help first. */
  notices: z.array(noticeSchema),
});
export type CheckInReply = z.infer<typeof checkInReplySchema>;

/** What is known of a member's phone, apart from where it is. */
export const contactSchema = z.object({
  courseId: id,
  userId: id,
  lastContactAt: instant,
  locationState: locationStateSchema,
  alertsAllowed: z.boolean().nullable(),
  battery: z.number().nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

export const positionSchema = contactSchema.extend({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  /** When the fix was taken, on the server's clock. */
  at: instant,
});
export type Position = z.infer<typeof positionSchema>;

/** What a parent sees of their child's group, rounded to 100 m. */
export const groupCentreSchema = z.object({
  courseId: id,
  groupId: id,
  lat: z.number(),
  lng: z.number(),
});
export type GroupCentre = z.infer<typeof groupCentreSchema>;

export const positionsSchema = z.object({
  /** Empty unless the outing is active. */
  items: z.array(positionSchema),
  /** Every visible member whose phone has checked in, also before the start or with no fix. */
  contacts: z.array(contactSchema),
  groupCentres: z.array(groupCentreSchema),
  serverTime: instant,
});
export type Positions = z.infer<typeof positionsSchema>;

export const trailPointSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  at: instant,
});
export type TrailPoint = z.infer<typeof trailPointSchema>;

export const trackingApi = {
  checkIn: endpoint({
    method: 'POST',
    path: '/courses/:id/fixes',
    summary: 'Check in with any new fixes. Before the start, this reports that a phone is ready.',
    body: checkInSchema,
    reply: checkInReplySchema,
  }),
  positions: endpoint({
    method: 'GET',
    path: '/courses/:id/positions',
    summary: 'Read the positions that you may see',
    reply: positionsSchema,
  }),
  trail: endpoint({
    method: 'GET',
    path: '/courses/:id/members/:userId/trail',
    summary: "As a teacher, read a member's last 30 minutes of fixes, oldest first",
    reply: listOf(trailPointSchema),
  }),
};

export const trackingEvents = {
  /** A marker moved. It also counts as contact. */
  fix: serverEvent('fix', positionSchema),
  /** A phone checked in and its marker did not move. */
  contact: serverEvent('contact', contactSchema),
  /** For a parent: all the group centres that they may see in a course. */
  groupCentres: serverEvent(
    'group.centres',
    z.object({ courseId: id, items: z.array(groupCentreSchema) })
  ),
};

/** A socket that emits this with `true` is spared `fix` and `contact` until it emits `false`. */
export const POCKETED = 'pocketed';
