import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

export interface VideoOptions {
  seconds?: number;
  width?: number;
  height?: number;
  fps?: number;
  /** Degrees clockwise that a player must turn the stored frames, as on a phone held upright. */
  rotation?: 0 | 90 | 180 | 270;
  /** ISO 6709, like `+27.2939+112.6932/`. */
  location?: string;
  sound?: boolean;
  picture?: boolean;
  container?: 'mp4' | 'mov' | '3gp' | 'webm';
  /** More ffmpeg options for the encoding step. */
  encoding?: string[];
}

let folder: string | undefined;

/** Test runners skip `exit` handlers, so a test file passes this to `afterAll`. */
export const removeVideos = (): void => {
  if (folder) rmSync(folder, { recursive: true, force: true });
  folder = undefined;
};
process.once('exit', removeVideos);

export const scratchPath = (extension: string): string => {
  folder ??= mkdtempSync(join(tmpdir(), 'outdoor-videos-'));
  return join(folder, `${randomUUID()}.${extension}`);
};

export const ffmpeg = (...args: string[]) => run('ffmpeg', ['-nostdin', '-v', 'error', ...args]);

/** Writes the matrix directly, since the ffmpeg option for it differs between versions. */
const rotate = async (path: string, degrees: number): Promise<void> => {
  const bytes = await readFile(path);
  const matrixAt = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + 44;
  const cos = Math.round(Math.cos((degrees * Math.PI) / 180)) * 0x10000;
  const sin = Math.round(Math.sin((degrees * Math.PI) / 180)) * 0x10000;
  [cos, sin, 0, -sin, cos].forEach((value, index) =>
    bytes.writeInt32BE(value, matrixAt + index * 4)
  );
  await writeFile(path, bytes);
};

/** Makes a moving test picture with a 440 Hz tone, and returns its path. */
export const makeVideo = async ({
  seconds = 1,
  width = 320,
  height = 180,
  fps = 10,
  rotation = 0,
  location,
  sound = true,
  picture = true,
  container = 'mp4',
  encoding = [],
}: VideoOptions = {}): Promise<string> => {
  const path = scratchPath(container);
  const webm = container === 'webm';
  const videoCodec = webm
    ? ['-c:v', 'libvpx', '-deadline', 'realtime']
    : ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p'];
  await ffmpeg(
    ...(picture ? ['-f', 'lavfi', '-i', `testsrc2=size=${width}x${height}:rate=${fps}`] : []),
    ...(sound ? ['-f', 'lavfi', '-i', 'sine=frequency=440:sample_rate=16000'] : []),
    ...['-t', String(seconds), '-threads', '1'],
    ...(picture ? videoCodec : []),
    ...(sound ? ['-c:a', webm ? 'libopus' : 'aac'] : []),
    ...(location ? ['-metadata', `location=${location}`] : []),
    ...encoding,
    path
  );
  if (rotation) await rotate(path, rotation);
  return path;
};

/** What ffprobe sees in a file or at a URL. */
export const probeVideo = async (path: string) => {
  const options = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams'];
  const { stdout } = await run('ffprobe', [...options, path]);
  return JSON.parse(stdout) as {
    format: { duration: string; tags?: Record<string, string> };
    streams: {
      codec_type: string;
      codec_name: string;
      width?: number;
      height?: number;
      side_data_list?: { rotation?: number }[];
    }[];
  };
};

/** A checksum of every decoded frame, upright. It fails if the decoder finds any fault. */
export const frameChecksums = async (path: string): Promise<string[]> => {
  const options = ['-an', '-fps_mode', 'passthrough', '-f', 'framecrc', '-'];
  const { stdout } = await ffmpeg('-xerror', '-i', path, ...options);
  return stdout.match(/0x[0-9a-f]{8}/g) ?? [];
};
