import pLimit from 'p-limit';

import { HOUR, MINUTE } from '@outdoor/contract/time';

import type { MediaStore } from './store';
import type { Clock } from '../infra/clock';
import { unheldRows } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';

const FILLING_MS = HOUR;
const RETRY_MS = MINUTE;
const FOLDERS_PER_SWEEP = 500;
const FOLDERS_AT_ONCE = 4;

/** Keeps a row for every folder in the store, so that none outlives its record for long. */
export class Folders {
  constructor(private readonly parts: { db: Db; clock: Clock; store: MediaStore }) {}

  /** Before the first file is written. */
  async begin(id: string): Promise<void> {
    const { db, clock } = this.parts;
    const keepUntil = clock.now() + FILLING_MS;
    await db.insertInto('mediaFolders').values({ id, mediaId: null, keepUntil }).execute();
  }

  /** In the transaction that stores the folder's record. */
  async keep(trx: Db, id: string): Promise<void> {
    await trx
      .updateTable('mediaFolders')
      .set({ mediaId: id, keepUntil: 0 })
      .where('id', '=', id)
      .execute();
  }

  /**
   * Does nothing to a folder that has a record, as after a commit whose answer was lost. The claim
   * keeps other nodes off it, and sets the time of the next attempt.
   */
  async discard(ids: string[], dueBy = Number.MAX_SAFE_INTEGER): Promise<void> {
    const { db, clock, store } = this.parts;
    const due = db
      .selectFrom('mediaFolders')
      .select('id')
      .where('id', 'in', ids)
      .where('mediaId', 'is', null)
      .where('keepUntil', '<=', dueBy);
    const claimed = await db
      .updateTable('mediaFolders')
      .set('keepUntil', clock.now() + RETRY_MS)
      .where('id', 'in', unheldRows(db, due))
      .returning('id')
      .execute();

    const removed: string[] = [];
    const inTurn = pLimit(FOLDERS_AT_ONCE);
    try {
      await inTurn.map(claimed, ({ id }) => store.removeFolder(id).then(() => removed.push(id)));
    } finally {
      // After one failure the store is probably down, and the rest would each wait for it.
      inTurn.clearQueue();
      if (removed.length > 0) {
        await db.deleteFrom('mediaFolders').where('id', 'in', removed).execute();
      }
    }
  }

  /** For a file that was written after its record had gone, and perhaps its folder too. */
  async discardAgain(id: string): Promise<void> {
    await this.parts.db
      .insertInto('mediaFolders')
      .values({ id, mediaId: null, keepUntil: 0 })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await this.discard([id]);
  }

  async sweep(now: number): Promise<void> {
    const abandoned = await this.parts.db
      .selectFrom('mediaFolders')
      .select('id')
      .where('mediaId', 'is', null)
      .where('keepUntil', '<=', now)
      .orderBy('keepUntil')
      .limit(FOLDERS_PER_SWEEP)
      .execute();
    const ids = abandoned.map(({ id }) => id);
    if (ids.length > 0) await this.discard(ids, now);
  }
}
