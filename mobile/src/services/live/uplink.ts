import { isRefusal } from '@/services/api/errors';
import { rightOfWay } from '@/services/queue/rightOfWay';
import { coalesced } from '@/utils/inTurn';
import { sleep } from '@/utils/sleep';
import { SAMPLES_PER_MS } from '@outdoor/contract/live-sound';
import { SECOND } from '@outdoor/contract/time';

import { ClipGaps } from './clipGaps';
import type { Ingest } from './ingest';
import { QualityLadder } from './qualityLadder';
import type { SoundRun } from './soundTrack';

interface WaitingClip {
  number: number;
  bytes: ArrayBuffer;
  startMs: number;
  endMs: number;
}

/** Past these ages, sending would only hold viewers behind for good. */
const STALE_SOUND_MS = 3 * SECOND;
const STALE_CLIP_MS = 4 * SECOND;
/** A clip that has waited this long gives way to a newer one. */
const OVERTAKEN_MS = 1.5 * SECOND;
const SOUND_BATCH_MS = { least: 300, most: 2 * SECOND };
/** While more sound than this is waiting, no clip is started. */
const SOUND_BACKLOG_MS = 1.5 * SECOND;
const REQUEST_MS = 4 * SECOND;
const RETRY_MS = 300;

const sampleAfter = ({ firstSample, samples }: SoundRun): number => firstSample + samples.length;
const endMsOf = (run: SoundRun): number => Math.floor(sampleAfter(run) / SAMPLES_PER_MS);

/** Sends a stream's media: help and positions first, then sound, then picture; fresh before stale. */
export class Uplink {
  readonly ladder = new QualityLadder();
  readonly gaps = new ClipGaps();
  private readonly closed = new AbortController();
  private sound: SoundRun[] = [];
  private clips: WaitingClip[] = [];
  private poster: ArrayBuffer | null = null;
  private clipCount = 0;
  private lastClipEndMs = 0;
  private soundSentUntilMs = 0;
  private noPictureBeforeMs = 0;
  private deliveredAtMs = 0;

  /** `now` is the time since the stream began. */
  constructor(
    private readonly ingest: Ingest,
    private readonly now: () => number
  ) {}

  addSound(run: SoundRun): void {
    this.sound = [...this.sound.filter(old => endMsOf(old) > this.now() - STALE_SOUND_MS), run];
    const waitingMs =
      this.sound.reduce((sum, { samples }) => sum + samples.length, 0) / SAMPLES_PER_MS;
    // The server holds a clip back until it has the sound that goes with it.
    const awaited = this.lastClipEndMs > this.soundSentUntilMs;
    if (awaited || waitingMs >= SOUND_BATCH_MS.least) void this.sendSound();
  }

  addClip(bytes: ArrayBuffer, endMs: number, clipMs: number): void {
    this.clips.push({ number: this.clipCount++, bytes, startMs: endMs - clipMs, endMs });
    this.lastClipEndMs = endMs;
    void this.flush();
  }

  addPoster(bytes: ArrayBuffer): void {
    this.poster = bytes;
  }

  async flush(): Promise<void> {
    await Promise.all([this.sendSound(), this.sendPicture()]);
  }

  close(): void {
    this.closed.abort();
  }

  private readonly sendSound = coalesced(async () => {
    await rightOfWay.whenClear();
    this.sound = this.sound.filter(run => endMsOf(run) > this.now() - STALE_SOUND_MS);
    const batch = this.nextBatch();
    if (!batch) return;
    const { run, parts } = batch;
    const noPictureBeforeMs = this.ladder.quality ? this.noPictureBeforeMs : endMsOf(run);
    const outcome = await this.attempt(REQUEST_MS, signal =>
      this.ingest.sound(run, noPictureBeforeMs, signal)
    );
    if (outcome !== 'retry') {
      this.sound = this.sound.filter(waiting => !parts.includes(waiting));
      this.soundSentUntilMs = endMsOf(run);
    }
    this.ladder.soundSent(outcome !== 'retry' && this.soundBacklogMs() < SECOND, this.now());
  });

  private readonly sendPicture = coalesced(async () => {
    for (let clip = this.clips[0]; clip && !this.closed.signal.aborted; clip = this.clips[0]) {
      await rightOfWay.whenClear();
      const ageMs = this.now() - clip.endMs;
      const stale = ageMs >= (this.clips.length > 1 ? OVERTAKEN_MS : STALE_CLIP_MS);
      if (stale || !this.ladder.quality) this.drop(clip);
      else if (this.soundBacklogMs() > SOUND_BACKLOG_MS) await sleep(RETRY_MS, this.closed.signal);
      else await this.sendClip(clip, STALE_CLIP_MS - ageMs);
    }
    const { poster } = this;
    if (!poster || !this.ladder.quality) return;
    await rightOfWay.whenClear();
    const outcome = await this.attempt(REQUEST_MS, signal => this.ingest.poster(poster, signal));
    if (outcome !== 'retry') this.poster = null;
  });

  private async sendClip(clip: WaitingClip, withinMs: number): Promise<void> {
    const sentAtMs = this.now();
    const outcome = await this.attempt(withinMs, signal =>
      this.ingest.clip(clip.bytes, clip.endMs, signal)
    );
    if (outcome === 'retry') return;
    this.clips.shift();
    if (outcome === 'refused') return;
    this.gaps.note(clip.number, clip.endMs, outcome.durationMs);
    const load = (this.now() - sentAtMs) / (clip.endMs - clip.startMs);
    this.ladder.clipSent(clip.startMs, load, this.now());
  }

  private drop(clip: WaitingClip): void {
    this.clips.shift();
    this.noPictureBeforeMs = clip.endMs;
    // In an outage nothing gets through, which says nothing about the quality that the link bears.
    const linkIsUp = this.now() - this.deliveredAtMs < SOUND_BATCH_MS.most;
    if (linkIsUp) this.ladder.clipDropped(clip.startMs, this.now());
  }

  private soundBacklogMs(): number {
    return this.sound[0] ? this.now() - endMsOf(this.sound[0]) : 0;
  }

  /** The oldest runs that follow on from each other, joined. */
  private nextBatch(): { run: SoundRun; parts: SoundRun[] } | null {
    const [first] = this.sound;
    if (!first) return null;
    const parts: SoundRun[] = [];
    let length = 0;
    for (const run of this.sound) {
      const full = length >= SOUND_BATCH_MS.most * SAMPLES_PER_MS;
      if (full || run.firstSample !== first.firstSample + length) break;
      parts.push(run);
      length += run.samples.length;
    }
    const samples = new Int8Array(length);
    for (const part of parts) samples.set(part.samples, part.firstSample - first.firstSample);
    return { run: { firstSample: first.firstSample, samples }, parts };
  }

  /** One request, cut off when its time is up, when help needs the link, or when the stream ends. */
  private async attempt<Reply>(
    withinMs: number,
    send: (signal: AbortSignal) => Promise<Reply>
  ): Promise<Reply | 'refused' | 'retry'> {
    const { signal: closed } = this.closed;
    if (closed.aborted) return 'refused';
    const request = new AbortController();
    const cutOff = (): void => request.abort();
    const timer = setTimeout(cutOff, withinMs);
    const stopYielding = rightOfWay.onDemand(cutOff);
    closed.addEventListener('abort', cutOff);
    try {
      const reply = await send(request.signal);
      this.deliveredAtMs = this.now();
      return reply;
    } catch (error) {
      if (isRefusal(error)) return 'refused';
      await sleep(RETRY_MS, closed);
      return 'retry';
    } finally {
      clearTimeout(timer);
      stopYielding();
      closed.removeEventListener('abort', cutOff);
    }
  }
}
