import { SECOND } from '@outdoor/contract/time';

const REMEMBERED = 15;
const ENOUGH = 5;

/** Measures the time that a camera loses between one clip and the next. */
export class ClipGaps {
  private gapsMs: number[] = [];
  private last?: { number: number; endMs: number };

  note(number: number, endMs: number, durationMs: number): void {
    if (this.last?.number === number - 1) {
      const gapMs = Math.max(0, endMs - durationMs - this.last.endMs);
      this.gapsMs = [...this.gapsMs, gapMs].slice(-REMEMBERED);
    }
    this.last = { number, endMs };
  }

  /** The camera was off on purpose, which is no gap to count. */
  interrupt(): void {
    this.last = undefined;
  }

  get medianMs(): number | null {
    return [...this.gapsMs].sort((a, b) => a - b)[this.gapsMs.length >> 1] ?? null;
  }

  /** A slow camera gets longer clips, so that most of the time is still filmed. */
  clipMs(shortestMs: number): number {
    const gapMs = this.gapsMs.length < ENOUGH ? 0 : (this.medianMs ?? 0);
    if (gapMs > 1.5 * SECOND) return 4 * SECOND;
    return gapMs > SECOND ? 3 * SECOND : shortestMs;
  }
}
