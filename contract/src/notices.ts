import { z } from 'zod';

import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant } from './fields';
import { LIMITS } from './limits';

/** `high` is for help alone and rings as an alarm; `urgent` makes a sound; `normal` is silent. */
export const prioritySchema = z.enum(['high', 'urgent', 'normal']);
export type Priority = z.infer<typeof prioritySchema>;

export const noticeKindSchema = z.enum([
  'help',
  'help_reminder',
  'announcement',
  'warning',
  'ending_soon',
  'member_joined',
  'live',
]);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

/** What a push carries. Each alert, and each repeat of it, has its own id: show an id once. */
export const noticeSchema = z.object({
  id,
  kind: noticeKindSchema,
  courseId: id,
  /** The help request, announcement, member or stream concerned; otherwise the course. */
  subjectId: id,
  title: z.string(),
  body: z.string(),
  priority: prioritySchema,
  createdAt: instant,
});
export type Notice = z.infer<typeof noticeSchema>;
export type PushPayload = Omit<Notice, 'priority'>;

/** The seam for push delivery. The server holds the sending half and the phone the other. */
export interface PushService {
  register(token: string): Promise<void>;
  send(userIds: string[], payload: PushPayload, priority: Priority): Promise<void>;
  onReceive(handler: (notice: Notice) => void): () => void;
}
export type PushSender = Pick<PushService, 'send'>;
export type PushReceiver = Pick<PushService, 'register' | 'onReceive'>;

export const noticesApi = {
  register: endpoint({
    method: 'PUT',
    path: '/me/push-token',
    summary: "Register this device's push token, and get the notices that you have not confirmed",
    body: z.object({ token: z.string().regex(/^[!-~]{1,500}$/, 'Not a push token') }),
    reply: listOf(noticeSchema),
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/notices/receipts',
    summary: 'Confirm that notices reached this device, which stops their retries',
    body: z.object({ ids: z.array(id).min(1).max(LIMITS.pageSize) }),
  }),
};

export const noticeEvents = { push: serverEvent('push', noticeSchema) };
