// Run as a process of its own by video.ts, with no build step, so this file is JavaScript.
// Usage: node video-copier.js SOURCE TARGET MAX_MS. Prints one line of JSON.
import { setPriority, constants } from 'node:os';

import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

const BUFFER_BYTES = 1024 * 1024;
const LENGTH_TOLERANCE_S = 1;

/**
 * An iPhone adds a spatial sound track that few players know, beside an ordinary one.
 * @param {import('mediabunny').InputAudioTrack[]} tracks
 * @param {import('mediabunny').OutputFormat} format
 */
const firstPlayable = async (tracks, format) => {
  for (const track of tracks) {
    const codec = await track.getCodec();
    if (codec && format.getSupportedAudioCodecs().includes(codec)) return track;
  }
  return null;
};

/**
 * Copies one picture track and one sound track, packet by packet, into a new file. Whatever else
 * the source holds stays behind: tags, vendors' boxes, and the GPS tracks of action cameras.
 * @param {string} source
 * @param {string} target
 * @param {number} maxMs
 * @returns {Promise<import('./video').CopyResult>}
 */
const copy = async (source, target, maxMs) => {
  const input = new Input({
    source: new FilePathSource(source, { maxCacheSize: BUFFER_BYTES }),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) return { problem: 'no_picture' };
  const codec = await picture.getCodec();
  if (!codec) return { problem: 'unknown_format' };

  const extension = codec === 'vp8' || codec === 'vp9' ? 'webm' : 'mp4';
  const format =
    extension === 'webm' ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'reserve' });
  const sounds = await input.getAudioTracks();
  const sound = await firstPlayable(sounds, format);
  if (sounds.length > 0 && !sound) return { problem: 'unknown_format' };

  const tracks = sound ? [picture, sound] : [picture];
  const start = Math.max(0, await input.getFirstTimestamp(tracks));
  const end = await input.computeDuration(tracks);
  const durationMs = Math.round((end - start) * 1000);
  if (durationMs > maxMs) return { problem: 'too_long' };
  // A file that was cut short still declares its whole length.
  const declaredEnd = (await input.getDurationFromMetadata(tracks)) ?? end;
  if (durationMs <= 0 || declaredEnd > end + LENGTH_TOLERANCE_S) return { problem: 'damaged' };

  const output = new Output({
    format,
    target: new FilePathTarget(target, { chunkSize: BUFFER_BYTES }),
  });
  const conversion = await Conversion.init({
    input,
    output,
    video: track => ({ discard: track !== picture }),
    audio: track => ({ discard: track !== sound }),
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (conversion.utilizedTracks.length < tracks.length) return { problem: 'unknown_format' };
  await conversion.execute();

  const [width, height] = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
  return { extension, width, height, durationMs };
};

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
const [source = '', target = '', maxMs] = process.argv.slice(2);
const result = await copy(source, target, Number(maxMs)).catch(error => {
  // A fault of the disk is ours, and the upload is worth another try.
  if (error.syscall) throw error;
  return { problem: 'damaged' };
});
process.stdout.write(JSON.stringify(result));
