import { announcementsApi } from '@outdoor/contract/announcements';
import { DAY } from '@outdoor/contract/time';

import type { Core } from '../core';
import { Announcements } from './service';
import { justEnded } from '../courses/roster-changes';

export const installAnnouncements = (core: Core): Announcements => {
  const { clock, notices, rosterChanges, route } = core;
  const announcements = new Announcements(core);

  route(announcementsApi.list, ({ actor, params, query }) =>
    announcements.list(actor, params.id, query.cursor)
  );
  route(announcementsApi.create, ({ actor, params, body }) =>
    announcements.create(actor, params.id, body)
  );

  notices.received.add(notice => announcements.noteReceipt(notice));
  rosterChanges.changing.add(async change => {
    if (justEnded(change)) {
      await notices.expire(change.trx, change.after.course.id, 'announcement', clock.now() + DAY);
    }
  });
  return announcements;
};
