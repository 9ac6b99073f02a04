import { join } from 'node:path';

import { LONGEST_VIDEO_MS, VIDEO_TOO_LONG, VIDEO_UNREADABLE } from '@outdoor/contract/feed';

import { copyVideo, type CopiedVideo, type CopyProblem } from './copiers';
import { HttpError } from '../infra/errors';

const PROBLEMS: Record<CopyProblem, [code: string, message: string]> = {
  too_long: ['video_too_long', VIDEO_TOO_LONG],
  no_picture: [VIDEO_UNREADABLE, 'This file has sound but no picture. Choose a video.'],
  unknown_format: [VIDEO_UNREADABLE, 'Phones cannot play this kind of video. Choose an MP4.'],
  damaged: [VIDEO_UNREADABLE, 'This video is damaged and cannot be read.'],
};

/** Checks a video, and copies it with no re-encoding into a file that holds no metadata. */
export const prepareVideo = async (upload: {
  path: string;
  dir: string;
}): Promise<CopiedVideo & { path: string }> => {
  const path = join(upload.dir, 'video');
  const result = await copyVideo({ source: upload.path, target: path, maxMs: LONGEST_VIDEO_MS });
  if (!('problem' in result)) return { ...result, path };
  const [code, message] = PROBLEMS[result.problem];
  throw new HttpError(422, code, message, 'file');
};
