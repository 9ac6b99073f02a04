import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';

import { dropScratchFile } from '@/services/scratchFiles';
import { SECOND } from '@outdoor/contract/time';

import { sizeAt720p, type ShrunkVideo, type VideoFacts } from './shrinking';

/** The compressor gives some results as a bare path. */
const asFileUri = (path: string): string => (path.startsWith('/') ? `file://${path}` : path);

/** Rejects for a file with no picture. */
export const inspectVideo = async (uri: string): Promise<VideoFacts> => {
  const { width, height, duration } = await getVideoMetaData(uri);
  return { width, height, durationMs: Math.round(duration * SECOND) };
};

/** A temporary JPEG of the first frame. Rejects for a file with no picture. */
export const firstFrameOf = async (uri: string): Promise<string> =>
  asFileUri((await createVideoThumbnail(uri)).path);

export const shrinkVideo = async (
  uri: string,
  onProgress: (fraction: number) => void
): Promise<ShrunkVideo> => {
  const { width, height } = sizeAt720p(await inspectVideo(uri));
  // `maxSize` is the long edge, and 640 unless it is set.
  const options = { maxSize: Math.max(width, height), progressDivider: 2 };
  const compressed = asFileUri(await Video.compress(uri, options, onProgress));
  // Taken from the result, this also proves that the result has a picture.
  const poster = await firstFrameOf(compressed).catch((error: unknown) => {
    dropScratchFile(compressed);
    throw error;
  });
  return {
    video: { uri: compressed, mime: 'video/mp4' },
    poster: { uri: poster, mime: 'image/jpeg' },
  };
};
