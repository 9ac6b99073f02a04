import { randomUUID } from 'node:crypto';

import { helpApi, type HelpPress } from '@outdoor/contract/help';
import { toIso } from '@outdoor/contract/time';
import { trackingApi, type Fix } from '@outdoor/contract/tracking';

import type { Person } from './people';

export const GATE = { lat: 25.0302, lng: 121.5358 };

type Params = { id: string };

/** Checks in with fixes taken at `now`, unless they say otherwise. */
export const report = (
  person: Person,
  params: Params,
  now: number,
  fixes: Partial<Fix>[] = [{}],
  rest = {}
) =>
  person.call(trackingApi.checkIn, {
    params,
    body: {
      sentAt: toIso(now),
      fixes: fixes.map(fix => ({ ...GATE, accuracyM: 8, at: toIso(now), ...fix })),
      ...rest,
    },
  });

export const press = (person: Person, params: Params, details: Partial<HelpPress> = {}) =>
  person.call(helpApi.raise, {
    params,
    body: { id: randomUUID(), ...GATE, accuracyM: 8, ...details },
  });

export const markersFor = async (viewer: Person, params: Params) =>
  (await viewer.call(trackingApi.positions, { params })).items;
