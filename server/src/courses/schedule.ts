import { DEFAULT_DURATION_MS, type CourseChange } from '@outdoor/contract/courses';
import { DAY, toIso } from '@outdoor/contract/time';

import type { CourseRow } from '../infra/database/tables/core';
import { invalid } from '../infra/errors';

export type Schedule = Pick<CourseRow, 'date' | 'startAt' | 'endAt'>;

const LONGEST_OUTING_DAYS = 31;

const utcDate = (epochMs: number): string => toIso(epochMs).slice(0, 10);

export const defaultSchedule = (now: number): Schedule => ({
  date: utcDate(now),
  startAt: now,
  endAt: now + DEFAULT_DURATION_MS,
});

/** What is left out follows what is given: a new date moves both times, a new start the end. */
export const reschedule = (current: Schedule, change: CourseChange): Schedule => {
  const dayShift = change.date ? Date.parse(change.date) - Date.parse(current.date) : 0;
  const startAt = change.startAt ? Date.parse(change.startAt) : current.startAt + dayShift;
  const endAt = change.endAt ? Date.parse(change.endAt) : current.endAt + startAt - current.startAt;

  if (endAt <= startAt) throw invalid('endAt', 'The end must be after the start.');
  if (endAt - startAt > LONGEST_OUTING_DAYS * DAY) {
    throw invalid('endAt', `An outing lasts at most ${LONGEST_OUTING_DAYS} days.`);
  }
  if (startAt < 0 || endAt > Date.parse('9999-01-01')) {
    throw invalid('startAt', 'This date is out of range.');
  }
  const date = change.date ?? (startAt === current.startAt ? current.date : change.startAt);
  return { date: (date ?? current.date).slice(0, 10), startAt, endAt };
};
