import { SIGNAL_LOOKS } from '@/components/map/signalLook';
import type { Tone } from '@/components/ui';
import type { Board } from '@/hooks/useBoard';
import type { BoardEntry } from '@/services/safety/board';
import { isSharing } from '@/services/safety/people';
import { formatCount, formatTime } from '@/utils/format';
import type { CourseStatus } from '@outdoor/contract/courses';
import { WARNING_LABELS, type Safety } from '@outdoor/contract/safety';

const GAPS = ['no_signal', 'location_off', 'position_old', 'stale', 'not_sharing'] as const;
/** Silence is counted among the gaps already. */
const WARNINGS = ['outside_boundary', 'far_from_group', 'low_battery'] as const;
const MOST_NAMES = 5;

export interface Summary {
  /** "29 of 31 sharing" */
  lead: string;
  /** "1 no signal, 1 not started" */
  gaps: string;
  /** What needs the teacher besides: "1 missing, 2 far from group". */
  alerts: string;
  tone: Tone;
}

const counted = (parts: [count: number, words: string][]): string[] =>
  parts.filter(([count]) => count > 0).map(([count, words]) => `${count} ${words}`);

/** The lead and the gaps count the attending pupils who have a phone. */
export const summaryOf = ({ entries, safety }: Board, status: CourseStatus): Summary => {
  const count = (test: (entry: BoardEntry) => boolean): number => entries.filter(test).length;
  const pupils = entries.filter(entry => entry.isPupil && entry.attendance !== 'not_attending');
  const states = pupils.flatMap(({ person }) => (person ? [person.state] : []));
  const ready = pupils.filter(({ person, obstacles }) => person && obstacles.length === 0);

  const leads = {
    draft: `${ready.length} of ${states.length} ready`,
    active: `${states.filter(isSharing).length} of ${states.length} sharing`,
    ended: `${formatCount(pupils.length, 'pupil')} took part`,
  };
  const gaps = counted(
    GAPS.map(gap => [states.filter(state => state === gap).length, SIGNAL_LOOKS[gap].brief])
  );
  const helpCount = count(({ help }) => help !== null);
  const missing = count(({ attendance }) => attendance === 'missing');
  const notLoaded = !safety.data && safety.isFetched;
  const calm = status === 'ended' || pupils.length === 0 || !safety.data ? 'neutral' : 'success';
  const uneasy = notLoaded || entries.some(({ needsAttention }) => needsAttention);

  return {
    lead: entries.some(({ isPupil }) => isPupil) ? leads[status] : 'No pupils yet',
    gaps: status === 'active' ? gaps.join(', ') : '',
    alerts: counted([
      [helpCount, 'asking for help'],
      [missing, 'missing'],
      ...WARNINGS.map((kind): [number, string] => [
        count(({ warnings }) => warnings.includes(kind)),
        WARNING_LABELS[kind].toLowerCase(),
      ]),
    ])
      .concat(notLoaded ? ['Warnings not loaded'] : [])
      .join(', '),
    tone: helpCount + missing > 0 ? 'danger' : uneasy ? 'warning' : calm,
  };
};

/** It may have been of one group or one pupil, so it says of how many, and never "0 missing". */
export const describeRollCall = (rollCall: Safety['lastRollCall'] | undefined): string => {
  if (!rollCall) return 'No roll call has been recorded yet.';
  const { takenAt, present, missing, notAttending } = rollCall;
  const pupils = formatCount(present + missing + notAttending, 'pupil');
  const counts = counted([
    [present, 'present'],
    [missing, 'missing'],
    [notAttending, 'not attending'],
  ]);
  return `Roll call of ${pupils} at ${formatTime(takenAt)}: ${counts.join(', ')}`;
};

/** "Mia Chen, Noah Patel and 4 more" */
export const listNames = (names: string[]): string =>
  names.length > MOST_NAMES + 1
    ? `${names.slice(0, MOST_NAMES).join(', ')} and ${names.length - MOST_NAMES} more`
    : names.join(', ');
