import { writeFileSync } from 'node:fs';

// Writes the alarm and the chime to mobile/assets. Run it with `npx tsx scripts/make-sounds.ts`.

const RATE = 16_000;
const FADE_S = 0.008;

type Note = [hertz: number, seconds: number];

/** A little of the third harmonic carries further from a phone's small speaker. */
const samplesOf = ([hertz, seconds]: Note, decay: number): number[] =>
  Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const phase = 2 * Math.PI * hertz * time;
    const level = Math.min(1, time / FADE_S, (seconds - time) / FADE_S) * Math.exp(-decay * time);
    return level * (Math.sin(phase) + Math.sin(3 * phase) / 3);
  });

/** 16-bit mono PCM, which both systems accept as a notification sound. */
const writeWav = (name: string, notes: Note[], decay: number): void => {
  const samples = notes.flatMap(note => samplesOf(note, decay));
  const wav = Buffer.alloc(44 + 2 * samples.length);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(RATE, 24);
  wav.writeUInt32LE(2 * RATE, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_000), 44 + 2 * index));
  writeFileSync(new URL(`../mobile/assets/${name}`, import.meta.url), wav);
};

const HIGH: Note = [1320, 0.2];
const LOW: Note = [990, 0.2];
const REST: Note = [0, 0.3];
const BURST = [HIGH, LOW, HIGH, LOW, HIGH, LOW, REST];

writeWav('help_alarm.wav', [...BURST, ...BURST, ...BURST, ...BURST], 0);
writeWav('chime.wav', [LOW, [1320, 0.6]], 5);
