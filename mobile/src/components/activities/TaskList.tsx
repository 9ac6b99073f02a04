import { QueryState } from '@/components/common/QueryState';
import { Banner, Section } from '@/components/ui';
import { useTasks } from '@/hooks/useActivity';
import type { Task } from '@outdoor/contract/activities';
import type { Course } from '@outdoor/contract/courses';

import { AddTaskButton } from './AddTaskButton';
import { GroupProgress } from './GroupProgress';
import { PupilTask } from './PupilTask';

const whyEmpty = ({ myRole, myGroupId, status }: Course): string => {
  if (myRole === 'teacher')
    return status === 'ended' ? 'This outing had no tasks.' : 'No tasks yet.';
  if (!myGroupId) return 'Tasks are done in groups. Ask your teacher to put you in one.';
  return status === 'draft'
    ? 'Your tasks appear here when the outing starts.'
    : 'Your teacher has not set any tasks.';
};

const isOpen = (task: Task): boolean => task.completions.every(({ rejected }) => rejected);

/** A teacher gets the tasks in order, and a pupil those still to do first. */
export const TaskList = ({ course }: { course: Course }) => {
  const renderTasks = (tasks: Task[]) => {
    if (tasks.length === 0) return <Banner message={whyEmpty(course)} />;
    if (course.myRole === 'teacher') {
      return tasks.map(task => <GroupProgress key={task.id} course={course} task={task} />);
    }
    const open = tasks.filter(isOpen);
    return (
      <>
        {open.length === 0 && <Banner tone="success" message="Your group has done every task." />}
        {[...open, ...tasks.filter(task => !isOpen(task))].map(task => (
          <PupilTask key={task.id} course={course} task={task} />
        ))}
      </>
    );
  };

  return (
    <Section title="Tasks">
      <QueryState inline query={useTasks(course.id)}>
        {renderTasks}
      </QueryState>
      {course.myRole === 'teacher' && course.status !== 'ended' && (
        <AddTaskButton courseId={course.id} />
      )}
    </Section>
  );
};
