import { z } from 'zod';

import { endpoint, listOf, serverEvent } from './endpoint';
import { id, normaliseCode, optionalText, requiredText } from './fields';

export const BEACON_LIMITS = { resources: 1000, title: 80, body: 2000, url: 2000 } as const;

export const beaconResourceSchema = z.object({
  id,
  beaconUuid: z.string(),
  major: z.int(),
  minor: z.int(),
  title: z.string(),
  body: z.string(),
  url: z.string().nullable(),
});
export type BeaconResource = z.infer<typeof beaconResourceSchema>;

/** What a beacon broadcasts. */
export type BeaconIdentity = Pick<BeaconResource, 'beaconUuid' | 'major' | 'minor'>;

/** Makers print a UUID in either case, with or without hyphens. This is the one form we compare. */
export const normaliseUuid = (value: string): string =>
  normaliseCode(value)
    .toLowerCase()
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/, '$1-$2-$3-$4-$5');

const OUT_OF_RANGE = 'Enter a whole number from 0 to 65535';
const beaconNumber = z.int(OUT_OF_RANGE).min(0, OUT_OF_RANGE).max(0xffff, OUT_OF_RANGE);

const webLink = optionalText('Link', BEACON_LIMITS.url).regex(
  /^$|^https?:\/\/[^\s/\\?#]\S*$/i,
  'Enter a link that starts with https:// or http://'
);

export const beaconInputSchema = z.object({
  id: id.optional(),
  beaconUuid: requiredText('UUID', 100)
    .overwrite(normaliseUuid)
    .regex(z.regexes.guid, 'A UUID has 32 characters, each 0 to 9 or A to F'),
  major: beaconNumber,
  minor: beaconNumber,
  title: requiredText('Title', BEACON_LIMITS.title),
  body: optionalText('Text', BEACON_LIMITS.body).default(''),
  url: webLink.nullish(),
});
export type BeaconInput = z.infer<typeof beaconInputSchema>;

export const beaconsApi = {
  list: endpoint({
    method: 'GET',
    path: '/beacon-resources',
    summary: 'List every beacon resource, by title',
    reply: listOf(beaconResourceSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/beacon-resources',
    summary: 'Add a beacon resource, as a teacher',
    body: beaconInputSchema,
    reply: beaconResourceSchema,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/beacon-resources/:id',
    summary: 'Rewrite a beacon resource, as a teacher',
    body: beaconInputSchema,
    reply: beaconResourceSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/beacon-resources/:id',
    summary: 'Remove a beacon resource, as a teacher',
  }),
};

export const beaconEvents = {
  /** The list changed. Sent to teachers and to those who have beacon notifications on. */
  update: serverEvent('beacons.update', z.object({})),
};
