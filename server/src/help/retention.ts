import { DAY, HOUR } from '@outdoor/contract/time';

import type { Core } from '../core';
import { NO_PLACE } from './presses';
import { helpLock } from './queries';
import { heldRows, lock } from '../infra/database/locks';
import { conflict } from '../infra/errors';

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
    // A first press takes no lock, and could otherwise leave its position behind.
    await heldRows(trx, trx.selectFrom('users').select('id').where('id', '=', userId)).execute();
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
