import { compressSample, SAMPLES_PER_MS, SOUND_RATE } from '@outdoor/contract/live-sound';
import { SECOND } from '@outdoor/contract/time';

export interface SoundRun {
  firstSample: number;
  samples: Int8Array<ArrayBuffer>;
}

const TOLERANCE = 80 * SAMPLES_PER_MS;
const CHECK_EVERY_MS = 2 * SECOND;

/**
 * Brings a microphone's buffers to the stream's rate, and times them by counting samples: a buffer
 * can be delivered late, but its sound follows on from the last one's.
 */
export class SoundTrack {
  private nextSample: number | null = null;
  private leastLateness = Infinity;
  private checkedAtMs = 0;
  private sum = 0;
  private filled = 0;

  restart(): void {
    this.nextSample = null;
  }

  place(levels: Float32Array, sampleRate: number, nowMs: number): SoundRun {
    const samples = this.resample(levels, sampleRate);
    const byClock = Math.max(0, Math.round(nowMs * SAMPLES_PER_MS) - samples.length);
    let firstSample = this.nextSample ?? byClock;
    // Sound cannot come early, and if every buffer comes late then samples were lost.
    if (firstSample - byClock > TOLERANCE) firstSample = byClock;
    this.leastLateness = Math.min(this.leastLateness, byClock - firstSample);
    if (nowMs - this.checkedAtMs >= CHECK_EVERY_MS) {
      if (this.leastLateness > TOLERANCE) firstSample += this.leastLateness;
      this.leastLateness = Infinity;
      this.checkedAtMs = nowMs;
    }
    this.nextSample = firstSample + samples.length;
    return { firstSample, samples };
  }

  /** Each new sample is the mean of the time that it covers. Whole numbers keep the count exact. */
  private resample(levels: Float32Array, sampleRate: number): Int8Array<ArrayBuffer> {
    const samples = new Int8Array(
      Math.floor((this.filled + levels.length * SOUND_RATE) / sampleRate)
    );
    let count = 0;
    for (const level of levels) {
      this.sum += level * SOUND_RATE;
      for (this.filled += SOUND_RATE; this.filled >= sampleRate; this.filled -= sampleRate) {
        const beyond = level * (this.filled - sampleRate);
        samples[count++] = compressSample((this.sum - beyond) / sampleRate);
        this.sum = beyond;
      }
    }
    return samples;
  }
}
