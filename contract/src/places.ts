import { z } from 'zod';

import { endpoint, listOf } from './endpoint';
import { id, latitude, longitude } from './fields';

export const PLACE_LIMITS = { name: 120, perSchool: 5000, fileCharacters: 200_000 } as const;

export const PLACES_FILE_TOO_LONG = 'This file is over 200 KB. Split it, and add each part.';

/** The licence of the bundled list asks for this wherever its names are offered. */
export const PLACES_CREDIT = 'Place names from GeoNames (geonames.org), CC BY 4.0';

export const placeSchema = z.object({ id, name: z.string(), lat: z.number(), lng: z.number() });
export type Place = z.infer<typeof placeSchema>;

export const placesApi = {
  // A POST, so that a child's position stays out of addresses and the logs of proxies.
  name: endpoint({
    method: 'POST',
    path: '/courses/:id/place-name',
    summary: 'Get the place tag that a post made at this position would have',
    body: z.object({ lat: latitude, lng: longitude }),
    reply: z.object({ placeName: z.string().nullable() }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/places',
    summary: "As a teacher, list the school's own places",
    reply: listOf(placeSchema),
  }),
  add: endpoint({
    method: 'POST',
    path: '/places',
    summary: 'As a teacher, add the places of a CSV file with name, latitude and longitude',
    body: z.object({
      text: z
        .string('Choose a CSV file')
        .min(1, 'This file is empty')
        .max(PLACE_LIMITS.fileCharacters, PLACES_FILE_TOO_LONG),
    }),
    reply: z.object({ added: z.int(), alreadyKnown: z.int() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/places/:id',
    summary: "As a teacher, remove one of the school's places",
  }),
};
