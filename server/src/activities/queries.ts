import type { Roster } from '../access/rosters';
import type { Db } from '../infra/database/tables';
import type { CompletionRow, TaskRow } from '../infra/database/tables/activities';

export interface Activity {
  tasks: TaskRow[];
  completions: CompletionRow[];
}

export const findTask = (db: Db, id: string): Promise<TaskRow | undefined> =>
  db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst();

export const tasksIn = (db: Db, courseId: string): Promise<TaskRow[]> =>
  db
    .selectFrom('tasks')
    .selectAll()
    .where('courseId', '=', courseId)
    .orderBy('position')
    .orderBy('id')
    .execute();

export const selectCompletions = (db: Db) =>
  db
    .selectFrom('completions')
    .innerJoin('tasks', 'tasks.id', 'completions.taskId')
    .selectAll('completions')
    .select('tasks.courseId');

/** A free activity has no tasks. Those written earlier are kept, in case it is changed back. */
export const activityOf = async (db: Db, { course }: Roster): Promise<Activity> => {
  if (course.activityType === 'free') return { tasks: [], completions: [] };
  const [tasks, completions] = await Promise.all([
    tasksIn(db, course.id),
    selectCompletions(db).where('courseId', '=', course.id).orderBy('completedAt').execute(),
  ]);
  return { tasks, completions };
};
