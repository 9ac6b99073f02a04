import { z } from 'zod';

import { endpoint } from './endpoint';
import { id } from './fields';

export const CLASS_LIST_MAX_CHARACTERS = 200_000;

export const classListSchema = z.object({
  /** One pupil on each line, or CSV with a header. */
  text: z
    .string('Paste a class list or choose a file')
    .min(1, 'Paste a class list or choose a file')
    .max(CLASS_LIST_MAX_CHARACTERS, 'This is too long for a class list'),
});

export const classListPreviewSchema = z.object({
  pupils: z.array(
    z.object({
      row: z.number(),
      displayName: z.string(),
      groupName: z.string().nullable(),
      /** Such a pupil gets no second account. */
      alreadyInCourse: z.boolean(),
    })
  ),
  /** The groups that the import would add to the course. */
  newGroups: z.array(z.string()),
});
export type ClassListPreview = z.infer<typeof classListPreviewSchema>;

/** Shown once: the server keeps only the password's hash. */
export const credentialsSchema = z.object({
  userId: id,
  displayName: z.string(),
  groupName: z.string().nullable(),
  username: z.string(),
  password: z.string(),
  linkCode: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const schoolAccountsApi = {
  preview: endpoint({
    method: 'POST',
    path: '/courses/:id/school-accounts/preview',
    summary: 'As a teacher, see what importing a class list would do',
    body: classListSchema,
    reply: classListPreviewSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/courses/:id/school-accounts',
    summary: 'As a teacher, make accounts for the pupils of a class list who are not in the course',
    body: classListSchema,
    reply: z.object({ items: z.array(credentialsSchema) }),
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/courses/:id/school-accounts/:userId/password',
    summary: 'As a teacher, give a school account a new password, which signs it out everywhere',
    reply: credentialsSchema,
  }),
};
