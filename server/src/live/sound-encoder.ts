import { setTimeout as sleep } from 'node:timers/promises';

import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';

import { SOUND_RATE } from '@outdoor/contract/live-sound';

export const SAMPLES_PER_PACKET = 1024;

/** The encoder holds this many packets back until it has seen what follows them. */
const HELD_PACKETS = 2;
const BITRATE = 40_000;
const PATIENCE_MS = 20_000;

/** Turns one unbroken run of samples into AAC packets. It owns a worker thread: close it. */
export class SoundEncoder {
  private readonly output = new Output({
    format: new AdtsOutputFormat(),
    target: new NullTarget(),
  });
  private readonly source = new AudioSampleSource({
    codec: 'aac',
    bitrate: BITRATE,
    onEncodedPacket: packet => {
      // The first packet lies before time zero, and only primes a decoder.
      if (packet.timestamp < 0) return;
      this.packets.push(packet.data);
      this.packetCount++;
      this.onPacket?.();
    },
  });
  private readonly packets: Uint8Array[] = [];
  private packetCount = 0;
  private sampleCount = 0;
  private onPacket?: () => void;

  constructor() {
    registerAacEncoder();
    this.output.addAudioTrack(this.source);
  }

  /** Returns the packets that these samples complete. */
  async encode(samples: Float32Array): Promise<Uint8Array[]> {
    if (this.output.state === 'pending') await this.output.start();
    const sample = new AudioSample({
      data: samples,
      format: 'f32',
      numberOfChannels: 1,
      sampleRate: SOUND_RATE,
      timestamp: this.sampleCount / SOUND_RATE,
    });
    this.sampleCount += samples.length;
    await this.source.add(sample).finally(() => sample.close());
    await this.reach(Math.floor(this.sampleCount / SAMPLES_PER_PACKET) - HELD_PACKETS);
    return this.packets.splice(0);
  }

  close(): Promise<void> {
    return this.output.cancel();
  }

  /** `add` returns before the worker has answered, and nothing reports a worker that died. */
  private async reach(count: number): Promise<void> {
    if (this.packetCount >= count) return;
    const waiting = new AbortController();
    this.onPacket = () => this.packetCount >= count && waiting.abort();
    await sleep(PATIENCE_MS, undefined, { signal: waiting.signal }).catch(() => undefined);
    if (this.packetCount < count) throw new Error('The sound encoder stopped');
  }
}
