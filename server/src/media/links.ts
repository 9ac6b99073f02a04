import { createHmac, timingSafeEqual } from 'node:crypto';

import { z } from 'zod';

import { id } from '@outdoor/contract/fields';
import { DAY, HOUR } from '@outdoor/contract/time';

import type { Clock } from '../infra/clock';
import { lookup } from '../infra/database/lookup';
import type { Db } from '../infra/database/tables';
import { unauthorized } from '../infra/errors';
import { keptSecret } from '../infra/secrets';

/** A URL stays the same for this long, so that browsers and players find it in their caches. */
const PERIOD_MS = HOUR;
const LIFETIME_MS = DAY;

const signedQuerySchema = z.object({
  viewer: id,
  period: z.coerce.number().int(),
  sig: z.string().regex(/^[\w-]{43}$/),
});

const findSignIn = lookup((db, userId: string, madeBefore: number, now: number) =>
  db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('createdAt', '<', madeBefore)
    .where('expiresAt', '>', now)
    .limit(eb => eb.lit(1))
);

/** Signed URLs, for what cannot send a header. One says who is asking, never that they may. */
export class MediaLinks {
  static async open(db: Db, clock: Clock): Promise<MediaLinks> {
    return new MediaLinks(db, clock, await keptSecret(db, 'media-urls'));
  }

  private constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly secret: string
  ) {}

  /** One query serves for every file of the record. */
  signedQuery(mediaId: string, viewerId: string): string {
    const period = Math.floor(this.clock.now() / PERIOD_MS);
    return `viewer=${viewerId}&period=${period}&sig=${this.sign(mediaId, viewerId, period)}`;
  }

  url(mediaId: string, name: string, viewerId: string): string {
    return `/media/${mediaId}/${name}?${this.signedQuery(mediaId, viewerId)}`;
  }

  /** Whom the query was signed for, as long as a sign-in that could have received it lasts. */
  async viewerOf(mediaId: string, query: unknown): Promise<string> {
    const { data } = signedQuerySchema.safeParse(query);
    if (!data) throw unauthorized();
    const { viewer, period, sig } = data;
    const now = this.clock.now();
    const periodEnd = (period + 1) * PERIOD_MS;
    const isOurs = timingSafeEqual(
      Buffer.from(sig),
      Buffer.from(this.sign(mediaId, viewer, period))
    );
    if (!isOurs || now >= periodEnd + LIFETIME_MS) throw unauthorized();

    if (!(await findSignIn(this.db, viewer, periodEnd, now))) throw unauthorized();
    return viewer;
  }

  private sign(mediaId: string, viewerId: string, period: number): string {
    return createHmac('sha256', this.secret)
      .update(`${mediaId} ${viewerId} ${period}`)
      .digest('base64url');
  }
}
