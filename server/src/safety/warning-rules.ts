import { FAR_FROM_GROUP_M, type WarningKind } from '@outdoor/contract/safety';
import { LOW_BATTERY, NO_SIGNAL_AFTER_MS, STALE_AFTER_MS } from '@outdoor/contract/signal';
import { SECOND } from '@outdoor/contract/time';

import { groupAt, hasStrayed, type Track, type Verdict } from './straying';
import type { Person, Roster } from '../access/rosters';
import { isTeacher, isTracked, isTrackedPupil, peopleIn } from '../access/visibility';
import { meetingPointOf } from '../courses/views';
import type { PositionRow } from '../infra/database/tables/outing';
import { groupBy } from '../infra/group-by';

/** Phones report up to a minute apart, so a class that enters a valley goes silent over a minute. */
const SILENT_TOGETHER_MS = 90 * SECOND;
const CHARGED_AGAIN = 0.2;
/** The median of this many is as good as that of a whole year group. */
const MATES_COMPARED = 30;

export interface Scene {
  roster: Roster;
  /** Both by user id. */
  positions: Map<string, PositionRow>;
  tracks: Map<string, Track>;
  now: number;
}

export interface Cause {
  userId: string;
  kind: WarningKind;
}

type Rule = (pupil: Person) => Verdict;

const rulesFor = (
  { roster, positions, tracks, now }: Scene,
  active: Cause[]
): Record<WarningKind, Rule> => {
  const { course } = roster;
  const groups = groupBy(peopleIn(roster, isTracked), member => member.groupId);
  const trackOf = ({ userId }: Person): Track => tracks.get(userId) ?? [];

  // A pupil whose phone has not checked in during the outing is "not started", not silent.
  const silenceOf = ({ userId }: Person): number => {
    const lastContactAt = positions.get(userId)?.lastContactAt ?? 0;
    return lastContactAt >= (course.startedAt ?? 0) ? now - lastContactAt : 0;
  };
  const warned = new Set(
    active.filter(({ kind }) => kind === 'silent').map(({ userId }) => userId)
  );
  const someoneFellSilent = peopleIn(roster, isTrackedPupil).some(
    pupil => !warned.has(pupil.userId) && silenceOf(pupil) >= NO_SIGNAL_AFTER_MS
  );

  return {
    silent: pupil => {
      if (silenceOf(pupil) < STALE_AFTER_MS) return false;
      return (
        (someoneFellSilent && silenceOf(pupil) >= NO_SIGNAL_AFTER_MS - SILENT_TOGETHER_MS) ||
        undefined
      );
    },
    low_battery: ({ userId }) => {
      const battery = positions.get(userId)?.battery ?? 1;
      return battery >= CHARGED_AGAIN ? false : battery < LOW_BATTERY || undefined;
    },
    far_from_group: pupil => {
      const mates =
        pupil.groupId === null
          ? []
          : (groups.get(pupil.groupId) ?? []).filter(mate => mate !== pupil);
      if (mates.length === 0) return false;
      const others = mates
        .map(mate => ({ track: trackOf(mate), isTeacher: isTeacher(mate) }))
        .filter(({ track }) => track.length > 0)
        .slice(0, MATES_COMPARED);
      return hasStrayed(trackOf(pupil), fix => groupAt(others, fix), FAR_FROM_GROUP_M);
    },
    outside_boundary: pupil => {
      const centre = meetingPointOf(course);
      if (!centre || course.boundaryRadiusM === null) return false;
      return hasStrayed(
        trackOf(pupil),
        () => ({ ...centre, accuracyM: 0 }),
        course.boundaryRadiusM
      );
    },
  };
};

/** Which warnings begin and which end. One that is active is not raised again. */
export const reviewWarnings = <Active extends Cause>(
  scene: Scene,
  active: Active[]
): { raised: Cause[]; cleared: Active[] } => {
  const rules = Object.entries(rulesFor(scene, active)) as [WarningKind, Rule][];
  const verdicts = new Map<string, Cause & { verdict: Verdict }>();
  for (const pupil of peopleIn(scene.roster, isTrackedPupil)) {
    for (const [kind, rule] of rules) {
      verdicts.set(kind + pupil.userId, { userId: pupil.userId, kind, verdict: rule(pupil) });
    }
  }

  const cleared = active.filter(({ kind, userId }) => {
    const judged = verdicts.get(kind + userId);
    verdicts.delete(kind + userId);
    return !judged || judged.verdict === false;
  });
  const raised = [...verdicts.values()].filter(({ verdict }) => verdict);
  return { raised: raised.map(({ userId, kind }) => ({ userId, kind })), cleared };
};
