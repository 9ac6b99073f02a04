import type { KeyValueStorage } from '@/services/queue/types';
import { logger } from '@/utils/logger';
import { MINUTE, SECOND } from '@outdoor/contract/time';

const STORAGE_KEY = 'clock';
const SAVE_EVERY_MS = 10 * SECOND;
/** Less than this is a slow reply or ordinary drift, not a changed clock. */
const TOLERANCE_MS = 10 * SECOND;

export interface ClockParts {
  storage: KeyValueStorage;
  /** The time of day, which the user can set to anything. */
  wall: () => number;
  /** Cannot be set, but starts again with the process and may stand still in deep sleep. */
  uptime: () => number;
}

interface ClockRecord {
  /** Steady time minus the time of day. */
  shiftMs: number;
  lastReading: number;
  /** The server's time minus steady time, at the last reply. */
  serverOffsetMs: number | null;
  /** The readings before the first and the last stretch since then that uptime could not measure. */
  gaps: { first: number; last: number } | null;
}

/** Readings up to `first` are off by `byMs`. Those between it and `last` cannot be mended. */
export interface Correction {
  first: number;
  last: number;
  byMs: number;
}

/**
 * A clock for ages that never runs backward. A clock set back is undone at once. One set forward
 * looks just like sleep, so it counts as time passed until the server's next reply tells.
 */
export const createSteadyClock = ({ storage, wall, uptime }: ClockParts) => {
  let record: ClockRecord = { shiftMs: 0, lastReading: wall(), serverOffsetMs: null, gaps: null };
  let lastUptime = uptime();
  let savedAt = -Infinity;
  let restoring: Promise<void> | undefined;

  const save = (): void => {
    savedAt = record.lastReading;
    storage
      .setItem(STORAGE_KEY, JSON.stringify(record))
      .catch(error => logger.warn('The clock was not saved', error));
  };

  const now = (): number => {
    const previous = record.lastReading;
    const measured = uptime() - lastUptime;
    lastUptime += measured;
    const unmeasured = Math.round(wall() + record.shiftMs - previous - measured);
    const changed = Math.abs(unmeasured) > TOLERANCE_MS;
    if (changed && unmeasured < 0) record.shiftMs -= unmeasured;
    if (changed) record.gaps = { first: record.gaps?.first ?? previous, last: previous };
    record.lastReading = Math.max(previous, wall() + record.shiftMs);
    if (changed || record.lastReading - savedAt >= SAVE_EVERY_MS) save();
    return record.lastReading;
  };

  const serverNow = (): number => now() + (record.serverOffsetMs ?? -record.shiftMs);

  return {
    /** Await this before the first reading. It never rejects. */
    restore: (): Promise<void> =>
      (restoring ??= storage
        .getItem(STORAGE_KEY)
        .then(stored => {
          if (stored) record = JSON.parse(stored) as ClockRecord;
          lastUptime = uptime();
        })
        .catch(error => logger.warn('The clock was not restored', error))),
    /** Call this when a reading is stored, so that the next launch knows of it. */
    save,
    now,
    serverNow,

    /** A receiver stamps a fix with the phone's time or with the satellites', which is the true one. */
    ofFix: (timestamp: number): number => {
      const byPhone = wall() - timestamp;
      const bySatellite = serverNow() - timestamp;
      const onTrueTime = Math.abs(byPhone) > MINUTE && Math.abs(bySatellite) < MINUTE;
      return now() - Math.max(0, onTrueTime ? bySatellite : byPhone);
    },

    /** Readings up to this one may be corrected by the next reply. */
    doubtfulUpTo: (): number => record.gaps?.last ?? -Infinity,

    sync: (serverTime: number): Correction | null => {
      const offsetMs = serverTime - now();
      const { gaps, serverOffsetMs } = record;
      const byMs = (serverOffsetMs ?? offsetMs) - offsetMs;
      record = { ...record, serverOffsetMs: offsetMs, gaps: null };
      save();
      return gaps && Math.abs(byMs) > TOLERANCE_MS ? { ...gaps, byMs } : null;
    },
  };
};
export type SteadyClock = ReturnType<typeof createSteadyClock>;
