/**
 * A stream's sound travels as one signed byte a sample on the µ-law curve. That is half the size
 * of 16-bit samples, which matters once a weak link carries nothing else, and zero is silence.
 */
export const SOUND_RATE = 16_000;
export const SAMPLES_PER_MS = SOUND_RATE / 1000;

const MU = 255;
const PEAK = 127;

export const compressSample = (level: number): number =>
  Math.sign(level) *
  Math.round((PEAK * Math.log1p(MU * Math.min(1, Math.abs(level)))) / Math.log1p(MU));

export const expandSample = (byte: number): number =>
  (Math.sign(byte) * Math.expm1((Math.abs(byte) / PEAK) * Math.log1p(MU))) / MU;
