import { randomUUID } from 'node:crypto';

import {
  announcementEvents,
  type Announcement,
  type NewAnnouncement,
} from '@outdoor/contract/announcements';
import { DAY, toIso } from '@outdoor/contract/time';

import type { Grant } from '../access/access';
import { idsOf, isTeacher, peopleIn, teacherIds } from '../access/visibility';
import { DELETED_ACCOUNT_NAME } from '../accounts/views';
import type { Core } from '../core';
import type { Actor } from '../infra/actor';
import { newestFirst, type Page } from '../infra/database/paging';
import type { Db } from '../infra/database/tables';
import type { NoticeRow } from '../infra/database/tables/core';
import type { AnnouncementRow } from '../infra/database/tables/outing';
import { idInUse } from '../infra/errors';
import { groupBy } from '../infra/group-by';

type NamedAnnouncement = AnnouncementRow & { authorName: string | null };

const selectAnnouncements = (db: Db, courseId: string) =>
  db
    .selectFrom('announcements')
    .leftJoin('users', 'users.id', 'announcements.authorId')
    .selectAll('announcements')
    .select('users.displayName as authorName')
    .where('courseId', '=', courseId);

export class Announcements {
  constructor(private readonly core: Core) {}

  async create(actor: Actor, courseId: string, details: NewAnnouncement): Promise<Announcement> {
    const { access, clock, db, notices, realtime } = this.core;
    const grant = await access.require(actor, courseId, 'teach');
    const { roster } = grant;
    const { id = randomUUID(), text, urgent } = details;
    const createdAt = clock.now();
    const row = { id, courseId, authorId: actor.userId, text, urgent: Number(urgent), createdAt };
    const recipients = idsOf(peopleIn(roster, person => person.userId !== actor.userId));

    const deliver = await db.transaction().execute(async trx => {
      const inserted = await trx
        .insertInto('announcements')
        .values(row)
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!inserted) return undefined;
      return notices.store(trx, recipients, {
        kind: 'announcement',
        courseId,
        subjectId: id,
        title: urgent ? `Urgent: ${roster.course.title}` : roster.course.title,
        body: text,
        priority: urgent ? 'urgent' : 'normal',
        // A pinned one is kept, so that the teacher can see who has not received it.
        expiresAt: urgent && roster.course.status !== 'ended' ? null : createdAt + DAY,
      });
    });

    if (deliver) {
      const named = { ...row, authorName: grant.viewer.displayName };
      for (const viewers of groupBy(roster.people.values(), isTeacher).values()) {
        const view = this.view({ roster, viewer: viewers[0]! }, named, recipients);
        realtime.publish(announcementEvents.new, idsOf(viewers), view);
      }
      deliver();
    }
    const [announcement] = await this.byIds(grant, [id]);
    if (!announcement) throw idInUse();
    return announcement;
  }

  async list(actor: Actor, courseId: string, cursor?: string): Promise<Page<Announcement>> {
    const grant = await this.core.access.require(actor, courseId, 'view');
    const all = selectAnnouncements(this.core.db, courseId);
    const pinning = grant.roster.course.status !== 'ended';
    const urgent = all.where('urgent', '=', 1).orderBy('announcements.createdAt', 'desc');
    const pinned = pinning && !cursor ? await urgent.execute() : [];
    const rest = await newestFirst(
      pinning ? all.where('urgent', '=', 0) : all,
      'announcements',
      cursor
    );
    return { ...rest, items: await this.views(grant, [...pinned, ...rest.items]) };
  }

  async byIds(grant: Grant, ids: string[]): Promise<Announcement[]> {
    if (ids.length === 0) return [];
    const rows = await selectAnnouncements(this.core.db, grant.roster.course.id)
      .where('announcements.id', 'in', ids)
      .execute();
    return this.views(grant, rows);
  }

  async noteReceipt({ kind, priority, courseId, subjectId, userId }: NoticeRow): Promise<void> {
    const roster =
      kind === 'announcement' && priority === 'urgent' && (await this.core.rosters.get(courseId));
    if (!roster) return;
    const receipt = { courseId, announcementId: subjectId, userId };
    this.core.realtime.publish(announcementEvents.received, teacherIds(roster), receipt);
  }

  private async views(grant: Grant, rows: NamedAnnouncement[]): Promise<Announcement[]> {
    const urgentIds = isTeacher(grant.viewer)
      ? rows.filter(row => row.urgent).map(row => row.id)
      : [];
    const unreceived = await this.core.notices.unreceived(urgentIds);
    return rows.map(row => this.view(grant, row, unreceived.get(row.id) ?? []));
  }

  private view(
    { roster, viewer }: Grant,
    row: NamedAnnouncement,
    awaiting: string[]
  ): Announcement {
    const pinned = Boolean(row.urgent) && roster.course.status !== 'ended';
    return {
      id: row.id,
      courseId: row.courseId,
      authorId: row.authorId,
      authorName: row.authorName ?? DELETED_ACCOUNT_NAME,
      text: row.text,
      urgent: Boolean(row.urgent),
      createdAt: toIso(row.createdAt),
      pinned,
      awaitingUserIds:
        pinned && isTeacher(viewer) ? awaiting.filter(id => roster.people.has(id)) : null,
    };
  }
}
