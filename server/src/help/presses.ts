import { isNullIsland, roundCoordinate } from '@outdoor/contract/geo';
import { HELP_REPEAT_MS, type HelpPress } from '@outdoor/contract/help';
import { isMuchWorse } from '@outdoor/contract/reporting';

import { addSteps, reviseRequest, stepOf } from './queries';
import type { Grant } from '../access/access';
import { correctTime } from '../infra/clock';
import type { Db } from '../infra/database/tables';
import type { HelpRequestRow } from '../infra/database/tables/outing';

type Place = Pick<HelpRequestRow, 'lat' | 'lng' | 'accuracyM' | 'fixAt'>;

const placeOf = ({ lat, lng, accuracyM }: HelpPress, fixAt: number): Place | undefined =>
  typeof lat === 'number' && typeof lng === 'number' && !isNullIsland({ lat, lng })
    ? { lat: roundCoordinate(lat), lng: roundCoordinate(lng), accuracyM: accuracyM ?? null, fixAt }
    : undefined;

const improves = (place: Place, known: Place): boolean => {
  const measured = ({ accuracyM, fixAt }: Place) => ({ accuracyM: accuracyM ?? 0, at: fixAt ?? 0 });
  return measured(place).at >= measured(known).at && !isMuchWorse(measured(place), measured(known));
};

/** Stores a new press as a request of its own, or joins it to the unresolved one. Gives that id. */
export const storePress = async (
  trx: Db,
  { roster: { course }, viewer: { userId } }: Grant,
  press: HelpPress,
  now: number
): Promise<string> => {
  const timeOf = (at: string): number => Math.max(0, correctTime(at, press.sentAt, now));
  const pressedAt = press.pressedAt ? timeOf(press.pressedAt) : now;
  const fixAt = press.fixAt ? timeOf(press.fixAt) : pressedAt;
  const place = placeOf(press, fixAt);
  const alerting = { status: 'open', nextAlertAt: now + HELP_REPEAT_MS } as const;

  const unresolved = await trx
    .selectFrom('helpRequests')
    .selectAll()
    .where(eb => eb.and({ courseId: course.id, userId }))
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();

  if (unresolved) {
    const unanswered = { waitingSince: now, reachedAt: null, ackBy: null, ackAt: null };
    await reviseRequest(trx, unresolved.id, {
      ...alerting,
      ...(unresolved.status === 'acknowledged' && unanswered),
      ...(place && improves(place, unresolved) && place),
      lastPressId: press.id,
      alertCount: unresolved.alertCount + 1,
    }).execute();
  } else {
    await trx
      .insertInto('helpRequests')
      .values({
        ...alerting,
        ...place,
        id: press.id,
        lastPressId: press.id,
        courseId: course.id,
        userId,
        pressedAt,
        createdAt: now,
        waitingSince: now,
        late: Number(course.status === 'ended'),
        alertCount: 1,
        revision: 1,
      })
      .execute();
  }

  const requestId = unresolved?.id ?? press.id;
  await addSteps(
    trx,
    stepOf(requestId, 'pressed', pressedAt, userId, press.id),
    stepOf(requestId, 'arrived', now)
  );
  return requestId;
};
