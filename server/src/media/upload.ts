import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';

import { MEDIA_LIMITS } from '@outdoor/contract/media';
import { MINUTE } from '@outdoor/contract/time';

import { explainFullDisk, storageFull, tooLarge } from './errors';
import { HttpError, invalid } from '../infra/errors';
import { diskHasRoomFor, type Storage } from '../infra/storage';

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
const STALL_MS = 2 * MINUTE;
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
  const stall = setTimeout(() => request.raw.destroy(), STALL_MS);
  const save = async (source: Readable, path: string, limit: number): Promise<number> => {
    let sizeBytes = 0;
    const counted = async function* (chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
      for await (const chunk of chunks) {
        stall.refresh();
        sizeBytes += chunk.length;
        if (sizeBytes > limit) throw tooLarge(limit);
        yield chunk;
      }
    };
    await pipeline(source, counted, createWriteStream(path));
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
  } finally {
    clearTimeout(stall);
  }
  if (!file) throw noFile();
  if (file.sizeBytes === 0) throw invalid('file', 'This file is empty.');
  const type = await fileTypeFromFile(path).catch(() => undefined);
  return { ...file, path, dir, posterPath, mime: type?.mime ?? null };
};

/** Streams uploads to scratch files, so that memory stays flat whatever their size. */
export class Uploads {
  /** The disk cannot yet show what uploads under way will take. */
  private promisedBytes = 0;

  constructor(
    private readonly scratchDir: string,
    private readonly storage: Storage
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
      const hasRoom =
        (await diskHasRoomFor(this.scratchDir, this.promisedBytes)) &&
        (await this.storage.hasRoomFor(declaredBytes));
      if (!hasRoom) throw storageFull();
      dir = await mkdtemp(join(this.scratchDir, 'upload-'));
      return await handle(await saveParts(request, dir, maxBytes));
    } catch (error) {
      throw explainFullDisk(error);
    } finally {
      this.promisedBytes -= neededBytes;
      if (dir) await rm(dir, { recursive: true, force: true });
    }
  }

  /** Deletes what a crash left. These files still hold their metadata, so they must not stay. */
  async clearLeftovers(): Promise<void> {
    await rm(this.scratchDir, { recursive: true, force: true });
  }
}
