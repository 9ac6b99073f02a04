import { PLACE_LIMITS, placesApi } from '@outdoor/contract/places';

import type { Core } from '../core';
import { Places } from './service';

/** As JSON, a character takes up to four bytes. */
const FILE_BODY = { bodyLimit: 4 * PLACE_LIMITS.fileCharacters };

export const installPlaces = ({ route, db, access }: Core): void => {
  const places = new Places(db, access);
  route(placesApi.name, async ({ actor, params, body }) => ({
    placeName: await places.nameAt(actor, params.id, body),
  }));
  route(placesApi.list, async ({ actor }) => ({ items: await places.list(actor) }));
  route(placesApi.add, ({ actor, body }) => places.add(actor, body.text), FILE_BODY);
  route(placesApi.remove, ({ actor, params }) => places.remove(actor, params.id));
};
