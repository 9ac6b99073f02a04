import { DAY, HOUR } from '@outdoor/contract/time';

import type { Core } from '../core';
import { helpLock } from './queries';
import { heldRows, lock } from '../infra/database/locks';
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

  hooks.deletingUser.add(async (trx, userId) => {
    await lock(trx, [helpLock(userId)]);
    await trx
      .updateTable('helpRequests')
      .set({ ...NO_PLACE, note: null })
      .where('userId', '=', userId)
      .execute();
  });

  hooks.deletingCourse.add(async (trx, courseId) => {
    // Otherwise a late request could be confirmed after this check, and go with the course.
    await heldRows(
      trx,
      trx.selectFrom('courses').select('id').where('id', '=', courseId)
    ).execute();
    const unresolved = await trx
      .selectFrom('helpRequests')
      .select('id')
      .where('courseId', '=', courseId)
      .where('resolvedAt', 'is', null)
      .executeTakeFirst();
    if (unresolved) throw conflict('help_unresolved', 'Resolve its help requests first.');
  });
};
