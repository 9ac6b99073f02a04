import { buffer } from 'node:stream/consumers';

import { isRunning } from '@outdoor/contract/live';

import { readClip, type Clip } from './clip';
import { Packager } from './packager';
import type { LiveParts } from './parts';
import type { Playback } from './playback';
import { HEADER_FILE, segmentFile } from './playlist';
import { findSession, reviseRunning } from './queries';
import { Timeline, type Cut } from './timeline';
import { turnsOf } from './views';
import type { LiveRow } from '../infra/database/tables/live';

interface Pipeline {
  timeline: Timeline;
  packager: Packager;
  mediaId: string;
  row: LiveRow;
}

type OnSegment = (row: LiveRow, turned: boolean) => Promise<void>;

/**
 * Writes one stream's segments to storage and its progress to the database. After a restart or a
 * failed write it starts again from those two, and loses only what was still waiting.
 */
export class Recording {
  private pipeline?: Pipeline;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly parts: LiveParts,
    private readonly playback: Playback,
    private readonly id: string,
    private readonly onSegment: OnSegment
  ) {}

  /** Hands an upload to the timeline, and stores the segments that it completes. */
  add(place: (timeline: Timeline) => Cut[]): Promise<void> {
    return this.inTurn(async () => {
      const pipeline = (this.pipeline ??= await this.open());
      if (!pipeline) return;
      const cuts = place(pipeline.timeline);
      try {
        for (const cut of cuts) await this.store(pipeline, cut);
      } catch (error) {
        await this.release();
        throw error;
      }
    });
  }

  /** Resolves once nothing more is being written. */
  close(): Promise<void> {
    return this.inTurn(() => this.release());
  }

  private inTurn(job: () => Promise<void>): Promise<void> {
    const done = this.queue.then(job);
    this.queue = done.catch(() => undefined);
    return done;
  }

  private async release(): Promise<void> {
    await this.pipeline?.packager.close();
    this.pipeline = undefined;
  }

  private async open(): Promise<Pipeline | undefined> {
    const row = await findSession(this.parts.db, this.id);
    if (!row?.mediaId || !isRunning(row)) return undefined;
    const shown = row.segmentCount > 0 ? await this.lastPicture(row) : undefined;
    const timeline = new Timeline(row.capturedUntilMs, shown);
    return { timeline, packager: new Packager(row), mediaId: row.mediaId, row };
  }

  /** It only serves for stills, so a stream can do without it until the next clip. */
  private async lastPicture(row: LiveRow): Promise<Clip | undefined> {
    const read = async (name: string): Promise<Buffer> =>
      buffer(await this.parts.media.storage.get(`${row.mediaId}/${name}`));
    return Promise.all([HEADER_FILE, segmentFile(row.segmentCount - 1)].map(read))
      .then(files => readClip(Buffer.concat(files)))
      .then(clip => ({ ...clip, degrees: turnsOf(row).at(-1)?.degrees ?? 0 }))
      .catch(() => undefined);
  }

  private async store(pipeline: Pipeline, cut: Cut): Promise<void> {
    const { db, media, clock } = this.parts;
    const { mediaId, row: before } = pipeline;
    if (!isRunning(before)) return;
    const { segmentCount: number, durationMs: startMs } = before;
    const { durationMs, degrees } = cut.picture;
    const { header, body, progress } = await pipeline.packager.write(cut);
    if (number === 0) await media.addFile(mediaId, HEADER_FILE, header);
    await media.addFile(mediaId, segmentFile(number), body);

    const turns = turnsOf(before);
    const turned = turns.at(-1)?.degrees !== degrees;
    const row = await db.transaction().execute(async trx => {
      const grown = await reviseRunning(trx, this.id)
        .set({
          ...progress,
          capturedUntilMs: cut.capturedUntilMs,
          longestSegmentMs: Math.max(before.longestSegmentMs, durationMs),
          contactAt: clock.now(),
          ...(turned && { turns: JSON.stringify([...turns, { atMs: startMs, degrees }]) }),
        })
        .where('mediaId', '=', mediaId)
        .executeTakeFirst();
      const segment = { mediaId, number, startMs, durationMs };
      if (grown) await trx.insertInto('liveSegments').values(segment).execute();
      return grown;
    });
    pipeline.row = row ?? { ...before, status: 'ended' };
    if (!row) return;
    this.playback.keep(mediaId, segmentFile(number), body);
    this.playback.changed(row);
    await this.onSegment(row, turned);
  }
}
