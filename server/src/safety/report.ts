import type { Attendance } from '@outdoor/contract/members';
import { WARNING_LABELS } from '@outdoor/contract/safety';
import { toCsv } from '@outdoor/contract/spreadsheet';

import { DELETED_ACCOUNT_NAME } from '../accounts/views';
import type { Db } from '../infra/database/tables';
import type { CourseRow } from '../infra/database/tables/core';
import type { HelpStep } from '../infra/database/tables/outing';
import { invalid } from '../infra/errors';

interface Line {
  at: number | null;
  record: string;
  person?: string;
  event: string;
  by?: string | null;
  note?: string | null;
}

const ATTENDANCE_LABELS: Record<Attendance, string> = {
  expected: 'Not marked',
  present: 'Present',
  missing: 'Missing',
  not_attending: 'Not attending',
};

/** In the order in which steps of the same instant happen. */
const STEP_LABELS: Record<HelpStep, string> = {
  pressed: 'Pressed',
  arrived: 'Arrived at the server',
  repeated: 'Alert repeated',
  reached: "Reached a teacher's device",
  acknowledged: 'Acknowledged',
  reminded: 'Reminder sent',
  resolved: 'Resolved',
  cancelled: 'Cancelled',
};

const rollCallLines = async (db: Db, courseId: string): Promise<Line[]> => {
  const marks = await db
    .selectFrom('rollCalls')
    .innerJoin('rollCallMarks', 'rollCallMarks.rollCallId', 'rollCalls.id')
    .leftJoin('users as pupil', 'pupil.id', 'rollCallMarks.userId')
    .leftJoin('users as teacher', 'teacher.id', 'rollCalls.takenBy')
    .select([
      'takenAt',
      'attendance',
      'listedName',
      'pupil.displayName',
      'teacher.displayName as by',
    ])
    .where('courseId', '=', courseId)
    .execute();
  return marks.map(mark => ({
    at: mark.takenAt,
    record: 'Roll call',
    person: mark.displayName ?? mark.listedName ?? DELETED_ACCOUNT_NAME,
    event: ATTENDANCE_LABELS[mark.attendance],
    by: mark.by,
  }));
};

const warningLines = async (db: Db, course: CourseRow): Promise<Line[]> => {
  const warnings = await db
    .selectFrom('warnings')
    .innerJoin('users', 'users.id', 'warnings.userId')
    .select(['kind', 'raisedAt', 'clearedAt', 'displayName'])
    .where('courseId', '=', course.id)
    .execute();
  return warnings.flatMap(({ kind, raisedAt, clearedAt, displayName: person }) => {
    const outlasted = (clearedAt ?? 0) >= (course.endedAt ?? Infinity);
    const ending = outlasted ? 'still so at the end' : 'cleared';
    return [
      { at: raisedAt, record: 'Warning', person, event: WARNING_LABELS[kind] },
      { at: clearedAt, record: 'Warning', person, event: `${WARNING_LABELS[kind]}: ${ending}` },
    ];
  });
};

const helpLines = async (db: Db, courseId: string): Promise<Line[]> => {
  const steps = await db
    .selectFrom('helpRequests')
    .innerJoin('helpSteps', 'helpSteps.requestId', 'helpRequests.id')
    .leftJoin('users as requester', 'requester.id', 'helpRequests.userId')
    .leftJoin('users as actor', 'actor.id', 'helpSteps.actorId')
    .select([
      'requestId',
      'step',
      'at',
      'note',
      'late',
      'requester.displayName',
      'actor.displayName as by',
    ])
    .where('courseId', '=', courseId)
    .orderBy('helpRequests.createdAt')
    .execute();
  const requestIds = [...new Set(steps.map(step => step.requestId))];
  const order = Object.keys(STEP_LABELS);
  return steps
    .sort((a, b) => order.indexOf(a.step) - order.indexOf(b.step))
    .map(({ requestId, step, at, note, late, displayName, by }) => ({
      at,
      record: `Help request ${requestIds.indexOf(requestId) + 1}`,
      person: displayName ?? DELETED_ACCOUNT_NAME,
      event: STEP_LABELS[step] + (step === 'arrived' && late ? ', after the end' : ''),
      by,
      note: step === 'resolved' ? note : null,
    }));
};

/** Swedish is the locale that writes 2027-05-14 09:30:00, which every spreadsheet reads. */
const timeFormat = (timeZone: string): Intl.DateTimeFormat => {
  try {
    return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  } catch {
    throw invalid('timeZone', 'This is not a time zone. Use a name like Europe/London.');
  }
};

/** Everything that happened on an outing, in order. It holds no positions. */
export const outingReport = async (
  db: Db,
  course: CourseRow,
  timeZone: string
): Promise<{ fileName: string; csv: string }> => {
  const time = timeFormat(timeZone);
  const lines: Line[] = [
    { at: course.startedAt, record: 'Outing', event: 'Started', note: course.title },
    ...(await rollCallLines(db, course.id)),
    ...(await warningLines(db, course)),
    ...(await helpLines(db, course.id)),
    { at: course.endedAt, record: 'Outing', event: 'Ended' },
  ];
  const rows = lines
    .flatMap(({ at, ...line }) => (at === null ? [] : { at, ...line }))
    .sort((a, b) => a.at - b.at)
    .map(line => [time.format(line.at), line.record, line.person, line.event, line.by, line.note]);
  return {
    fileName: `outing-report-${course.date}.csv`,
    csv: toCsv([[`Time (${timeZone})`, 'Record', 'Person', 'Event', 'By', 'Note'], ...rows]),
  };
};
