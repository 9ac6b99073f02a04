import { DAY, HOUR } from '@outdoor/contract/time';

import type { Core } from '../core';
import { conflict } from '../infra/errors';

const NO_PLACE = { lat: null, lng: null, accuracyM: null, fixAt: null };

/** Help records outlive positions and accounts, with less in them. */
export const installHelpRetention = ({ db, hooks, scheduler, settings }: Core): void => {
  scheduler.add(
    'erase old help positions',
    now =>
      db
        .updateTable('helpRequests')
        .set(NO_PLACE)
        .where('createdAt', '<=', now - settings.coordinateRetentionDays * DAY)
        .where('lat', 'is not', null)
        .execute(),
    HOUR
  );

  hooks.deletingUser.add((trx, userId) =>
    trx
      .updateTable('helpRequests')
      .set({ ...NO_PLACE, note: null })
      .where('userId', '=', userId)
      .execute()
  );

  hooks.deletingCourse.add(async (trx, courseId) => {
    const unresolved = await trx
      .selectFrom('helpRequests')
      .select('id')
      .where('courseId', '=', courseId)
      .where('resolvedAt', 'is', null)
      .executeTakeFirst();
    if (unresolved) throw conflict('help_unresolved', 'Resolve its help requests first.');
  });
};
