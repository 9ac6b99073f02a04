import { z } from 'zod';

import { endpoint } from './endpoint';
import { id } from './fields';
import { LIMITS } from './limits';

export const CLASS_LIST_MAX_CHARACTERS = 200_000;

export const classListSchema = z.object({
  /** One pupil on each line, or CSV with a header. */
  text: z
    .string('Paste a class list or choose a file')
    .min(1, 'Paste a class list or choose a file')
    .max(CLASS_LIST_MAX_CHARACTERS, 'This is too long for a class list'),
});

const importSchema = classListSchema.extend({
  /** Random, and as secret as the passwords: the same id and list give them again. */
  id: id.optional(),
  /** The namesakes from the preview who are the same children. They join with their accounts. */
  samePupils: z.array(id).max(LIMITS.classListRows).optional(),
});
export type ClassListImport = z.infer<typeof importSchema>;

/** A school account with a listed pupil's name, in another of the teacher's courses. */
const namesakeSchema = z.object({
  userId: id,
  username: z.string(),
  courseTitle: z.string(),
  /** Most of the list is in that course too. */
  likely: z.boolean(),
});
export type Namesake = z.infer<typeof namesakeSchema>;

export const classListPreviewSchema = z.object({
  pupils: z.array(
    z.object({
      row: z.number(),
      displayName: z.string(),
      groupName: z.string().nullable(),
      /** Such a pupil gets no second account. */
      alreadyInCourse: z.boolean(),
      namesake: namesakeSchema.nullable(),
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
    body: importSchema,
    reply: z.object({ items: z.array(credentialsSchema) }),
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/courses/:id/school-accounts/:userId/password',
    summary: 'As a teacher, give a school account a new password, which signs it out everywhere',
    reply: credentialsSchema,
  }),
};
