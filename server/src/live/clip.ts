import { BufferSource, EncodedPacketSink, Input, Logging, LogLevel, MP4, QTFF } from 'mediabunny';

import { LIVE_LIMITS, type Turn } from '@outdoor/contract/live';
import { boxesIn } from '@outdoor/contract/live-boxes';

import { UnusableUpload } from './errors';
import { giveWay } from './slices';

// It would print its complaints about a damaged clip, with bytes of the clip, among our log lines.
Logging.level = LogLevel.Silent;

export interface Frame {
  data: Uint8Array;
  isKey: boolean;
  /** When it is shown, from the start of its clip or, in a segment, of the stream. */
  atMs: number;
}

export interface PictureFormat {
  codec: string;
  codedWidth: number;
  codedHeight: number;
  description: Uint8Array;
}

/** The picture of one recording. Its sound and metadata, a position included, are left behind. */
export interface Clip {
  /** In decoding order, a key frame first. */
  frames: [Frame, ...Frame[]];
  durationMs: number;
  degrees: Turn['degrees'];
  format: PictureFormat;
}

const NOT_WHOLE = 'The clip is not a whole MP4 or MOV file';
const LENGTH_BYTES = 4;
const SHORTEST_CLIP_MS = 100;
/** Those of a sound track count too. */
const MOST_CLAIMED_FRAMES = 4 * LIVE_LIMITS.clipFrames;
const DEMUXER_REFUSES_ABOVE = 2 ** 20;
const LONGEST_EDGE = 1920;
const IDR_SLICE = 5;
const SEQUENCE_PARAMETERS = 7;
const ACCESS_UNIT_DELIMITER = 9;

function check(condition: unknown, problem: string): asserts condition {
  if (!condition) throw new UnusableUpload(problem);
}

const asBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const typeOf = (unit: Buffer): number => unit.readUInt8(LENGTH_BYTES) & 0x1f;

/** Splits a frame into its H.264 units, each with its length in front. */
const unitsOf = (frame: Uint8Array): Buffer[] => {
  const units: Buffer[] = [];
  for (let rest = asBuffer(frame); rest.length > 0;) {
    const size = LENGTH_BYTES + rest.readUInt32BE();
    check(size > LENGTH_BYTES && size <= rest.length, 'The clip has a damaged frame');
    units.push(rest.subarray(0, size));
    rest = rest.subarray(size);
  }
  return units;
};

/** The SPS and PPS of an AVCDecoderConfigurationRecord (ISO 14496-15), as units of a frame. */
const parameterSetsOf = (record: Buffer): Buffer[] => {
  check((record.readUInt8(4) & 3) + 1 === LENGTH_BYTES, 'The clip must use 4-byte NAL lengths');
  const units: Buffer[] = [];
  let offset = 5;
  for (const countMask of [0x1f, 0xff]) {
    for (let count = record.readUInt8(offset++) & countMask; count > 0; count--) {
      const end = offset + 2 + record.readUInt16BE(offset);
      units.push(Buffer.concat([Buffer.alloc(2), record.subarray(offset, end)]));
      offset = end;
    }
  }
  return units;
};

/** Every key frame carries its own parameters, so that the size may change in mid-stream. */
const toFrame = (data: Uint8Array, atMs: number, parameterSets: Buffer[]): Frame => {
  const units = unitsOf(data).filter(unit => typeOf(unit) !== ACCESS_UNIT_DELIMITER);
  const types = units.map(typeOf);
  const isKey = types.includes(IDR_SLICE);
  const needed = isKey && !types.includes(SEQUENCE_PARAMETERS) ? parameterSets : [];
  return { data: Buffer.concat([...needed, ...units]), isKey, atMs };
};

/**
 * A fragment can claim a million frames in a few bytes, and the demuxer would hold the main thread
 * for seconds to list them. It finds a `trun` box at any depth, so the whole file is searched.
 */
const checkClaimedFrames = (file: Buffer): void => {
  let claimed = 0;
  for (let at = file.indexOf('trun', 4); at >= 0; at = file.indexOf('trun', at + 4)) {
    const hasLongSize = file.readUInt32BE(at - 4) === 1;
    const count = file.readUInt32BE(at + (hasLongSize ? 16 : 8));
    // The letters also occur by chance in a picture, nearly always before a larger number.
    if (count <= DEMUXER_REFUSES_ABOVE) claimed += count;
    check(claimed <= MOST_CLAIMED_FRAMES, 'The clip claims too many frames');
  }
};

const demux = async (input: Input): Promise<Clip> => {
  const track = await input.getPrimaryVideoTrack();
  check(track && (await track.getCodec()) === 'avc', 'A clip must hold H.264 video');
  const { codec, codedWidth, codedHeight, description } = (await track.getDecoderConfig()) ?? {};
  check(codec && codedWidth && codedHeight && description, 'The clip does not describe its video');
  check(Math.max(codedWidth, codedHeight) <= LONGEST_EDGE, 'A clip can be at most 1080p');
  const record = Buffer.from(description as Uint8Array);
  const parameterSets = parameterSetsOf(record);

  const frames: Frame[] = [];
  let startMs: number | undefined;
  let keyMs = -1;
  let endMs = 0;
  let bytes = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    startMs ??= packet.timestamp * 1000;
    const frame = toFrame(packet.data, packet.timestamp * 1000 - startMs, parameterSets);
    const inOrder = frame.isKey
      ? frames.every(({ atMs }) => atMs < frame.atMs)
      : frame.atMs > keyMs;
    check(inOrder, 'The frames of the clip are out of order');
    if (frame.isKey) keyMs = frame.atMs;
    frames.push(frame);
    endMs = Math.max(endMs, frame.atMs + Math.max(1, packet.duration * 1000));
    bytes += frame.data.length;
    check(frames.length <= LIVE_LIMITS.clipFrames, 'The clip has too many frames');
    check(bytes <= LIVE_LIMITS.clipBytes, 'The clip is too large');
    await giveWay(frames.length);
  }

  const [first, ...rest] = frames;
  check(first?.isKey, 'A clip must start with a key frame');
  check(endMs >= SHORTEST_CLIP_MS && endMs <= LIVE_LIMITS.clipMs, 'A clip lasts 0.1 to 8 seconds');
  return {
    frames: [first, ...rest],
    durationMs: Math.round(endMs),
    degrees: await track.getRotation(),
    format: { codec, codedWidth, codedHeight, description: record },
  };
};

export const readClip = async (bytes: Uint8Array): Promise<Clip> => {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4, QTFF] });
  try {
    // The demuxer would take the frames that a cut file still has, and they would be mistimed.
    check(boxesIn(bytes).at(-1)?.end === bytes.length, NOT_WHOLE);
    checkClaimedFrames(asBuffer(bytes));
    return await demux(input);
  } catch (error) {
    throw error instanceof UnusableUpload ? error : new UnusableUpload(NOT_WHOLE);
  } finally {
    input.dispose();
  }
};
