import type { TaskKind } from '@outdoor/contract/activities';
import type { BeaconResource } from '@outdoor/contract/beacons';

export interface TaskRow {
  id: string;
  courseId: string;
  position: number;
  kind: TaskKind;
  instructions: string;
  points: number;
  answer: string | null;
  lat: number | null;
  lng: number | null;
  radiusM: number | null;
}

/** It belongs to the group: neither the pupil nor their position is kept. */
export interface CompletionRow {
  id: string;
  taskId: string;
  groupId: string;
  postId: string | null;
  rejected: number;
  completedAt: number;
}

export interface ActivitiesTables {
  tasks: TaskRow;
  completions: CompletionRow;
  beaconResources: BeaconResource;
}
