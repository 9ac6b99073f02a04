import type { Grant } from '../access/access';
import type { Roster } from '../access/rosters';
import { isTeacher } from '../access/visibility';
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
const hasTasks = ({ course }: Roster): boolean => course.activityType !== 'free';

/** With every group's completions for a teacher, and their own group's for anyone else. */
export const activityOf = async (db: Db, { roster, viewer }: Grant): Promise<Activity> => {
  if (!hasTasks(roster)) return { tasks: [], completions: [] };
  const [tasks, completions] = await Promise.all([
    tasksIn(db, roster.course.id),
    selectCompletions(db)
      .where('courseId', '=', roster.course.id)
      .$if(!isTeacher(viewer), own => own.where('groupId', '=', viewer.groupId ?? ''))
      .orderBy('completedAt')
      .execute(),
  ]);
  return { tasks, completions };
};

export interface Totals {
  taskCount: number;
  groups: { groupId: string; points: number; tasksDone: number }[];
}

export const totalsOf = async (db: Db, roster: Roster): Promise<Totals> => {
  if (!hasTasks(roster)) return { taskCount: 0, groups: [] };
  const tasks = db.selectFrom('tasks').where('courseId', '=', roster.course.id);
  const [{ taskCount }, groups] = await Promise.all([
    tasks.select(({ fn }) => fn.countAll<number>().as('taskCount')).executeTakeFirstOrThrow(),
    tasks
      .innerJoin('completions', 'completions.taskId', 'tasks.id')
      .select(({ fn }) => [
        'groupId',
        fn.sum<number>('points').as('points'),
        fn.countAll<number>().as('tasksDone'),
      ])
      .where('rejected', '=', 0)
      .groupBy('groupId')
      .execute(),
  ]);
  return { taskCount, groups };
};
