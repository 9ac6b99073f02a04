import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';

import { DAY, HOUR, MINUTE, SECOND } from '@outdoor/contract/time';

type Moment = string | number | Date;

/** "45 s", "12 min", "3 h", "2 d": rounded down, and never negative. */
export const formatSpan = (ms: number): string => {
  if (ms < MINUTE) return `${Math.max(0, Math.floor(ms / SECOND))} s`;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min`;
  if (ms < DAY) return `${Math.floor(ms / HOUR)} h`;
  return `${Math.floor(ms / DAY)} d`;
};

/** "just now", "45 s ago", "12 min ago". */
export const formatAge = (at: Moment, now: number): string => {
  const age = now - new Date(at).getTime();
  return age < 10 * SECOND ? 'just now' : `${formatSpan(age)} ago`;
};

/** A running time: "0:40", "12:05". */
export const formatDuration = (ms: number): string => {
  const seconds = Math.max(0, Math.floor(ms / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

export const formatTime = (at: Moment): string => format(at, 'HH:mm');

export const formatDate = (at: Moment): string =>
  format(at, isThisYear(at) ? 'EEE d MMM' : 'EEE d MMM yyyy');

export const formatDateTime = (at: Moment): string => `${formatDate(at)}, ${formatTime(at)}`;

export const formatPeriod = (start: Moment, end: Moment): string =>
  `${formatDateTime(start)} – ${isSameDay(start, end) ? formatTime(end) : formatDateTime(end)}`;

export const formatDistance = (metres: number): string => {
  if (Math.round(metres) < 1000) return `${Math.round(metres)} m`;
  return `${(metres / 1000).toFixed(metres < 9950 ? 1 : 0)} km`;
};

export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;
