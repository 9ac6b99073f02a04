import { randomUUID } from 'node:crypto';

import type { Role } from '@outdoor/contract/accounts';
import { courseEvents } from '@outdoor/contract/courses';
import { normaliseCode } from '@outdoor/contract/fields';
import { LIMITS } from '@outdoor/contract/limits';
import { parentEvents, type ParentLink } from '@outdoor/contract/parents';
import { toIso } from '@outdoor/contract/time';

import { courseIdsOf } from '../access/access';
import { findUser, newLinkCode } from '../accounts/queries';
import type { Core } from '../core';
import {
  confirmedLinksOfChild,
  findLink,
  linksOfCourse,
  linksOfParent,
  type NamedLink,
} from './queries';
import { userLock } from '../courses/roster-changes';
import type { Actor } from '../infra/actor';
import { exclusively } from '../infra/database/locks';
import type { UserRow } from '../infra/database/tables/core';
import { conflict, HttpError, noAccess } from '../infra/errors';
import type { Caller } from '../infra/throttle';

const linkView = (link: NamedLink, role: Role): ParentLink => ({
  id: link.id,
  parentId: link.parentId,
  childId: link.childId,
  confirmedBy: link.confirmedBy,
  status: link.confirmedAt === null ? 'pending' : 'confirmed',
  createdAt: toIso(link.createdAt),
  parentName: link.parentName,
  parentEmail: role === 'teacher' ? link.parentEmail : null,
  childName: role === 'parent' && link.confirmedAt === null ? null : link.childName,
});

export class ParentLinks {
  constructor(private readonly core: Core) {}

  async findChild(code: string, caller: Caller): Promise<UserRow> {
    const { db, throttle } = this.core;
    const child = await throttle.guess('code', caller, () =>
      findUser(db, 'linkCode', normaliseCode(code))
    );
    if (!child)
      throw new HttpError(404, 'unknown_code', 'No pupil has this link code.', 'childCode');
    return child;
  }

  async request(actor: Actor, code: string, address: string): Promise<ParentLink> {
    if (actor.role !== 'parent') throw noAccess();
    const child = await this.findChild(code, { account: actor.userId, address });
    return linkView(await this.link(actor.userId, child.id), actor.role);
  }

  /** Makes a pending link, unless the two are linked already. */
  async link(parentId: string, childId: string): Promise<NamedLink> {
    const { clock, db } = this.core;
    const newId = randomUUID();
    const id = await exclusively(db, userLock(parentId), async trx => {
      const links = await linksOfParent(trx, parentId);
      const known = links.find(link => link.childId === childId);
      if (known) return known.id;
      if (links.length >= LIMITS.linksPerParent) {
        const message = `A parent can link to at most ${LIMITS.linksPerParent} children.`;
        throw conflict('too_many_links', message, 'childCode');
      }
      const row = { id: newId, parentId, childId, createdAt: clock.now() };
      await trx.insertInto('parentLinks').values(row).execute();
      return newId;
    });
    if (id === newId) await this.publish({ id, parentId, childId });
    return this.load(id);
  }

  async mine({ userId, role }: Actor): Promise<ParentLink[]> {
    const read = role === 'parent' ? linksOfParent : confirmedLinksOfChild;
    return (await read(this.core.db, userId)).map(link => linkView(link, role));
  }

  /** Teachers get every link; a parent or pupil only their own family's. */
  async ofCourse(actor: Actor, courseId: string): Promise<ParentLink[]> {
    const { roster } = await this.core.access.require(actor, courseId, 'view');
    if (actor.role !== 'teacher') {
      return (await this.mine(actor)).filter(link => roster.people.has(link.childId));
    }
    return (await linksOfCourse(this.core.db, courseId)).map(link => linkView(link, actor.role));
  }

  async confirm(actor: Actor, id: string): Promise<ParentLink> {
    const { access, clock, rosterChanges } = this.core;
    const link = await this.load(id);
    await access.requireTeacherOf(actor, link.childId);
    // A link opens the child's positions in courses that a former teacher may not see.
    const inCharge = await access.currentTeachersOf(link.childId);
    if (inCharge.length > 0 && !inCharge.includes(actor.userId)) {
      throw conflict(
        'newer_teacher',
        "Ask a teacher of the pupil's current course to confirm this."
      );
    }
    await rosterChanges.forUsers([link.childId], trx =>
      trx
        .updateTable('parentLinks')
        .set({ confirmedBy: actor.userId, confirmedAt: clock.now() })
        .where('id', '=', id)
        .where('confirmedAt', 'is', null)
        .execute()
    );
    await this.publish(link);
    return linkView(await this.load(id), actor.role);
  }

  async revoke(actor: Actor, id: string): Promise<void> {
    const { parentId, childId } = await this.load(id);
    if (actor.userId !== parentId) await this.core.access.requireTeacherOf(actor, childId);
    await this.unlink(parentId, [childId]);
  }

  async unlink(parentId: string, childIds: string[]): Promise<void> {
    const { realtime, rosterChanges } = this.core;
    const { links, lost } = await rosterChanges.forUsers(childIds, async trx => {
      const before = await courseIdsOf(trx, [parentId]);
      const deleted = await trx
        .deleteFrom('parentLinks')
        .where('parentId', '=', parentId)
        .where('childId', 'in', childIds)
        .returningAll()
        .execute();
      const kept = new Set((await courseIdsOf(trx, [parentId])).past);
      return { links: deleted, lost: before.past.filter(id => !kept.has(id)) };
    });
    // The parent's phone must also forget the past courses, of which a roster change says nothing.
    for (const courseId of lost) realtime.publish(courseEvents.gone, [parentId], { courseId });
    for (const link of links) await this.publish(link);
  }

  async replaceLinkCode(actor: Actor, pupilId: string): Promise<string> {
    const { access, changeProfile, db } = this.core;
    const isOwn = actor.role === 'pupil' && actor.userId === pupilId;
    if (!isOwn) await access.requireTeacherOf(actor, pupilId);
    const linkCode = await newLinkCode(db);
    await changeProfile(pupilId, { linkCode });
    return linkCode;
  }

  private async load(id: string): Promise<NamedLink> {
    const link = await findLink(this.core.db, id);
    if (!link) throw noAccess();
    return link;
  }

  private async publish(link: Pick<NamedLink, 'id' | 'parentId' | 'childId'>): Promise<void> {
    const { access, realtime } = this.core;
    const concerned = [
      link.parentId,
      link.childId,
      ...(await access.currentTeachersOf(link.childId)),
    ];
    realtime.publish(parentEvents.changed, concerned, { id: link.id });
  }
}
