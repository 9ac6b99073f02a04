import { execFile, type ExecFileException } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

import { LONGEST_VIDEO_MS, VIDEO_TOO_LONG, VIDEO_UNREADABLE } from '@outdoor/contract/feed';
import { MINUTE } from '@outdoor/contract/time';

import { HttpError } from '../infra/errors';

interface CopiedVideo {
  extension: 'mp4' | 'webm';
  /** As displayed, after any rotation. */
  width: number;
  height: number;
  durationMs: number;
}

const PROBLEMS = {
  too_long: ['video_too_long', VIDEO_TOO_LONG],
  no_picture: [VIDEO_UNREADABLE, 'This file has sound but no picture. Choose a video.'],
  unknown_format: [VIDEO_UNREADABLE, 'Phones cannot play this kind of video. Choose an MP4.'],
  damaged: [VIDEO_UNREADABLE, 'This video is damaged and cannot be read.'],
} as const;

export type CopyResult = CopiedVideo | { problem: keyof typeof PROBLEMS };

const COPIER = fileURLToPath(new URL('./video-copier.js', import.meta.url));
const COPIER_HEAP_MB = 256;
const COPIER_TIMEOUT_MS = 2 * MINUTE;

const inTurn = pLimit(2);

/**
 * A video's index says how much work and memory it takes to read, and a damaged one can ask for
 * any amount. In a process of its own, that never holds up or brings down a help request.
 */
const copy = async (source: string, target: string): Promise<CopyResult> => {
  const heap = `--max-old-space-size=${COPIER_HEAP_MB}`;
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [heap, COPIER, source, target, String(LONGEST_VIDEO_MS)],
      { timeout: COPIER_TIMEOUT_MS }
    );
    return JSON.parse(stdout) as CopyResult;
  } catch (error) {
    const { killed, stderr = '' } = error as ExecFileException;
    if (killed || /out of memory|invalid (size|table)/i.test(stderr)) return { problem: 'damaged' };
    throw error;
  }
};

/** Checks a video, and copies it with no re-encoding into a file that holds no metadata. */
export const prepareVideo = async (upload: {
  path: string;
  dir: string;
}): Promise<CopiedVideo & { path: string }> => {
  const path = join(upload.dir, 'video');
  const result = await inTurn(() => copy(upload.path, path));
  if (!('problem' in result)) return { ...result, path };
  const [code, message] = PROBLEMS[result.problem];
  throw new HttpError(422, code, message, 'file');
};
