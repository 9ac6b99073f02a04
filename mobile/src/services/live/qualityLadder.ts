import { SECOND } from '@outdoor/contract/time';

import type { PictureQuality } from './capture/types';

/** From best to worst. Below the last, only sound is sent. */
export const QUALITIES: PictureQuality[] = [
  { bitrate: 700_000, height: 480 },
  { bitrate: 400_000, height: 360 },
  { bitrate: 200_000, height: 240 },
];

/** The share of a clip's own length that its upload took. */
const STRAINED = 0.85;
const EASY = 0.45;
const FIRST_WAIT_MS = 8 * SECOND;
const LONGEST_WAIT_MS = 32 * SECOND;

/** Steps down as soon as the link falls behind, and up again after a calm spell. */
export class QualityLadder {
  private step = 0;
  private steppedAtMs = 0;
  private climbed = false;
  private strainedClips = 0;
  private calmSinceMs = 0;
  private waitMs = FIRST_WAIT_MS;

  get quality(): PictureQuality | null {
    return QUALITIES[this.step] ?? null;
  }

  clipSent(startMs: number, load: number, nowMs: number): void {
    if (startMs < this.steppedAtMs) return;
    this.strainedClips = load > STRAINED ? this.strainedClips + 1 : 0;
    if (this.strainedClips >= 2) this.move(1, nowMs);
    else this.noteCalm(load < EASY, nowMs);
  }

  /** A clip that began before the last step says nothing about the present quality. */
  clipDropped(startMs: number, nowMs: number): void {
    if (startMs >= this.steppedAtMs && this.quality) this.move(1, nowMs);
  }

  /** With no clips to judge by, sound that keeps up is the sign to try a picture again. */
  soundSent(keepsUp: boolean, nowMs: number): void {
    if (!this.quality) this.noteCalm(keepsUp, nowMs);
  }

  private noteCalm(calm: boolean, nowMs: number): void {
    if (!calm) this.calmSinceMs = nowMs;
    if (this.step > 0 && nowMs - this.calmSinceMs >= this.waitMs) this.move(-1, nowMs);
  }

  private move(by: 1 | -1, nowMs: number): void {
    // A step up that did not hold is tried less often.
    const undone = by === 1 && this.climbed && nowMs - this.steppedAtMs < LONGEST_WAIT_MS;
    this.waitMs = undone ? Math.min(LONGEST_WAIT_MS, this.waitMs * 2) : this.waitMs;
    if (by === -1 && this.climbed) this.waitMs = FIRST_WAIT_MS;
    this.step += by;
    this.climbed = by === -1;
    this.strainedClips = 0;
    this.steppedAtMs = this.calmSinceMs = nowMs;
  }
}
