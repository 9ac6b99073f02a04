import { isRunning } from '@outdoor/contract/live';
import { SECOND } from '@outdoor/contract/time';

import { streamEnded } from './errors';
import type { LiveParts } from './parts';
import type { Playback } from './playback';
import { findSession } from './queries';
import { Recording, type OnSegment, type Piece } from './recording';
import { Relay, type Take } from './relay';
import type { LiveRow } from '../infra/database/tables/live';
import { doneWithin } from '../infra/deadline';
import { unavailable } from '../infra/errors';

/** Enough to find the recorder gone, lose the race to replace it, and reach the winner. */
const ATTEMPTS = 3;
const DRAIN = { kind: 'drain' } as const;
const DRAIN_MS = 4 * SECOND;

/**
 * The encoder holds state, so one node records a stream: the one that last raised the `take` on its
 * row. Any other passes pieces on, and takes over when nobody collects them.
 */
export class Recorders {
  private readonly recordings = new Map<string, Recording>();
  private readonly relay: Relay;

  constructor(
    private readonly parts: LiveParts,
    private readonly playback: Playback,
    private readonly onSegment: OnSegment
  ) {
    this.relay = new Relay(parts, take => this.ours(take));
  }

  async add(known: LiveRow, piece: Piece): Promise<void> {
    let row: LiveRow | undefined = known;
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      if (!row?.mediaId || !isRunning(row)) throw streamEnded();
      if (!this.ours(row) && (await this.passOn(row, piece))) return;
      if (await (this.ours(row) ?? this.takeOver(row)).add(piece)) return;
      row = await findSession(this.parts.db, row.id);
    }
    throw unavailable();
  }

  drain(take: Take): Promise<void> {
    return this.finish(this.ours(take)?.add(DRAIN) ?? this.passOn(take, DRAIN));
  }

  /** After the end. The recorder, if it is another node, lets go at its next `prune`. */
  async forget(id: string): Promise<void> {
    this.release(id);
    await this.relay.clear(id);
  }

  /** Lets go of streams that have ended, were deleted, or are now another node's. */
  async prune(): Promise<void> {
    for (const [id, recording] of [...this.recordings]) {
      const row = await findSession(this.parts.db, id);
      const isOver = !row || !isRunning(row) || !this.ours(row);
      if (isOver && this.recordings.get(id) === recording) this.release(id);
    }
  }

  async close(): Promise<void> {
    const closing = [...this.recordings].map(async ([id, recording]) => {
      await this.finish(recording.add(DRAIN));
      this.release(id);
    });
    await Promise.all(closing);
  }

  /** A failure loses a second or two, and must not keep a stream from pausing or ending. */
  private async finish(draining: Promise<unknown>): Promise<void> {
    await doneWithin(DRAIN_MS, draining).catch((error: unknown) =>
      this.parts.log.warn({ err: error }, 'Could not finish a segment')
    );
  }

  private ours({ id, take }: Take): Recording | undefined {
    const recording = this.recordings.get(id);
    return recording?.holds(take) ? recording : undefined;
  }

  private async passOn(take: Take, piece: Piece): Promise<boolean> {
    return take.take > 0 && this.parts.cluster.hasPeers && this.relay.send(take, piece);
  }

  private takeOver(take: Take): Recording {
    this.release(take.id);
    const recording = new Recording(this.parts, this.playback, take, this.onSegment);
    this.recordings.set(take.id, recording);
    return recording;
  }

  private release(id: string): void {
    this.recordings.get(id)?.close();
    this.recordings.delete(id);
  }
}
