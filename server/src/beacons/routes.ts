import { beaconsApi } from '@outdoor/contract/beacons';

import type { Core } from '../core';
import { BeaconResources } from './service';

export const installBeacons = (core: Core): void => {
  const { route } = core;
  const resources = new BeaconResources(core);

  route(beaconsApi.list, async () => ({ items: await resources.list() }));
  route(beaconsApi.create, ({ actor, body }) => resources.create(actor, body));
  route(beaconsApi.update, ({ actor, params, body }) => resources.update(actor, params.id, body));
  route(beaconsApi.remove, ({ actor, params }) => resources.remove(actor, params.id));
};
