import { ApiError, OfflineError } from '@/services/api/errors';
import { ClipGaps } from '@/services/live/clipGaps';
import type { Ingest } from '@/services/live/ingest';
import { SoundTrack } from '@/services/live/soundTrack';
import { Uplink } from '@/services/live/uplink';
import { rightOfWay } from '@/services/queue/rightOfWay';
import { expandSample } from '@outdoor/contract/live-sound';

import { toneLevels } from '../../../server/tests/support/streams';

const STEP_MS = 50;

/** A host on a link whose requests share `kbps`. At 0 they hang, as in a tunnel. */
const hostOnLink = () => {
  const link = { kbps: 3000, nowMs: 0, failure: null as Error | null };
  const flights = new Set<{ bits: number; land: () => void }>();
  const arrived = { clips: [] as number[], soundMs: 0, oldestMs: 0, noPictureBeforeMs: 0 };
  const carry = (bytes: number, signal: AbortSignal) =>
    new Promise<void>((land, fail) => {
      if (link.failure) return fail(link.failure);
      const flight = { bits: 8 * bytes, land };
      flights.add(flight);
      signal.addEventListener('abort', () => flights.delete(flight) && fail(new Error('Cut off')));
    });
  const ingest: Ingest = {
    clip: async (bytes, endMs, signal) => {
      await carry(bytes.byteLength, signal);
      arrived.clips.push(endMs);
      arrived.oldestMs = Math.max(arrived.oldestMs, link.nowMs - endMs);
      return { durationMs: 2000 };
    },
    sound: async ({ samples }, noPictureBeforeMs, signal) => {
      await carry(samples.length, signal);
      arrived.soundMs += samples.length / 16;
      arrived.noPictureBeforeMs = noPictureBeforeMs;
    },
    poster: (bytes, signal) => carry(bytes.byteLength, signal),
  };
  const uplink = new Uplink(ingest, () => link.nowMs);
  const bitrates: (number | null)[] = [];

  const run = async (seconds: number, kbps = link.kbps) => {
    link.kbps = kbps;
    for (const untilMs = link.nowMs + seconds * 1000; link.nowMs < untilMs;) {
      uplink.addSound({ firstSample: link.nowMs * 16, samples: new Int8Array(STEP_MS * 16) });
      link.nowMs += STEP_MS;
      const bitrate = uplink.ladder.quality?.bitrate ?? null;
      if (bitrate !== bitrates.at(-1)) bitrates.push(bitrate);
      if (bitrate && link.nowMs % 2200 === 0) {
        uplink.addClip(new ArrayBuffer(bitrate / 4), link.nowMs, 2000);
      }
      const share = (kbps * STEP_MS) / flights.size;
      for (const flight of flights) {
        if ((flight.bits -= share) <= 0 && flights.delete(flight)) flight.land();
      }
      await jest.advanceTimersByTimeAsync(STEP_MS);
    }
  };
  return { link, flights, arrived, bitrates, run };
};

describe('the uplink', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  test('keeps the best picture on a good link', async () => {
    const { run, bitrates, arrived } = hostOnLink();
    await run(23);
    expect(bitrates).toEqual([700_000]);
    expect(arrived.clips).toHaveLength(10);
    expect(arrived.soundMs).toBeGreaterThan(22_500);
  });

  test('lowers the picture, then sends only sound, and recovers', async () => {
    const { run, bitrates, arrived, link } = hostOnLink();
    await run(20, 700);
    expect(bitrates).toEqual([700_000, 400_000]);
    await run(18, 200);
    expect(bitrates.slice(2)).toEqual([200_000, null]);
    expect(arrived.noPictureBeforeMs).toBeGreaterThan(link.nowMs - 1500);
    expect(arrived.soundMs).toBeGreaterThan(0.95 * link.nowMs);
    await run(60, 3000);
    expect(bitrates.slice(-3)).toEqual([200_000, 400_000, 700_000]);
  });

  test('sends what is fresh after an outage, and not the backlog', async () => {
    const { run, arrived, link, bitrates } = hostOnLink();
    await run(5);
    await run(25, 0);
    await run(5, 3000);
    expect(arrived.oldestMs).toBeLessThanOrEqual(4000);
    expect(arrived.clips.at(-1)).toBeGreaterThan(link.nowMs - 3000);
    expect(arrived.soundMs).toBeLessThan(16_000);
    expect(bitrates).not.toContain(null);
  });

  test('clears the link for a help request, and stays off it until that is answered', async () => {
    const { run, flights } = hostOnLink();
    await run(2.5, 900);
    expect(flights.size).toBeGreaterThan(0);
    let answer = () => {};
    const help = rightOfWay.take(new Promise<void>(resolve => (answer = resolve)));
    rightOfWay.demand();
    await run(3, 0);
    expect(flights.size).toBe(0);
    answer();
    await help;
    await run(0.5, 0);
    expect(flights.size).toBeGreaterThan(0);
  });

  test.each([
    ['sends a clip again after a failure', new OfflineError(), [2200, 4400]],
    ['goes on past a refused clip', new ApiError(400, { code: 'x', message: 'No' }), [4400]],
  ])('%s', async (_name, failure, expected) => {
    const { run, link, arrived } = hostOnLink();
    await run(2);
    link.failure = failure;
    await run(0.6);
    link.failure = null;
    await run(3);
    expect(arrived.clips).toEqual(expected);
  });
});

describe('the sound track', () => {
  test.each([8000, 16_000, 44_100, 48_000])('brings %d Hz to 16 kHz with no drift', rate => {
    const track = new SoundTrack();
    const levels = toneLevels(0, 3000, rate);
    const heard: number[] = [];
    for (let start = 0; start < levels.length; start += 1001) {
      const buffer = levels.subarray(start, start + 1001);
      const run = track.place(buffer, rate, ((start + buffer.length) / rate) * 1000);
      expect(Math.abs(run.firstSample - heard.length)).toBeLessThanOrEqual(1);
      heard.push(...Array.from(run.samples, expandSample));
    }
    const errors = toneLevels(0, 3000).map((level, index) => Math.abs(level - heard[index]));
    expect(heard).toHaveLength(48_000);
    expect(Math.max(...errors)).toBeLessThan(0.11);
  });

  const startsOf = (arrivalsMs: number[]) => {
    const track = new SoundTrack();
    return arrivalsMs.map(
      nowMs => track.place(new Float32Array(8000), 16_000, nowMs).firstSample / 16
    );
  };

  test('leaves no hole where buffers were only delivered late', () => {
    expect(startsOf([500, 1000, 2490, 2495, 2500, 3000])).toEqual([0, 500, 1000, 1500, 2000, 2500]);
  });

  test('catches up with the clock where samples were lost', () => {
    expect(startsOf([500, 2000, 2500, 3000, 3500, 4000, 4500]).at(-1)).toBe(4000);
  });
});

test('a camera that pauses long between clips gets longer ones', () => {
  const gaps = new ClipGaps();
  for (let number = 0; number < 6; number++) gaps.note(number, number * 2400, 2000);
  expect([gaps.medianMs, gaps.clipMs(2000)]).toEqual([400, 2000]);
  for (let number = 10; number < 20; number++) gaps.note(number, number * 3800, 2000);
  expect([gaps.medianMs, gaps.clipMs(2000)]).toEqual([1800, 4000]);
});
