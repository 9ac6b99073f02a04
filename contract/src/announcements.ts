import { z } from 'zod';

import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant, pageQuery, requiredText } from './fields';
import { LIMITS } from './limits';

export const announcementSchema = z.object({
  id,
  courseId: id,
  authorId: id.nullable(),
  authorName: z.string(),
  text: z.string(),
  urgent: z.boolean(),
  createdAt: instant,
  /** Urgent ones are pinned until the course ends. */
  pinned: z.boolean(),
  /** For teachers, on an urgent one: the members whose device has not confirmed it. */
  awaitingUserIds: z.array(id).nullable(),
});
export type Announcement = z.infer<typeof announcementSchema>;

export const newAnnouncementSchema = z.object({
  id: id.optional(),
  text: requiredText('Announcement', LIMITS.announcement),
  urgent: z.boolean().default(false),
});
export type NewAnnouncement = z.infer<typeof newAnnouncementSchema>;

export const announcementsApi = {
  list: endpoint({
    method: 'GET',
    path: '/courses/:id/announcements',
    summary: 'List announcements: the pinned ones, then the rest, newest first',
    query: pageQuery,
    reply: listOf(announcementSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/courses/:id/announcements',
    summary: 'As a teacher, push an announcement to every member',
    body: newAnnouncementSchema,
    reply: announcementSchema,
  }),
};

export const announcementEvents = {
  new: serverEvent('announcement', announcementSchema),
  /** For teachers: a member's device confirmed an announcement. */
  received: serverEvent(
    'announcement.received',
    z.object({ courseId: id, announcementId: id, userId: id })
  ),
};
