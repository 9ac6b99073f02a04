import { coursesApi, GROUP_COLORS } from '@outdoor/contract/courses';
import { offsetBy, type Point } from '@outdoor/contract/geo';
import { membersApi } from '@outdoor/contract/members';
import { toIso } from '@outdoor/contract/time';
import { trackingApi, type LocationState } from '@outdoor/contract/tracking';

import type { LaunchedSchool } from '../../server/tests/support/launch';
import type { Person } from '../../server/tests/support/people';

export const GATE = { lat: 25.033, lng: 121.5654 };

/** So many metres east and north of the meeting point. */
export const spot = (eastM: number, northM: number): Point => offsetBy(GATE, eastM, northM);

interface Reading {
  ageMs?: number;
  battery?: number;
  locationState?: LocationState;
}

/** A course with the named pupils in their groups, and ways to act as their phones. */
export const riverWalk = async (
  school: LaunchedSchool,
  roll: Record<string, string[]>,
  { start = true } = {}
) => {
  const teacher = await school.signUp('teacher', 'Ms Rivera');
  const groups = Object.keys(roll).map((name, index) => ({
    name,
    color: GROUP_COLORS[index % GROUP_COLORS.length]!,
  }));
  const course = await teacher.call(coursesApi.create, {
    body: { title: 'River walk', meetingPoint: { ...GATE, label: 'Park gate' }, groups },
  });
  const params = { id: course.id };

  const pupils: Person[] = [];
  for (const group of groups) {
    const groupId = course.groups.find(({ name }) => name === group.name)!.id;
    for (const name of roll[group.name]!) {
      const pupil = await school.signUp('pupil', name);
      await pupil.call(coursesApi.join, { body: { code: course.joinCode! } });
      await teacher.call(membersApi.update, {
        params: { ...params, userId: pupil.id },
        body: { groupId },
      });
      pupils.push(pupil);
    }
  }
  if (start) await teacher.call(coursesApi.start, { params });

  const report = async (person: Person, at: Point | null, reading: Reading = {}) => {
    const { ageMs = 0, battery = 0.8, locationState = 'on' } = reading;
    const sentAt = toIso(school.now());
    const fixes = at ? [{ ...at, accuracyM: 8, battery, at: toIso(school.now() - ageMs) }] : [];
    await person.call(trackingApi.checkIn, {
      params,
      body: { sentAt, locationState, alertsAllowed: true, fixes },
    });
  };

  const pathTo = (screen: string) => `courses/${course.id}/${screen}`;
  return { teacher, pupils, course, params, report, pathTo };
};
