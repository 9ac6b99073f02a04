import { onPostSent } from '@/services/feed/outbox';
import { onServerEvent } from '@/services/socket/events';
import { activityEvents } from '@outdoor/contract/activities';
import { courseEvents } from '@outdoor/contract/courses';

import { claimPhoto } from './attempts';
import { refreshActivity } from './cache';

export const startActivities = (): void => {
  const refresh = ({ courseId }: { courseId: string }): void => void refreshActivity(courseId);
  onServerEvent(activityEvents.update, refresh);
  // What a pupil may see follows the course's status, its activity type and their group.
  onServerEvent(courseEvents.status, refresh);
  onServerEvent(courseEvents.update, refresh);
  onPostSent(claimPhoto);
};
