import type { Completion, Score, Task } from '@outdoor/contract/activities';
import { toIso } from '@outdoor/contract/time';

import type { Activity, Totals } from './queries';
import type { Grant } from '../access/access';
import type { Roster } from '../access/rosters';
import { isTeacher } from '../access/visibility';
import type { CompletionRow } from '../infra/database/tables/activities';
import { groupBy } from '../infra/group-by';

export const completionView = (row: CompletionRow, courseId: string): Completion => ({
  ...row,
  courseId,
  rejected: !!row.rejected,
  completedAt: toIso(row.completedAt),
});

/** The tasks that this viewer may know of. Every reply and every attempt passes through here. */
export const tasksFor = ({ roster: { course }, viewer }: Grant, activity: Activity): Task[] => {
  const teaches = isTeacher(viewer);
  const byTask = groupBy(activity.completions, row => row.taskId);
  const tasks = activity.tasks.map(({ answer, ...task }, index) => ({
    ...task,
    number: index + 1,
    ...(teaches && answer !== null && { answer }),
    completions: (byTask.get(task.id) ?? []).map(row => completionView(row, course.id)),
  }));

  if (teaches) return tasks;
  if (viewer.groupId === null || course.status === 'draft') return [];
  if (course.activityType === 'team_contest') return tasks;
  // A rejected photo reopens its task, but does not take back the clue that it revealed.
  const next = tasks.find(task => task.completions.length === 0);
  return tasks.filter(task => task === next || task.completions.length > 0);
};

export const scoresOf = ({ groups }: Roster, done: Totals['groups']): Score[] => {
  const totals = groups
    .map(({ id, name, color }) => {
      const earned = done.find(({ groupId }) => groupId === id);
      return { groupId: id, name, color, points: 0, tasksDone: 0, ...earned };
    })
    .sort((a, b) => b.points - a.points);
  return totals.map(total => ({
    ...total,
    rank: totals.findIndex(other => other.points === total.points) + 1,
  }));
};
