import { LIVE_LIMITS } from '@outdoor/contract/live';
import { expandSample, SAMPLES_PER_MS } from '@outdoor/contract/live-sound';
import { SECOND } from '@outdoor/contract/time';

import type { Clip } from './clip';
import { UnusableUpload } from './errors';

/** A stretch of the host's time that is ready to become a segment. */
export interface Cut {
  /** Its frames are timed from the start of the cut. */
  picture: Clip;
  sound: Float32Array;
  /** Where it ends, in the host's time. */
  capturedUntilMs: number;
}

interface PlacedClip {
  clip: Clip;
  startMs: number;
  endMs: number;
}

const STILL_MS = SECOND;
/** Shorter than this, a cut could hold no packet of sound. */
const SHORTEST_CUT_MS = 250;
/** A clip's first frame covers a pause before it of up to this long. */
const LONGEST_STRETCH_MS = 2.5 * SECOND;
/** When nothing at all came for this long, that time is left out of the stream. */
const BREAK_MS = 2 * SECOND;
/** Sound waits this long for a picture that the host has not called off. */
const PICTURE_WAIT_MS = LIVE_LIMITS.clipMs + LONGEST_STRETCH_MS;
const RING_SAMPLES = 32 * SECOND * SAMPLES_PER_MS;

const LEVELS = Float32Array.from({ length: 256 }, (_, index) => expandSample(index - 128));

/**
 * Lays clips and sound, which arrive apart and in any order, on the host's time, and cuts that
 * into pieces with no holes. Only what arrives moves it on: it has no clock.
 */
export class Timeline {
  private readonly ring = new Int8Array(RING_SAMPLES);
  private clips: PlacedClip[] = [];
  private cuts: Cut[] = [];
  private heardUntilMs = 0;
  private noPictureBeforeMs = 0;

  /** A stream that resumes passes where it was cut last, and the picture that it showed. */
  constructor(
    private cutUntilMs = 0,
    private shown?: Clip
  ) {}

  /** A clip whose time has been cut already, or is waiting, changes nothing. */
  addClip(clip: Clip, endMs: number): Cut[] {
    const startMs = endMs - clip.durationMs;
    if (this.clips.some(waiting => waiting.endMs === endMs)) return [];
    this.skipAnyBreakBefore(startMs);
    this.clips.push({ clip, startMs, endMs });
    this.clips.sort((a, b) => a.endMs - b.endMs);
    return this.advance();
  }

  addSound(samples: Int8Array, firstSample: number, noPictureBeforeMs: number): Cut[] {
    if (samples.length === 0 || samples.length > LIVE_LIMITS.soundMs * SAMPLES_PER_MS) {
      throw new UnusableUpload('Send up to 4 seconds of sound at a time');
    }
    this.skipAnyBreakBefore(Math.floor(firstSample / SAMPLES_PER_MS));
    const late = Math.max(0, this.cutUntilMs * SAMPLES_PER_MS - firstSample);
    for (let index = late; index < samples.length; index++) {
      this.ring[(firstSample + index) % RING_SAMPLES] = samples[index] ?? 0;
    }
    const endMs = Math.floor((firstSample + samples.length) / SAMPLES_PER_MS);
    this.heardUntilMs = Math.max(this.heardUntilMs, endMs);
    this.noPictureBeforeMs = Math.max(this.noPictureBeforeMs, Math.min(noPictureBeforeMs, endMs));
    return this.advance();
  }

  /** Cuts whatever is still waiting, as at a pause or the end. */
  drain(): Cut[] {
    this.cutEverything();
    return this.cuts.splice(0);
  }

  private advance(): Cut[] {
    // A clip waits for its sound, but not once the next clip shows that none is coming.
    for (let next = this.clips[0]; next; next = this.clips[0]) {
      if (next.endMs > this.heardUntilMs && this.clips.length === 1) break;
      this.cutClip(next);
      this.clips.shift();
    }
    if (this.clips.length === 0) {
      this.cutStills(Math.max(this.noPictureBeforeMs, this.heardUntilMs - PICTURE_WAIT_MS));
    }
    return this.cuts.splice(0);
  }

  private cutEverything(): void {
    for (const waiting of this.clips.splice(0)) this.cutClip(waiting);
    this.cutStills(this.heardUntilMs);
    if (this.heardUntilMs - this.cutUntilMs >= SHORTEST_CUT_MS) this.cutStill(this.heardUntilMs);
  }

  private skipAnyBreakBefore(startMs: number): void {
    const reachMs = Math.max(this.cutUntilMs, this.heardUntilMs, this.clips.at(-1)?.endMs ?? 0);
    if (startMs - reachMs <= BREAK_MS) return;
    this.cutEverything();
    this.ring.fill(0);
    this.cutUntilMs = startMs;
  }

  private cutClip({ clip, startMs, endMs }: PlacedClip): void {
    if (endMs - this.cutUntilMs < Math.max(SHORTEST_CUT_MS, clip.durationMs / 3)) return;
    if (!this.shown) this.takeSound(Math.max(startMs, this.cutUntilMs));
    if (startMs - this.cutUntilMs > LONGEST_STRETCH_MS) this.cutStills(startMs);

    // Frames cannot be dropped from the front, so a clip that overlaps the last is squeezed.
    const durationMs = endMs - this.cutUntilMs;
    const delayMs = Math.max(0, startMs - this.cutUntilMs);
    const pace = (durationMs - delayMs) / clip.durationMs;
    const [first, ...rest] = clip.frames;
    const moved = rest.map(frame => ({ ...frame, atMs: delayMs + frame.atMs * pace }));
    this.cut({ ...clip, frames: [first, ...moved], durationMs });
  }

  private cutStills(untilMs: number): void {
    while (untilMs - this.cutUntilMs >= STILL_MS) this.cutStill(this.cutUntilMs + STILL_MS);
  }

  /** Repeats the last key frame. A stream starts with its first picture, so earlier sound goes. */
  private cutStill(untilMs: number): void {
    if (!this.shown) return void this.takeSound(untilMs);
    const key = this.shown.frames.findLast(frame => frame.isKey) ?? this.shown.frames[0];
    this.cut({
      ...this.shown,
      frames: [{ ...key, atMs: 0 }],
      durationMs: untilMs - this.cutUntilMs,
    });
  }

  private cut(picture: Clip): void {
    const capturedUntilMs = this.cutUntilMs + picture.durationMs;
    this.cuts.push({ picture, sound: this.takeSound(capturedUntilMs), capturedUntilMs });
    this.shown = picture;
  }

  /** What never came is silence. */
  private takeSound(untilMs: number): Float32Array {
    const first = this.cutUntilMs * SAMPLES_PER_MS;
    const sound = new Float32Array(untilMs * SAMPLES_PER_MS - first);
    for (let index = 0; index < sound.length; index++) {
      const slot = (first + index) % RING_SAMPLES;
      sound[index] = LEVELS[(this.ring[slot] ?? 0) + 128] ?? 0;
      this.ring[slot] = 0;
    }
    this.cutUntilMs = untilMs;
    return sound;
  }
}
