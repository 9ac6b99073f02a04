import { trackingApi } from '@outdoor/contract/tracking';

import type { Announcements } from '../announcements/service';
import type { Core } from '../core';
import { CheckIns } from './check-ins';
import { Replies } from './replies';
import { TrackingService } from './service';
import type { Help } from '../help/routes';

export const installTracking = (core: Core, help: Help, announcements: Announcements): void => {
  const { hooks, rosterChanges, route, scheduler } = core;
  const checkIns = new CheckIns(core, help.alerts, new Replies(core, help, announcements));
  const tracking = new TrackingService(core);

  route(trackingApi.checkIn, ({ actor, params, body }) => checkIns.receive(actor, params.id, body));
  route(trackingApi.positions, ({ actor, params }) => tracking.positions(actor, params.id));
  route(trackingApi.trail, async ({ actor, params }) => ({
    items: await tracking.trail(actor, params.id, params.userId),
  }));

  // Not sooner, since until then a check-in could store another position.
  rosterChanges.changing.add(({ before, after, afterwards }) =>
    afterwards(() => tracking.forgetDeparted(before, after))
  );
  hooks.deletingCourse.add((trx, courseId) => tracking.refuseWhilePhonesAreOut(trx, courseId));
  scheduler.add('purge fixes', now => tracking.purgeDue(now));
};
