import { randomUUID } from 'node:crypto';

import type { FastifyBaseLogger } from 'fastify';

import type { Notice, NoticeKind, PushSender } from '@outdoor/contract/notices';
import { HOUR, SECOND, toIso } from '@outdoor/contract/time';

import { isDue, recordReceipts, unconfirmedStatement } from './queries';
import type { Access } from '../access/access';
import type { Actor } from '../infra/actor';
import type { Clock } from '../infra/clock';
import type { Insert } from '../infra/database/insert-new';
import { insertable } from '../infra/database/insertable';
import type { Db } from '../infra/database/tables';
import type { NoticeRow } from '../infra/database/tables/core';
import { groupBy } from '../infra/group-by';
import { Hook } from '../infra/hook';

const RETRY_MS = 15 * SECOND;
/** After this, a notice waits for the device to check in or reconnect. */
const RETRY_FOR_MS = HOUR;
const NOTICES_PER_REPLY = 20;

export type NewNotice = Omit<Notice, 'id' | 'createdAt'> & {
  /** Whom the text names, if anyone. */
  aboutUserId?: string | null;
  /** When it is no longer worth showing. Null keeps it until it is withdrawn. */
  expiresAt: number | null;
};

export interface Draft {
  inserts: Insert[];
  /** Call it once the inserts have been committed. */
  deliver: () => void;
}

interface Needs {
  access: Access;
  clock: Clock;
  db: Db;
  log: FastifyBaseLogger;
  push: PushSender;
}

const noticeView = (row: Omit<NoticeRow, 'userId'>): Notice => ({
  id: row.id,
  kind: row.kind,
  courseId: row.courseId,
  subjectId: row.subjectId,
  title: row.title,
  body: row.body,
  priority: row.priority,
  createdAt: toIso(row.createdAt),
});

const helpFirst = (a: NoticeRow, b: NoticeRow): number =>
  Number(b.priority === 'high') - Number(a.priority === 'high') || a.createdAt - b.createdAt;

/** Makes pushes durable: each is stored, sent, and sent again until a device confirms it. */
export class Notices {
  /** The first of a user's devices confirmed this notice. */
  readonly received = new Hook<[notice: NoticeRow]>();

  private readonly readUnconfirmed: ReturnType<typeof unconfirmedStatement>;

  constructor(private readonly needs: Needs) {
    this.readUnconfirmed = unconfirmedStatement(needs.db);
  }

  draft(db: Db, userIds: string[], notice: NewNotice): Draft {
    const createdAt = this.needs.clock.now();
    const row = {
      aboutUserId: null,
      ...notice,
      id: randomUUID(),
      createdAt,
      receivedAt: null,
      nextTryAt: createdAt + RETRY_MS,
    };
    const pieces = [...insertable(userIds.map(userId => ({ ...row, userId })))];
    return {
      inserts: pieces.map(rows => db.insertInto('notices').values(rows)),
      deliver: () => this.push(userIds, noticeView(row)),
    };
  }

  /** Stores a notice in the caller's transaction. Call the result once that has committed. */
  async store(trx: Db, userIds: string[], notice: NewNotice): Promise<() => void> {
    const { inserts, deliver } = this.draft(trx, userIds, notice);
    for (const insert of inserts) await insert.execute();
    return deliver;
  }

  async send(userIds: string[], notice: NewNotice): Promise<void> {
    const deliver = await this.needs.db
      .transaction()
      .execute(trx => this.store(trx, userIds, notice));
    deliver();
  }

  async withdraw(trx: Db, subjectId: string, kinds: NoticeKind[]): Promise<void> {
    await trx
      .deleteFrom('notices')
      .where('subjectId', '=', subjectId)
      .where('kind', 'in', kinds)
      .execute();
  }

  /** Sets an end for a course's notices that had none. */
  async expire(trx: Db, courseId: string, kind: NoticeKind, expiresAt: number): Promise<void> {
    await trx
      .updateTable('notices')
      .set({ expiresAt })
      .where(eb => eb.and({ courseId, kind }))
      .where('expiresAt', 'is', null)
      .execute();
  }

  /** By subject id, the users whom a notice has not reached on any device. */
  async unreceived(subjectIds: string[]): Promise<Map<string, string[]>> {
    if (subjectIds.length === 0) return new Map();
    const rows = await this.needs.db
      .selectFrom('notices')
      .select(['subjectId', 'userId'])
      .where('subjectId', 'in', subjectIds)
      .where('receivedAt', 'is', null)
      .execute();
    const bySubject = [...groupBy(rows, row => row.subjectId)];
    return new Map(bySubject.map(([id, group]) => [id, group.map(row => row.userId)]));
  }

  /** By session id. */
  async unconfirmed(devices: Actor[]): Promise<Map<string, Notice[]>> {
    const { clock, db } = this.needs;
    const distinct = new Map(devices.map(device => [device.sessionId, device]));
    const rows = (await this.readUnconfirmed(db, [...distinct.values()])).filter(
      ({ expiresAt }) => expiresAt === null || expiresAt > clock.now()
    );
    const bySession = new Map<string, Notice[]>();
    for (const row of rows.sort(helpFirst)) {
      const notices = bySession.get(row.sessionId) ?? [];
      if (notices.length < NOTICES_PER_REPLY && (await this.stillAllowed(row))) {
        bySession.set(row.sessionId, [...notices, noticeView(row)]);
      }
    }
    return bySession;
  }

  async confirm(actor: Actor, ids: string[]): Promise<void> {
    const { clock, db } = this.needs;
    for (const notice of await recordReceipts(db, actor, ids, clock.now())) {
      await this.received.run(notice);
    }
  }

  async retryDue(now: number): Promise<void> {
    const { db } = this.needs;
    await db
      .deleteFrom('notices')
      .where(isDue(db, 'expiresAt', now))
      .execute();
    const due = await db
      .updateTable('notices')
      .set(eb => ({
        nextTryAt: eb
          .case()
          .when('createdAt', '>', now - RETRY_FOR_MS)
          .then(now + RETRY_MS)
          .end(),
      }))
      .where(isDue(db, 'nextTryAt', now))
      .returningAll()
      .execute();
    for (const rows of groupBy(due, row => row.id).values()) {
      const allowed = await Promise.all(rows.map(row => this.stillAllowed(row)));
      const userIds = rows.filter((_row, index) => allowed[index]).map(row => row.userId);
      this.push(userIds, noticeView(rows[0]!));
    }
  }

  private async stillAllowed(row: NoticeRow): Promise<boolean> {
    return (await this.needs.access.find(row, row.courseId, 'view')) !== undefined;
  }

  private push(userIds: string[], { priority, ...payload }: Notice): void {
    if (userIds.length === 0) return;
    this.needs.push
      .send(userIds, payload, priority)
      .catch((error: unknown) => this.needs.log.warn({ err: error }, 'A push will be retried'));
  }
}
