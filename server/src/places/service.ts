import { randomUUID } from 'node:crypto';

import { isNullIsland, type Point } from '@outdoor/contract/geo';
import { PLACE_LIMITS, type Place } from '@outdoor/contract/places';

import { placeNameAt } from './names';
import { readPlaces } from './table';
import type { Access } from '../access/access';
import { requireTeacher } from '../access/access';
import type { Actor } from '../infra/actor';
import { insertable } from '../infra/database/insertable';
import { exclusively } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';
import { conflict } from '../infra/errors';

interface Added {
  added: number;
  alreadyKnown: number;
}

/** Adds all the places of a file, or none. */
export const addPlaces = async (db: Db, text: string): Promise<Added> => {
  const places = readPlaces(text).map(place => ({ ...place, id: randomUUID() }));
  return exclusively(db, 'places', async trx => {
    let added = 0;
    for (const rows of insertable(places)) {
      const result = await trx
        .insertInto('places')
        .values(rows)
        .onConflict(clash => clash.doNothing())
        .executeTakeFirst();
      added += Number(result.numInsertedOrUpdatedRows);
    }
    const { total } = await trx
      .selectFrom('places')
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    if (total > PLACE_LIMITS.perSchool) {
      const message = `A school can have at most ${PLACE_LIMITS.perSchool} places of its own.`;
      throw conflict('too_many_places', message, 'text');
    }
    return { added, alreadyKnown: places.length - added };
  });
};

/** Place tags, and the school's own list, which all its teachers keep together. */
export class Places {
  constructor(
    private readonly db: Db,
    private readonly access: Access
  ) {}

  async nameAt(actor: Actor, courseId: string, point: Point): Promise<string | null> {
    const { roster } = await this.access.require(actor, courseId, 'takePart');
    return isNullIsland(point) ? null : placeNameAt(this.db, roster.course, point);
  }

  async list(actor: Actor): Promise<Place[]> {
    requireTeacher(actor);
    return this.db.selectFrom('places').selectAll().orderBy('name').execute();
  }

  async add(actor: Actor, text: string): Promise<Added> {
    requireTeacher(actor);
    return addPlaces(this.db, text);
  }

  async remove(actor: Actor, id: string): Promise<void> {
    requireTeacher(actor);
    await this.db.deleteFrom('places').where('id', '=', id).execute();
  }
}
