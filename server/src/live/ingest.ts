import sharp from 'sharp';

import { isRunning, type Heartbeat, type LiveSession } from '@outdoor/contract/live';
import { SAMPLES_PER_MS } from '@outdoor/contract/live-sound';
import { THUMB_FILE } from '@outdoor/contract/media';
import { SECOND } from '@outdoor/contract/time';

import { readClip } from './clip';
import { streamEnded, UnusableUpload } from './errors';
import type { Lifecycle } from './lifecycle';
import type { LiveParts } from './parts';
import type { Playback } from './playback';
import { reviseRunning } from './queries';
import type { Live } from './service';
import type { Viewers } from './viewers';
import { announce } from './views';
import type { Actor } from '../infra/actor';
import type { LiveRow } from '../infra/database/tables/live';
import { invalid, noAccess } from '../infra/errors';

/** The host's clock starts after ours, so only drift can put it ahead. */
const CLOCK_SLACK_MS = 3 * SECOND;

const SHOWN_TO_VIEWERS = ['hostState', 'muted', 'clipMs', 'viewerCount'] as const;

const THUMB_EDGE = 640;

const thumbnailOf = async (poster: Buffer): Promise<Buffer> => {
  const refuse = (): never => {
    throw new UnusableUpload('A poster must be a whole JPEG no larger than a video frame');
  };
  if (poster[0] !== 0xff || poster[1] !== 0xd8) refuse();
  return sharp(poster, { limitInputPixels: 1920 * 1920, autoOrient: true })
    .resize(THUMB_EDGE, THUMB_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(refuse);
};

/** What a host sends. */
export class Ingest {
  constructor(
    private readonly parts: LiveParts,
    private readonly live: Live,
    private readonly lifecycle: Lifecycle,
    private readonly playback: Playback,
    private readonly viewers: Viewers
  ) {}

  /** It also answers for a stream that has ended, which is how a host with no socket finds out. */
  async heartbeat(actor: Actor, id: string, beat: Heartbeat): Promise<LiveSession> {
    const { db, clock } = this.parts;
    const { row: before, grant } = await this.live.require(actor, id);
    if (before.hostId !== actor.userId) throw noAccess();
    const viewerCount = await this.viewers.count(id);
    const row = await reviseRunning(db, id)
      .set({ ...beat, muted: Number(beat.muted), viewerCount, contactAt: clock.now() })
      .executeTakeFirst();
    if (!row) return this.live.get(actor, id);
    this.playback.changed(row);
    if (SHOWN_TO_VIEWERS.some(key => row[key] !== before[key])) await announce(this.parts, row);
    if (row.hostState === 'paused') await this.lifecycle.recorders.drain(row);
    return this.live.present(row, grant);
  }

  async clip(actor: Actor, id: string, bytes: Buffer, endMs: number): Promise<number> {
    const row = await this.requireRunning(actor, id);
    this.refuseFuture(row, 'endMs', endMs);
    const clip = await readClip(bytes);
    await this.lifecycle.recorders.add(row, { kind: 'clip', clip, endMs });
    return clip.durationMs;
  }

  async sound(
    actor: Actor,
    id: string,
    bytes: Buffer,
    { firstSample, noPictureBeforeMs }: { firstSample: number; noPictureBeforeMs: number }
  ): Promise<void> {
    const endMs = (firstSample + bytes.length) / SAMPLES_PER_MS;
    const row = await this.requireRunning(actor, id);
    this.refuseFuture(row, 'firstSample', endMs);
    const samples = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
    await this.lifecycle.recorders.add(row, {
      kind: 'sound',
      samples,
      firstSample,
      noPictureBeforeMs,
    });
  }

  async poster(actor: Actor, id: string, bytes: Buffer): Promise<void> {
    const { mediaId } = await this.requireRunning(actor, id);
    if (mediaId) await this.parts.media.addFile(mediaId, THUMB_FILE, await thumbnailOf(bytes));
  }

  private async requireRunning(actor: Actor, id: string): Promise<LiveRow> {
    const { row } = await this.live.require(actor, id);
    if (row.hostId !== actor.userId) throw noAccess();
    if (!isRunning(row)) throw streamEnded();
    return row;
  }

  /** One stamp from the future would make all that follows it seem late. */
  private refuseFuture({ startedAt }: LiveRow, field: string, stampMs: number): void {
    if (stampMs > this.parts.clock.now() - startedAt + CLOCK_SLACK_MS) {
      throw invalid(field, 'That capture time has not come yet.');
    }
  }
}
