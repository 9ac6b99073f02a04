import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';

import { SECOND } from '@outdoor/contract/time';

import type { LiveParts } from './parts';
import type { Piece, Recording } from './recording';
import type { Topic } from '../infra/cluster/cluster';
import type { LiveRow } from '../infra/database/tables/live';
import { doneWithin } from '../infra/deadline';
import { HttpError, unavailable } from '../infra/errors';

/** A node that has not collected a parcel by now counts as gone. Players hold two clips in hand. */
const COLLECT_MS = SECOND;
/** It has the parcel then, and a longer wait would only make the host give up and send it again. */
const RECEIPT_MS = 2 * SECOND;

export type Take = Pick<LiveRow, 'id' | 'take'>;

interface Receipt {
  parcelId: string;
  refusal?: Pick<HttpError, 'status' | 'code' | 'message'>;
}

const refusalOf = (error: unknown): Receipt['refusal'] => {
  const { status, code, message } = error instanceof HttpError ? error : unavailable();
  return { status, code, message };
};

/**
 * Passes a piece of a stream to the node that records it. The bytes wait in a table, so that nodes
 * need no addresses and no clip ever stands before a help request on the bus.
 */
export class Relay {
  private readonly awaited = new Map<string, (receipt: Receipt) => void>();
  private readonly parcels: Topic<Take & { parcelId: string }>;
  private readonly receipts: Topic<Receipt>;

  constructor(
    private readonly parts: LiveParts,
    recordingOf: (take: Take) => Recording | undefined
  ) {
    this.parcels = parts.cluster.topic('live parcel', async ({ parcelId, ...take }) => {
      const recording = recordingOf(take);
      if (recording) await this.deliver(parcelId, recording);
    });
    this.receipts = parts.cluster.topic('live receipt', receipt =>
      this.awaited.get(receipt.parcelId)?.(receipt)
    );
  }

  /** False when no node collected it. A refusal by the one that did is thrown here. */
  async send({ id, take }: Take, piece: Piece): Promise<boolean> {
    const parcelId = randomUUID();
    await this.parts.db
      .insertInto('liveParcels')
      .values({ id: parcelId, sessionId: id, bytes: serialize(piece) })
      .execute();
    const received = new Promise<Receipt>(resolve => this.awaited.set(parcelId, resolve));
    this.parcels.tell({ id, take, parcelId });
    try {
      if (!(await doneWithin(COLLECT_MS, received))) {
        if (await this.collect(parcelId)) return false;
        if (!(await doneWithin(RECEIPT_MS, received))) return true;
      }
    } finally {
      this.awaited.delete(parcelId);
    }
    const { refusal } = await received;
    if (refusal) throw new HttpError(refusal.status, refusal.code, refusal.message);
    return true;
  }

  /** Parcels outlive their delivery only when the sender dies. */
  async clear(sessionId: string): Promise<void> {
    await this.parts.db.deleteFrom('liveParcels').where('sessionId', '=', sessionId).execute();
  }

  private async deliver(parcelId: string, recording: Recording): Promise<void> {
    const parcel = await this.collect(parcelId);
    if (!parcel) return;
    try {
      if (!(await recording.add(deserialize(parcel.bytes) as Piece))) throw unavailable();
      this.receipts.tell({ parcelId });
    } catch (error) {
      this.receipts.tell({ parcelId, refusal: refusalOf(error) });
      if (!(error instanceof HttpError)) throw error;
    }
  }

  /** The deletion decides whether the recorder gets a parcel or its sender takes it back. */
  private collect(parcelId: string) {
    return this.parts.db
      .deleteFrom('liveParcels')
      .where('id', '=', parcelId)
      .returning('bytes')
      .executeTakeFirst();
  }
}
