import type { FastifyRequest } from 'fastify';

import type { User } from '@outdoor/contract/accounts';
import { avatarEvents, MEDIA_LIMITS } from '@outdoor/contract/media';

import { seesMember } from '../access/visibility';
import type { Core } from '../core';
import { AVATAR_FILE } from './avatar-urls';
import { makeAvatar } from './pictures';
import type { Media } from './service';
import { updateUser } from '../accounts/queries';
import type { Actor } from '../infra/actor';
import { conflict, idInUse, noAccess } from '../infra/errors';

const RULE = 'avatar';

export class Avatars {
  constructor(
    private readonly core: Core,
    private readonly media: Media
  ) {
    media.allow(
      RULE,
      async (viewerId, { ownerId }) =>
        viewerId === ownerId || core.access.shareACourse(viewerId, ownerId)
    );
  }

  async set(actor: Actor, request: FastifyRequest, uploadId?: string): Promise<User> {
    const ownerId = actor.userId;
    const maxBytes = MEDIA_LIMITS.pictureBytes;
    const files = await this.media.receive(request, { maxBytes }, ({ path }) => makeAvatar(path));
    const details = { ownerId, uploadId, type: 'avatar', fileName: AVATAR_FILE } as const;
    const record = await this.media.create(details, files);
    if (record.type !== 'avatar') throw idInUse();
    // The sender may already have asked for something else. A retry finds the record, or it expires.
    if (request.socket.destroyed) throw conflict('cancelled', 'The upload was cancelled.');
    return this.replace(ownerId, record.id);
  }

  remove(actor: Actor): Promise<User> {
    return this.replace(actor.userId, null);
  }

  async clear(actor: Actor, courseId: string, pupilId: string): Promise<void> {
    const { roster } = await this.core.access.require(actor, courseId, 'teach');
    if (roster.people.get(pupilId)?.role !== 'pupil') throw noAccess();
    await this.replace(pupilId, null);
  }

  private async replace(userId: string, avatarId: string | null): Promise<User> {
    let oldId: string | undefined;
    const user = await this.core.changeProfile(userId, async trx => {
      // First, so that the lock on the user's row puts simultaneous changes in turn.
      const row = await updateUser(trx, userId, { avatarId });
      const current = await trx
        .selectFrom('media')
        .select('id')
        .where('ownerId', '=', userId)
        .where('rule', '=', RULE)
        .executeTakeFirst();
      if (current?.id === avatarId) return row;

      oldId = current?.id;
      if (oldId) await trx.deleteFrom('media').where('id', '=', oldId).execute();
      const attachment = { rule: RULE, courseId: null, subjectId: userId };
      if (avatarId) await this.media.attach(trx, { ownerId: userId, id: avatarId }, attachment);
      return row;
    });
    await this.announce(userId);
    if (oldId) await this.media.remove(oldId);
    return user;
  }

  private async announce(userId: string): Promise<void> {
    const { db, access, rosters, realtime, avatarUrlOf } = this.core;
    const viewers = new Map([[userId, { userId }]]);
    for (const courseId of await access.currentCourseIdsOf(userId)) {
      const roster = await rosters.get(courseId);
      const owner = roster?.people.get(userId);
      roster?.people.forEach((viewer, id) => {
        if (owner && seesMember(viewer, owner)) viewers.set(id, viewer);
      });
    }
    // Read last, so that of two simultaneous changes the final event carries the final picture.
    const user = await db
      .selectFrom('users')
      .select('avatarId')
      .where('id', '=', userId)
      .executeTakeFirst();
    realtime.publishEach(avatarEvents.update, viewers.values(), viewer => ({
      userId,
      avatarUrl: avatarUrlOf(userId, user?.avatarId ?? null, viewer.userId),
    }));
  }
}
