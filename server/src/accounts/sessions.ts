import {
  createHash,
  createHmac,
  createSecretKey,
  randomBytes,
  randomUUID,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

import { base64url, decodeJwt } from 'jose';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { LRUCache } from 'lru-cache';

import { DAY, HOUR, SECOND } from '@outdoor/contract/time';

import type { Actor, Authenticate } from '../infra/actor';
import type { Clock } from '../infra/clock';
import type { Cluster, Topic } from '../infra/cluster/cluster';
import type { Db, Tables } from '../infra/database/tables';
import { unauthorized } from '../infra/errors';
import { Hook } from '../infra/hook';

const ACCESS_TOKEN_MS = HOUR;
/** Counted from the last refresh, and longer than a summer holiday. */
const SESSION_MS = 180 * DAY;
const CACHED_SESSIONS = 50_000;

interface Claims {
  sessionId: string;
  expiresAt: number;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

const digest = (token: string): string => createHash('sha256').update(token).digest('base64url');

const isSame = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

/**
 * One session for each sign-in. Its refresh token is not rotated: a phone that loses a reply, or
 * refreshes from the app and its background task at once, must stay signed in.
 */
export class Sessions {
  /** Runs on every node. */
  readonly revoked = new Hook<[sessionId: string]>();

  private readonly key: KeyObject;
  private readonly claims = new LRUCache<string, Claims>({ max: CACHED_SESSIONS });
  private readonly actors = new LRUCache<string, Actor>({ max: CACHED_SESSIONS });
  private readonly otherNodes: Topic<string[]>;
  private timesForgotten = 0;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly cluster: Cluster,
    secret: string
  ) {
    this.key = createSecretKey(secret, 'utf8');
    this.otherNodes = cluster.topic('sessions ended', sessionIds => this.forget(sessionIds));
    cluster.missed.add(() => {
      this.timesForgotten++;
      this.actors.clear();
    });
  }

  async begin(userId: string): Promise<Tokens> {
    const id = randomUUID();
    const refreshToken = randomBytes(32).toString('base64url');
    const createdAt = this.clock.now();
    await this.db
      .insertInto('sessions')
      .values({
        id,
        userId,
        refreshTokenHash: digest(refreshToken),
        createdAt,
        expiresAt: createdAt + SESSION_MS,
      })
      .execute();
    return { accessToken: this.issue(id), refreshToken };
  }

  async refresh(refreshToken: string): Promise<Tokens & { userId: string }> {
    const now = this.clock.now();
    const session = await this.db
      .updateTable('sessions')
      .set({ expiresAt: now + SESSION_MS })
      .where('refreshTokenHash', '=', digest(refreshToken))
      .where('expiresAt', '>', now)
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (!session) throw unauthorized();
    return { accessToken: this.issue(session.id), refreshToken, userId: session.userId };
  }

  readonly authenticate: Authenticate = token => this.actorOf(token, this.db);

  /** A session that is not cached is read from `db`. */
  async actorOf(token: unknown, db: Db): Promise<Actor> {
    if (typeof token !== 'string') throw unauthorized();
    const { sessionId, expiresAt } = this.claims.get(token) ?? this.verify(token);
    if (expiresAt <= this.clock.now()) throw unauthorized();
    return (this.cluster.inTouch && this.actors.get(sessionId)) || this.loadActor(db, sessionId);
  }

  end(refreshToken: string): Promise<void> {
    return this.revoke(eb => eb('refreshTokenHash', '=', digest(refreshToken)));
  }

  endAllOf(userId: string, exceptSessionId = ''): Promise<void> {
    return this.revoke(eb => eb('userId', '=', userId).and('id', '!=', exceptSessionId));
  }

  endExpired(now: number): Promise<void> {
    return this.revoke(eb => eb('expiresAt', '<=', now));
  }

  private async revoke(which: ExpressionOrFactory<Tables, 'sessions', SqlBool>): Promise<void> {
    // Read first: a deletion whose answer is lost may be stored, and a retry would find nothing.
    let ended = await this.db.selectFrom('sessions').select('id').where(which).execute();
    if (ended.length === 0) return;
    try {
      ended = await this.db.deleteFrom('sessions').where(which).returning('id').execute();
    } finally {
      const sessionIds = ended.map(session => session.id);
      await Promise.all([this.forget(sessionIds), this.otherNodes.ask(sessionIds)]);
    }
  }

  private async forget(sessionIds: string[]): Promise<void> {
    this.timesForgotten++;
    for (const id of sessionIds) this.actors.delete(id);
    for (const id of sessionIds) await this.revoked.run(id);
  }

  /** Not by jose, which would wait in the thread pool behind pictures, passwords or a dead disk. */
  private sign(text: string): string {
    return `${text}.${createHmac('sha256', this.key).update(text).digest('base64url')}`;
  }

  private issue(sessionId: string): string {
    const expiresAt = this.clock.now() + ACCESS_TOKEN_MS;
    const jti = randomBytes(6).toString('base64url');
    const parts = [{ alg: 'HS256' }, { sub: sessionId, jti, exp: Math.floor(expiresAt / SECOND) }];
    const token = this.sign(parts.map(part => base64url.encode(JSON.stringify(part))).join('.'));
    this.claims.set(token, { sessionId, expiresAt });
    return token;
  }

  private verify(token: string): Claims {
    if (!isSame(token, this.sign(token.slice(0, token.lastIndexOf('.'))))) throw unauthorized();
    const payload = decodeJwt<{ sub: string; exp: number }>(token);
    const claims = { sessionId: payload.sub, expiresAt: payload.exp * SECOND };
    this.claims.set(token, claims);
    return claims;
  }

  private async loadActor(db: Db, sessionId: string): Promise<Actor> {
    const { timesForgotten } = this;
    const actor = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id as sessionId', 'userId', 'role'])
      .where('sessions.id', '=', sessionId)
      .where('expiresAt', '>', this.clock.now())
      .executeTakeFirst();
    if (!actor) throw unauthorized();
    // A sign-out may have overtaken this read.
    if (timesForgotten !== this.timesForgotten) return this.loadActor(db, sessionId);
    this.actors.set(sessionId, actor);
    return actor;
  }
}
