import { LRUCache } from 'lru-cache';

import { SECOND } from '@outdoor/contract/time';

import type { LiveParts } from './parts';

const NOTE_EVERY_MS = 12 * SECOND;
const GONE_AFTER_MS = 25 * SECOND;

/** Who is watching, as shown by their players' requests for the playlist. */
export class Viewers {
  private readonly notedAt = new LRUCache<string, number>({ max: 20_000 });

  constructor(private readonly parts: LiveParts) {}

  async note(sessionId: string, userId: string): Promise<void> {
    const seenAt = this.parts.clock.now();
    if (seenAt - (this.notedAt.get(sessionId + userId) ?? -Infinity) < NOTE_EVERY_MS) return;
    this.notedAt.set(sessionId + userId, seenAt);
    await this.parts.db
      .insertInto('liveViewers')
      .values({ sessionId, userId, seenAt })
      .onConflict(conflict => conflict.columns(['sessionId', 'userId']).doUpdateSet({ seenAt }))
      .execute();
  }

  async count(sessionId: string): Promise<number> {
    const { count } = await this.parts.db
      .selectFrom('liveViewers')
      .select(eb => eb.fn.countAll().as('count'))
      .where('sessionId', '=', sessionId)
      .where('seenAt', '>', this.parts.clock.now() - GONE_AFTER_MS)
      .executeTakeFirstOrThrow();
    return Number(count);
  }

  /** With no user, it forgets them all: nobody needs to know later who watched. */
  async forget(sessionId: string, userId?: string): Promise<void> {
    if (userId) this.notedAt.delete(sessionId + userId);
    await this.parts.db
      .deleteFrom('liveViewers')
      .where(eb => eb.and({ sessionId, userId }))
      .execute();
  }
}
