import { safetyApi } from '@outdoor/contract/safety';

import type { Core } from '../core';
import { outingReport } from './report';
import { SafetyService } from './service';
import { Watch } from './watch';
import { justEnded } from '../courses/roster-changes';

export const installSafety = (core: Core): void => {
  const { access, db, rosterChanges, route, scheduler } = core;
  const safety = new SafetyService(core);
  const watch = new Watch(core, safety);

  route(safetyApi.get, ({ actor, params }) => safety.read(actor, params.id));
  route(safetyApi.takeRollCall, ({ actor, params, body }) =>
    safety.takeRollCall(actor, params.id, body)
  );
  route(safetyApi.listPupil, ({ actor, params, body }) =>
    safety.listPupil(actor, params.id, body.id, body.displayName)
  );
  route(safetyApi.unlistPupil, ({ actor, params }) =>
    safety.unlistPupil(actor, params.id, params.pupilId)
  );
  route(safetyApi.report, async ({ actor, params, query }) => {
    const { roster } = await access.require(actor, params.id, 'teach');
    return outingReport(db, roster.course, query.timeZone);
  });

  scheduler.add('watch outings', now => watch.watchDue(now));
  rosterChanges.changing.add(async change => {
    if (change.after.course.status === 'active') await watch.noticeDeletedPupils(change);
    if (justEnded(change)) await watch.clearAll(change);
  });
};
