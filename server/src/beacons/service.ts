import { randomUUID } from 'node:crypto';

import {
  BEACON_LIMITS,
  beaconEvents,
  type BeaconInput,
  type BeaconResource,
} from '@outdoor/contract/beacons';

import { requireTeacher } from '../access/access';
import type { Core } from '../core';
import type { Actor } from '../infra/actor';
import { exclusively } from '../infra/database/locks';
import { conflict, noAccess } from '../infra/errors';

/** Android opens a link only when its scheme is in lower case. */
const resourceOf = (id: string, { url, ...input }: BeaconInput): BeaconResource => ({
  ...input,
  id,
  url: url ? url.replace(/^https?/i, scheme => scheme.toLowerCase()) : null,
});

/** One list for the whole school. Matching happens on the phone: no sighting reaches the server. */
export class BeaconResources {
  constructor(private readonly core: Pick<Core, 'db' | 'realtime'>) {}

  list(): Promise<BeaconResource[]> {
    return this.core.db.selectFrom('beaconResources').selectAll().orderBy('title').execute();
  }

  async create(actor: Actor, input: BeaconInput): Promise<BeaconResource> {
    requireTeacher(actor);
    const resource = resourceOf(input.id ?? randomUUID(), input);
    const first = await exclusively(this.core.db, 'beacon resources', async trx => {
      const known = await trx.selectFrom('beaconResources').selectAll().execute();
      const repeated = known.find(({ id }) => id === resource.id);
      if (repeated) return repeated;
      if (known.length >= BEACON_LIMITS.resources) {
        const message = `There can be at most ${BEACON_LIMITS.resources} beacon resources.`;
        throw conflict('too_many_resources', message);
      }
      await trx.insertInto('beaconResources').values(resource).execute();
      return undefined;
    });
    if (first) return first;
    await this.announceChange();
    return resource;
  }

  async update(actor: Actor, id: string, input: BeaconInput): Promise<BeaconResource> {
    requireTeacher(actor);
    const resource = await this.core.db
      .updateTable('beaconResources')
      .set(resourceOf(id, input))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(noAccess);
    await this.announceChange();
    return resource;
  }

  async remove(actor: Actor, id: string): Promise<void> {
    requireTeacher(actor);
    await this.core.db.deleteFrom('beaconResources').where('id', '=', id).execute();
    await this.announceChange();
  }

  private async announceChange(): Promise<void> {
    const users = await this.core.db
      .selectFrom('users')
      .select('id')
      .where(eb => eb.or({ beaconNotify: 1, role: 'teacher' }))
      .execute();
    const userIds = users.map(user => user.id);
    this.core.realtime.publish(beaconEvents.update, userIds, {});
  }
}
