import { setImmediate } from 'node:timers/promises';

/** About a millisecond of reading or writing. */
const FRAMES_PER_SLICE = 30;

/** Await it after each frame: a clip's promises alone would never let a help request in. */
export const giveWay = (framesDone: number): Promise<void> | undefined =>
  framesDone % FRAMES_PER_SLICE === 0 ? setImmediate() : undefined;
