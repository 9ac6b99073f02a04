import { z } from 'zod';

import { loginSchema, roleSchema } from './accounts';
import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant } from './fields';

/** A pupil who is `not_attending` is not tracked; one who is `missing` tops the safety board. */
export const attendanceSchema = z.enum(['expected', 'present', 'missing', 'not_attending']);
export type Attendance = z.infer<typeof attendanceSchema>;

export const memberSchema = z.object({
  courseId: id,
  userId: id,
  role: roleSchema,
  groupId: id.nullable(),
  joinedAt: instant,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** This and the next two are null unless you are a teacher or this member. */
  attendance: attendanceSchema.nullable(),
  linkCode: z.string().nullable(),
  username: z.string().nullable(),
  /** For a parent, their children in this course. Only teachers and that family see parents. */
  childIds: z.array(id),
});
export type Member = z.infer<typeof memberSchema>;

export const memberChangeSchema = z
  .object({ groupId: id.nullable(), attendance: attendanceSchema })
  .partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const addMemberSchema = z.object({ login: loginSchema });

export const membersApi = {
  list: endpoint({
    method: 'GET',
    path: '/courses/:id/members',
    summary: 'List the members of a course',
    reply: listOf(memberSchema),
  }),
  add: endpoint({
    method: 'POST',
    path: '/courses/:id/members',
    summary: 'As the owner, add a teacher or take back a removed pupil',
    body: addMemberSchema,
    reply: memberSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/courses/:id/members/:userId',
    summary: "Set a member's group or attendance",
    body: memberChangeSchema,
    reply: memberSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/courses/:id/members/:userId',
    summary: 'Remove a member. Only the owner removes another teacher.',
  }),
};

export const memberEvents = {
  /** A member joined or changed. Who sees whose position may have changed with it. */
  update: serverEvent('member.update', memberSchema),
  removed: serverEvent('member.removed', z.object({ courseId: id, userId: id })),
};
