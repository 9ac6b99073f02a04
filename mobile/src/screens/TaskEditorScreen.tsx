import { TaskForm } from '@/components/activities/TaskForm';
import { QueryState } from '@/components/common/QueryState';
import { TeacherOnly } from '@/components/courses/TeacherOnly';
import { EmptyState } from '@/components/ui';
import { useTasks } from '@/hooks/useActivity';
import type { ScreenProps } from '@/navigation/types';

export const TaskEditorScreen = ({ route }: ScreenProps<'TaskEditor'>) => {
  const { courseId, taskId } = route.params;
  const query = useTasks(courseId);
  const task = query.data?.find(({ id }) => id === taskId);
  return (
    <TeacherOnly courseId={courseId}>
      {course => (
        <QueryState query={query}>
          {() =>
            taskId && !task ? (
              <EmptyState icon="trash-outline" title="This task has been deleted" />
            ) : (
              <TaskForm course={course} task={task} />
            )
          }
        </QueryState>
      )}
    </TeacherOnly>
  );
};
