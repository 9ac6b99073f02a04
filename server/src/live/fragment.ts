import {
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  NullTarget,
  Output,
} from 'mediabunny';

import { SOUND_RATE } from '@outdoor/contract/live-sound';

import type { Frame, PictureFormat } from './clip';
import { giveWay } from './slices';
import { SAMPLES_PER_PACKET } from './sound-encoder';

export interface FragmentContent {
  number: number;
  format: PictureFormat;
  frames: Frame[];
  endMs: number;
  sound: Uint8Array[];
  firstSoundPacket: number;
}

/** Mediabunny takes a track's timescale from its frame rate. */
const PICTURE_TIMESCALE = 90_000;
const PACKET_SECONDS = SAMPLES_PER_PACKET / SOUND_RATE;
const SEQUENCE_NUMBER_OFFSET = 20;

const SOUND_FORMAT = {
  codec: 'mp4a.40.2',
  numberOfChannels: 1,
  sampleRate: SOUND_RATE,
  // AudioSpecificConfig: AAC-LC, 16 kHz, mono.
  description: Uint8Array.of(0x14, 0x08),
};

/**
 * Writes one fMP4 segment, and the header that could go before it. Each segment has a muxer of its
 * own: a shared one would hold a segment back until the next clip's key frame had come.
 */
export const writeFragment = async (
  content: FragmentContent
): Promise<{ header: Buffer; body: Buffer }> => {
  const header: Uint8Array[] = [];
  const body: Uint8Array[] = [];
  const output = new Output({
    target: new NullTarget(),
    format: new Mp4OutputFormat({
      fastStart: 'fragmented',
      minimumFragmentDuration: Infinity,
      onFtyp: box => header.push(box),
      onMoov: box => header.push(box),
      onMoof: box => body.push(box),
      onMdat: box => body.push(box),
    }),
  });
  const picture = new EncodedVideoPacketSource('avc');
  const sound = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(picture, { frameRate: PICTURE_TIMESCALE });
  output.addAudioTrack(sound, { decoderConfig: SOUND_FORMAT });
  await output.start();

  // The muxer works out every duration but the last from the times.
  const lastSeconds = (content.endMs - Math.max(...content.frames.map(({ atMs }) => atMs))) / 1000;
  for (const [index, { data, isKey, atMs }] of content.frames.entries()) {
    const packet = new EncodedPacket(data, isKey ? 'key' : 'delta', atMs / 1000, lastSeconds);
    await picture.add(packet, { decoderConfig: content.format });
    await giveWay(index + 1);
  }
  for (const [index, data] of content.sound.entries()) {
    const seconds = (content.firstSoundPacket + index) * PACKET_SECONDS;
    await sound.add(new EncodedPacket(data, 'key', seconds, PACKET_SECONDS));
  }
  await output.finalize();

  const segment = Buffer.concat(body);
  segment.writeUInt32BE(content.number + 1, SEQUENCE_NUMBER_OFFSET);
  return { header: Buffer.concat(header), body: segment };
};
