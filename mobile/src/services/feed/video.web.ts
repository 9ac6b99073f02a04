import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  WEBM,
} from 'mediabunny';

import { stillOf } from '@/utils/stillOf';
import { SECOND } from '@outdoor/contract/time';

import {
  JPEG_QUALITY,
  SHORT_EDGE,
  sizeAt720p,
  type ShrunkFile,
  type ShrunkVideo,
  type VideoFacts,
} from './shrinking';

const BITS_PER_SECOND = 2_000_000;
const POSTER_TIMEOUT_MS = 10 * SECOND;

const open = async (uri: string) => {
  const file = await (await fetch(uri)).blob();
  const input = new Input({ source: new BlobSource(file), formats: [MP4, QTFF, WEBM, MATROSKA] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('The file has no picture');
  const facts: VideoFacts = {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationMs: Math.round((await input.computeDuration()) * SECOND),
  };
  return { input, facts, codec: await track.getCodec(), bytes: file.size };
};

/** Rejects for a file with no picture. */
export const inspectVideo = async (uri: string): Promise<VideoFacts> => (await open(uri)).facts;

const compress = async (
  uri: string,
  onProgress: (fraction: number) => void
): Promise<ShrunkFile | undefined> => {
  const { input, facts, codec, bytes } = await open(uri);
  const isSmall =
    Math.min(facts.width, facts.height) <= SHORT_EDGE &&
    (bytes * 8 * SECOND) / facts.durationMs <= 1.5 * BITS_PER_SECOND;
  if (isSmall && codec === 'avc') return undefined;

  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: 'primary',
    video: {
      ...sizeAt720p(facts),
      fit: 'fill',
      codec: 'avc',
      quality: new Quality({ bitrate: BITS_PER_SECOND }),
    },
    tags: {},
    showWarnings: false,
  });
  // This browser lacks a codec. The original is sent, rather than a copy with no sound or picture.
  if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user')) {
    return undefined;
  }
  conversion.onProgress = onProgress;
  await conversion.execute();
  const mime = 'video/mp4';
  return { uri: URL.createObjectURL(new Blob([target.buffer ?? ''], { type: mime })), mime };
};

/** Gives nothing where this browser cannot play the video. The server then draws a cover. */
const firstFrame = async (uri: string): Promise<ShrunkFile | undefined> => {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  const shown = await new Promise<boolean>(resolve => {
    video.onloadedmetadata = () => (video.currentTime = 0.05);
    video.onseeked = () => resolve(video.videoWidth > 0);
    video.onerror = () => resolve(false);
    setTimeout(() => resolve(false), POSTER_TIMEOUT_MS);
    video.src = uri;
  });
  const still = shown ? await stillOf(video, JPEG_QUALITY) : null;
  video.removeAttribute('src');
  video.load();
  return still ? { uri: URL.createObjectURL(still), mime: still.type } : undefined;
};

export const shrinkVideo = async (
  uri: string,
  onProgress: (fraction: number) => void
): Promise<ShrunkVideo> => {
  const video = await compress(uri, onProgress);
  return { video, poster: await firstFrame(video?.uri ?? uri) };
};
