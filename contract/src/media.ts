import { z } from 'zod';

import { userSchema } from './accounts';
import { endpoint, serverEvent } from './endpoint';
import { id } from './fields';

export const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  pictureBytes: 20 * MEGABYTE,
  picturePixels: 100_000_000,
  videoBytes: 200 * MEGABYTE,
  /** What one user may have uploaded and not yet used in a post. */
  unusedUploads: 100,
  unusedBytes: 2048 * MEGABYTE,
} as const;

export const THUMB_FILE = 'thumb.jpg';

/** An `avatarUrl` names the large square. The small one lies beside it, under the same query. */
export const AVATAR_SIZES = { large: 512, small: 96 } as const;
export const avatarFile = (size: number): string => `${size}.jpg`;
export const smallAvatarUrl = (avatarUrl: string): string =>
  avatarUrl.replace(`/${avatarFile(AVATAR_SIZES.large)}`, `/${avatarFile(AVATAR_SIZES.small)}`);

/** The record that a media URL belongs to, signed or bare. */
export const mediaIdOf = (url: string): string | null =>
  /\/media\/([0-9a-f-]{36})\//.exec(url)?.[1] ?? null;

export const uploadedMediaSchema = z.object({
  id,
  url: z.string(),
  thumbUrl: z.string(),
  type: z.enum(['photo', 'video']),
  /** As displayed, after any rotation. */
  width: z.number(),
  height: z.number(),
  durationMs: z.number().nullable(),
});
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;

/** A client that lost the reply sends the same id again, and gets the first result. */
const repeatable = z.object({ id: id.optional() });

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo or video as multipart `file`; a video may add a `poster` picture',
    query: repeatable,
    reply: uploadedMediaSchema,
  }),
  read: endpoint({
    method: 'GET',
    path: '/media/:id/:name',
    summary: 'Read a stored file, by signed URL or bearer token. Supports Range and If-None-Match.',
  }),
};

export const avatarApi = {
  set: endpoint({
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Set your picture from multipart `file`',
    query: repeatable,
    reply: userSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove your picture',
    reply: userSchema,
  }),
  clear: endpoint({
    method: 'DELETE',
    path: '/courses/:id/members/:userId/avatar',
    summary: "As a teacher, remove a pupil's picture",
  }),
};

export const avatarEvents = {
  /** Someone who shares a course with you has a new picture, or none. */
  update: serverEvent('avatar.update', z.object({ userId: id, avatarUrl: z.string().nullable() })),
};
