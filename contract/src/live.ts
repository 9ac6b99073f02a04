import { z } from 'zod';

import { endpoint, serverEvent } from './endpoint';
import { id, instant } from './fields';
import { MINUTE, SECOND } from './time';

export const LIVE_LIMITS = {
  streamMs: 60 * MINUTE,
  /** A stream ends when its host has been out of contact for this long. */
  silenceMs: 30 * SECOND,
  /** A stream that cannot be played after this long has failed. */
  startMs: 30 * SECOND,
  clipMs: 8 * SECOND,
  clipBytes: 4 * 1024 * 1024,
  clipFrames: 1000,
  soundMs: 4 * SECOND,
  posterBytes: 1024 * 1024,
} as const;

export const LIVE_UNAVAILABLE = 'Live unavailable, try recording instead';

export const liveStatusSchema = z.enum(['starting', 'live', 'ended', 'failed']);
export type LiveStatus = z.infer<typeof liveStatusSchema>;

export const isRunning = ({ status }: { status: LiveStatus }): boolean =>
  status === 'starting' || status === 'live';

export const hostStateSchema = z.enum(['sending', 'sound_only', 'paused']);
export type HostState = z.infer<typeof hostStateSchema>;

export const endReasonSchema = z.enum([
  'stopped',
  'stopped_by_teacher',
  'time_limit',
  'lost_contact',
  'capture_failed',
]);
export type EndReason = z.infer<typeof endReasonSchema>;

/** A stream has failed if something went wrong before anyone could watch it. */
export const statusAtEnd = (status: LiveStatus, reason: EndReason): LiveStatus =>
  status === 'starting' && (reason === 'lost_contact' || reason === 'capture_failed')
    ? 'failed'
    : 'ended';

/** From `atMs` into the stream, the picture is upright once turned this far clockwise. */
export const turnSchema = z.object({ atMs: z.int(), degrees: z.literal([0, 90, 180, 270]) });
export type Turn = z.infer<typeof turnSchema>;

export const liveSessionSchema = z.object({
  /** Also the id of the stream's post, which exists from the moment that it is live. */
  id,
  courseId: id,
  hostId: id,
  hostName: z.string(),
  hostAvatarUrl: z.string().nullable(),
  status: liveStatusSchema,
  /** An HLS playlist: the live edge while the stream runs, and the whole replay after it. */
  playbackUrl: z.string(),
  /** Where clips, sound, the poster and heartbeats go. Null for everyone but the host. */
  ingestUrl: z.string().nullable(),
  startedAt: instant,
  endedAt: instant.nullable(),
  endReason: endReasonSchema.nullable(),
  hostState: hostStateSchema,
  muted: z.boolean(),
  viewerCount: z.int(),
  durationMs: z.int(),
  /** How far behind the newest segment a player stays, so that it does not stall. */
  holdBackMs: z.int(),
  turns: z.array(turnSchema),
  /** The usual pause between two clips, as the host's app measured it. */
  clipGapMs: z.int().nullable(),
  /** Whether only teachers can see the stream's post. */
  hidden: z.boolean(),
  /** Grows with every change, so that a late reply or event never undoes a newer one. */
  version: z.int(),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

export const heartbeatSchema = z.object({
  hostState: hostStateSchema.default('sending'),
  muted: z.boolean().default(false),
  /** How long the host's clips are meant to be. Players stay two of them behind. */
  clipMs: z
    .int()
    .min(SECOND)
    .max(LIVE_LIMITS.clipMs)
    .default(2 * SECOND),
  clipGapMs: z.int().min(0).max(MINUTE).nullable().default(null),
});
export type Heartbeat = z.infer<typeof heartbeatSchema>;

const streamSettingsSchema = z.object({ pupilsMayStream: z.boolean() });

export const courseStreamsSchema = streamSettingsSchema.extend({
  items: z.array(liveSessionSchema),
});
export type CourseStreams = z.infer<typeof courseStreamsSchema>;

export const liveApi = {
  start: endpoint({
    method: 'POST',
    path: '/live',
    summary: 'As a pupil or teacher, start a stream',
    body: z.object({ id: id.optional(), courseId: id }),
    reply: liveSessionSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/live/:id',
    summary: 'Read a live session',
    reply: liveSessionSchema,
  }),
  stop: endpoint({
    method: 'POST',
    path: '/live/:id/stop',
    summary: 'As its host or a teacher, stop a stream',
    /** Only the host's own reason is recorded. */
    body: z.object({ reason: endReasonSchema.default('stopped') }),
    reply: liveSessionSchema,
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/live/:id/viewer',
    summary: 'Stop counting as a viewer at once',
  }),
  list: endpoint({
    method: 'GET',
    path: '/courses/:id/live',
    summary: 'List the streams that are live in a course',
    reply: courseStreamsSchema,
  }),
  configure: endpoint({
    method: 'PATCH',
    path: '/courses/:id/live',
    summary: "As a teacher, switch pupils' streaming on or off. Off stops their streams.",
    body: streamSettingsSchema,
    reply: courseStreamsSchema,
  }),
};

/** Capture times count from the session's start, on a clock of the host's that never jumps. */
const stamp = z.coerce.number<number>().int().min(0);

/** A clip or a run of sound is known by its capture time, so sending it again is harmless. */
export const ingestApi = {
  heartbeat: endpoint({
    method: 'PUT',
    path: '/live/:id/ingest/heartbeat',
    summary: 'As the host, keep a stream going',
    body: heartbeatSchema,
    reply: liveSessionSchema,
  }),
  clip: endpoint({
    method: 'PUT',
    path: '/live/:id/ingest/clip',
    summary: 'As the host, send one H.264 clip (MP4 or MOV) as application/octet-stream',
    query: z.object({ endMs: stamp }),
    reply: z.object({ durationMs: z.int() }),
  }),
  sound: endpoint({
    method: 'PUT',
    path: '/live/:id/ingest/sound',
    summary: 'As the host, send mono 16 kHz µ-law sound as application/octet-stream',
    query: z.object({
      firstSample: stamp,
      /** No picture will be sent for the time before this. */
      noPictureBeforeMs: stamp.default(0),
    }),
  }),
  poster: endpoint({
    method: 'PUT',
    path: '/live/:id/ingest/poster',
    summary: "As the host, send a JPEG for the replay's thumbnail as application/octet-stream",
  }),
};

export const liveEvents = {
  status: serverEvent('live.status', liveSessionSchema),
  settings: serverEvent('live.settings', streamSettingsSchema.extend({ courseId: id })),
};

export const degreesAt = (turns: Turn[], positionMs: number): Turn['degrees'] =>
  (turns.filter(turn => turn.atMs <= positionMs).at(-1) ?? turns[0])?.degrees ?? 0;
