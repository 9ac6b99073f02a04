import { isNullIsland, roundCoordinate } from '@outdoor/contract/geo';
import { HELP_REPEAT_MS, type HelpPress } from '@outdoor/contract/help';
import { isMuchWorse } from '@outdoor/contract/reporting';

import { addSteps, readRequest, reviseRequest, stepOf, type NamedRequest } from './queries';
import type { Grant } from '../access/access';
import { correctTime } from '../infra/clock';
import type { Insert } from '../infra/database/insert-new';
import type { Db } from '../infra/database/tables';
import type { HelpRequestRow } from '../infra/database/tables/outing';

type Place = Pick<HelpRequestRow, 'lat' | 'lng' | 'accuracyM' | 'fixAt'>;

export const NO_PLACE: Place = { lat: null, lng: null, accuracyM: null, fixAt: null };

const placeOf = ({ lat, lng, accuracyM }: HelpPress, fixAt: number): Place | undefined =>
  typeof lat === 'number' && typeof lng === 'number' && !isNullIsland({ lat, lng })
    ? { lat: roundCoordinate(lat), lng: roundCoordinate(lng), accuracyM: accuracyM ?? null, fixAt }
    : undefined;

const improves = (place: Place, known: Place): boolean => {
  const measured = ({ accuracyM, fixAt }: Place) => ({ accuracyM: accuracyM ?? 0, at: fixAt ?? 0 });
  return measured(place).at >= measured(known).at && !isMuchWorse(measured(place), measured(known));
};

const unansweredSince = (now: number) => ({
  waitingSince: now,
  reachedAt: null,
  ackBy: null,
  ackAt: null,
});

const alerting = ({ id }: HelpPress, now: number) =>
  ({ status: 'open', lastPressId: id, nextAlertAt: now + HELP_REPEAT_MS }) as const;

const whenAndWhere = (press: HelpPress, now: number): { pressedAt: number; place?: Place } => {
  const timeOf = (at: string): number => Math.max(0, correctTime(at, press.sentAt, now));
  const pressedAt = press.pressedAt ? timeOf(press.pressedAt) : now;
  return { pressedAt, place: placeOf(press, press.fixAt ? timeOf(press.fixAt) : pressedAt) };
};

const stepsOf = (
  { id, userId }: HelpRequestRow,
  pressId: string,
  pressedAt: number,
  now: number
) => [stepOf(id, 'pressed', pressedAt, userId, pressId), stepOf(id, 'arrived', now)];

/** A press as a request of its own. Unique keys refuse a known press, or a second unresolved request. */
export const draftRequest = (
  db: Db,
  { roster: { course }, viewer: { userId, displayName, avatarId } }: Grant,
  press: HelpPress,
  now: number
): { request: NamedRequest; inserts: Insert[] } => {
  const { pressedAt, place = NO_PLACE } = whenAndWhere(press, now);
  const row: HelpRequestRow = {
    ...alerting(press, now),
    ...unansweredSince(now),
    ...place,
    id: press.id,
    courseId: course.id,
    userId,
    pressedAt,
    createdAt: now,
    late: Number(course.status === 'ended'),
    alertCount: 1,
    resolvedAt: null,
    note: null,
    revision: 1,
  };
  return {
    request: { ...row, displayName, avatarId, ackByName: null },
    inserts: [
      db.insertInto('helpRequests').values(row),
      db.insertInto('helpSteps').values(stepsOf(row, press.id, pressedAt, now)),
    ],
  };
};

/** Joins a new press to the person's unresolved request, if they have one. */
export const joinPress = async (
  trx: Db,
  { roster: { course }, viewer: { userId } }: Grant,
  press: HelpPress,
  now: number
): Promise<NamedRequest | undefined> => {
  const unresolved = await trx
    .selectFrom('helpRequests')
    .selectAll()
    .where(eb => eb.and({ courseId: course.id, userId }))
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();
  if (!unresolved) return undefined;

  const { pressedAt, place } = whenAndWhere(press, now);
  // First: a copy of this press may hold the step's id, and would wait for a revised request.
  await addSteps(trx, ...stepsOf(unresolved, press.id, pressedAt, now));
  await reviseRequest(trx, unresolved.id, {
    ...alerting(press, now),
    ...(unresolved.status === 'acknowledged' && unansweredSince(now)),
    ...(place && improves(place, unresolved) && place),
    alertCount: unresolved.alertCount + 1,
  }).execute();
  return readRequest(trx, unresolved.id);
};
