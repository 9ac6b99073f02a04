import pLimit from 'p-limit';

import { readClip, type Clip } from './clip';
import { Packager } from './packager';
import type { LiveParts } from './parts';
import type { Playback } from './playback';
import { HEADER_FILE, segmentFile } from './playlist';
import { reviseRunning, selectSegments } from './queries';
import type { Take } from './relay';
import { Timeline, type Cut } from './timeline';
import { turnsOf } from './views';
import { heldRows } from '../infra/database/locks';
import type { LiveRow } from '../infra/database/tables/live';
import { storageUnavailable } from '../media/errors';

interface Pipeline {
  timeline: Timeline;
  packager: Packager;
  mediaId: string;
  row: LiveRow;
}

export type OnSegment = (row: LiveRow, turned: boolean) => Promise<void>;

/** Plain data, which can cross to another node. */
export type Piece =
  | { kind: 'clip'; clip: Clip; endMs: number }
  | { kind: 'sound'; samples: Int8Array; firstSample: number; noPictureBeforeMs: number }
  | { kind: 'drain' };

/** A host has two uploads in flight, so more pile up only behind a store that hangs. */
const MOST_WAITING = 8;

const place = (timeline: Timeline, piece: Piece): Cut[] => {
  if (piece.kind === 'drain') return timeline.drain();
  if (piece.kind === 'clip') return timeline.addClip(piece.clip, piece.endMs);
  return timeline.addSound(piece.samples, piece.firstSample, piece.noPictureBeforeMs);
};

/**
 * Writes one stream's segments to storage and its progress to the database. After a restart, a
 * takeover or a failed write it starts a new take from those two, and loses only what was waiting.
 */
export class Recording {
  private readonly id: string;
  private readonly queue = pLimit(1);
  private pipeline?: Pipeline;
  private take: number;
  private isOver = false;

  constructor(
    private readonly parts: LiveParts,
    private readonly playback: Playback,
    replaced: Take,
    private readonly onSegment: OnSegment
  ) {
    this.id = replaced.id;
    this.take = replaced.take;
  }

  /** Whether this is the recorder of a stream whose row showed that take. */
  holds(take: number): boolean {
    // Between takes, the row may already show the one that this is about to begin.
    return !this.isOver && take <= (this.pipeline ? this.take : this.take + 1);
  }

  /** Stores the segments that a piece completes. False if the stream has ended or changed hands. */
  async add(piece: Piece): Promise<boolean> {
    if (this.queue.pendingCount >= MOST_WAITING) throw storageUnavailable();
    return this.queue(async () => {
      if (this.isOver) return false;
      if (piece.kind === 'drain' && !this.pipeline) return true;
      const pipeline = (this.pipeline ??= await this.open());
      if (!pipeline) return false;
      const cuts = place(pipeline.timeline, piece);
      try {
        for (const cut of cuts) if (!this.isOver) await this.store(pipeline, cut);
      } catch (error) {
        await this.release();
        throw error;
      }
      return !this.isOver;
    });
  }

  /** Waits for nothing: the row keeps a write that is under way out of a stream that has moved on. */
  close(): void {
    this.isOver = true;
    this.queue(() => this.release()).catch((error: unknown) =>
      this.parts.log.warn({ err: error }, 'Could not close a sound encoder')
    );
  }

  private async release(): Promise<void> {
    const packager = this.pipeline?.packager;
    this.pipeline = undefined;
    await packager?.close();
  }

  private async open(): Promise<Pipeline | undefined> {
    const row = await reviseRunning(this.parts.db, this.id)
      .set('take', this.take + 1)
      .where('take', '=', this.take)
      .executeTakeFirst();
    if (!row?.mediaId) return void this.close();
    this.take = row.take;
    // It only serves for stills, so a stream can do without it until the next clip.
    const shown = await this.lastPicture(row.mediaId, row).catch(() => undefined);
    const timeline = new Timeline(row.capturedUntilMs, shown);
    return { timeline, packager: new Packager(row), mediaId: row.mediaId, row };
  }

  private async lastPicture(mediaId: string, row: LiveRow): Promise<Clip | undefined> {
    const { db, media } = this.parts;
    const [last] = await selectSegments(db, mediaId, row.segmentCount - 1, row.segmentCount);
    if (!last) return undefined;
    const names = [HEADER_FILE, segmentFile(last)];
    const files = await Promise.all(names.map(name => media.store.read(`${mediaId}/${name}`)));
    return {
      ...(await readClip(Buffer.concat(files))),
      degrees: turnsOf(row).at(-1)?.degrees ?? 0,
    };
  }

  private async store(pipeline: Pipeline, cut: Cut): Promise<void> {
    const { db, media, clock } = this.parts;
    const { mediaId, row: before } = pipeline;
    const { segmentCount: number, durationMs: startMs, take } = before;
    const { durationMs, degrees } = cut.picture;
    const segment = { mediaId, number, take, startMs, durationMs };
    const { header, body, progress } = await pipeline.packager.write(cut);
    if (number === 0) await media.addFile(mediaId, HEADER_FILE, header);
    await media.addFile(mediaId, segmentFile(segment), body);

    const turns = turnsOf(before);
    const turned = turns.at(-1)?.degrees !== degrees;
    const row = await db.transaction().execute(async trx => {
      // Deleting the post takes the media row and then the session's, so take them in that order.
      await heldRows(trx, trx.selectFrom('media').select('id').where('id', '=', mediaId)).execute();
      const grown = await reviseRunning(trx, this.id)
        .set({
          ...progress,
          capturedUntilMs: cut.capturedUntilMs,
          longestSegmentMs: Math.max(before.longestSegmentMs, durationMs),
          contactAt: clock.now(),
          ...(turned && { turns: JSON.stringify([...turns, { atMs: startMs, degrees }]) }),
        })
        .where('mediaId', '=', mediaId)
        .where('take', '=', take)
        .executeTakeFirst();
      if (grown) await trx.insertInto('liveSegments').values(segment).execute();
      return grown;
    });
    if (!row) return this.close();
    pipeline.row = row;
    this.playback.keep(mediaId, segmentFile(segment), body);
    this.playback.changed(row);
    await this.onSegment(row, turned);
  }
}
