import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';

import { MEDIA_LIMITS } from '@outdoor/contract/media';
import { MINUTE } from '@outdoor/contract/time';

import { isNoRoom, storageFull, tooLarge } from './errors';
import type { MediaStore } from './store';
import { HttpError, invalid } from '../infra/errors';
import { diskHasRoomFor, nullIfMissing } from '../infra/storage';

/** A received file, in a scratch folder that is deleted once it has been handled. */
export interface Upload {
  path: string;
  /** For any other files made from it. */
  dir: string;
  /** What the sender called it. Never part of a path. */
  name: string;
  sizeBytes: number;
  /** Judged by the content. Null when that is of no known binary type. */
  mime: string | null;
  posterPath?: string;
}

/** Room for the multipart framing and a poster, when judging by the request's length. */
const OVERHEAD_BYTES = 2 * 1024 * 1024;
const ABANDONED_MS = 5 * MINUTE;
/** Each write wakes a thread, which can push the main one aside: so few and large ones. */
const WRITE_BYTES = 256 * 1024;
const PART_LIMITS = { fileSize: Infinity, parts: 10, fieldSize: 1024 };

const noFile = (): HttpError =>
  invalid('file', 'Send one whole file as multipart/form-data, in a field named "file".');

const saveParts = async (
  request: FastifyRequest,
  dir: string,
  maxBytes: number
): Promise<Upload> => {
  // The parser would wait for ever on a request that was cut before it began to listen.
  if (request.raw.destroyed) throw noFile();
  const save = async (source: Readable, path: string, limit: number): Promise<number> => {
    let sizeBytes = 0;
    const counted = async function* (chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
      for await (const chunk of chunks) {
        sizeBytes += chunk.length;
        if (sizeBytes > limit) throw tooLarge(limit);
        yield chunk;
      }
    };
    await pipeline(source, counted, createWriteStream(path, { highWaterMark: WRITE_BYTES }));
    return sizeBytes;
  };

  const path = join(dir, 'file');
  let file: Pick<Upload, 'name' | 'sizeBytes'> | undefined;
  let posterPath: string | undefined;
  try {
    for await (const part of request.files({ limits: PART_LIMITS })) {
      if (part.fieldname === 'file' && !file) {
        // React Native percent-encodes file names.
        const name = unescape(part.filename ?? '');
        file = { name, sizeBytes: await save(part.file, path, maxBytes) };
      } else if (part.fieldname === 'poster' && !posterPath) {
        posterPath = join(dir, 'poster');
        await save(part.file, posterPath, MEDIA_LIMITS.pictureBytes);
      } else throw noFile();
    }
  } catch (error) {
    // Clients only read our answer once they have finished sending.
    request.raw.unpipe().resume();
    const isOurs = error instanceof HttpError || (error as NodeJS.ErrnoException).syscall;
    throw isOurs && !request.raw.errored ? error : noFile();
  }
  // The server cuts a silent connection, but from here on the silence is ours.
  request.raw.socket.setTimeout(0);
  if (!file) throw noFile();
  if (file.sizeBytes === 0) throw invalid('file', 'This file is empty.');
  const type = await fileTypeFromFile(path).catch(() => undefined);
  return { ...file, path, dir, posterPath, mime: type?.mime ?? null };
};

/** Streams uploads to scratch files, so that memory stays flat whatever their size. */
export class Uploads {
  /** The disk cannot yet show what uploads under way will take. */
  private promisedBytes = 0;
  private readonly dirsInUse = new Set<string>();

  constructor(
    private readonly scratchDir: string,
    private readonly store: MediaStore
  ) {}

  async receive<Result>(
    request: FastifyRequest,
    maxBytes: number,
    handle: (upload: Upload) => Promise<Result>
  ): Promise<Result> {
    if (!request.isMultipart()) throw noFile();
    const declaredBytes = Number(request.headers['content-length'] ?? maxBytes);
    if (declaredBytes > maxBytes + OVERHEAD_BYTES) throw tooLarge(maxBytes);

    // As received, as rewritten and as stored.
    const neededBytes = 3 * declaredBytes;
    this.promisedBytes += neededBytes;
    let dir: string | undefined;
    try {
      await mkdir(this.scratchDir, { recursive: true, mode: 0o700 });
      if (!(await diskHasRoomFor(this.scratchDir, this.promisedBytes))) throw storageFull();
      await this.store.requireRoomFor(declaredBytes);
      dir = await mkdtemp(join(this.scratchDir, 'upload-'));
      this.dirsInUse.add(dir);
      return await handle(await saveParts(request, dir, maxBytes));
    } catch (error) {
      // The room was there when we looked, so something else has just filled the disk.
      throw isNoRoom(error) ? storageFull() : error;
    } finally {
      this.promisedBytes -= neededBytes;
      if (dir) await this.remove(dir);
    }
  }

  /**
   * Deletes what a crash left, since those files still hold their metadata. Another process may
   * share the folder, so each keeps touching what it still uses.
   */
  async clearLeftovers(now: number): Promise<void> {
    for (const name of (await readdir(this.scratchDir).catch(nullIfMissing)) ?? []) {
      await this.touchOrRemove(join(this.scratchDir, name), now).catch(nullIfMissing);
    }
  }

  private async touchOrRemove(dir: string, now: number): Promise<void> {
    if (this.dirsInUse.has(dir)) await utimes(dir, new Date(now), new Date(now));
    else if ((await stat(dir)).mtimeMs < now - ABANDONED_MS) await this.remove(dir);
  }

  private remove(dir: string): Promise<void> {
    this.dirsInUse.delete(dir);
    return rm(dir, { recursive: true, force: true });
  }
}
