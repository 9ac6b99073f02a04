import { z } from 'zod';

import { childCodeSchema } from './accounts';
import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant } from './fields';

export const parentLinkSchema = z.object({
  id,
  parentId: id,
  childId: id,
  confirmedBy: id.nullable(),
  status: z.enum(['pending', 'confirmed']),
  createdAt: instant,
  parentName: z.string(),
  /** For teachers, who must judge whether to confirm. */
  parentEmail: z.string().nullable(),
  /** Null for a parent whose link is still pending. */
  childName: z.string().nullable(),
});
export type ParentLink = z.infer<typeof parentLinkSchema>;

export const parentsApi = {
  request: endpoint({
    method: 'POST',
    path: '/parent-links',
    summary: 'Ask to be linked to a child',
    body: childCodeSchema,
    reply: parentLinkSchema,
  }),
  mine: endpoint({
    method: 'GET',
    path: '/parent-links',
    summary: "List a parent's own links, or a pupil's confirmed parents",
    reply: listOf(parentLinkSchema),
  }),
  ofCourse: endpoint({
    method: 'GET',
    path: '/courses/:id/parent-links',
    summary: "List the links to a course's pupils: all for a teacher, otherwise your family's",
    reply: listOf(parentLinkSchema),
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/parent-links/:id/confirm',
    summary: 'As a teacher of the child, confirm a link',
    reply: parentLinkSchema,
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/parent-links/:id',
    summary: 'As the parent or a teacher of the child, refuse or revoke a link',
  }),
  replaceLinkCode: endpoint({
    method: 'POST',
    path: '/pupils/:id/link-code',
    summary: "As the pupil or their teacher, replace the pupil's link code",
    reply: z.object({ linkCode: z.string() }),
  }),
};

export const parentEvents = {
  /** A link that concerns you was made, confirmed or revoked. */
  changed: serverEvent('parent-link.changed', z.object({ id })),
};
