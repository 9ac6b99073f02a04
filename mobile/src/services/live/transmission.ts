import { call } from '@/services/api/client';
import { isRefusal } from '@/services/api/errors';
import { onServerEvent } from '@/services/socket/events';
import { logger } from '@/utils/logger';
import { sleep } from '@/utils/sleep';
import {
  ingestApi,
  isRunning,
  LIVE_LIMITS,
  liveApi,
  liveEvents,
  statusAtEnd,
  type EndReason,
  type LiveSession,
} from '@outdoor/contract/live';
import { SECOND } from '@outdoor/contract/time';

import { storeLiveSession } from './cache';
import { SHORTEST_CLIP_MS } from './capture/access';
import type { CaptureSink, PictureQuality } from './capture/types';
import { ingestFor } from './ingest';
import { insist } from './insist';
import { QUALITIES } from './qualityLadder';
import { SoundTrack } from './soundTrack';
import { Uplink } from './uplink';

export type LinkQuality = 'good' | 'weak' | 'sound_only' | 'lost';

export interface TransmissionState {
  session: LiveSession;
  link: LinkQuality;
  quality: PictureQuality | null;
  clipMs: number;
}

/** Often enough that an outage of 25 s, with a beat missed at each end, stays under the limit. */
const BEAT_MS = 1.5 * SECOND;
const LOST_AFTER_MS = 4 * SECOND;
const LAST_UPLOADS_MS = SECOND;

/** One live session from the host's side: its media, its heartbeat and its end. */
export class Transmission {
  private readonly beganAt = performance.now();
  private readonly soundTrack = new SoundTrack();
  private readonly uplink: Uplink;
  private readonly timer = setInterval(() => this.tick(), BEAT_MS);
  private readonly stopListening = onServerEvent(liveEvents.status, heard => this.accept(heard));
  private beats = new AbortController();
  // By the wall clock, because the other one stands still while a phone sleeps.
  private contactAt = Date.now();
  private paused = false;
  private muted = false;
  private quality: PictureQuality | null = null;
  private stopping?: Promise<void>;

  constructor(
    private session: LiveSession,
    private readonly onChange: (state: TransmissionState) => void
  ) {
    this.uplink = new Uplink(ingestFor(session.id, session.hostId), () => this.timeOf());
  }

  readonly sink: CaptureSink = {
    clip: (bytes, endedAt) => this.uplink.addClip(bytes, this.timeOf(endedAt), this.clipMs),
    sound: (samples, sampleRate) => {
      const run = this.soundTrack.place(samples, sampleRate, this.timeOf());
      if (this.muted) run.samples.fill(0);
      if (!this.paused) this.uplink.addSound(run);
      // The camera and the viewers learn of a step in quality now, and not at the next beat.
      if (this.uplink.ladder.quality !== this.quality) this.tick();
    },
    soundRestarted: () => this.soundTrack.restart(),
    poster: bytes => this.uplink.addPoster(bytes),
    failed: () => void this.stop('capture_failed'),
  };

  /** Also beats at once, so that viewers hear of it. */
  setMuted(muted: boolean): void {
    this.muted = muted;
    this.tick();
  }

  /** A paused host falls silent, so that a stream left behind ends and never resumes by surprise. */
  setPaused(paused: boolean): void {
    if (paused === this.paused || !isRunning(this.session)) return;
    this.paused = paused;
    this.beats.abort();
    this.beats = new AbortController();
    this.uplink.gaps.interrupt();
    if (paused) this.beat();
    this.tick();
  }

  /** Ends at once on this device. If the server cannot be told, it notices the silence. */
  async stop(reason: EndReason = 'stopped'): Promise<void> {
    if (isRunning(this.session)) this.stopping = this.signOff(reason);
    await this.stopping;
  }

  private async signOff(reason: EndReason): Promise<void> {
    const { id, hostId: ownerId } = this.session;
    this.endHere(reason);
    await Promise.race([this.uplink.flush(), sleep(LAST_UPLOADS_MS)]);
    this.uplink.close();
    const told = insist(LIVE_LIMITS.silenceMs, () =>
      call(liveApi.stop, { params: { id }, body: { reason } }, { ownerId })
    ).then(
      session => this.accept(session),
      error => logger.warn('The server was not told that the stream ended', error)
    );
    // The next stream waits for this one's slot, but not through a whole outage.
    const waited = new AbortController();
    await Promise.race([told, sleep(LOST_AFTER_MS, waited.signal)]);
    waited.abort();
  }

  private get clipMs(): number {
    return this.uplink.gaps.clipMs(SHORTEST_CLIP_MS);
  }

  private get link(): LinkQuality {
    const { quality } = this.uplink.ladder;
    if (Date.now() - this.contactAt > LOST_AFTER_MS) return 'lost';
    if (!quality) return 'sound_only';
    return quality === QUALITIES[0] ? 'good' : 'weak';
  }

  private timeOf(moment = performance.now()): number {
    return Math.max(0, Math.round(moment - this.beganAt));
  }

  private tick(): void {
    if (!isRunning(this.session)) return;
    if (Date.now() - this.contactAt >= LIVE_LIMITS.silenceMs) return void this.stop('lost_contact');
    if (!this.paused) this.beat();
    this.publish();
  }

  private beat(): void {
    const { id, hostId: ownerId } = this.session;
    const sending = this.uplink.ladder.quality ? 'sending' : 'sound_only';
    const body = {
      hostState: this.paused ? 'paused' : sending,
      muted: this.muted,
      clipMs: this.clipMs,
      clipGapMs: this.uplink.gaps.medianMs,
    } as const;
    const { signal } = this.beats;
    call(ingestApi.heartbeat, { params: { id }, body }, { ownerId, signal }).then(
      session => {
        this.contactAt = Date.now();
        this.accept(session);
      },
      error => void (isRefusal(error) && this.stop('stopped_by_teacher'))
    );
  }

  private accept(heard: LiveSession): void {
    const known = this.session;
    if (heard.id !== known.id || heard.version < known.version) return;
    if (isRunning(heard) && !isRunning(known)) return;
    storeLiveSession(heard);
    if (!isRunning(heard)) this.uplink.close();
    this.settle(heard);
  }

  private endHere(endReason: EndReason): void {
    const status = statusAtEnd(this.session.status, endReason);
    this.settle({ ...this.session, status, endReason });
  }

  private settle(session: LiveSession): void {
    this.session = session;
    if (!isRunning(session)) {
      clearInterval(this.timer);
      this.stopListening();
      this.beats.abort();
    }
    this.publish();
  }

  private publish(): void {
    this.quality = this.uplink.ladder.quality;
    const { session, link, clipMs, quality } = this;
    this.onChange({ session, link, clipMs, quality });
  }
}
