import { activityEvents } from '@outdoor/contract/activities';

import type { Core } from '../core';

export type ActivityParts = Pick<Core, 'db' | 'clock' | 'access' | 'rosters' | 'realtime'>;

export const announceChange = async (parts: ActivityParts, courseId: string): Promise<void> => {
  const people = (await parts.rosters.get(courseId))?.people.keys() ?? [];
  parts.realtime.publish(activityEvents.update, [...people], { courseId });
};
