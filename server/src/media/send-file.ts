import { extname } from 'node:path';

import type { FastifyReply } from 'fastify';

import { noSuchFile } from './errors';
import type { MediaStore } from './store';
import { HttpError } from '../infra/errors';
import type { ByteRange } from '../infra/storage';

/** We name every stored file ourselves, so nothing is ever served as a page or a script. */
const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.pdf': 'application/pdf',
  '.mp4': 'video/mp4',
  '.webm': 'video/webm',
  '.m4s': 'video/iso.segment',
};

/** HTTP lets a server answer several ranges, or a malformed one, with the whole file. */
const parseRange = (header: string | undefined, size: number): ByteRange | undefined => {
  const [, from, to] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  const last = size - 1;
  if (!from) return to ? { start: Math.max(0, size - Number(to)), end: last } : undefined;
  if (to && Number(to) < Number(from)) return undefined;
  return { start: Number(from), end: to ? Math.min(Number(to), last) : last };
};

/** Sends a stored file, a range of it, or word that the client's copy still holds. */
export const sendFile = async (
  reply: FastifyReply,
  store: MediaStore,
  key: string
): Promise<FastifyReply> => {
  const contentType = CONTENT_TYPES[extname(key)];
  const size = contentType ? await store.size(key) : null;
  if (size === null) throw noSuchFile();

  const { headers } = reply.request;
  // Only a stream's cover is ever rewritten, when its poster replaces the plain one.
  const etag = `"${key}-${size}"`;
  const isSameFile = (headers['if-range'] ?? etag) === etag;
  const range = isSameFile ? parseRange(headers.range, size) : undefined;
  const caching = { etag, 'cache-control': 'private, no-cache', 'accept-ranges': 'bytes' };

  if (headers['if-none-match']?.includes(etag)) return reply.code(304).headers(caching).send();
  if (range && range.start >= size) {
    reply.header('content-range', `bytes */${size}`);
    throw new HttpError(416, 'bad_range', 'That range lies beyond the end of the file.');
  }

  const body = await store.get(key, range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .headers({
      ...caching,
      'content-type': contentType,
      'content-length': range ? range.end - range.start + 1 : size,
      'content-security-policy': "default-src 'none'; sandbox",
    })
    .send(body);
};
