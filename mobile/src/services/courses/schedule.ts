import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { formatTime } from '@/utils/format';
import { DEFAULT_DURATION_MS, type Course } from '@outdoor/contract/courses';
import { HOUR, MINUTE, toIso } from '@outdoor/contract/time';

/** A course's times as the editor holds them: `yyyy-MM-dd` and `HH:mm`, in the device's zone. */
export interface Schedule {
  date: string;
  start: string;
  end: string;
}

const ROUNDING_MS = 5 * MINUTE;
const EARLIEST_START_MS = 12 * HOUR;

const dayOf = (at: string | number | Date): string => format(at, 'yyyy-MM-dd');

export const scheduleOf = (startAt: string | number, endAt: string | number): Schedule => ({
  date: dayOf(startAt),
  start: formatTime(startAt),
  end: formatTime(endAt),
});

export const scheduleFrom = (now: number): Schedule => {
  const start = now - (now % ROUNDING_MS);
  return scheduleOf(start, start + DEFAULT_DURATION_MS);
};

export const endsNextDay = ({ start, end }: Schedule): boolean => end < start;

export const timesOf = (schedule: Schedule): Pick<Course, 'date' | 'startAt' | 'endAt'> => {
  const { date, start, end } = schedule;
  const endAt = addDays(new Date(`${date}T${end}`), endsNextDay(schedule) ? 1 : 0);
  return { date, startAt: toIso(Date.parse(`${date}T${start}`)), endAt: toIso(endAt.getTime()) };
};

/** Started as planned, it would end at once, or track the class for days until its end. */
export const needsNewTimes = ({ startAt, autoEndAt }: Course, now: number): boolean =>
  now >= Date.parse(autoEndAt) || now < Date.parse(startAt) - EARLIEST_START_MS;
