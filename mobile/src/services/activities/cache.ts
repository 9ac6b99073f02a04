import { activityKey, tasksQuery } from '@/hooks/useActivity';
import { queryClient } from '@/services/api/queryClient';
import { patchQuery } from '@/services/courses/patchQuery';
import type { Completion } from '@outdoor/contract/activities';

export const refreshActivity = async (courseId: string): Promise<void> => {
  const queryKey = activityKey(courseId);
  // Invalidating leaves a first fetch running, and its reply may predate the change.
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => !state.data });
  await queryClient.invalidateQueries({ queryKey });
};

export const storeCompletion = (completion: Completion): void =>
  patchQuery(tasksQuery(completion.courseId).queryKey, tasks =>
    tasks.map(task => {
      if (task.id !== completion.taskId) return task;
      const others = task.completions.filter(({ id }) => id !== completion.id);
      return { ...task, completions: [...others, completion] };
    })
  );
