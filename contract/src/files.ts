import { z } from 'zod';

import { endpoint, listOf, serverEvent } from './endpoint';
import { id, instant } from './fields';

export const FILE_LIMITS = { bytes: 20 * 1024 * 1024, name: 255, perCourse: 500 } as const;
export const FILE_TOO_LARGE = 'Files can be up to 20 MB.';

export const PDF_MIME = 'application/pdf';

/** The page that shows a file. The file's own URL follows a `#`. */
export const FILE_VIEWER_PATH = '/file-viewer/';

export const courseFileSchema = z.object({
  id,
  courseId: id,
  name: z.string(),
  url: z.string(),
  sizeBytes: z.int(),
  mime: z.string(),
  createdAt: instant,
});
export type CourseFile = z.infer<typeof courseFileSchema>;

export const filesApi = {
  list: endpoint({
    method: 'GET',
    path: '/courses/:id/files',
    summary: "List a course's files, newest first",
    reply: listOf(courseFileSchema),
  }),
  add: endpoint({
    method: 'POST',
    path: '/courses/:id/files',
    summary: 'As a teacher, add a PDF or a picture of up to 20 MB, sent as multipart `file`',
    query: z.object({ id: id.optional() }),
    reply: courseFileSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/files/:id',
    summary: 'As a teacher, remove a file',
  }),
};

export const fileEvents = {
  new: serverEvent('file.new', courseFileSchema),
  removed: serverEvent('file.removed', z.object({ courseId: id, fileId: id })),
};
