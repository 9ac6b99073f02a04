// Run as a process of its own by copiers.ts, with no build step, so this file is JavaScript.
// It answers each job that it is sent, and ends with the server.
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
/** More than three minutes hold at any real rate. */
const MOST_PACKETS = 100_000;

/**
 * The library would guess from the declared length, which in a Chromium recording is 2 seconds.
 * @param {import('mediabunny').InputTrack} track
 */
const packetsIn = async track => (await track.computePacketStats(MOST_PACKETS)).packetCount;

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
 * @param {Input} input
 * @param {import('./copiers').CopyJob} job
 * @returns {Promise<import('./copiers').CopyResult>}
 */
const copy = async (input, { target, maxMs }) => {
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
    video: async track =>
      track === picture ? { maximumPacketCount: await packetsIn(track) } : { discard: true },
    audio: async track =>
      track === sound ? { maximumPacketCount: await packetsIn(track) } : { discard: true },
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
process.on('disconnect', () => process.exit());
process.on('message', async (/** @type {import('./copiers').CopyJob} */ job) => {
  const input = new Input({
    source: new FilePathSource(job.source, { maxCacheSize: BUFFER_BYTES }),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  // A fault of the disk is ours, and the upload is worth another try.
  const answer = await copy(input, job).catch(error =>
    error.syscall ? { diskError: error.code } : { problem: 'damaged' }
  );
  input.dispose();
  process.send?.(answer);
});
