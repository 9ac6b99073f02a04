import { createStore } from 'zustand/vanilla';

import { isRefusal } from '@/services/api/errors';
import type { DevicePosition } from '@/services/location/types';
import type { KeyValueStorage } from '@/services/queue/types';
import { inTurn } from '@/utils/inTurn';
import { logger } from '@/utils/logger';
import type { Course } from '@outdoor/contract/courses';
import { isNullIsland } from '@outdoor/contract/geo';
import { LATE_HELP_MS } from '@outdoor/contract/help';
import { LIMITS } from '@outdoor/contract/limits';
import { isMuchWorse, isCheckInDue } from '@outdoor/contract/reporting';
import { STALE_AFTER_MS } from '@outdoor/contract/signal';
import { toIso } from '@outdoor/contract/time';
import type { CheckIn, CheckInReply } from '@outdoor/contract/tracking';

import {
  correctFix,
  statusOf,
  toWireFix,
  wantsFix,
  withCorrection,
  withCourse,
  withFix,
  withReply,
  type OpenHelp,
  type Outing,
  type OutingStatus,
  type TakenFix,
} from './outings';
import type { SteadyClock } from './steadyClock';

export interface ReporterParts {
  userId: string;
  storage: KeyValueStorage;
  clock: SteadyClock;
  isForeground: () => boolean;
  helpIn: (courseId: string) => OpenHelp;
  readBattery: () => Promise<number | null>;
  /** Calls `body` just before sending, so that `sentAt` is as late as it can be. */
  checkIn: (courseId: string, body: () => CheckIn) => Promise<CheckInReply>;
}

interface Attempt {
  at: number;
  failed: boolean;
}

/** Chooses, stores and sends one account's fixes, for every outing that it is on. It has no timer. */
export const createReporter = (parts: ReporterParts) => {
  const { storage, clock, isForeground, helpIn } = parts;
  const storageKey = `outings/${parts.userId}`;
  const outings = new Map<string, Outing>();
  const attempts = new Map<string, Attempt>();
  const flights = new Map<string, Promise<void>>();
  const prompted = new Set<string>();
  const askedLast = new Set<string>();
  const view = createStore<{ outings: OutingStatus[] }>(() => ({ outings: [] }));
  const turn = inTurn();
  let latest: TakenFix | null = null;
  let closed = false;

  const status = (outing: Outing): OutingStatus =>
    statusOf(outing, helpIn(outing.course.id), clock.serverNow());

  /** Before stopping by its own clock, which may be wrong, the phone asks the server once more. */
  const mustAskOnce = (outing: Outing): boolean =>
    outing.keepCheckingIn && !status(outing).checkingIn && !askedLast.has(outing.course.id);

  const publish = (): void => {
    // Android could not start the task again from the background, so it runs until the answer.
    const next = [...outings.values()].map(outing =>
      mustAskOnce(outing) && !isForeground()
        ? { ...status(outing), needsBackground: true }
        : status(outing)
    );
    if (JSON.stringify(next) !== JSON.stringify(view.getState().outings))
      view.setState({ outings: next });
  };

  const save = (): Promise<void> =>
    turn(() => {
      clock.save();
      return closed
        ? storage.removeItem(storageKey)
        : storage.setItem(storageKey, JSON.stringify([...outings]));
    }).catch(error => logger.warn('Positions were not saved', error));

  const restored = (async (): Promise<void> => {
    await clock.restore();
    const stored = JSON.parse((await storage.getItem(storageKey)) ?? '[]') as [string, Outing][];
    for (const [id, outing] of stored) {
      if (closed || clock.serverNow() > outing.until + 2 * LATE_HELP_MS) continue;
      outings.set(id, outing);
      if (outing.keepCheckingIn) prompted.add(id);
    }
    publish();
  })().catch(error => logger.warn('Positions were not restored', error));

  const change = (id: string, update: (outing: Outing) => Outing): void => {
    const outing = outings.get(id);
    if (outing) outings.set(id, update(outing));
  };

  const sendable = (outing: Outing | undefined): TakenFix[] =>
    outing && (outing.share || helpIn(outing.course.id) === 'own')
      ? outing.backlog.filter(fix => fix.at > clock.doubtfulUpTo()).slice(0, LIMITS.fixesPerUpload)
      : [];

  const isDue = (outing: Outing): boolean => {
    const { id, myRole } = outing.course;
    const attempt = attempts.get(id);
    if (!status(outing).checkingIn) return prompted.has(id) || mustAskOnce(outing);
    return isCheckInDue({
      sinceAttemptMs: clock.now() - (attempt?.at ?? -Infinity),
      lastAttemptFailed: attempt?.failed ?? false,
      hasNews: prompted.has(id) || sendable(outing).length > 0,
      teacher: myRole === 'teacher',
      foreground: isForeground(),
    });
  };

  const checkIn = async (id: string): Promise<void> => {
    const attempt = { at: clock.now(), failed: true };
    attempts.set(id, attempt);
    const wasPrompted = prompted.delete(id);
    const sent = sendable(outings.get(id));
    const dropSent = (): void =>
      change(id, outing => ({ ...outing, backlog: outing.backlog.filter(f => !sent.includes(f)) }));
    try {
      const knewOfEnd = outings.get(id)?.ended;
      const body = (): CheckIn => ({
        sentAt: toIso(clock.now()),
        fixes: sent.map(toWireFix),
        heardEnd: (knewOfEnd && helpIn(id) !== 'own') || undefined,
      });
      const reply = await parts.checkIn(id, body);
      attempt.failed = false;
      dropSent();
      const correction = clock.sync(Date.parse(reply.serverTime));
      if (correction) {
        outings.forEach((outing, key) => outings.set(key, withCorrection(outing, correction)));
        latest &&= correctFix(latest, correction);
      }
      change(id, outing => withReply(outing, reply, clock.now()));
      // The teachers' phones stay on until this one says that it has heard.
      if (reply.status === 'ended' && !knewOfEnd) prompted.add(id);
    } catch (error) {
      if (isRefusal(error)) dropSent();
      if (isRefusal(error) && [403, 404].includes(error.status)) outings.delete(id);
    }
    const outing = outings.get(id);
    if (outing && status(outing).checkingIn) {
      askedLast.delete(id);
      if (wasPrompted && attempt.failed) prompted.add(id);
    } else askedLast.add(id);
    await save();
    publish();
  };

  const catchUp = async (id: string): Promise<void> => {
    for (let outing = outings.get(id); outing && isDue(outing); outing = outings.get(id)) {
      await checkIn(id);
      if (attempts.get(id)?.failed) return;
    }
  };

  /** Sends whatever is due. Call it every few seconds; it never rejects. */
  const tick = async (): Promise<void> => {
    await restored;
    publish();
    for (const id of outings.keys()) {
      if (flights.has(id)) continue;
      flights.set(
        id,
        catchUp(id).finally(() => flights.delete(id))
      );
    }
    await Promise.all(flights.values());
  };

  const keep = async (fix: TakenFix, wanted: (outing: Outing) => boolean): Promise<void> => {
    const takers = [...outings.values()].filter(outing => status(outing).sharing && wanted(outing));
    if (takers.length === 0) return;
    takers.forEach(outing => outings.set(outing.course.id, withFix(outing, fix)));
    fix.battery = await parts.readBattery().catch(() => null);
    await save();
  };

  return {
    view,
    restored,
    tick,

    /** Resolves once the fixes worth sending are on disk. */
    record: async (positions: DevicePosition[]): Promise<void> => {
      await restored;
      const fixes = positions
        .filter(position => !isNullIsland(position))
        .map(position => ({ ...position, at: clock.ofFix(position.at) }))
        .sort((a, b) => a.at - b.at);
      for (const fix of fixes) {
        if (!latest || (fix.at >= latest.at && !isMuchWorse(fix, latest))) latest = fix;
        await keep(fix, outing => wantsFix(outing, fix, isForeground()));
      }
    },

    /** The best position at hand for a call for help. */
    bestFix: (courseId: string): TakenFix | null =>
      latest ?? outings.get(courseId)?.lastFix ?? null,

    /** Takes up the courses that are running or have a call for help, and notes their ends. */
    follow: async (courses: Course[]): Promise<void> => {
      await restored;
      const before = JSON.stringify([...outings]);
      for (const course of closed ? [] : courses) {
        const known = outings.get(course.id);
        const wanted = known || course.status === 'active' || helpIn(course.id);
        if (!wanted || course.myRole === 'parent') continue;
        // Where an earlier outing ended is no business of this one, and no guide to a call for help.
        if (!known && latest && clock.now() - latest.at > STALE_AFTER_MS) latest = null;
        outings.set(course.id, withCourse(known, course, clock.now()));
        if (!known || (course.status === 'ended' && !known.ended)) prompted.add(course.id);
      }
      if (JSON.stringify([...outings]) !== before) await save();
      await tick();
    },

    /** Checks in now with the newest fix, in one course or in all that have not finished. */
    prompt: async (courseId?: string): Promise<void> => {
      await restored;
      const fix = latest;
      if (fix) await keep(fix, ({ lastFix }) => !lastFix || fix.at > lastFix.at);
      for (const [id, outing] of outings) {
        if (courseId ? id !== courseId : !outing.keepCheckingIn) continue;
        prompted.add(id);
        attempts.delete(id);
      }
      await tick();
    },

    /** For a sign-out: stops for good, and erases the stored positions. */
    close: (): Promise<void> => {
      closed = true;
      outings.clear();
      publish();
      return save();
    },
  };
};
export type Reporter = ReturnType<typeof createReporter>;
