import { helpApi } from '@outdoor/contract/help';

import type { Core } from '../core';
import { HelpAlerts } from './alerts';
import { installHelpRetention } from './retention';
import { HelpService } from './service';

export interface Help {
  service: HelpService;
  alerts: HelpAlerts;
}

export const installHelp = (core: Core): Help => {
  const { notices, route, scheduler } = core;
  const urgent = { authenticate: core.urgent.authenticate };
  const alerts = new HelpAlerts(core);
  const service = new HelpService(core, alerts);

  route(helpApi.raise, ({ actor, params, body }) => service.raise(actor, params.id, body), urgent);
  route(helpApi.ofCourse, ({ actor, params, query }) =>
    service.ofCourse(actor, params.id, query.cursor)
  );
  route(
    helpApi.unresolved,
    async ({ actor }) => ({ items: await service.unresolved(actor) }),
    urgent
  );
  route(
    helpApi.acknowledge,
    ({ actor, params }) => service.act(actor, params.id, 'acknowledge'),
    urgent
  );
  route(
    helpApi.cancel,
    ({ actor, params, query }) => service.act(actor, params.id, 'cancel', query),
    urgent
  );
  route(
    helpApi.resolve,
    ({ actor, params, body }) => service.act(actor, params.id, 'resolve', body),
    urgent
  );

  notices.received.add(notice => alerts.noteReceipt(notice));
  scheduler.add('repeat help alerts', now => alerts.repeatDue(now));
  installHelpRetention(core);
  return { service, alerts };
};
