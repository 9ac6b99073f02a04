import { SAMPLES_PER_MS } from '@outdoor/contract/live-sound';

import { writeFragment } from './fragment';
import { SAMPLES_PER_PACKET, SoundEncoder } from './sound-encoder';
import type { Cut } from './timeline';

/** How far a stream has been written: all that a new packager needs to carry on. */
export interface Progress {
  segmentCount: number;
  durationMs: number;
  soundPackets: number;
}

export interface Segment {
  header: Buffer;
  body: Buffer;
  progress: Progress;
}

/** Writes cuts, one at a time, as consecutive segments of one fMP4 stream. */
export class Packager {
  private readonly encoder = new SoundEncoder();
  /** Silence stands in for the samples that an earlier encoder still held. */
  private owedSamples: number;

  constructor(private progress: Progress) {
    this.owedSamples =
      progress.durationMs * SAMPLES_PER_MS - progress.soundPackets * SAMPLES_PER_PACKET;
  }

  async write({ picture, sound }: Cut): Promise<Segment> {
    const { segmentCount, durationMs, soundPackets } = this.progress;
    const samples = new Float32Array(this.owedSamples + sound.length);
    samples.set(sound, this.owedSamples);
    this.owedSamples = 0;
    const packets = await this.encoder.encode(samples);

    const endMs = durationMs + picture.durationMs;
    const fragment = await writeFragment({
      number: segmentCount,
      format: picture.format,
      frames: picture.frames.map(frame => ({ ...frame, atMs: durationMs + frame.atMs })),
      endMs,
      sound: packets,
      firstSoundPacket: soundPackets,
    });
    this.progress = {
      segmentCount: segmentCount + 1,
      durationMs: endMs,
      soundPackets: soundPackets + packets.length,
    };
    return { ...fragment, progress: this.progress };
  }

  close(): Promise<void> {
    return this.encoder.close();
  }
}
